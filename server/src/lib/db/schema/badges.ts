import type { Badge } from '@eqt/core/api/quests';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, revised } from '../columns';
import { owned } from './athletes';

export const badges = pgTable(
  'badges',
  {
    id: uuid().primaryKey(),
    ...owned,
    sourceType: text().$type<Badge['sourceType']>().notNull(),
    sourceId: uuid().notNull(),
    designId: uuid().notNull(),
    title: text().notNull(),
    earnedAt: instant().notNull(),
    deletedAt: instant(),
    ...revised,
  },
  table => [index('badges_feed').on(table.userId, table.earnedAt, table.id)],
);
