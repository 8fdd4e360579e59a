import type { SyncedKind, SyncedRows } from '../db/kinds';
import { acceptRows, knownIds } from '../data/originals';
import { reapplyQueue } from '../data/perform';
import { dropSent } from '../data/writes';
import type { Sql } from '../db/database';
import { KIND_OF_LIST, LISTS, type Page } from './page';

/** A recording's points go only once the server has confirmed its deletion. */
async function erasePoints(
  sql: Sql,
  accountId: string,
  ids: string[],
): Promise<void> {
  if (!ids.length) return;
  await sql.runAsync(
    'DELETE FROM recordings WHERE account_id = ? AND id IN (SELECT value FROM json_each(?))',
    accountId,
    JSON.stringify(ids),
  );
}

/** Inside a transaction: stores one page of the server's changes, with the unconfirmed ones on top. */
export async function acceptPage(
  sql: Sql,
  accountId: string,
  page: Page,
): Promise<void> {
  let news = !page.more && (await dropSent(sql, accountId));
  async function accept<K extends SyncedKind>(
    kind: K,
    rows: SyncedRows[K][],
    goneIds?: string[],
  ): Promise<void> {
    if (await acceptRows(sql, accountId, kind, rows, goneIds)) news = true;
  }

  // A try that was joined twice is known by one id from now on.
  const aliases = page.enrollments.rows.flatMap(row => row.aliases);
  for (const list of LISTS) {
    const { rows, unreadableIds } = page[list];
    const merged = list === 'enrollments' || list === 'badges' ? aliases : [];
    await accept(KIND_OF_LIST[list], rows, [...unreadableIds, ...merged]);
  }
  const deleted = page.activities.rows.filter(row => row.deletedAt);
  await erasePoints(
    sql,
    accountId,
    deleted.map(row => row.id),
  );

  const { profile, notificationPrefs, stravaLink, friendships } = page;
  await accept('profile', [profile]);
  await accept('notificationPrefs', [notificationPrefs]);
  await accept('stravaLink', stravaLink ? [stravaLink] : [], ['stravaLink']);
  if (friendships) {
    const known = await knownIds(sql, accountId, 'friendship');
    await accept('friendship', friendships, known);
  }
  if (news) await reapplyQueue(sql, accountId);
}
