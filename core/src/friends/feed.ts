import type { StrengthSet } from '../api/activities';
import type { FeedEntry } from '../api/friends';

/** The instant by which the feed is ordered. */
export const timeOfEntry = (entry: FeedEntry): string =>
  entry.type === 'badge' ? entry.earnedAt : entry.startedAt;

export const totalsOf = (
  sets: StrengthSet[],
): { reps: number; volumeKg: number } => ({
  reps: sets.reduce((sum, set) => sum + set.reps, 0),
  volumeKg: sets.reduce((sum, set) => sum + set.reps * set.loadKg, 0),
});
