import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owned } from './athletes';

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), ...owned, expiresAt: instant().notNull() },
  table => [
    index('sessions_owner').on(table.userId),
    index('sessions_expiry').on(table.expiresAt),
  ],
);

/** All that is left of a deleted account, so that its other phones can be told. */
export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text().primaryKey(),
});
