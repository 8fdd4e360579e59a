import type { Activity } from '../api/activities';

type Figures = Pick<Activity, 'sport' | 'distanceM' | 'movingSec' | 'sets'>;

/** Metres a second. Faster is possible, but more often a slip. */
const BELIEVABLE_SPEED = { run: 6.5, ride: 19, strength: Infinity };
const BELIEVABLE_SET = { reps: 200, loadKg: 400 };

export type Doubt =
  | { about: 'speed' }
  | { about: 'reps' | 'loadKg'; set: Activity['sets'][number] };

/** What is hard enough to believe that the athlete is asked before it is saved. */
export function doubtsAbout(activity: Figures): Doubt[] {
  const { sport, distanceM, movingSec, sets } = activity;
  const tooFast = distanceM > BELIEVABLE_SPEED[sport] * movingSec;
  return [
    ...(tooFast ? [{ about: 'speed' } as const] : []),
    ...(['reps', 'loadKg'] as const).flatMap(about =>
      sets
        .filter(set => set[about] > BELIEVABLE_SET[about])
        .slice(0, 1)
        .map(set => ({ about, set })),
    ),
  ];
}
