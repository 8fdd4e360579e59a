import { randomUUID } from 'node:crypto';
import { otherSide, type Tie } from '@eqt/core/friends/friendship';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { and, eq, gt, like } from 'drizzle-orm';
import { outbox } from '../db/schema/outbox';
import type { Db } from '../db/types';
import { nameOf } from './audience';
import { addToOutbox } from './outbox';
import { readPrefs } from './prefs';

/** Asking over and over must not be a way to make someone's phone ring. */
const RINGS_A_DAY = 3;

/** Tells of a request that was just made, or just accepted. */
export async function notifyFriendship(
  tx: Db,
  tie: Tie,
  now: number,
): Promise<void> {
  if (tie.state === 'declined') return;
  const type = tie.state === 'pending' ? 'friendRequest' : 'friendAccepted';
  const senderId = tie.state === 'pending' ? tie.requesterId : tie.addresseeId;
  const userId = otherSide(tie, senderId);
  if (!(await readPrefs(tx, userId)).friends) return;
  const rings = await tx.$count(
    outbox,
    and(
      eq(outbox.userId, userId),
      like(outbox.key, `${type}:${senderId}%`),
      gt(outbox.createdAt, toInstant(now - DAY_MS)),
    ),
  );
  if (rings >= RINGS_A_DAY) return;
  const key = `${type}:${senderId}:${randomUUID()}`;
  const news = { type, name: await nameOf(tx, senderId) } as const;
  await addToOutbox(
    tx,
    [{ userId, senderId, friendshipId: tie.id, key, news }],
    now,
  );
}
