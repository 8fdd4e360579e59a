import type { Attempt, AttemptInput, WindowResult } from '../api/challenges';
import { templateOf } from '../catalogue/challenges';
import { MINUTE_MS } from '../time';

/** Half-open: `to` is the first instant of the next window. Epoch milliseconds. */
export interface ChallengeWindow {
  index: number;
  from: number;
  to: number;
}

const windowMs = (attempt: AttemptInput): number =>
  templateOf(attempt).windowMin * MINUTE_MS;

export function windowOf(
  attempt: AttemptInput,
  index: number,
): ChallengeWindow {
  const from = Date.parse(attempt.startAt) + (index - 1) * windowMs(attempt);
  return { index, from, to: from + windowMs(attempt) };
}

/** The window that holds `time`; before the start, the first. */
export function windowAt(attempt: AttemptInput, time: number): ChallengeWindow {
  const elapsed = Math.max(0, time - Date.parse(attempt.startAt));
  return windowOf(attempt, Math.floor(elapsed / windowMs(attempt)) + 1);
}

/** At most `limit` windows that have not closed by `time`, the open one first. */
export function windowSchedule(
  attempt: AttemptInput,
  time: number,
  limit: number,
): ChallengeWindow[] {
  const first = windowAt(attempt, time).index;
  const left = (templateOf(attempt).totalWindows ?? Infinity) - first + 1;
  return Array.from({ length: Math.min(limit, left) }, (_, offset) =>
    windowOf(attempt, first + offset),
  );
}

/** Scheduled or live: it holds the athlete's one slot. */
export const isOpen = ({ state }: Pick<Attempt, 'state'>): boolean =>
  state === 'scheduled' || state === 'live';

export const resultIn = (
  attempt: Attempt,
  index: number,
): WindowResult | undefined =>
  attempt.results.find(result => result.index === index);

export const hasPassed = (attempt: Attempt, index: number): boolean =>
  resultIn(attempt, index)?.passed ?? false;
