import {
  contribution,
  creditedAt,
  type Effort,
  type Scope,
} from './contribution';

/** What one activity adds to a quest, and when. */
export type Credit<A = Effort> = { activity: A; at: number; amount: number };

/** One activity's move along a quest. */
export type Step<A = Effort> = Credit<A> & { before: number; after: number };

/** Totals are kept to a thousandth, so that float dust never leaves a quest short. */
export const tidyTotal = (total: number): number =>
  Math.round(total * 1000) / 1000;

/** Amounts are added as whole millionths, so that no total depends on the order of adding. */
export const toGrains = (amount: number): number => Math.round(amount * 1e6);

export const fromGrains = (grains: number): number => tidyTotal(grains / 1e6);

/** For each of the activities that counts. */
export const creditsOf = <A extends Effort>(
  scope: Scope,
  activities: readonly A[],
): Credit<A>[] =>
  activities.flatMap(activity => {
    const amount = contribution(scope, activity);
    return amount > 0
      ? { activity, amount, at: creditedAt(scope, activity) }
      : [];
  });

export const grainsOf = (credits: readonly Credit[]): number =>
  credits.reduce((sum, { amount }) => sum + toGrains(amount), 0);

/** In the order they were done, as far as the one that reaches the target. */
export function inSteps<A extends Effort>(
  credits: readonly Credit<A>[],
  target: number,
): Step<A>[] {
  const ordered = [...credits].sort(
    (a, b) =>
      a.at - b.at ||
      a.amount - b.amount ||
      (a.activity.id < b.activity.id ? -1 : 1),
  );
  const steps: Step<A>[] = [];
  let total = 0;
  for (const { activity, at, amount } of ordered) {
    const before = fromGrains(total);
    if (before >= target) break;
    total += toGrains(amount);
    steps.push({ activity, at, amount, before, after: fromGrains(total) });
  }
  return steps;
}

export const stepsToward = <A extends Effort>(
  quest: Scope & { target: number },
  activities: readonly A[],
): Step<A>[] => inSteps(creditsOf(quest, activities), quest.target);
