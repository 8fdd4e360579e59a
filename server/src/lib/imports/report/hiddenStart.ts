import type { Span } from '@eqt/core/duplicates/spans';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@eqt/core/time';

/** Strava writes a hidden start as one second into the local date, with a false Z. */
export const looksHidden = (ms: number): boolean => ms % DAY_MS === SECOND_MS;

/** When the activity truly began, whatever the athlete's time zone. */
export const behindHiddenStart = (ms: number): Span => ({
  from: ms - SECOND_MS - 14 * HOUR_MS,
  to: ms + DAY_MS + 12 * HOUR_MS,
});
