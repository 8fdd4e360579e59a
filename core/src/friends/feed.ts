import type { FeedEntry } from '../api/friends';

/** The instant by which the feed is ordered. */
export const timeOfEntry = (entry: FeedEntry): string =>
  entry.type === 'badge' ? entry.earnedAt : entry.startedAt;
