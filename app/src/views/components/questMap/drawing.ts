import type { Units } from '@eqt/core/api/common';
import { haversineM } from '@eqt/core/geo/distance';
import { progressParts } from '@eqt/core/quests/format';
import type { Step } from '@eqt/core/quests/steps';
import { legAt, lineAlong, pointAt } from '@eqt/core/trail/along';
import type { Place, Trail } from '@eqt/core/trail/trail';
import { t } from 'i18next';
import type { MapLine, MapMarker } from '../map/types';

const SAME_PLACE_M = 300;

interface Options {
  /** Without it, the whole route is drawn with no marker. */
  progress?: number;
  /** The latest activity's move. */
  last?: Pick<Step, 'before' | 'after'>;
  chosen?: number;
  onChoose?: (index: number) => void;
}

/** An expedition has no checkpoints, but it has ends. */
const endsOf = ({ points, lengthM }: Trail): Place[] =>
  [
    { ...points[0]!, name: t('Start'), amount: 0 },
    { ...points.at(-1)!, name: t('Finish'), amount: lengthM },
  ].map((end, index) => ({ ...end, index, km: end.amount / 1000 }));

function placeMarkers(
  trail: Trail,
  { progress, chosen, onChoose }: Options,
): MapMarker[] {
  const places = trail.places.length ? trail.places : endsOf(trail);
  const next = progress === undefined ? undefined : legAt(trail, progress)?.to;
  const kindOf = ({ index, amount }: Place): MapMarker['kind'] => {
    if (index === places.length - 1) return 'finish';
    if (index === 0) return 'start';
    if (index === next?.index) return 'next';
    return amount <= (progress ?? 0) ? 'passed' : 'checkpoint';
  };
  // A loop or an out-and-back comes by a place twice. The pin goes to the visit that matters more.
  const drawn = places.filter(
    place => place === next || place.index === chosen,
  );
  for (const place of places)
    if (drawn.every(other => haversineM(other, place) > SAME_PLACE_M))
      drawn.push(place);
  return drawn
    .sort((a, b) => a.index - b.index)
    .map(place => ({
      point: place,
      kind: kindOf(place),
      label: place.name,
      named: place === next || place.index === chosen,
      chosen: place.index === chosen,
      onPress:
        trail.places.length && onChoose
          ? () => onChoose(place.index)
          : undefined,
    }));
}

/** The route with the part done, the latest stretch, the checkpoints and the athlete. */
export function drawCourse(
  trail: Trail,
  units: Units,
  options: Options,
): { lines: MapLine[]; markers: MapMarker[] } {
  const { progress, last } = options;
  const { points, lengthM } = trail;
  const markers = placeMarkers(trail, options);
  if (progress === undefined) return { lines: [{ points }], markers };

  const lines: MapLine[] = [{ points: lineAlong(trail, [0, progress]) }];
  if (last)
    lines.push({
      points: lineAlong(trail, [last.before, last.after]),
      latest: true,
    });
  if (progress < lengthM) {
    const { value } = progressParts(
      { kind: 'distance', target: lengthM, progress },
      units,
    );
    lines.unshift({
      points: lineAlong(trail, [progress, lengthM]),
      muted: true,
    });
    markers.push({
      point: pointAt(trail, progress),
      kind: 'position',
      label:
        progress > 0
          ? `${value} ${units}`
          : (trail.places[0]?.name ?? t('Start')),
    });
  }
  return { lines, markers };
}
