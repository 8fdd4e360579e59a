import {
  contribution,
  creditedAt,
  type Effort,
  type Scope,
} from './contribution';

/** One activity's move along a quest. */
export type Step<A = Effort> = {
  activity: A;
  at: number;
  amount: number;
  before: number;
  after: number;
};

/** Totals are kept to a thousandth, so that float dust never leaves a quest short. */
export const tidyTotal = (total: number): number =>
  Math.round(total * 1000) / 1000;

/** Amounts are added as whole millionths, so that no total depends on the order of adding. */
export const toGrains = (amount: number): number => Math.round(amount * 1e6);

export const fromGrains = (grains: number): number => tidyTotal(grains / 1e6);

/** The activities that count, in the order they were done, as far as the one that reaches the target. */
export function stepsToward<A extends Effort>(
  quest: Scope & { target: number },
  activities: readonly A[],
): Step<A>[] {
  const credits = activities
    .map(activity => ({ activity, amount: contribution(quest, activity) }))
    .filter(({ amount }) => amount > 0)
    .map(credit => ({ ...credit, at: creditedAt(quest, credit.activity) }))
    .sort(
      (a, b) =>
        a.at - b.at ||
        a.amount - b.amount ||
        (a.activity.id < b.activity.id ? -1 : 1),
    );

  const steps: Step<A>[] = [];
  let total = 0;
  for (const credit of credits) {
    const before = fromGrains(total);
    if (before >= quest.target) break;
    total += toGrains(credit.amount);
    steps.push({ ...credit, before, after: fromGrains(total) });
  }
  return steps;
}
