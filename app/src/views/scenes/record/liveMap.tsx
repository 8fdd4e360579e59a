import type { Point } from '@eqt/core/api/common';
import type { RouteLine } from '@eqt/core/track/line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/emptyState';
import { RouteMap } from '~/views/components/map';
import type { MapMarker } from '~/views/components/map/types';

interface Props {
  lines: RouteLine[];
  position: Point | null;
}

export function LiveMap({ lines, position }: Props): ReactElement {
  const { t } = useTranslation();
  const start = lines[0]?.points[0];
  const here = position ?? lines.at(-1)?.points.at(-1);
  const markers: MapMarker[] = [];
  if (start) markers.push({ kind: 'start', point: start });
  if (here) markers.push({ kind: 'position', point: here });
  return (
    <Card flush style={styles.card}>
      {here ? (
        <RouteMap
          label={t('Map of your route so far')}
          lines={lines}
          markers={markers}
        />
      ) : (
        <EmptyState
          icon="map-outline"
          title={t('No position yet')}
          message={t('Your route appears here once GPS has found you.')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 160, justifyContent: 'center' },
});
