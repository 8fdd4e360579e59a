import { toRouteLines } from '@eqt/core/track/line';
import { verticesBetween } from '@eqt/core/track/sketch';
import type { Span } from '@eqt/core/track/spans';
import type { Outline } from '@eqt/core/track/track';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cut } from '~/lib/recorder/cuts';
import { RouteMap } from '~/views/components/map';
import type { MapLine, MapMarker } from '~/views/components/map/types';
import { keptMetres, metresOf } from './draft';

const HEIGHT = 200;

export function CutMap(props: { outline: Outline; cuts: Cut[] }): ReactElement {
  const { t } = useTranslation();
  const { vertices, whole } = props.outline;
  // The chart keeps up with the finger, and the map follows when it can.
  const cuts = useDeferredValue(props.cuts);
  const drawn = useMemo(() => {
    const linesOf = (spans: Span[]): MapLine[] =>
      toRouteLines(spans.flatMap(span => verticesBetween(vertices, ...span)));
    const kept = linesOf(keptMetres(cuts, whole.toM));
    const gone = linesOf(cuts.map(metresOf)).map(line => ({
      ...line,
      muted: true,
    }));
    const [start, finish] = [kept[0]?.points[0], kept.at(-1)?.points.at(-1)];
    const markers: MapMarker[] =
      start && finish
        ? [
            { point: start, kind: 'start' },
            { point: finish, kind: 'finish' },
          ]
        : [];
    return { lines: [...gone, ...kept], markers };
  }, [vertices, whole, cuts]);

  return (
    <RouteMap
      {...drawn}
      height={HEIGHT}
      label={t('Map of the route, with the cuts in grey')}
    />
  );
}
