import type { Units } from '@eqt/core/api/common';
import type { Quest } from '@eqt/core/api/quests';
import { haversineM } from '@eqt/core/geo/distance';
import { formatAmount } from '@eqt/core/quests/format';
import type { Course } from '@eqt/core/quests/milestones';
import { stopsOf } from '@eqt/core/quests/stops';
import { lineAlong, pointAt } from '@eqt/core/trail/along';
import { trailOf } from '@eqt/core/trail/trail';
import { t } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useUnits } from '~/hooks/useProfile';
import { RouteMap } from '../map';
import type { MapLine, MapMarker } from '../map/types';

const HEIGHT = 270;

/** An out-and-back course visits a place twice. It gets one pin, under its plain name. */
function checkpointMarkers(course: Course, progress: number): MapMarker[] {
  const stops = stopsOf(course);
  return course.checkpoints
    .slice(1, -1)
    .flatMap((point, index, all): MapMarker[] => {
      if (all.findIndex(other => haversineM(other, point) < 1) < index)
        return [];
      const passed = (stops[index]?.amount ?? Infinity) <= progress;
      return [
        { point, kind: passed ? 'passed' : 'checkpoint', label: point.name },
      ];
    });
}

function drawing(
  quest: Quest,
  target: number,
  progress: number | null,
  units: Units,
): { lines: MapLine[]; markers: MapMarker[] } | null {
  const trail = trailOf(quest, target);
  if (!trail) return null;
  const { points } = trail;
  const [start, finish] = [points[0], points.at(-1)];
  if (!start || !finish) return null;
  const course = { target, checkpoints: quest.checkpoints };
  const loop = haversineM(start, finish) < 500;
  const startName = quest.checkpoints[0]?.name ?? t('Start');
  const markers: MapMarker[] = [
    ...checkpointMarkers(course, progress ?? 0),
    {
      point: finish,
      kind: 'finish',
      label: loop ? startName : (quest.checkpoints.at(-1)?.name ?? t('Finish')),
    },
  ];
  if (!loop) markers.push({ point: start, kind: 'start', label: startName });
  if (progress === null || progress >= target)
    return { lines: [{ points }], markers };

  const done = lineAlong(trail, [0, progress]);
  const ahead = lineAlong(trail, [progress, target]);
  const position = pointAt(trail, progress);
  markers.push({
    point: position,
    kind: 'position',
    label: progress > 0 ? formatAmount('distance', progress, units) : startName,
  });
  return { lines: [{ points: ahead, muted: true }, { points: done }], markers };
}

interface Props {
  quest: Quest;
  target?: number;
  /** Without it, the whole route is drawn with no marker. */
  progress?: number;
}

/** The route with the part done, its checkpoints and the marker. Nothing for a quest with no route. */
export function QuestMap({
  quest,
  target = quest.target,
  progress,
}: Props): ReactElement | null {
  const units = useUnits();
  const content = useMemo(
    () => drawing(quest, target, progress ?? null, units),
    [quest, target, progress, units],
  );
  return (
    content && (
      <RouteMap
        {...content}
        height={HEIGHT}
        label={t('Route of {{title}}', { title: quest.title })}
      />
    )
  );
}
