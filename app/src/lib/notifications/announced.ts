import type { News } from '@eqt/core/api/notifications';
import { getNote, setNote } from '../data/notes';
import { transact } from '../db';

const noteId = (enrollmentId: string): string => `announced:${enrollmentId}`;

/** A recording announces a checkpoint on the spot. The server announces its furthest one after Finish. */
export const noteAnnounced = (
  accountId: string,
  enrollmentId: string,
  milestone: string | null,
): Promise<void> =>
  transact(sql => setNote(sql, accountId, noteId(enrollmentId), milestone));

/** True once for a milestone that was noted, since a course may pass the same place again. */
export async function takeAnnounced(
  accountId: string,
  news: News,
): Promise<boolean> {
  if (news.type !== 'milestone') return false;
  const id = noteId(news.enrollmentId);
  return transact(async sql => {
    if ((await getNote(sql, accountId, id)) !== news.milestone) return false;
    await setNote(sql, accountId, id, null);
    return true;
  });
}
