import { hasCheckpoints, milestonesOf, type Course } from './milestones';
import type { Step } from './steps';

/** A place on the way: a checkpoint, or the finish, which has no name where there is no course. */
export type Stop = { name: string | null; amount: number };

export const stopsOf = (course: Course): Stop[] => [
  ...milestonesOf(course),
  { name: course.checkpoints.at(-1)?.name ?? null, amount: course.target },
];

/** The next checkpoint, or the finish where there are none, and what is left to it. */
export function nextStop(
  course: Course,
  progress: number,
): (Stop & { left: number }) | null {
  const stops = stopsOf(course).slice(hasCheckpoints(course) ? 0 : -1);
  const stop = stops.find(({ amount }) => amount > progress);
  return stop ? { ...stop, left: stop.amount - progress } : null;
}

/** The step that carried the athlete to or past an amount, unless it has been deleted. */
export const stepReaching = <A>(
  steps: readonly Step<A>[],
  amount: number,
): Step<A> | undefined =>
  steps.find(({ before, after }) => before < amount && amount <= after);
