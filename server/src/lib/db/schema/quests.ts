import type { Quest } from '@eqt/core/api/quests';
import { index, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { revised } from '../columns';
import { owned } from './athletes';

/** The athletes' own quests. The catalogue is bundled, not stored. */
export const quests = pgTable(
  'quests',
  {
    id: uuid().primaryKey(),
    ...owned,
    quest: json().$type<Quest>().notNull(),
    ...revised,
  },
  table => [index('quests_changes').on(table.userId, table.revision)],
);
