import type { Quest } from '../api/quests';
import { tidyTotal } from './steps';

export type Course = Pick<Quest, 'target' | 'checkpoints'>;

export type Milestone = {
  /** The checkpoint's name, or "25%" where the quest has none. */
  name: string;
  /** The progress at which it is reached. */
  amount: number;
};

/** A quest on the terms of one enrolment, which keeps the target it began with. */
export const courseOf = (
  enrollment: Course,
  quest: Pick<Course, 'checkpoints'> | undefined,
): Course => ({
  target: enrollment.target,
  checkpoints: quest?.checkpoints ?? enrollment.checkpoints,
});

/** Between the start and the finish. */
export const hasCheckpoints = ({
  checkpoints,
}: Pick<Course, 'checkpoints'>): boolean => checkpoints.length > 2;

/** The milestones between the start and the finish, in order. */
export function milestonesOf({ target, checkpoints }: Course): Milestone[] {
  const finish = checkpoints.at(-1);
  if (!finish || !hasCheckpoints({ checkpoints }))
    return [25, 50, 75].map(percent => ({
      name: `${percent}%`,
      amount: tidyTotal((target * percent) / 100),
    }));
  return checkpoints.slice(1, -1).map(({ name, km }) => ({
    name,
    amount: tidyTotal((km / finish.km) * target),
  }));
}

export const milestonesPassed = (
  course: Course,
  before: number,
  after: number,
): Milestone[] =>
  milestonesOf(course).filter(
    ({ amount }) => amount > before && amount <= after,
  );

/** The one milestone to announce for a move. The finish is not one: it has its badge. */
export const furthestMilestone = (
  course: Course,
  before: number,
  after: number,
): Milestone | null => milestonesPassed(course, before, after).at(-1) ?? null;
