import { type Outbox, OUTBOX_PAGE } from '@eqt/core/api/notifications';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { and, eq, inArray, lt, or, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { activities } from '../db/schema/activities';
import { athletes } from '../db/schema/athletes';
import { friendNews } from '../db/schema/friendNews';
import { friendships } from '../db/schema/friendships';
import { notificationPrefs } from '../db/schema/notificationPrefs';
import { outbox } from '../db/schema/outbox';
import { pushTokens } from '../db/schema/pushTokens';
import type { Db } from '../db/types';
import { broadcastWake } from '../live';

const KEPT_MS = 7 * DAY_MS;

export type Entry = Omit<
  typeof outbox.$inferInsert,
  'id' | 'receivedBy' | 'createdAt'
>;

export async function addToOutbox(
  tx: Db,
  entries: Entry[],
  now: number,
): Promise<void> {
  if (!entries.length) return;
  const added = await tx
    .insert(outbox)
    .values(entries.map(entry => ({ ...entry, createdAt: toInstant(now) })))
    .onConflictDoNothing()
    .returning({ userId: outbox.userId });
  await broadcastWake(
    tx,
    added.map(({ userId }) => userId),
  );
}

/** Takes back the athlete's news from their own outbox and their friends', so that it can be told anew. */
export async function retract(
  tx: Db,
  athleteId: string,
  keys: string[],
): Promise<void> {
  if (!keys.length) return;
  await tx
    .delete(friendNews)
    .where(
      and(eq(friendNews.userId, athleteId), inArray(friendNews.key, keys)),
    );
  await tx
    .delete(outbox)
    .where(
      and(
        or(eq(outbox.userId, athleteId), eq(outbox.senderId, athleteId)),
        inArray(outbox.key, keys),
      ),
    );
}

const selectChanges = prepared(db =>
  db
    .select({ changes: athletes.changes })
    .from(athletes)
    .where(eq(athletes.id, sql.placeholder('athleteId')))
    .prepare('read_changes'),
);

const toggledOn = sql`case when ${outbox.friendshipId} is null then ${notificationPrefs.milestones} else ${notificationPrefs.friends} end`;

const stillTrue = sql`
  (${outbox.friendshipId} is null
    or (select state = case ${outbox.news} ->> 'type' when 'friendRequest' then 'pending' else 'accepted' end
        from ${friendships} where ${friendships.id} = ${outbox.friendshipId}))
  and (${outbox.activityId} is null
    or (select deleted_at is null from ${activities} where ${activities.id} = ${outbox.activityId}))`;

/** A new phone is spared what an older one has already raised. */
const newToToken = sql`
  ${pushTokens.token} <> all(${outbox.receivedBy})
  and (${outbox.createdAt} >= ${pushTokens.createdAt} or cardinality(${outbox.receivedBy}) = 0)`;

const selectEntries = prepared(db =>
  db
    .select({ id: outbox.id, news: outbox.news })
    .from(outbox)
    .innerJoin(pushTokens, eq(pushTokens.userId, outbox.userId))
    .innerJoin(notificationPrefs, eq(notificationPrefs.userId, outbox.userId))
    .where(
      and(
        eq(outbox.userId, sql.placeholder('athleteId')),
        eq(pushTokens.token, sql.placeholder('token')),
        newToToken,
        toggledOn,
        stillTrue,
      ),
    )
    .orderBy(outbox.createdAt)
    .limit(OUTBOX_PAGE)
    .prepare('read_outbox'),
);

/** An installation with no token may raise nothing, and learns only of changes. */
export async function readOutbox(
  db: Db,
  athleteId: string,
  token: string | undefined,
): Promise<Outbox> {
  const [athlete] = await selectChanges(db).execute({ athleteId });
  return {
    changes: String(athlete?.changes ?? 'deleted'),
    entries: token ? await selectEntries(db).execute({ athleteId, token }) : [],
  };
}

export async function markReceived(
  db: Db,
  athleteId: string,
  token: string,
  ids: string[],
): Promise<void> {
  await db
    .update(outbox)
    .set({
      receivedBy: sql`array_append(${outbox.receivedBy}, ${pushTokens.token})`,
    })
    .from(pushTokens)
    .where(
      and(
        eq(outbox.userId, athleteId),
        inArray(outbox.id, ids),
        eq(pushTokens.userId, athleteId),
        eq(pushTokens.token, token),
        newToToken,
      ),
    );
}

export async function pruneOutbox(db: Db, now: number): Promise<void> {
  await db.delete(outbox).where(lt(outbox.createdAt, toInstant(now - KEPT_MS)));
}
