import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owned } from './athletes';

export const pushTokens = pgTable(
  'push_tokens',
  {
    ...owned,
    token: text().notNull(),
    platform: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.token] })],
);
