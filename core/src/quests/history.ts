import type { Enrollment } from '../api/quests';

/** The quest was complete before the athlete joined it, by an earlier start date. */
export const isFromHistory = ({
  completedAt,
  joinedAt,
}: Pick<Enrollment, 'completedAt' | 'joinedAt'>): boolean =>
  !!completedAt && !!joinedAt && Date.parse(completedAt) < Date.parse(joinedAt);
