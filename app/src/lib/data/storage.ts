import type { Activity } from '@eqt/core/api/activities';
import { markChanged } from '../db/changes';
import type { Sql } from '../db/database';
import { getActivity } from './activities';
import { idOf, type Kind, type Rows } from './kinds';
import { getRecord } from './records';

async function storeActivities(
  sql: Sql,
  accountId: string,
  activities: Activity[],
): Promise<number> {
  const summaries = await sql.runAsync(
    `INSERT OR REPLACE INTO activities
     SELECT ?, value ->> 'id', value ->> 'sport', value ->> 'startedAt', value ->> 'endedAt', value ->> 'duplicateOf',
       value ->> 'distanceM', value ->> 'movingSec', value ->> 'elevGainM', value
     FROM json_each(?) AS new
     WHERE value IS NOT (SELECT summary FROM activities WHERE account_id = ? AND id = new.value ->> 'id')`,
    accountId,
    JSON.stringify(
      activities.map(({ polyline, detail, ...summary }) => summary),
    ),
    accountId,
  );
  const tracks = await sql.runAsync(
    `INSERT INTO activity_tracks SELECT ?, value ->> 0, value -> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET track = excluded.track WHERE track != excluded.track`,
    accountId,
    JSON.stringify(
      activities.map(({ id, polyline, detail }) => [id, { polyline, detail }]),
    ),
  );
  return summaries.changes + tracks.changes;
}

async function storeRecords<K extends Kind>(
  sql: Sql,
  accountId: string,
  kind: K,
  rows: Rows[K][],
): Promise<number> {
  const { changes } = await sql.runAsync(
    `INSERT INTO records SELECT ?, ?, value ->> 0, value -> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET json = excluded.json WHERE json != excluded.json`,
    accountId,
    kind,
    JSON.stringify(rows.map(row => [idOf(kind, row), row])),
  );
  return changes;
}

/** Writes rows as they are. Changes made on this phone go through an `Editor` instead. */
export async function storeRows<K extends Kind>(
  sql: Sql,
  accountId: string,
  kind: K,
  rows: Rows[K][],
): Promise<void> {
  if (!rows.length) return;
  const changes =
    kind === 'activity'
      ? await storeActivities(sql, accountId, rows as Activity[])
      : await storeRecords(sql, accountId, kind, rows);
  if (changes) markChanged(sql, kind);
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
  if (kind === 'activity')
    await sql.runAsync(
      `DELETE FROM activity_tracks WHERE ${chosen}`,
      ...params,
    );
  const { changes } = await (kind === 'activity'
    ? sql.runAsync(`DELETE FROM activities WHERE ${chosen}`, ...params)
    : sql.runAsync(
        `DELETE FROM records WHERE ${chosen} AND kind = ?`,
        ...params,
        kind,
      ));
  if (changes) markChanged(sql, kind);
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
