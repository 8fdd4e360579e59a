import { store } from '~/store';
import { erasureEnded } from '~/store/leaving';
import { queueCleared } from '~/store/queue';
import { eraseRows } from '../data/storage';
import { read, transact } from '../db';
import type { Sql } from '../db/database';
import { removeSharedFiles } from '../export/share';
import { eraseRecordings } from '../recorder/erase';
import { clearCredentials, readCredentials } from '../credentials';

/** Leaves nothing of the account on this phone, unless its athlete has signed in again meanwhile. */
export async function eraseAccount(accountId: string): Promise<void> {
  const owed = (): boolean =>
    store.getState().leaving.toErase.includes(accountId);
  if (store.getState().queue.accountId === accountId)
    store.dispatch(queueCleared());
  await transact(async sql => {
    if (!owed()) return;
    await eraseRecordings(sql, accountId);
    await eraseRows(sql, accountId);
  });
  // Deleted rows stay readable in the file's free pages and in its log, until both are rewritten.
  await read(sql => sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
  removeSharedFiles();
  if ((await readCredentials())?.accountId === accountId && owed())
    await clearCredentials();
  store.dispatch(erasureEnded(accountId));
}

export interface Resident {
  accountId: string;
  displayName: string;
  /** Changes and open recordings that the server doesn't have. */
  unsent: number;
}

/** The athletes whose data this phone holds. */
export const listResidents = (sql: Sql): Promise<Resident[]> =>
  sql.getAllAsync(
    `SELECT account_id AS accountId, json ->> 'displayName' AS displayName,
       (SELECT count(*) FROM writes WHERE account_id = records.account_id AND NOT sent) +
       (SELECT count(*) FROM recordings WHERE account_id = records.account_id AND ended_at IS NULL) AS unsent
     FROM records WHERE kind = 'profile' ORDER BY displayName`,
  );
