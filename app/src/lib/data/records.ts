import type { Sql } from '../db/database';
import type { Kind, Rows, SingleKind } from '../db/kinds';

type RecordKind = Exclude<Kind, 'activity'>;

/** `clause` continues the WHERE clause with fixed text. */
export async function selectRecords<K extends RecordKind>(
  sql: Sql,
  accountId: string,
  kind: K,
  clause: string,
): Promise<Rows[K][]> {
  const rows = await sql.getAllAsync<{ json: string }>(
    `SELECT json FROM records WHERE account_id = ? AND kind = ? ${clause}`,
    accountId,
    kind,
  );
  return rows.map(row => JSON.parse(row.json));
}

export const listRecords = <K extends RecordKind>(
  sql: Sql,
  accountId: string,
  kind: K,
): Promise<Rows[K][]> => selectRecords(sql, accountId, kind, '');

export async function getRecord<K extends RecordKind>(
  sql: Sql,
  accountId: string,
  kind: K,
  id: string,
): Promise<Rows[K] | null> {
  const row = await sql.getFirstAsync<{ json: string }>(
    'SELECT json FROM records WHERE account_id = ? AND kind = ? AND id = ?',
    accountId,
    kind,
    id,
  );
  return row && JSON.parse(row.json);
}

export const getSingle = <K extends SingleKind>(
  sql: Sql,
  accountId: string,
  kind: K,
): Promise<Rows[K] | null> => getRecord(sql, accountId, kind, kind);
