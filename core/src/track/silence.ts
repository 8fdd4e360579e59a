import { beginSegment, copyFilter, endSegment } from './filter';
import type { Track } from './track';

/** The time without GPS up to `t`, pauses aside. Unlike the summary's, it includes the silence since the last fix. */
export function noGpsSecUntil(track: Track, t: number): number {
  const filter = copyFilter(track.filter);
  for (const [from, to] of track.pauses.slice(track.pausesPassed)) {
    endSegment(filter, from);
    beginSegment(filter, to ?? t);
  }
  endSegment(filter, t);
  return filter.noGpsSec;
}
