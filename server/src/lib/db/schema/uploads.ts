import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owned } from './athletes';
import { imports } from './imports';

/** A file that waits on one server's disk until its import ends. */
export const uploads = pgTable('uploads', {
  /** Also the file's name on disk. */
  id: uuid().primaryKey(),
  ...owned,
  importId: uuid()
    .notNull()
    .references(() => imports.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  includeWalks: boolean().notNull(),
  /** The process that reads it keeps this ahead of the database's clock. */
  heldUntil: instant().notNull(),
  attempts: integer().notNull().default(1),
});
export type UploadRow = typeof uploads.$inferSelect;
