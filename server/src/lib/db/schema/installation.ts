import { pgSequence, pgTable, text } from 'drizzle-orm/pg-core';

export const revisions = pgSequence('revisions');

/** Facts about this database as a whole. */
export const installation = pgTable('installation', {
  name: text().primaryKey(),
  value: text().notNull(),
});
