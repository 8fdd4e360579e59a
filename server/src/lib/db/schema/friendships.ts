import type { Friendship } from '@eqt/core/api/friends';
import { eq, or, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { athletes } from './athletes';

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey(),
    requesterId: uuid()
      .notNull()
      .references(() => athletes.id, { onDelete: 'cascade' }),
    addresseeId: uuid()
      .notNull()
      .references(() => athletes.id, { onDelete: 'cascade' }),
    state: text().$type<Friendship['state']>().notNull(),
    /** The id of a later request between the same two, which its phone may still use to undo it. */
    aliasId: uuid().unique(),
  },
  table => [
    index('friendships_requester').on(table.requesterId),
    index('friendships_addressee').on(table.addresseeId),
    uniqueIndex('friendships_pair').on(
      sql`least(requester_id, addressee_id)`,
      sql`greatest(requester_id, addressee_id)`,
    ),
  ],
);

export const involves = (athleteId: string | Placeholder): SQL | undefined =>
  or(
    eq(friendships.requesterId, athleteId),
    eq(friendships.addresseeId, athleteId),
  );

export const otherThan = (athleteId: string | Placeholder): SQL =>
  sql`case when ${friendships.requesterId} = ${athleteId} then ${friendships.addresseeId} else ${friendships.requesterId} end`;
