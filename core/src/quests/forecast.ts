import type { Enrollment } from '../api/quests';
import { DAY_MS } from '../time';
import { fullAmount, type Effort, type Measure } from './contribution';
import { paceEnd } from './plan';

export const RATE_WINDOW_MS = 56 * DAY_MS;
const SHORTEST_WINDOW_MS = 7 * DAY_MS;
/** A date further off than this says nothing useful. */
const HORIZON_DAYS = 3650;

/**
 * The athlete's amount per day over the last eight weeks. A shorter history is averaged over
 * its own length, but at least a week, so include one older activity if there is any.
 */
export function dailyRate(
  measure: Measure,
  activities: readonly Effort[],
  now: number,
): number {
  let total = 0;
  let first = now;
  for (const activity of activities) {
    const start = Date.parse(activity.startedAt);
    if (activity.deletedAt || activity.duplicateOf || start > now) continue;
    if (activity.sport === measure.sport) first = Math.min(first, start);
    if (start >= now - RATE_WINDOW_MS) total += fullAmount(measure, activity);
  }
  const window = Math.min(
    RATE_WINDOW_MS,
    Math.max(SHORTEST_WINDOW_MS, now - first),
  );
  return total / (window / DAY_MS);
}

export type Forecast = {
  left: number;
  /** When the rate would reach the target; null with no rate, or beyond ten years. */
  finishAt: number | null;
  /** The rest is for quests with a deadline or a finish-by date. */
  endAt: number | null;
  neededPerDay: number | null;
  /** How far ahead of an even pace from the start to that end; negative when behind. */
  lead: number | null;
};

export function forecast(
  enrollment: Pick<
    Enrollment,
    'target' | 'progress' | 'startedAt' | 'deadline' | 'finishBy'
  >,
  ratePerDay: number,
  now: number,
): Forecast {
  const { target, progress } = enrollment;
  const left = Math.max(0, target - progress);
  const start = Date.parse(enrollment.startedAt);
  const from = Math.max(now, start);
  const days = left / ratePerDay;
  const finishAt =
    days <= HORIZON_DAYS ? Math.round(from + days * DAY_MS) : null;
  const end = paceEnd(enrollment, now);
  if (end === null)
    return { left, finishAt, endAt: null, neededPerDay: null, lead: null };
  return {
    left,
    finishAt,
    endAt: end,
    // On the last day, all that is left is needed.
    neededPerDay: left / Math.max(1, (end - from) / DAY_MS),
    lead: progress - target * Math.min(1, (from - start) / (end - start)),
  };
}
