import type { Sql } from '../db/database';
import { idOf, type SyncedKind, type SyncedRows } from '../db/kinds';
import { loadRow, removeRows, storeRows } from './storage';

// Rows show the server's word with the unconfirmed changes on top. Whatever those changed has its
// original here, so that they can be taken off, and applied again to what a pull brings.

const STORED_JSON = `coalesce(
  (SELECT json FROM records WHERE account_id = given.account_id AND id = given.id
     AND kind = iif(given.kind = 'activity', 'deletion', given.kind)),
  (SELECT json_insert(summary, '$.polyline', track -> 'polyline', '$.detail', track -> 'detail')
   FROM activities JOIN activity_tracks USING (account_id, id)
   WHERE given.kind = 'activity' AND account_id = given.account_id AND id = given.id))`;

async function keepOriginals(
  sql: Sql,
  accountId: string,
  kind: SyncedKind,
  ids: string[],
): Promise<void> {
  await sql.runAsync(
    `INSERT OR IGNORE INTO originals
     SELECT account_id, kind, id, ${STORED_JSON}
     FROM (SELECT ? AS account_id, ? AS kind, value AS id FROM json_each(?)) AS given`,
    accountId,
    kind,
    JSON.stringify(ids),
  );
}

/** Stores rows that the server has yet to confirm. */
export async function storeUnconfirmed<K extends SyncedKind>(
  sql: Sql,
  accountId: string,
  kind: K,
  rows: SyncedRows[K][],
): Promise<void> {
  if (!rows.length) return;
  const ids = rows.map(row => idOf<SyncedKind>(kind, row));
  await keepOriginals(sql, accountId, kind, ids);
  await storeRows<SyncedKind>(sql, accountId, kind, rows);
}

export async function removeUnconfirmed(
  sql: Sql,
  accountId: string,
  kind: SyncedKind,
  id: string,
): Promise<void> {
  await keepOriginals(sql, accountId, kind, [id]);
  await removeRows(sql, accountId, kind, [id]);
}

/** Takes the server's word on these rows, beneath any unconfirmed change. Says whether that word is new. */
export async function acceptRows<K extends SyncedKind>(
  sql: Sql,
  accountId: string,
  kind: K,
  rows: SyncedRows[K][],
  goneIds: string[] = [],
): Promise<boolean> {
  if (!rows.length && !goneIds.length) return false;
  const arrivals = new Map<string, SyncedRows[K] | null>([
    ...goneIds.map(id => [id, null] as const),
    ...rows.map(row => [idOf<SyncedKind>(kind, row), row] as const),
  ]);
  const held = await sql.getAllAsync<{ id: string }>(
    'SELECT id FROM originals WHERE account_id = ? AND kind = ? AND id IN (SELECT value FROM json_each(?))',
    accountId,
    kind,
    JSON.stringify([...arrivals.keys()]),
  );
  let news = false;
  for (const { id } of held) {
    const row = arrivals.get(id);
    const json = row ? JSON.stringify(row) : null;
    const { changes } = await sql.runAsync(
      'UPDATE originals SET json = ? WHERE account_id = ? AND kind = ? AND id = ? AND json IS NOT ?',
      ...[json, accountId, kind, id, json],
    );
    news ||= changes > 0;
    arrivals.delete(id);
  }
  const living = [...arrivals.values()].filter(row => row !== null);
  const gone = goneIds.filter(id => arrivals.get(id) === null);
  const stored = await storeRows<SyncedKind>(sql, accountId, kind, living);
  const removed = await removeRows(sql, accountId, kind, gone);
  return news || stored || removed;
}

/** The ids of a kind that this phone knows of, from the server or of its own making. */
export async function knownIds(
  sql: Sql,
  accountId: string,
  kind: SyncedKind,
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `WITH given AS (SELECT ? AS account_id, ? AS kind)
     SELECT id FROM originals JOIN given USING (account_id, kind)
     UNION SELECT id FROM records JOIN given USING (account_id)
       WHERE records.kind = iif(given.kind = 'activity', 'deletion', given.kind)
     UNION SELECT id FROM given CROSS JOIN activities USING (account_id) WHERE kind = 'activity'`,
    accountId,
    kind,
  );
  return rows.map(row => row.id);
}

/** A row as the server last gave it. */
export async function serversWord<K extends SyncedKind>(
  sql: Sql,
  accountId: string,
  kind: K,
  id: string,
): Promise<SyncedRows[K] | null> {
  const original = await sql.getFirstAsync<{ json: string | null }>(
    'SELECT json FROM originals WHERE account_id = ? AND kind = ? AND id = ?',
    accountId,
    kind,
    id,
  );
  return original
    ? JSON.parse(original.json ?? 'null')
    : loadRow(sql, accountId, kind, id);
}

/** Takes every unconfirmed change off. */
export async function restoreOriginals(
  sql: Sql,
  accountId: string,
): Promise<void> {
  const originals = await sql.getAllAsync<{
    kind: SyncedKind;
    id: string;
    json: string | null;
  }>(
    'DELETE FROM originals WHERE account_id = ? RETURNING kind, id, json',
    accountId,
  );
  for (const { kind, id, json } of originals) {
    if (json) await storeRows(sql, accountId, kind, [JSON.parse(json)]);
    else await removeRows(sql, accountId, kind, [id]);
  }
}
