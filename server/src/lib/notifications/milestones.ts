import type { News } from '@eqt/core/api/notifications';
import type { Enrollment } from '@eqt/core/api/quests';
import { findCatalogueQuest } from '@eqt/core/catalogue/quests';
import { courseOf, furthestMilestone } from '@eqt/core/quests/milestones';
import { lt } from 'drizzle-orm';
import { announcedMilestones } from '../db/schema/announcedMilestones';
import type { Db } from '../db/types';

export type Move = { before: Enrollment; after: Enrollment };

/** Records the furthest milestone of a move, and returns it unless the athlete has been there before. */
export async function reachMilestone(
  tx: Db,
  { before, after }: Move,
): Promise<{ key: string; news: News } | null> {
  if (after.state !== 'active') return null;
  const { id: enrollmentId, title, kind, target, progress } = after;
  const course = courseOf(after, findCatalogueQuest(after.questId));
  const milestone = furthestMilestone(course, before.progress, progress);
  if (!milestone) return null;

  const { amount, name } = milestone;
  const [first] = await tx
    .insert(announcedMilestones)
    .values({ enrollmentId, amount })
    .onConflictDoUpdate({
      target: announcedMilestones.enrollmentId,
      set: { amount },
      setWhere: lt(announcedMilestones.amount, amount),
    })
    .returning();
  if (!first) return null;
  return {
    key: `milestone:${enrollmentId}:${amount}`,
    news: {
      type: 'milestone',
      enrollmentId,
      milestone: name,
      title,
      kind,
      target,
      progress,
    },
  };
}
