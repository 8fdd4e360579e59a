import type { ReconnectReason } from '@eqt/core/api/strava';
import {
  bigint,
  boolean,
  index,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owned } from './athletes';

/** Reads in each of Strava's periods, as of an instant. */
export interface Reads {
  at: number;
  used: number[];
}

export interface Budget extends Reads {
  /** Null until Strava has stated them. */
  limits: number[] | null;
  /** Set by a 429. */
  closedUntil?: number;
}

export const stravaLinks = pgTable(
  'strava_links',
  {
    ...owned,
    athleteId: bigint({ mode: 'number' }).notNull(),
    scope: text().notNull(),
    /** Sealed. Null once Strava has refused them. */
    tokens: text(),
    reconnect: text().$type<ReconnectReason>(),
    reads: json().$type<Reads>(),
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

/** Under what terms the API showed an activity, which decides whether a 404 for it means anything. */
export const stravaSightings = pgTable(
  'strava_sightings',
  {
    ...owned,
    externalId: text().notNull(),
    athleteId: bigint({ mode: 'number' }).notNull(),
    seesPrivate: boolean().notNull(),
    /** The newest task that found it still there. */
    taskId: bigint({ mode: 'number' }).notNull(),
    /** Strava has no track for it, so nobody need ask. */
    trackless: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.userId, table.externalId] })],
);
