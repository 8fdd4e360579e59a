import type { News } from '@eqt/core/api/notifications';
import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owned } from './athletes';

/** News of an athlete with many friends, which has yet to be copied into their outboxes. */
export const friendNews = pgTable(
  'friend_news',
  {
    ...owned,
    key: text().notNull(),
    news: json().$type<News>().notNull(),
    activityId: uuid(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.key] })],
);
