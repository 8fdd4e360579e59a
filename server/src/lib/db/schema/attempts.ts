import type { Attempt } from '@eqt/core/api/challenges';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, revised } from '../columns';
import { owned } from './athletes';

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    ...owned,
    templateId: uuid().notNull(),
    startAt: instant().notNull(),
    windowsDone: integer().notNull(),
    state: text().$type<Attempt['state']>().notNull(),
    endedAt: instant(),
    results: json().$type<Attempt['results']>().notNull(),
    /** When the clock alone will next change it. Null once it has ended. */
    dueAt: instant(),
    ...revised,
  },
  table => [
    index('attempts_changes').on(table.userId, table.revision),
    uniqueIndex('attempts_one_open')
      .on(table.userId)
      .where(sql`${table.dueAt} is not null`),
    index('attempts_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);
