import type { News } from '@eqt/core/api/notifications';
import {
  index,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { athletes, owned } from './athletes';

export const outbox = pgTable(
  'outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...owned,
    /** Names the event, so that telling it again adds nothing. */
    key: text().notNull(),
    news: json().$type<News>().notNull(),
    senderId: uuid().references(() => athletes.id, { onDelete: 'cascade' }),
    /** The entry is withheld once this friendship has ended, or this activity is deleted. */
    friendshipId: uuid(),
    activityId: uuid(),
    /** The push tokens that have it. A cursor would miss entries, since friends write without this athlete's lock. */
    receivedBy: text().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('outbox_once').on(table.userId, table.key),
    index('outbox_sender').on(table.senderId),
    index('outbox_age').on(table.createdAt),
  ],
);
