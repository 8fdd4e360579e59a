import type { Sql } from '../db/database';
import { getRecord } from './records';
import { storeRows } from './storage';

/** Small JSON values that one account keeps on this phone alone. */
export async function getNote<Value>(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Value | null> {
  const note = await getRecord(sql, accountId, 'note', id);
  return note && (note.value as Value);
}

export const setNote = async (
  sql: Sql,
  accountId: string,
  id: string,
  value: unknown,
): Promise<void> => {
  await storeRows(sql, accountId, 'note', [{ id, value }]);
};
