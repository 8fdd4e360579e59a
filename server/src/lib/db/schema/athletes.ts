import type { Sport, Units } from '@eqt/core/api/common';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { edited, instant } from '../columns';

/** Every other table refers to this one with `onDelete: 'cascade'`, so deleting an account leaves no row. */
export const athletes = pgTable(
  'athletes',
  {
    id: uuid().primaryKey(),
    email: text().unique(),
    /** Null where nobody was ever asked to confirm it. */
    emailConfirmed: boolean(),
    passwordHash: text(),
    appleSub: text().unique(),
    /** Sealed. Kept only to be revoked when the account is deleted. */
    appleRefreshToken: text(),
    displayName: text().notNull().default('Athlete'),
    /** Empty until onboarding, so that nobody is found by the default name. */
    searchName: text().notNull().default(''),
    tag: text().notNull(),
    units: text().$type<Units>().notNull().default('km'),
    sports: text().array().$type<Sport[]>().notNull().default(['run']),
    onboarded: boolean().notNull().default(false),
    /** Counts the athlete's write transactions. */
    changes: bigint({ mode: 'number' }).notNull().default(0),
    /** The rules by which their history was last settled and counted. */
    rulesVersion: integer().notNull().default(1),
    /** At least the size of their activities: it grows with each write, and is measured when it passes the limit. */
    writtenBytes: bigint({ mode: 'number' }).notNull().default(0),
    ...edited,
    createdAt: instant().notNull(),
  },
  table => [
    index('athletes_tag').on(table.tag),
    index('athletes_search').using(
      'gin',
      sql`array_to_tsvector(string_to_array(${table.searchName}, ' '))`,
    ),
  ],
);

/** Spread into each table whose rows belong to one athlete. */
export const owned = {
  userId: uuid()
    .notNull()
    .references(() => athletes.id, { onDelete: 'cascade' }),
};
