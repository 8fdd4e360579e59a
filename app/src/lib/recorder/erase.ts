import type { Sql } from '../db/database';
import { current } from './current';
import { publishLive } from './live';

/** Removes the points of an activity, if it was recorded on this phone. */
export async function deleteRecording(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM recordings WHERE id = ? AND account_id = ?',
    id,
    accountId,
  );
}

/** Removes all of an account's recordings. If one was running, its next delivery stops the task. */
export async function eraseRecordings(
  sql: Sql,
  accountId: string,
): Promise<void> {
  await sql.runAsync('DELETE FROM recordings WHERE account_id = ?', accountId);
  if (current.session?.recording.accountId !== accountId) return;
  current.session = null;
  publishLive(null);
}
