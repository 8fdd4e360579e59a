import type { ReconnectReason } from '@eqt/core/api/strava';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Budget, Reads } from '../../imports/strava/allowance';
import { instant } from '../columns';
import { owned } from './athletes';
import { imports } from './imports';

export const stravaLinks = pgTable(
  'strava_links',
  {
    ...owned,
    athleteId: bigint({ mode: 'number' }).notNull(),
    scope: text().notNull(),
    /** Sealed. Null once Strava has refused them. */
    tokens: text(),
    /** In the database's own time: while it lies ahead, one process is using the refresh token. */
    heldUntil: instant(),
    reconnect: text().$type<ReconnectReason>(),
    includeWalks: boolean().notNull().default(false),
    reads: json().$type<Reads>(),
    lastImportAt: instant(),
    /** When the last look-back that got through began. */
    lookedAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.userId] }),
    index('strava_links_by_athlete').on(table.athleteId),
  ],
);

/** Connections that have begun: the digest of each one-use `state`. */
export const stravaStates = pgTable('strava_states', {
  digest: text().primaryKey(),
  ...owned,
  createdAt: instant().notNull(),
});

/** One row: what is left of the reads that Strava allows the whole app. */
export const stravaBudget = pgTable('strava_budget', {
  id: boolean().primaryKey().default(true),
  budget: json().$type<Budget>().notNull(),
});

/** Work that remains to be done at Strava, with its place, so that any process can carry on. */
export const stravaTasks = pgTable(
  'strava_tasks',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ...owned,
    kind: text()
      .$type<'import' | 'lookBack' | 'activity' | 'access'>()
      .notNull(),
    /** Tells tasks of one kind apart: an import's id, or Strava's id for an activity. */
    subject: text().notNull().default(''),
    importId: uuid().references(() => imports.id, { onDelete: 'cascade' }),
    range: json().$type<{ from: number; to: number }>(),
    includeWalks: boolean().notNull(),
    /** The next page to list. Null when the listing has ended, or there is none. */
    page: integer(),
    rereadBefore: integer().notNull().default(1),
    /** Rises when an event repeats, since the answer that is on its way may predate it. */
    repeats: integer().notNull().default(0),
    failures: integer().notNull().default(0),
    createdAt: instant().notNull(),
    dueAt: instant().notNull(),
    /** In the database's own time: while it lies ahead, a process is at work on the task. */
    heldUntil: instant(),
  },
  table => [
    unique('strava_tasks_once').on(table.userId, table.kind, table.subject),
    index('strava_tasks_due').on(table.dueAt),
  ],
);

/** Under what terms the API showed an activity, which decides whether a 404 for it means anything. */
export const stravaSightings = pgTable(
  'strava_sightings',
  {
    ...owned,
    externalId: text().notNull(),
    athleteId: bigint({ mode: 'number' }).notNull(),
    seesPrivate: boolean().notNull(),
    walk: boolean().notNull(),
    /** The newest task that found it still there. */
    taskId: bigint({ mode: 'number' }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.externalId] })],
);
