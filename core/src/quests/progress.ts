import type { Badge, Enrollment, Finish, Tally } from '../api/quests';
import { DAY_MS, toInstant } from '../time';
import { closesAt, fullAmount, type Effort, type Scope } from './contribution';
import {
  creditsOf,
  fromGrains,
  grainsOf,
  inSteps,
  tidyTotal,
  type Credit,
  type Step,
} from './steps';
import { tallyOf, totalOf } from './tally';

export { contribution, type Effort } from './contribution';

const END_OF_TIME = Date.UTC(9999, 0);

/** Whether activities can still change it. Work from before a quest closed counts whenever it arrives. */
export const isOpen = ({
  state,
  abandonedAt,
}: Pick<Enrollment, 'state' | 'abandonedAt'>): boolean =>
  state === 'abandoned' ? abandonedAt !== null : state !== 'completed';

export const isOverdue = (
  { deadline }: Pick<Enrollment, 'deadline'>,
  now: number,
): boolean => deadline !== null && Date.parse(deadline) <= now;

/** `failed` follows from the clock, so a clock that is put right undoes it. */
export function asOf<Row extends Pick<Enrollment, 'state' | 'deadline'>>(
  enrollment: Row,
  now: number,
): Row {
  if (enrollment.state !== 'active' && enrollment.state !== 'failed')
    return enrollment;
  const state = isOverdue(enrollment, now) ? 'failed' : 'active';
  return state === enrollment.state ? enrollment : { ...enrollment, state };
}

export const withTally = (
  enrollment: Enrollment,
  tally: Tally,
  now: number,
): Enrollment => asOf({ ...enrollment, tally, progress: totalOf(tally) }, now);

/** The record of a finish that these steps led to. */
export function finishOf(enrollment: Enrollment, steps: Step[]): Finish {
  const total = (figure: 'movingSec' | 'elevGainM'): number =>
    tidyTotal(
      steps.reduce(
        (sum, { activity, amount }) =>
          sum + (activity[figure] * amount) / fullAmount(enrollment, activity),
        0,
      ),
    );
  return {
    steps: steps.map(({ activity, at, amount }) => ({
      activityId: activity.id,
      at: toInstant(at),
      amount,
    })),
    movingSec: total('movingSec'),
    elevGainM: total('elevGainM'),
    lastStartedAt: steps.reduce(
      (last, { activity }) =>
        activity.startedAt > last ? activity.startedAt : last,
      enrollment.startedAt,
    ),
  };
}

/** Progress and state from the stored activities: any superset of those that count, in any order. */
export const evaluateEnrollment = (
  enrollment: Enrollment,
  activities: readonly Effort[],
  now: number,
): Enrollment =>
  isOpen(enrollment)
    ? withCredits(enrollment, creditsOf(enrollment, activities), now)
    : enrollment;

/** An open enrolment, as these credits leave it. */
export function withCredits(
  enrollment: Enrollment,
  credits: readonly Credit[],
  now: number,
): Enrollment {
  if (fromGrains(grainsOf(credits)) < enrollment.target)
    return withTally(enrollment, tallyOf(credits), now);
  const steps = inSteps(credits, enrollment.target);
  const last = steps.at(-1)!;
  return {
    ...enrollment,
    progress: last.after,
    state: 'completed',
    completedAt: toInstant(Math.min(last.at, now)),
    finish: finishOf(enrollment, steps),
    tally: null,
  };
}

/** Bounds on the start of any activity that can count. It opens a day early, for hidden start times. */
export function relevantSpan(
  scope: Pick<Scope, 'startedAt' | 'deadline' | 'abandonedAt'>,
): { from: number; to: number } {
  return {
    from: Date.parse(scope.startedAt) - DAY_MS,
    to: Math.min(closesAt(scope), END_OF_TIME),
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
    deletedAt: null,
  };
}
