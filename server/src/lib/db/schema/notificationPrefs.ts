import { boolean, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { owned } from './athletes';

/** An athlete with no row has everything off. */
export const notificationPrefs = pgTable(
  'notification_prefs',
  {
    ...owned,
    friends: boolean().notNull(),
    milestones: boolean().notNull(),
    reminders: boolean().notNull(),
    windows: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.userId] })],
);
