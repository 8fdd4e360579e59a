import type { StrengthSet } from '../api/activities';

type Counted = Pick<StrengthSet, 'reps' | 'loadKg'>;

export const totalReps = (sets: readonly Counted[]): number =>
  sets.reduce((sum, set) => sum + set.reps, 0);

export const totalVolumeKg = (sets: readonly Counted[]): number =>
  sets.reduce((sum, set) => sum + set.reps * set.loadKg, 0);
