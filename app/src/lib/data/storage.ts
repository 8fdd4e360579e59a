import type { Activity } from '@eqt/core/api/activities';
import { markChanged } from '../db/changes';
import type { Sql } from '../db/database';
import { getActivity } from './activities';
import { idOf, type Kind, type Rows } from '../db/kinds';
import { getRecord } from './records';

async function storeActivities(
  sql: Sql,
  accountId: string,
  activities: Activity[],
): Promise<number> {
  if (!activities.length) return 0;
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
  if (!rows.length) return 0;
  const { changes } = await sql.runAsync(
    `INSERT INTO records SELECT ?, ?, value ->> 0, value -> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET json = excluded.json WHERE json != excluded.json`,
    accountId,
    kind,
    JSON.stringify(rows.map(row => [idOf(kind, row), row])),
  );
  return changes;
}

const CHOSEN = 'account_id = ? AND id IN (SELECT value FROM json_each(?))';

async function removeFrom(
  sql: Sql,
  accountId: string,
  table: 'activities' | 'activity_tracks' | Exclude<Kind, 'activity'>,
  ids: string[],
): Promise<number> {
  if (!ids.length) return 0;
  const params = [accountId, JSON.stringify(ids)];
  const { changes } = await (table === 'activities' ||
  table === 'activity_tracks'
    ? sql.runAsync(`DELETE FROM ${table} WHERE ${CHOSEN}`, ...params)
    : sql.runAsync(
        `DELETE FROM records WHERE ${CHOSEN} AND kind = ?`,
        ...params,
        table,
      ));
  return changes;
}

async function removeLiving(
  sql: Sql,
  accountId: string,
  kind: Kind,
  ids: string[],
): Promise<number> {
  if (kind !== 'activity') return removeFrom(sql, accountId, kind, ids);
  await removeFrom(sql, accountId, 'activity_tracks', ids);
  return removeFrom(sql, accountId, 'activities', ids);
}

function told(sql: Sql, kind: Kind, changes: number): boolean {
  if (changes) markChanged(sql, kind);
  return changes > 0;
}

/** Writes rows as they are, and says whether any differed. One with `deletedAt` leaves its table. */
export async function storeRows<K extends Kind>(
  sql: Sql,
  accountId: string,
  kind: K,
  rows: Rows[K][],
): Promise<boolean> {
  const isDeleted = (row: object): boolean =>
    'deletedAt' in row && !!row.deletedAt;
  const idsOf = (some: Rows[K][]): string[] => some.map(row => idOf(kind, row));
  const deleted = rows.filter(isDeleted);
  const living = rows.filter(row => !isDeleted(row));

  let changes = await removeLiving(sql, accountId, kind, idsOf(deleted));
  if (kind === 'activity') {
    await removeFrom(sql, accountId, 'deletion', idsOf(living));
    await storeRecords(sql, accountId, 'deletion', deleted as Activity[]);
    changes += await storeActivities(sql, accountId, living as Activity[]);
  } else {
    changes += await storeRecords(sql, accountId, kind, living);
  }
  return told(sql, kind, changes);
}

/** Leaves no trace of them, and says whether there were any. */
export async function removeRows(
  sql: Sql,
  accountId: string,
  kind: Kind,
  ids: string[],
): Promise<boolean> {
  if (kind === 'activity') await removeFrom(sql, accountId, 'deletion', ids);
  return told(sql, kind, await removeLiving(sql, accountId, kind, ids));
}

/** A deleted activity too. */
export const loadRow = async <K extends Kind>(
  sql: Sql,
  accountId: string,
  kind: K,
  id: string,
): Promise<Rows[K] | null> =>
  (kind === 'activity'
    ? ((await getActivity(sql, accountId, id)) ??
      (await getRecord(sql, accountId, 'deletion', id)))
    : await getRecord(sql, accountId, kind, id)) as Rows[K] | null;

/** From every table that names an account, so that a new one can't be forgotten. The others cascade. */
export async function eraseRows(sql: Sql, accountId: string): Promise<void> {
  const tables = await sql.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema AS stored WHERE type = 'table'
       AND 'account_id' IN (SELECT name FROM pragma_table_info(stored.name))`,
  );
  for (const { name } of tables)
    await sql.runAsync(`DELETE FROM ${name} WHERE account_id = ?`, accountId);
  markChanged(sql, 'profile');
}
