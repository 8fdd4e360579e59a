import { groupByOverlap, type Span } from '@eqt/core/duplicates/spans';
import { contribution, type Effort } from '@eqt/core/quests/progress';
import type { Enrollment } from '@eqt/core/api/quests';
import { DAY_MS } from '@eqt/core/time';
import type { Tally } from '../db/schema/enrollments';

// Progress is the sum of a tally with one entry per period. A change recounts its own period from the
// stored activities, so a save costs the same however long the history, and no error can build up.
// Stored tallies are numbered by this length: to change it, they must all be recounted.
const PERIOD_MS = 28 * DAY_MS;

export const periodOf = ({ startedAt }: Pick<Effort, 'startedAt'>): number =>
  Math.floor(Date.parse(startedAt) / PERIOD_MS);

/** The whole periods that a span lies in. */
export const periodsAround = ({ from, to }: Span): Span => ({
  from: Math.floor(from / PERIOD_MS) * PERIOD_MS,
  to: (Math.floor(to / PERIOD_MS) + 1) * PERIOD_MS + 1,
});

/** The periods as stretches of time, with neighbours joined. */
export const spansOfPeriods = (periods: Iterable<number>): Span[] =>
  groupByOverlap(
    [...periods].map(period =>
      periodsAround({ from: period * PERIOD_MS, to: period * PERIOD_MS }),
    ),
  );

export function tallyOf(enrollment: Enrollment, efforts: Effort[]): Tally {
  const tally: Tally = {};
  for (const effort of efforts) {
    const amount = contribution(enrollment, effort);
    if (amount === 0) continue;
    const period = periodOf(effort);
    tally[period] = (tally[period] ?? 0) + amount;
  }
  return tally;
}

export const totalOf = (tally: Tally): number =>
  Object.values(tally).reduce((sum, amount) => sum + amount, 0);
