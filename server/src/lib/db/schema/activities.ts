import type { Activity } from '@eqt/core/api/activities';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { edited, instant, revised } from '../columns';
import { owned } from './athletes';

export const LASTS_OVER_A_DAY = sql`ended_at - started_at > interval '24 hours'`;

export const activities = pgTable(
  'activities',
  {
    id: uuid().primaryKey(),
    ...owned,
    sport: text().$type<Activity['sport']>().notNull(),
    source: text().$type<Activity['source']>().notNull(),
    origin: text().$type<Activity['origin']>(),
    status: text().$type<Activity['status']>().notNull(),
    externalId: text(),
    title: text().notNull(),
    deviceName: text(),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    hiddenStart: boolean().notNull(),
    sportGuessed: boolean().notNull().default(false),
    movingSec: integer().notNull(),
    distanceM: doublePrecision().notNull(),
    elevGainM: doublePrecision().notNull(),
    polyline: text(),
    detail: json().$type<Activity['detail']>(),
    pauses: json().$type<Activity['pauses']>().notNull(),
    sets: json().$type<Activity['sets']>().notNull(),
    duplicateOf: uuid(),
    choice: text().$type<Activity['choice']>(),
    sameAs: uuid(),
    twins: json().$type<Activity['twins']>(),
    deletedAt: instant(),
    ...edited,
    /** About its size as JSON, so that a page can be cut without reading any route. */
    bytes: integer().generatedAlwaysAs(
      sql`700 + coalesce(octet_length(polyline), 0) + coalesce(octet_length(detail::text), 0) + octet_length(pauses::text) + octet_length(sets::text)`,
    ),
    ...revised,
  },
  table => [
    index('activities_changes').on(table.userId, table.revision),
    index('activities_by_start').on(table.userId, table.startedAt, table.id),
    // The few that an overlap search can't find by looking back a day from its start.
    index('activities_long')
      .on(table.userId, table.endedAt)
      .where(sql`deleted_at is null and ${LASTS_OVER_A_DAY}`),
    index('activities_feed')
      .on(table.userId, table.startedAt, table.id)
      .where(
        sql`deleted_at is null and duplicate_of is null and source <> 'strava'`,
      ),
    index('activities_duplicates')
      .on(table.duplicateOf)
      .where(sql`duplicate_of is not null`),
    uniqueIndex('activities_external_id')
      .on(table.userId, table.externalId)
      .where(sql`external_id is not null`),
  ],
);
