import type { Call } from '../api/call';
import { markChanged } from '../db/changes';
import type { Sql } from '../db/database';
import { derive } from './derive';
import { createEditor, type Editor } from './editor';
import { writeQueued } from './events';

export interface Write extends Call {
  /** The id of the row that it is about, or the kind's name for a single row such as the profile. */
  subject: string;
  /** Names it to the athlete if the server refuses it. */
  label: string;
}

export type LocalChange = (editor: Editor) => Promise<unknown>;

export async function queueWrite(
  sql: Sql,
  accountId: string,
  { subject, label, ...call }: Write,
): Promise<void> {
  await sql.runAsync(
    'INSERT INTO writes (account_id, subject, label, call) VALUES (?, ?, ?, ?)',
    accountId,
    subject,
    label,
    JSON.stringify(call),
  );
  markChanged(sql, 'write');
}

/** Inside a transaction: changes the rows, works out what follows from them, and queues the call. */
export async function applyWrite(
  sql: Sql,
  accountId: string,
  write: Write,
  change?: LocalChange,
): Promise<void> {
  const editor = createEditor(sql, accountId, write.subject);
  await change?.(editor);
  await queueWrite(sql, accountId, write);
  await derive(sql, accountId, [write.subject], editor.replaced);
  writeQueued.emit();
}

export interface WriteRef {
  seq: number;
  subject: string;
  refusal: string | null;
}

export const listWriteRefs = (
  sql: Sql,
  accountId: string,
): Promise<WriteRef[]> =>
  sql.getAllAsync(
    'SELECT seq, subject, refusal FROM writes WHERE account_id = ? ORDER BY seq',
    accountId,
  );

export async function getCall(
  sql: Sql,
  accountId: string,
  seq: number,
): Promise<Call | null> {
  const row = await sql.getFirstAsync<{ call: string }>(
    'SELECT call FROM writes WHERE account_id = ? AND seq = ?',
    accountId,
    seq,
  );
  return row && JSON.parse(row.call);
}

export async function dropWrite(sql: Sql, seq: number): Promise<void> {
  await sql.runAsync('DELETE FROM writes WHERE seq = ?', seq);
}

export async function parkWrite(
  sql: Sql,
  seq: number,
  refusal: string,
): Promise<void> {
  await sql.runAsync(
    'UPDATE writes SET refusal = ? WHERE seq = ?',
    refusal,
    seq,
  );
  markChanged(sql, 'write');
}

export interface ParkedWrite {
  subject: string;
  label: string;
  refusal: string;
}

/** The first refusal for each subject, since the later ones follow from it. */
export const listParked = (
  sql: Sql,
  accountId: string,
): Promise<ParkedWrite[]> =>
  sql.getAllAsync(
    `SELECT min(seq) AS seq, subject, label, refusal FROM writes
     WHERE account_id = ? AND refusal IS NOT NULL GROUP BY subject ORDER BY 1`,
    accountId,
  );

export async function retryParked(
  sql: Sql,
  accountId: string,
  subject: string,
): Promise<void> {
  await sql.runAsync(
    'UPDATE writes SET refusal = NULL WHERE account_id = ? AND subject = ?',
    accountId,
    subject,
  );
  markChanged(sql, 'write');
  writeQueued.emit();
}

/** The next pull then puts the server's word back. */
export async function discardParked(
  sql: Sql,
  accountId: string,
  subject: string,
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM writes WHERE account_id = ? AND subject = ? AND refusal IS NOT NULL',
    accountId,
    subject,
  );
  markChanged(sql, 'write');
  writeQueued.emit();
}
