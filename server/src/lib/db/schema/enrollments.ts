import type { Enrollment } from '@eqt/core/api/quests';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { edited, instant, revised } from '../columns';
import { owned } from './athletes';

export const enrollments = pgTable(
  'enrollments',
  {
    id: uuid().primaryKey(),
    ...owned,
    questId: uuid().notNull(),
    title: text().notNull(),
    kind: text().$type<Enrollment['kind']>().notNull(),
    sport: text().$type<Enrollment['sport']>().notNull(),
    target: doublePrecision().notNull(),
    exercise: text(),
    startedAt: instant().notNull(),
    deadline: instant(),
    previousEndAt: instant(),
    progress: doublePrecision().notNull(),
    state: text().$type<Enrollment['state']>().notNull(),
    completedAt: instant(),
    joinedAt: instant(),
    abandonedAt: instant(),
    aliases: json().$type<Enrollment['aliases']>().notNull().default([]),
    finishBy: instant(),
    checkpoints: json()
      .$type<Enrollment['checkpoints']>()
      .notNull()
      .default([]),
    finish: json().$type<Enrollment['finish']>(),
    tally: json().$type<Enrollment['tally']>(),
    ...edited,
    ...revised,
  },
  table => [
    // Not on the revision: an athlete has few, and a save then rewrites no index.
    index('enrollments_owner').on(table.userId),
    index('enrollments_due')
      .on(table.deadline)
      .where(sql`state = 'active' and deadline is not null`),
  ],
);
