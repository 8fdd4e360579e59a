import type { Span } from '@eqt/core/duplicates/spans';
import { SECOND_MS } from '@eqt/core/time';
import { PAGE_SIZE } from './reads';
import type { Listed } from './rows';
import type { Listing, Task } from './tasks';

// A deletion on Strava moves every later row up, so a numbered page can pass one by. The listing
// therefore goes on from the oldest start that it has seen, which also brings that row again.

/** A new bound must leave this many rows behind. Fewer say little about the order, and are most often the last. */
const LEAST_STRIDE = PAGE_SIZE / 2;

/** What the next read asks for. */
export const stillToList = ({ from, to, before }: Listing): Span => ({
  from,
  to: before ?? to,
});

/** A time by which the last row had started, or null if the rows are not newest first. */
function oldestOf(starts: Span[]): number | null {
  let oldest = Infinity;
  for (const { from, to } of starts) {
    if (from > oldest) return null;
    oldest = Math.min(oldest, to);
  }
  return oldest;
}

export function placeAfter(task: Task, listed: Listed[]): Partial<Task> {
  if (listed.length === 0) return { page: null };
  const range = task.range!;
  const nextPage = { page: task.page! + 1 };
  if (range.byNumber) return nextPage;

  const starts = listed.flatMap(({ start }) => start ?? []);
  const stridesTo = (bound: number): boolean =>
    starts.filter(start => start.from >= bound).length >= LEAST_STRIDE;
  const oldest = oldestOf(starts);
  if (oldest === null || stridesTo(stillToList(range).to)) {
    const { from, to } = range;
    return { range: { from, to, byNumber: true }, page: 2, rereadBefore: 1 };
  }
  const before = oldest + SECOND_MS;
  return stridesTo(before)
    ? { range: { ...range, before }, page: 1, rereadBefore: 1 }
    : nextPage;
}

/** A wait gives numbered pages time to shift, so the page before is read again, once. */
export function placeToResume({ page, rereadBefore }: Task): Partial<Task> {
  return page && page > rereadBefore
    ? { page: page - 1, rereadBefore: page }
    : {};
}
