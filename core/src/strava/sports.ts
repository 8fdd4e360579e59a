import type { DistanceSport } from '../api/common';

const SPORTS = new Map<string, DistanceSport | 'walk'>([
  ['run', 'run'],
  ['trailrun', 'run'],
  ['virtualrun', 'run'],
  ['ride', 'ride'],
  ['gravelride', 'ride'],
  ['mountainbikeride', 'ride'],
  ['virtualride', 'ride'],
  ['walk', 'walk'],
  ['hike', 'walk'],
]);

/** The API writes "TrailRun" where an archive writes "Trail Run". */
const lookUp = (sportType: string): DistanceSport | 'walk' | undefined =>
  SPORTS.get(sportType.toLowerCase().replace(/[\s_-]/g, ''));

export const isWalk = (sportType: string): boolean =>
  lookUp(sportType) === 'walk';

/** What a Strava sport type counts as here, or null for another sport. A walk is a run, if it counts at all. */
export function sportFromStrava(sportType: string): DistanceSport | null {
  const sport = lookUp(sportType) ?? null;
  return sport === 'walk' ? 'run' : sport;
}
