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
