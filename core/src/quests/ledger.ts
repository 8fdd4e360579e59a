import type { Enrollment } from '../api/quests';
import { exclusion, type Effort, type Exclusion } from './contribution';
import { stepsToward, tidyTotal, type Step } from './steps';

export type Reason = Exclusion | 'afterFinish' | 'afterAbandoning';

export type Ledger<A> = {
  steps: Step<A>[];
  /** Every other activity that was given, with why it adds nothing. */
  skipped: { activity: A; reason: Reason }[];
  /** Progress that a closed quest keeps although its activities have since been deleted or changed. */
  untraced: number;
};

/** A closed quest takes in no later work, even if deletions have left room for it. */
function isWithinRecord(enrollment: Enrollment, step: Step): boolean {
  if (enrollment.completedAt)
    return step.at <= Date.parse(enrollment.completedAt);
  return enrollment.state !== 'abandoned' || step.after <= enrollment.progress;
}

/** Accounts for every given activity: what it added to the quest, or why it added nothing. */
export function ledgerOf<A extends Effort>(
  enrollment: Enrollment,
  activities: readonly A[],
): Ledger<A> {
  const steps = stepsToward(enrollment, activities).filter(step =>
    isWithinRecord(enrollment, step),
  );
  const counted = new Set(steps.map(step => step.activity));
  const closedReason =
    enrollment.state === 'abandoned' ? 'afterAbandoning' : 'afterFinish';
  const traced = steps.at(-1)?.after ?? 0;
  return {
    steps,
    skipped: activities
      .filter(activity => !counted.has(activity))
      .map(activity => ({
        activity,
        reason: exclusion(enrollment, activity) ?? closedReason,
      })),
    untraced: tidyTotal(
      Math.max(0, Math.min(enrollment.progress, enrollment.target) - traced),
    ),
  };
}
