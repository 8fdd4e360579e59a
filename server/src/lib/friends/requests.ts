import type { Answer } from '@eqt/core/api/friends';
import {
  answerFriend,
  askFriend,
  type Tie,
} from '@eqt/core/friends/friendship';
import { Refusal } from '@eqt/core/refusal';
import { and, eq, ne, or, type SQL } from 'drizzle-orm';
import { notYours } from '../db/ownership';
import { friendships, involves } from '../db/schema/friendships';
import type { Db } from '../db/types';
import { withAthlete } from '../turns';
import { notifyFriendship } from '../notifications/friendship';
import type { Services } from '../services';
import { tieColumns } from './list';

/** Open requests count too. The list travels whole with each pull. */
export const MAX_FRIENDS = 1000;

const hasId = (id: string): SQL | undefined =>
  or(eq(friendships.id, id), eq(friendships.aliasId, id));

async function findTie(
  db: Db,
  ...conditions: (SQL | undefined)[]
): Promise<Tie | undefined> {
  const [tie] = await db
    .select(tieColumns)
    .from(friendships)
    .where(and(...conditions));
  return tie;
}

async function checkRoom(tx: Db, athleteIds: string[]): Promise<void> {
  for (const id of athleteIds) {
    const count = await tx.$count(
      friendships,
      and(involves(id), ne(friendships.state, 'declined')),
    );
    if (count >= MAX_FRIENDS) {
      throw new Refusal(
        409,
        'too_many_friends',
        `One of you already has ${MAX_FRIENDS} friends and open requests, which is the limit.`,
      );
    }
  }
}

export function requestFriendship(
  services: Services,
  request: Omit<Tie, 'state'>,
): Promise<Tie> {
  const pair = [request.requesterId, request.addresseeId];
  return withAthlete(services, pair, async tx => {
    const known = await findTie(tx, ...pair.map(involves));
    const tie = askFriend(request, known);
    const holder = await findTie(tx, hasId(request.id));
    if (holder && holder.id !== known?.id) throw notYours();
    const changed = tie.state !== known?.state;
    if (changed && tie.state === 'pending') await checkRoom(tx, pair);

    const row = tie.id === request.id ? tie : { ...tie, aliasId: request.id };
    if (known)
      await tx.update(friendships).set(row).where(eq(friendships.id, known.id));
    else await tx.insert(friendships).values(row);
    if (changed) await notifyFriendship(tx, tie, services.clock.now());
    return tie;
  });
}

/** Runs `work` on one of the athlete's own friendships, under the locks of both sides. */
async function withTie<T>(
  services: Services,
  athleteId: string,
  id: string,
  work: (tx: Db, tie: Tie) => Promise<T>,
): Promise<T | undefined> {
  const seen = await findTie(services.db, hasId(id));
  if (!seen) return undefined;
  const pair = [seen.requesterId, seen.addresseeId];
  if (!pair.includes(athleteId)) throw notYours();
  return withAthlete(services, pair, async tx => {
    const tie = await findTie(tx, hasId(id), ...pair.map(involves));
    return tie && work(tx, tie);
  });
}

export async function answerFriendship(
  services: Services,
  athleteId: string,
  id: string,
  state: Answer,
): Promise<Tie> {
  const answered = await withTie(services, athleteId, id, async (tx, known) => {
    const tie = answerFriend(known, athleteId, state);
    if (known.state === state) return tie;
    await tx
      .update(friendships)
      .set({ state })
      .where(eq(friendships.id, tie.id));
    await notifyFriendship(tx, tie, services.clock.now());
    return tie;
  });
  if (answered) return answered;
  throw new Refusal(
    404,
    'not_found',
    'There is no such friend request. It may have been withdrawn.',
  );
}

export async function endFriendship(
  services: Services,
  athleteId: string,
  id: string,
): Promise<void> {
  await withTie(services, athleteId, id, (tx, tie) =>
    tx.delete(friendships).where(eq(friendships.id, tie.id)),
  );
}
