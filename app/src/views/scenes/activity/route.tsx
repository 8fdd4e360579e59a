import type { Activity } from '@eqt/core/api/activities';
import { decodeRoute } from '@eqt/core/track/line';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { RouteMap } from '~/views/components/map';
import type { MapMarker } from '~/views/components/map/types';

const HEIGHT = { small: 220, large: 440 };

export function Route({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  // The small map lets the page scroll under a thumb. Only the large one pans and zooms.
  const [isLarge, setLarge] = useState(false);
  const { polyline, detail } = activity;
  const { lines, markers } = useMemo(() => {
    const lines = decodeRoute(polyline, detail);
    const start = lines[0]?.points[0];
    const finish = lines.at(-1)?.points.at(-1);
    const markers: MapMarker[] =
      start && finish
        ? [
            { point: start, kind: 'start' },
            { point: finish, kind: 'finish' },
          ]
        : [];
    return { lines, markers };
  }, [polyline, detail]);

  return (
    <Card flush>
      {lines.length ? (
        <>
          <RouteMap
            key={String(isLarge)}
            {...{ lines, markers }}
            label={t('Map of the route')}
            height={isLarge ? HEIGHT.large : HEIGHT.small}
            interactive={isLarge}
          />
          <Button
            small
            kind="link"
            icon={isLarge ? 'contract' : 'expand'}
            label={isLarge ? t('Shrink the map') : t('Explore the map')}
            onPress={() => setLarge(!isLarge)}
          />
        </>
      ) : (
        <ListRow icon="map-outline" color="muted" title={t('No route')} />
      )}
    </Card>
  );
}
