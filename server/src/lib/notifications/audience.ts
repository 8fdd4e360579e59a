import { toInstant } from '@eqt/core/time';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { athletes } from '../db/schema/athletes';
import { friendNews } from '../db/schema/friendNews';
import { friendships, involves, otherThan } from '../db/schema/friendships';
import { notificationPrefs } from '../db/schema/notificationPrefs';
import type { Db } from '../db/types';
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
    .limit(sql.placeholder('most'))
    .prepare('select_listeners'),
);

/** A save tells this many friends itself. It doesn't wait for more. */
const TOLD_AT_ONCE = 20;

type Listener = { userId: string; friendshipId: string };

const tellEach = (
  tx: Db,
  listeners: Listener[],
  told: Telling & { senderId: string },
  now: number,
): Promise<void> =>
  addToOutbox(
    tx,
    listeners.map(listener => ({ ...listener, ...told })),
    now,
  );

/** Tells the accepted friends whose toggle is on. */
export async function tellFriends(
  tx: Db,
  athleteId: string,
  tellingsBy: (name: string) => Telling[],
  now: number,
): Promise<void> {
  const most = TOLD_AT_ONCE + 1;
  const listeners = await selectListeners(tx).execute({ athleteId, most });
  if (!listeners.length) return;
  for (const telling of tellingsBy(await nameOf(tx, athleteId))) {
    if (listeners.length <= TOLD_AT_ONCE) {
      await tellEach(tx, listeners, { ...telling, senderId: athleteId }, now);
    } else {
      await tx
        .insert(friendNews)
        .values({ ...telling, userId: athleteId, createdAt: toInstant(now) })
        .onConflictDoNothing();
    }
  }
}

/** Passes on one piece of the news that waits. Says whether there was any. */
export async function passOnNews(tx: Db): Promise<boolean> {
  const [waiting] = await tx
    .delete(friendNews)
    .where(
      sql`ctid = (select ctid from ${friendNews} order by created_at limit 1 for update skip locked)`,
    )
    .returning();
  if (!waiting) return false;
  const { userId: athleteId, createdAt, ...telling } = waiting;
  const most = Number.MAX_SAFE_INTEGER;
  const listeners = await selectListeners(tx).execute({ athleteId, most });
  const told = { ...telling, senderId: athleteId };
  await tellEach(tx, listeners, told, Date.parse(createdAt));
  return true;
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
