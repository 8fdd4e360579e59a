import type { Enrollment, Finish } from '../api/quests';
import {
  creditedAt,
  exclusion,
  type Effort,
  type Exclusion,
} from './contribution';
import { isOpen } from './progress';
import { fromGrains, stepsToward, toGrains, type Step } from './steps';

export type Reason = Exclusion | 'afterFinish' | 'arrivedAfterFinish';

export type Ledger<A> = {
  steps: Step<A>[];
  /** Every other activity that was given, with why it adds nothing. */
  skipped: { activity: A; reason: Reason }[];
};

function recordedSteps<A extends Effort>(
  { steps }: Finish,
  activities: readonly A[],
): Step<A>[] {
  const byId = new Map(activities.map(activity => [activity.id, activity]));
  let total = 0;
  return steps.flatMap(({ activityId, at, amount }) => {
    const before = fromGrains(total);
    const after = fromGrains((total += toGrains(amount)));
    const activity = byId.get(activityId);
    return activity && !activity.deletedAt
      ? { activity, at: Date.parse(at), amount, before, after }
      : [];
  });
}

/** The activities behind a quest's progress, in order. */
export function stepsOf<A extends Effort>(
  enrollment: Enrollment,
  activities: readonly A[],
): Step<A>[] {
  const { finish, completedAt, progress } = enrollment;
  if (finish) return recordedSteps(finish, activities);
  const steps = stepsToward(enrollment, activities);
  if (isOpen(enrollment)) return steps;
  // With no record of its own, a closed quest takes in what fits.
  return steps.filter(({ at, after }) =>
    completedAt ? at <= Date.parse(completedAt) : after <= progress,
  );
}

/** Why an activity that is no step of the quest adds nothing. */
export function reasonFor(enrollment: Enrollment, activity: Effort): Reason {
  const excluded = exclusion(enrollment, activity);
  if (excluded) return excluded;
  const { completedAt, state } = enrollment;
  if (state === 'abandoned') return 'afterAbandoning';
  return completedAt &&
    creditedAt(enrollment, activity) < Date.parse(completedAt)
    ? 'arrivedAfterFinish'
    : 'afterFinish';
}

/** Accounts for every given activity: what it added to the quest, or why it added nothing. */
export function ledgerOf<A extends Effort>(
  enrollment: Enrollment,
  activities: readonly A[],
): Ledger<A> {
  const steps = stepsOf(enrollment, activities);
  const counted = new Set(steps.map(step => step.activity));
  return {
    steps,
    skipped: activities
      .filter(activity => !counted.has(activity))
      .map(activity => ({ activity, reason: reasonFor(enrollment, activity) })),
  };
}
