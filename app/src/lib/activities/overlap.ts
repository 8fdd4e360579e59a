import type { ManualActivity } from '@eqt/core/activities/manualEntry';
import type { ActivitySummary, Pause } from '@eqt/core/api/activities';
import { spansMeet, withoutGaps, type Span } from '@eqt/core/duplicates/spans';
import { selectActivities } from '../data/activities';
import type { Sql } from '../db/database';

const toSpan = ({ from, to }: Pause): Span => ({
  from: Date.parse(from),
  to: Date.parse(to),
});

/** The first counting run or ride that was under way during the entry. */
export async function findOverlap(
  sql: Sql,
  accountId: string,
  { startedAt: from, endedAt: to }: ManualActivity,
): Promise<ActivitySummary | undefined> {
  const others = await selectActivities(
    sql,
    accountId,
    `AND duplicate_of IS NULL AND sport != 'strength' AND ended_at > ? AND started_at < ? ORDER BY ended_at`,
    from,
    to,
  );
  return others.find(
    ({ hiddenStart, startedAt, endedAt, pauses }) =>
      !hiddenStart &&
      withoutGaps(
        toSpan({ from: startedAt, to: endedAt }),
        pauses.map(toSpan),
      ).some(piece => spansMeet(piece, toSpan({ from, to }))),
  );
}
