import type { Units } from '@eqt/core/api/common';
import type { Enrollment } from '@eqt/core/api/quests';
import { withRecording } from '@eqt/core/quests/live';
import { nextStop, stopsOf, type Stop } from '@eqt/core/quests/stops';
import { MINUTE_MS } from '@eqt/core/time';
import { METRES_PER } from '@eqt/core/units/measures';
import { courseFor } from '~/util/questWords';
import type { LiveRecording } from '../recorder/live';
import type { Cued, Memory } from '../recorder/memory';
import type { CueSettings } from './settings';

/** A shorter spell of vague fixes is a bridge or a doorway. */
const WEAK_SIGNAL_MS = MINUTE_MS;
const WEAK_SIGNAL_AGAIN_MS = 30 * MINUTE_MS;

/** What the cues depend on, apart from the recording. */
export interface Plan {
  settings: CueSettings;
  units: Units;
  enrollments: Enrollment[];
}

/** Each enrolment has the progress that finishing now would give. */
export type Cue =
  | { type: 'stop'; enrollment: Enrollment; stop: Stop }
  | { type: 'interval'; metres: number; ms: number; nearest?: Enrollment }
  | { type: 'weakSignal' | 'cutOff' };

/** Of the stops passed since the last cue, only the furthest is worth hearing. */
function stopCues(plan: Plan, moved: Enrollment[], cued: Cued): Cue[] {
  return moved.flatMap((enrollment): Cue[] => {
    const { id, progress } = enrollment;
    const stored = plan.enrollments.find(other => other.id === id)!.progress;
    const known = Math.max(stored, cued.stops[id] ?? 0);
    const stop = stopsOf(courseFor(enrollment)).findLast(
      ({ amount }) => amount > known && amount <= progress,
    );
    if (!stop) return [];
    cued.stops[id] = stop.amount;
    return [{ type: 'stop', enrollment, stop }];
  });
}

const leftToStop = (enrollment: Enrollment): number =>
  nextStop(courseFor(enrollment), enrollment.progress)?.left ?? Infinity;

function intervalCues(
  { settings: { speech, every }, units }: Plan,
  reached: Cued['interval'],
  moved: Enrollment[],
  cued: Cued,
): Cue[] {
  if (!speech || !every) return [];
  const count = ({ metres, ms }: Cued['interval']): number =>
    Math.floor(
      (every.of === 'time' ? ms / MINUTE_MS : metres / METRES_PER[units]) /
        every.amount,
    );
  if (count(reached) <= count(cued.interval)) return [];
  cued.interval = reached;
  const [nearest] = moved
    .filter(({ progress, target }) => progress < target)
    .sort((a, b) => leftToStop(a) - leftToStop(b));
  return [{ type: 'interval', ...reached, nearest }];
}

function troubleCues(live: LiveRecording, memory: Memory): Cue[] {
  const { cued, unusableSince, timeline } = memory;
  const now = timeline.seenAt;
  // An athlete who has opened the app has seen it there.
  if (live.cutOff && memory.revival && cued.cutOffAt !== live.pausedAt) {
    cued.cutOffAt = live.pausedAt;
    return [{ type: 'cutOff' }];
  }
  if (live.pausedAt !== null || unusableSince === null) return [];
  const isNew =
    cued.weakSignalAt === null ||
    (cued.weakSignalAt < unusableSince &&
      now - cued.weakSignalAt >= WEAK_SIGNAL_AGAIN_MS);
  if (!isNew || now - unusableSince < WEAK_SIGNAL_MS) return [];
  cued.weakSignalAt = now;
  return [{ type: 'weakSignal' }];
}

/** Returns the cues that are now due, and marks them in `memory` so that none comes twice. */
export function takeDueCues(
  plan: Plan,
  live: LiveRecording,
  memory: Memory,
): Cue[] {
  const { sport, startedAt, figures } = live;
  const { cued, timeline } = memory;
  const moved = withRecording(
    plan.enrollments,
    { sport, startedAt, distanceM: figures.believableM },
    timeline.seenAt,
  );
  const { alerts, speech } = plan.settings;
  const reached = {
    metres: figures.distanceM,
    ms: timeline.seenAt - startedAt,
  };
  return [
    ...troubleCues(live, memory),
    ...(alerts || speech ? stopCues(plan, moved, cued) : []),
    ...(live.pausedAt === null ? intervalCues(plan, reached, moved, cued) : []),
  ];
}
