import { doublePrecision, pgTable, uuid } from 'drizzle-orm/pg-core';
import { enrollments } from './enrollments';

/** The furthest milestone ever reached, so that deleting a run and logging another repeats none. */
export const announcedMilestones = pgTable('announced_milestones', {
  enrollmentId: uuid()
    .primaryKey()
    .references(() => enrollments.id, { onDelete: 'cascade' }),
  amount: doublePrecision().notNull(),
});
