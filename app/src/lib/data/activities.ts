import type { Activity, ActivitySummary } from '@eqt/core/api/activities';
import { DAY_MS, toInstant } from '@eqt/core/time';
import type { Sql, SqlValue } from '../db/database';

/** `clauses` continues the WHERE clause with fixed text; values go in `params`. Deleted activities are not stored. */
export async function selectActivities(
  sql: Sql,
  accountId: string,
  clauses: string,
  ...params: SqlValue[]
): Promise<ActivitySummary[]> {
  // One value crosses the bridge, which costs far less than a row each.
  const result = await sql.getFirstAsync<{ list: string | null }>(
    `SELECT group_concat(summary) AS list FROM (SELECT summary FROM activities WHERE account_id = ? ${clauses})`,
    accountId,
    ...params,
  );
  return JSON.parse(`[${result?.list ?? ''}]`);
}

export async function getActivity(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Activity | null> {
  const row = await sql.getFirstAsync<{ summary: string; track: string }>(
    'SELECT summary, track FROM activities JOIN activity_tracks USING (account_id, id) WHERE account_id = ? AND id = ?',
    accountId,
    id,
  );
  return row && { ...JSON.parse(row.summary), ...JSON.parse(row.track) };
}

/** The newest that count. */
export const recentActivities = (
  sql: Sql,
  accountId: string,
  limit: number,
): Promise<ActivitySummary[]> =>
  selectActivities(
    sql,
    accountId,
    'AND duplicate_of IS NULL ORDER BY started_at DESC, id DESC LIMIT ?',
    limit,
  );

/** Those that start within the span, duplicates included, oldest first. */
export const activitiesStarting = (
  sql: Sql,
  accountId: string,
  { from, to }: { from: number; to: number },
): Promise<ActivitySummary[]> =>
  selectActivities(
    sql,
    accountId,
    'AND started_at BETWEEN ? AND ? ORDER BY started_at, id',
    toInstant(from),
    toInstant(to),
  );

/** Those that meet the span, and a few that end just before it. */
export function activitiesMeeting(
  sql: Sql,
  accountId: string,
  { from, to }: { from: number; to: number },
): Promise<ActivitySummary[]> {
  const dayBefore = toInstant(from - DAY_MS);
  return selectActivities(
    sql,
    accountId,
    `AND started_at BETWEEN ? AND ?
     UNION ALL SELECT summary FROM activities INDEXED BY activities_long
     WHERE julianday(ended_at) - julianday(started_at) >= 1 AND account_id = ? AND ended_at >= ? AND started_at < ?`,
    ...[dayBefore, toInstant(Math.min(to, Date.UTC(9999, 11)))],
    ...[accountId, toInstant(from), dayBefore],
  );
}

export const duplicatesOf = (
  sql: Sql,
  accountId: string,
  id: string,
): Promise<ActivitySummary[]> =>
  selectActivities(sql, accountId, 'AND duplicate_of = ?', id);
