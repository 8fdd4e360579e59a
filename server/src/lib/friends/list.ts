import type { Friendship } from '@eqt/core/api/friends';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { athletes } from '../db/schema/athletes';
import { friendships, involves, otherThan } from '../db/schema/friendships';
import type { Db } from '../db/types';

/** All that one athlete may know of another's account. */
export const athleteColumns = {
  id: athletes.id,
  displayName: athletes.displayName,
  tag: athletes.tag,
};

export const tieColumns = {
  id: friendships.id,
  requesterId: friendships.requesterId,
  addresseeId: friendships.addresseeId,
  state: friendships.state,
};

const selectFriendships = prepared(db =>
  db
    .select({ ...tieColumns, other: athleteColumns })
    .from(friendships)
    .innerJoin(
      athletes,
      eq(athletes.id, otherThan(sql.placeholder('athleteId'))),
    )
    .where(involves(sql.placeholder('athleteId')))
    .prepare('list_friendships'),
);

export const listFriendships = (
  db: Db,
  athleteId: string,
): Promise<Friendship[]> => selectFriendships(db).execute({ athleteId });
