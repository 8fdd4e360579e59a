import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { athletes } from '../db/schema/athletes';
import { friendships } from '../db/schema/friendships';
import { notificationPrefs } from '../db/schema/notificationPrefs';
import type { Db } from '../db/types';
import { involves, otherThan } from '../friends/list';
import { addToOutbox, type Entry } from './outbox';
import { readPrefs } from './prefs';

export type Telling = Pick<Entry, 'key' | 'news' | 'activityId'>;

export async function nameOf(db: Db, athleteId: string): Promise<string> {
  const [athlete] = await db
    .select({ name: athletes.displayName })
    .from(athletes)
    .where(eq(athletes.id, athleteId));
  return athlete!.name;
}

const selectListeners = prepared(db =>
  db
    .select({ userId: notificationPrefs.userId, friendshipId: friendships.id })
    .from(friendships)
    .innerJoin(
      notificationPrefs,
      eq(notificationPrefs.userId, otherThan(sql.placeholder('athleteId'))),
    )
    .where(
      and(
        involves(sql.placeholder('athleteId')),
        eq(friendships.state, 'accepted'),
        notificationPrefs.friends,
      ),
    )
    .prepare('select_listeners'),
);

/** Tells the accepted friends whose toggle is on. */
export async function tellFriends(
  tx: Db,
  athleteId: string,
  tellingsBy: (name: string) => Telling[],
  now: number,
): Promise<void> {
  const listeners = await selectListeners(tx).execute({ athleteId });
  if (!listeners.length) return;
  for (const telling of tellingsBy(await nameOf(tx, athleteId))) {
    await addToOutbox(
      tx,
      listeners.map(listener => ({
        ...listener,
        ...telling,
        senderId: athleteId,
      })),
      now,
    );
  }
}

/** Tells athletes of their own progress, if their milestones toggle is on. */
export async function tellAthlete(
  tx: Db,
  athleteId: string,
  tellings: Telling[],
  now: number,
): Promise<void> {
  if (!tellings.length || !(await readPrefs(tx, athleteId)).milestones) return;
  await addToOutbox(
    tx,
    tellings.map(telling => ({ ...telling, userId: athleteId })),
    now,
  );
}
