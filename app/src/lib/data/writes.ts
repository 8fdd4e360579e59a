import type { WriteRef } from '~/store/queue';
import { markChanged } from '../db/changes';
import type { Sql, SqlValue } from '../db/database';
import { writeQueued } from './events';
import { subjectOf, type Queued } from './queued';

// A change waits here until the server has taken it, and a pull has brought back what came of it.

type Stored = Queued & { at: string };

/** Says whether it changed any write. */
async function alter(
  sql: Sql,
  statement: string,
  ...params: SqlValue[]
): Promise<boolean> {
  const { changes } = await sql.runAsync(statement, ...params);
  if (changes) markChanged(sql, 'write');
  return changes > 0;
}

async function selectChanges(
  sql: Sql,
  accountId: string,
  clause: string,
  ...params: SqlValue[]
): Promise<Stored[]> {
  const rows = await sql.getAllAsync<{ change: string }>(
    `SELECT change FROM writes WHERE account_id = ? ${clause} ORDER BY seq`,
    accountId,
    ...params,
  );
  return rows.map(row => JSON.parse(row.change));
}

export async function queueChange(
  sql: Sql,
  accountId: string,
  change: Stored,
  label: string,
): Promise<void> {
  await alter(
    sql,
    'INSERT INTO writes (account_id, subject, label, change) VALUES (?, ?, ?, ?)',
    ...[accountId, subjectOf(change), label, JSON.stringify(change)],
  );
}

export const listUnconfirmed = (
  sql: Sql,
  accountId: string,
): Promise<Stored[]> => selectChanges(sql, accountId, '');

/** Those that the server has not taken. */
export const listWriteRefs = (
  sql: Sql,
  accountId: string,
): Promise<WriteRef[]> =>
  sql.getAllAsync(
    'SELECT seq, subject, refusal FROM writes WHERE account_id = ? AND NOT sent ORDER BY seq',
    accountId,
  );

export const getChange = async (
  sql: Sql,
  accountId: string,
  seq: number,
): Promise<Stored | undefined> =>
  (await selectChanges(sql, accountId, 'AND seq = ?', seq))[0];

export const unsentResults = (
  sql: Sql,
  accountId: string,
): Promise<{ id: string; index: number }[]> =>
  sql.getAllAsync(
    `SELECT subject AS id, change ->> 'index' AS "index" FROM writes
     WHERE account_id = ? AND NOT sent AND change ->> 'type' = 'reportWindow'`,
    accountId,
  );

export async function markSent(sql: Sql, seq: number): Promise<void> {
  await sql.runAsync('UPDATE writes SET sent = 1 WHERE seq = ?', seq);
}

/** After a whole pull. Says whether there were any. */
export async function dropSent(sql: Sql, accountId: string): Promise<boolean> {
  const { changes } = await sql.runAsync(
    'DELETE FROM writes WHERE account_id = ? AND sent',
    accountId,
  );
  return changes > 0;
}

/** A restored server may have lost what it took, and may take what it refused. */
export const sendAllAgain = (sql: Sql, accountId: string): Promise<boolean> =>
  alter(
    sql,
    'UPDATE writes SET sent = 0, refusal = NULL WHERE account_id = ?',
    accountId,
  );

export async function parkWrite(
  sql: Sql,
  seq: number,
  refusal: string,
): Promise<void> {
  await alter(sql, 'UPDATE writes SET refusal = ? WHERE seq = ?', refusal, seq);
}

export interface ParkedWrite {
  type: Queued['type'];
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
    `SELECT min(seq) AS seq, change ->> 'type' AS type, subject, label, refusal FROM writes
     WHERE account_id = ? AND refusal IS NOT NULL GROUP BY subject ORDER BY 1`,
    accountId,
  );

export async function retryParked(
  sql: Sql,
  accountId: string,
  subject: string,
): Promise<void> {
  await alter(
    sql,
    'UPDATE writes SET refusal = NULL WHERE account_id = ? AND subject = ?',
    ...[accountId, subject],
  );
  writeQueued.emit();
}

export const dropParked = (
  sql: Sql,
  accountId: string,
  subject: string,
): Promise<boolean> =>
  alter(
    sql,
    'DELETE FROM writes WHERE account_id = ? AND subject = ? AND refusal IS NOT NULL',
    ...[accountId, subject],
  );

export const dropWritesAbout = (
  sql: Sql,
  accountId: string,
  subject: string,
): Promise<boolean> =>
  alter(
    sql,
    'DELETE FROM writes WHERE account_id = ? AND subject = ?',
    ...[accountId, subject],
  );

/** The refused window results that are dated after `instant`. */
export const dropMisdated = (
  sql: Sql,
  accountId: string,
  instant: string,
): Promise<boolean> =>
  alter(
    sql,
    `DELETE FROM writes WHERE account_id = ? AND refusal IS NOT NULL AND change ->> 'measuredAt' > ?`,
    ...[accountId, instant],
  );
