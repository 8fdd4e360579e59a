import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Sql, SqlValue } from '../db/database';

/** Orders the activities that start together. */
type Tie = string | number;

/** A list goes on with what comes before this. With no tie, that is all that starts earlier. */
export type Place = [startMs: number, tie: Tie | null];

export type Found = [ActivitySummary, Tie];

/** Runs a query for `summary` and `tie`. One value crosses the bridge, which costs far less than a row each. */
export async function foundRows(
  sql: Sql,
  query: string,
  ...params: SqlValue[]
): Promise<Found[]> {
  const result = await sql.getFirstAsync<{ list: string | null }>(
    `SELECT group_concat('[' || summary || ',' || json_quote(tie) || ']') AS list FROM (${query})`,
    ...params,
  );
  return JSON.parse(`[${result?.list ?? ''}]`);
}
