import type { Enrollment } from '../api/quests';
import type { Step } from '../quests/steps';

type Climber = { distanceM: number; elevGainM: number };

/** What the athlete climbed on the way to `amount`. An activity that goes past it counts for its share. */
export const ownClimbM = (
  steps: readonly Step<Climber>[],
  amount: number,
): number =>
  steps.reduce((sum, { activity: { distanceM, elevGainM }, before, after }) => {
    const coveredM = Math.min(after, amount) - before;
    return coveredM > 0 && distanceM > 0
      ? sum + elevGainM * Math.min(1, coveredM / distanceM)
      : sum;
  }, 0);

/** The climb and the number of activities as far as `amount`. At the finish they are those of its record. */
export function effortTo(
  { finish, target }: Pick<Enrollment, 'finish' | 'target'>,
  steps: readonly Step<Climber>[],
  amount: number,
): { climbM: number; count: number } {
  return finish && amount >= target
    ? { climbM: finish.elevGainM, count: finish.steps.length }
    : {
        climbM: ownClimbM(steps, amount),
        count: steps.filter(({ before }) => before < amount).length,
      };
}
