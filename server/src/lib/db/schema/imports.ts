import type { Import, ImportRow, QuestMove } from '@eqt/core/api/imports';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owned } from './athletes';

const tally = () => integer().notNull().default(0);

export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...owned,
    number: integer().generatedAlwaysAsIdentity(),
    kind: text().$type<Import['kind']>().notNull(),
    imported: tally(),
    duplicates: tally(),
    unsupported: tally(),
    unreadable: tally(),
    walks: tally(),
    removed: tally(),
    quests: json().$type<QuestMove[]>().notNull().default([]),
    waiting: json().$type<Import['waiting']>(),
    error: json().$type<Import['error']>(),
    cancelled: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    finishedAt: instant(),
  },
  table => [index('imports_by_athlete').on(table.userId, table.number)],
);

/** The lines of an import's report. */
export const importRows = pgTable(
  'import_rows',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    position: integer().notNull(),
    outcome: text().$type<ImportRow['outcome']>().notNull(),
    activityId: uuid(),
    title: text().notNull(),
    startedAt: instant(),
    distanceM: doublePrecision(),
    match: text().$type<ImportRow['match']>(),
    reason: text(),
  },
  table => [
    primaryKey({ columns: [table.importId, table.key] }),
    index('import_rows_in_order').on(
      table.importId,
      table.outcome,
      table.position,
    ),
  ],
);
