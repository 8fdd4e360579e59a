import type { ActivitySummary } from '@eqt/core/api/activities';
import { formatDay } from './dates';

/** An activity, or the header of a day. */
export type DayItem = ActivitySummary | string;

/** Puts a header before each local day's first activity. */
export function withDayHeaders(
  activities: readonly ActivitySummary[],
): DayItem[] {
  let last: string | undefined;
  return activities.flatMap((activity): DayItem[] => {
    const day = formatDay(activity.startedAt);
    if (day === last) return [activity];
    last = day;
    return [day, activity];
  });
}

export const dayItemKey = (item: DayItem): string =>
  typeof item === 'string' ? item : item.id;
