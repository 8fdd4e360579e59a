import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owned } from './athletes';

export const resetCodes = pgTable(
  'reset_codes',
  {
    ...owned,
    codeHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId] })],
);
