import type { Activity } from '@eqt/core/api/activities';
import type { Sql } from '../db/database';
import { idOf, type SyncedKind, type SyncedRows } from './kinds';
import { loadRow, removeRows, storeRows } from './storage';

/** Changes rows on this phone, and keeps the server's last word on each so that it can return. */
export interface Editor {
  sql: Sql;
  accountId: string;
  /** The activities that it overwrote or removed, as they were. */
  replaced: Activity[];
  put<K extends SyncedKind>(kind: K, row: SyncedRows[K]): Promise<void>;
  remove(kind: SyncedKind, id: string): Promise<void>;
}

/** A pull leaves the changed rows alone while a write about `subject` is unsent. */
export function createEditor(
  sql: Sql,
  accountId: string,
  subject: string | null,
): Editor {
  const replaced: Activity[] = [];

  async function keepOriginal(kind: SyncedKind, id: string): Promise<void> {
    const row = await loadRow(sql, accountId, kind, id);
    if (row && kind === 'activity') replaced.push(row as Activity);
    await sql.runAsync(
      `INSERT INTO originals VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET subject = coalesce(excluded.subject, subject)`,
      accountId,
      kind,
      id,
      subject,
      row && JSON.stringify(row),
    );
  }

  return {
    sql,
    accountId,
    replaced,
    async put(kind, row) {
      await keepOriginal(kind, idOf<SyncedKind>(kind, row));
      await storeRows<SyncedKind>(sql, accountId, kind, [row]);
    },
    async remove(kind, id) {
      await keepOriginal(kind, id);
      await removeRows(sql, accountId, kind, [id]);
    },
  };
}
