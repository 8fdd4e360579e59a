import type { Attempt } from '@eqt/core/api/challenges';
import { index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    ...revised,
  },
  table => [index('attempts_changes').on(table.userId, table.revision)],
);
