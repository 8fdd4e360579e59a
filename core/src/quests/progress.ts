import type { Badge, Enrollment } from '../api/quests';
import { DAY_MS, toInstant } from '../time';
import type { Effort, Scope } from './contribution';
import { stepsToward } from './steps';

export { contribution, type Effort } from './contribution';

const END_OF_TIME = Date.UTC(9999, 0);

/** Whether activities can still change it. Work that syncs late can complete a failed quest. */
export const isOpen = ({ state }: Pick<Enrollment, 'state'>): boolean =>
  state === 'active' || state === 'failed';

export const isOverdue = (
  { deadline }: Pick<Enrollment, 'deadline'>,
  now: number,
): boolean => deadline !== null && Date.parse(deadline) <= now;

/** Progress and state from the stored activities: any superset of those that count, in any order. */
export function evaluateEnrollment(
  enrollment: Enrollment,
  activities: readonly Effort[],
  now: number,
): Enrollment {
  if (!isOpen(enrollment)) return enrollment;
  const last = stepsToward(enrollment, activities).at(-1);
  const progress = last?.after ?? 0;
  if (last && progress >= enrollment.target)
    return {
      ...enrollment,
      progress,
      state: 'completed',
      completedAt: toInstant(last.at),
    };
  return {
    ...enrollment,
    progress,
    state: isOverdue(enrollment, now) ? 'failed' : enrollment.state,
  };
}

/** Bounds on the start of any activity that can count. It opens a day early, for hidden start times. */
export function relevantSpan(scope: Pick<Scope, 'startedAt' | 'deadline'>): {
  from: number;
  to: number;
} {
  return {
    from: Date.parse(scope.startedAt) - DAY_MS,
    to: scope.deadline ? Date.parse(scope.deadline) : END_OF_TIME,
  };
}

export function badgeFor(enrollment: Enrollment): Badge {
  if (!enrollment.completedAt)
    throw new Error('Only a completed quest has a badge');
  return {
    id: enrollment.id,
    userId: enrollment.userId,
    sourceType: 'quest',
    sourceId: enrollment.id,
    designId: enrollment.questId,
    title: enrollment.title,
    earnedAt: enrollment.completedAt,
  };
}
