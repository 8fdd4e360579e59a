import type { Activity } from '@eqt/core/api/activities';
import type { Import, ImportRow, QuestMove } from '@eqt/core/api/imports';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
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
    /** An upload's file name. */
    name: text(),
    imported: tally(),
    duplicates: tally(),
    twice: tally(),
    unsupported: tally(),
    unreadable: tally(),
    walks: tally(),
    removed: tally(),
    came: json().$type<Import['came']>(),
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
    file: text(),
    startedAt: instant(),
    distanceM: doublePrecision(),
    elevGainM: doublePrecision(),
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

/** Work that remains, with its place, so that any process can carry on. */
export const importTasks = pgTable(
  'import_tasks',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ...owned,
    kind: text()
      .$type<
        | 'import'
        | 'lookBack'
        | 'catchUp'
        | 'activity'
        | 'access'
        | 'upload'
        | 'walks'
      >()
      .notNull(),
    /** Tells tasks of one kind apart: an import's id, a file's name on disk, or Strava's id for an activity. */
    subject: text().notNull().default(''),
    importId: uuid().references(() => imports.id, { onDelete: 'cascade' }),
    /** How far it has got, in the terms of its kind. */
    place: json(),
    /** Rises when the task is asked for again, since the work under way may predate that. */
    repeats: tally(),
    /** Setbacks since it last got anywhere. */
    failures: tally(),
    /** Turns that began and never ended, since it last got anywhere. */
    crashes: tally(),
    createdAt: instant().notNull(),
    /** Null while its import is stopped until somebody mends the cause. */
    dueAt: instant(),
  },
  table => [
    unique('import_tasks_once').on(table.userId, table.kind, table.subject),
    index('import_tasks_due').on(table.dueAt),
  ],
);

/** What outlasts any one import, and any one connection to Strava. */
export const importSettings = pgTable(
  'import_settings',
  {
    ...owned,
    includeWalks: boolean().notNull().default(false),
    /** When the last import from Strava began. Once it is set, new activities arrive by themselves. */
    lastImportAt: instant(),
    /** When the last look-back that got through began. */
    lookedAt: instant(),
  },
  table => [primaryKey({ columns: [table.userId] })],
);

/** The imports that are walks or hikes. */
export const importedWalks = pgTable(
  'imported_walks',
  {
    ...owned,
    externalId: text().notNull(),
    /** While walks don't count, the activity is kept here in place of among the others. */
    held: json().$type<Activity>(),
  },
  table => [primaryKey({ columns: [table.userId, table.externalId] })],
);
