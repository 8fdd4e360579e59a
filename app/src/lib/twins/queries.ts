import type { Activity, ActivitySummary } from '@eqt/core/api/activities';
import { borrowedDetail } from '@eqt/core/duplicates/borrow';
import { SAME_AS_REACH_MS } from '@eqt/core/duplicates/copy';
import { widen } from '@eqt/core/duplicates/spans';
import { activitiesStarting, getActivity } from '../data/activities';
import { sqliteStore } from '../data/sqliteStore';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

export const useBorrowedDetail = localQuery(
  ['activity'],
  async (sql, accountId, id: string) => {
    const own = await getActivity(sql, accountId, id);
    const copies = await sqliteStore(sql, accountId).duplicatesOf(id);
    return own && borrowedDetail(own, copies);
  },
);

/** The runs and rides that the athlete can call the same outing as `own`, the nearest in time first. */
export async function possibleTwins(
  sql: Sql,
  accountId: string,
  own: Activity,
): Promise<ActivitySummary[]> {
  const start = Date.parse(own.startedAt);
  const apartMs = ({ startedAt }: ActivitySummary): number =>
    Math.abs(Date.parse(startedAt) - start);
  const nearby = await activitiesStarting(
    sql,
    accountId,
    widen({ from: start, to: start }, SAME_AS_REACH_MS - 1),
  );
  return nearby
    .filter(
      row => row.id !== own.id && !row.duplicateOf && row.sport !== 'strength',
    )
    .sort((a, b) => apartMs(a) - apartMs(b));
}
