import type { Sql } from '../db/database';
import { idOf, type SyncedKind, type SyncedRows } from './kinds';
import { removeRows, storeRows } from './storage';

const HAS_UNSENT_WRITE = `EXISTS (
  SELECT 1 FROM writes
  WHERE writes.account_id = originals.account_id AND writes.subject IN (originals.id, originals.subject))`;

/** Takes the server's word on these rows. Where a write is unsent, that word waits until it is sent. */
export async function acceptRows<K extends SyncedKind>(
  sql: Sql,
  accountId: string,
  kind: K,
  rows: SyncedRows[K][],
  goneIds: string[] = [],
): Promise<void> {
  if (!rows.length && !goneIds.length) return;
  const arrivals = new Map<string, SyncedRows[K] | null>([
    ...goneIds.map(id => [id, null] as const),
    ...rows.map(row => [idOf<SyncedKind>(kind, row), row] as const),
  ]);
  const arrived =
    'account_id = ? AND kind = ? AND id IN (SELECT value FROM json_each(?))';
  const params = [accountId, kind, JSON.stringify([...arrivals.keys()])];

  await sql.runAsync(
    `DELETE FROM originals WHERE ${arrived} AND NOT ${HAS_UNSENT_WRITE}`,
    ...params,
  );
  for (const { id } of await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM originals WHERE ${arrived}`,
    ...params,
  )) {
    const row = arrivals.get(id);
    await sql.runAsync(
      'UPDATE originals SET json = ? WHERE account_id = ? AND kind = ? AND id = ?',
      row ? JSON.stringify(row) : null,
      accountId,
      kind,
      id,
    );
    arrivals.delete(id);
  }

  await storeRows<SyncedKind>(
    sql,
    accountId,
    kind,
    [...arrivals.values()].filter(row => row !== null),
  );
  await removeRows(
    sql,
    accountId,
    kind,
    goneIds.filter(id => arrivals.get(id) === null),
  );
}

/** The same for a kind that the server always sends whole: what the list lacks is gone. */
export async function acceptWholeList<
  K extends Exclude<SyncedKind, 'activity'>,
>(sql: Sql, accountId: string, kind: K, rows: SyncedRows[K][]): Promise<void> {
  const known = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM records WHERE account_id = ? AND kind = ?
     UNION SELECT id FROM originals WHERE account_id = ? AND kind = ?`,
    accountId,
    kind,
    accountId,
    kind,
  );
  await acceptRows(
    sql,
    accountId,
    kind,
    rows,
    known.map(row => row.id),
  );
}

/** After a whole pull: every changed row with no unsent write goes back to the server's word. */
export async function restoreOriginals(
  sql: Sql,
  accountId: string,
): Promise<number> {
  const released = await sql.getAllAsync<{
    kind: SyncedKind;
    id: string;
    json: string | null;
  }>(
    `DELETE FROM originals WHERE account_id = ? AND NOT ${HAS_UNSENT_WRITE} RETURNING kind, id, json`,
    accountId,
  );
  for (const { kind, id, json } of released) {
    if (json) await storeRows(sql, accountId, kind, [JSON.parse(json)]);
    else await removeRows(sql, accountId, kind, [id]);
  }
  return released.length;
}

/** Treats every row as one that the server has not confirmed. */
export async function forgetOriginals(
  sql: Sql,
  accountId: string,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO originals (account_id, kind, id)
     SELECT account_id, 'activity', id FROM activities WHERE account_id = ?
     UNION ALL
     SELECT account_id, kind, id FROM records WHERE account_id = ? AND kind IN ('quest', 'enrollment', 'attempt', 'badge')
     ON CONFLICT DO UPDATE SET json = NULL`,
    accountId,
    accountId,
  );
}
