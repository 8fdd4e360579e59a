import type { Sql } from '../db/database';
import type { Kind, Rows, SingleKind } from './kinds';

type RecordKind = Exclude<Kind, 'activity'>;

export async function listRecords<K extends RecordKind>(
  sql: Sql,
  accountId: string,
  kind: K,
): Promise<Rows[K][]> {
  const rows = await sql.getAllAsync<{ json: string }>(
    'SELECT json FROM records WHERE account_id = ? AND kind = ?',
    accountId,
    kind,
  );
  return rows.map(row => JSON.parse(row.json));
}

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
