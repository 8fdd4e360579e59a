import type { Activity } from '@eqt/core/api/activities';
import type { Sql } from '../db/database';
import { getActivity } from './activities';
import { idOf, type Kind, type Rows } from './kinds';
import { getRecord } from './records';

async function storeActivities(
  sql: Sql,
  accountId: string,
  activities: Activity[],
): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO activities
     SELECT ?, value ->> 'id', value ->> 'sport', value ->> 'startedAt', value ->> 'endedAt', value ->> 'duplicateOf',
       value ->> 'distanceM', value ->> 'movingSec', value ->> 'elevGainM', value
     FROM json_each(?)`,
    accountId,
    JSON.stringify(
      activities.map(({ polyline, detail, ...summary }) => summary),
    ),
  );
  await sql.runAsync(
    'INSERT OR REPLACE INTO activity_tracks SELECT ?, value ->> 0, value -> 1 FROM json_each(?)',
    accountId,
    JSON.stringify(
      activities.map(({ id, polyline, detail }) => [id, { polyline, detail }]),
    ),
  );
}

/** Writes rows as they are. Changes made on this phone go through an `Editor` instead. */
export async function storeRows<K extends Kind>(
  sql: Sql,
  accountId: string,
  kind: K,
  rows: Rows[K][],
): Promise<void> {
  if (!rows.length) return;
  if (kind === 'activity')
    return storeActivities(sql, accountId, rows as Activity[]);
  await sql.runAsync(
    'INSERT OR REPLACE INTO records SELECT ?, ?, value ->> 0, value -> 1 FROM json_each(?)',
    accountId,
    kind,
    JSON.stringify(rows.map(row => [idOf(kind, row), row])),
  );
}

export async function removeRows(
  sql: Sql,
  accountId: string,
  kind: Kind,
  ids: string[],
): Promise<void> {
  if (!ids.length) return;
  const chosen = 'account_id = ? AND id IN (SELECT value FROM json_each(?))';
  const params = [accountId, JSON.stringify(ids)];
  if (kind === 'activity') {
    await sql.runAsync(`DELETE FROM activities WHERE ${chosen}`, ...params);
    await sql.runAsync(
      `DELETE FROM activity_tracks WHERE ${chosen}`,
      ...params,
    );
  } else {
    await sql.runAsync(
      `DELETE FROM records WHERE ${chosen} AND kind = ?`,
      ...params,
      kind,
    );
  }
}

export const loadRow = (
  sql: Sql,
  accountId: string,
  kind: Kind,
  id: string,
): Promise<Rows[Kind] | null> =>
  kind === 'activity'
    ? getActivity(sql, accountId, id)
    : getRecord(sql, accountId, kind, id);

export async function eraseRows(sql: Sql, accountId: string): Promise<void> {
  for (const table of [
    'activities',
    'activity_tracks',
    'records',
    'originals',
    'writes',
  ]) {
    await sql.runAsync(`DELETE FROM ${table} WHERE account_id = ?`, accountId);
  }
}
