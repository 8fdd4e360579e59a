import type { Changes } from '@eqt/core/api/sync';
import { derive } from '../data/derive';
import {
  acceptRows,
  acceptWholeList,
  restoreOriginals,
} from '../data/originals';
import { removeRows, storeRows } from '../data/storage';
import { listWriteRefs } from '../data/writes';
import type { Sql } from '../db/database';
import { deleteRecording } from '../recorder/erase';

const idsOf = (rows: { id: string }[]): string[] => rows.map(row => row.id);

/** Inside a transaction: stores one page of the server's changes together with its cursor. */
export async function acceptChanges(
  sql: Sql,
  accountId: string,
  changes: Changes,
): Promise<void> {
  const subjects = new Set(
    (await listWriteRefs(sql, accountId)).map(write => write.subject),
  );
  const living = changes.activities.filter(activity => !activity.deletedAt);
  const deletedIds = idsOf(
    changes.activities.filter(activity => activity.deletedAt),
  );

  await acceptRows(sql, accountId, 'activity', living, deletedIds);
  await removeRows(
    sql,
    accountId,
    'deletion',
    idsOf(living).filter(id => !subjects.has(id)),
  );
  // Points go only once the server has confirmed the deletion.
  for (const id of deletedIds) await deleteRecording(sql, accountId, id);
  await acceptRows(sql, accountId, 'quest', changes.quests);
  await acceptRows(sql, accountId, 'enrollment', changes.enrollments);
  await acceptRows(sql, accountId, 'attempt', changes.attempts);
  await acceptRows(sql, accountId, 'badge', changes.badges);
  await acceptWholeList(sql, accountId, 'profile', [changes.profile]);
  await acceptWholeList(sql, accountId, 'notificationPrefs', [
    changes.notificationPrefs,
  ]);
  await acceptWholeList(
    sql,
    accountId,
    'stravaLink',
    changes.stravaLink ? [changes.stravaLink] : [],
  );
  await acceptWholeList(sql, accountId, 'friendship', changes.friendships);

  await storeRows(sql, accountId, 'position', [
    { cursor: changes.cursor, epoch: changes.epoch, more: changes.more },
  ]);
  if (!changes.more) await restoreOriginals(sql, accountId);
  if (subjects.size) await derive(sql, accountId, [...subjects]);
}
