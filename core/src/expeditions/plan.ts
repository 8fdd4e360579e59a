import type { Point, Units } from '../api/common';
import { EXPEDITION_LIMITS, type ExpeditionInput } from '../api/expeditions';
import type { Quest } from '../api/quests';
import { routeLengthM, toPosition } from '../geo/route';
import { formatAmount } from '../quests/format';
import { Refusal } from '../refusal';
import { namedCheckpoints } from './checkpoints';

const { minWaypoints, maxWaypoints, minM, maxM } = EXPEDITION_LIMITS;

/** Why these waypoints are not an expedition, or null if they are. */
export function routeProblem(
  waypoints: Point[],
  units: Units = 'km',
): string | null {
  if (waypoints.length < minWaypoints) {
    return 'An expedition needs at least 2 waypoints.';
  }
  if (waypoints.length > maxWaypoints) {
    return 'An expedition can have at most 200 waypoints.';
  }
  const lengthM = Math.round(routeLengthM(waypoints));
  const shown = (metres: number): string =>
    formatAmount('distance', metres, units);
  if (lengthM < minM)
    return `An expedition must be at least ${shown(minM)} long.`;
  if (lengthM > maxM)
    return `An expedition can be at most ${shown(maxM)} long.`;
  return null;
}

export function expeditionQuest(
  id: string,
  ownerId: string,
  { title, sport, waypoints }: ExpeditionInput,
): Quest {
  const problem = routeProblem(waypoints);
  if (problem) throw new Refusal(400, 'invalid_route', problem);
  return {
    id,
    ownerId,
    title,
    description: '',
    kind: 'distance',
    sport,
    // Whole metres, so that the phone's and the server's trigonometry agree.
    target: Math.round(routeLengthM(waypoints)),
    exercise: null,
    timeLimitDays: null,
    inspiredBy: null,
    routeGeoJson: {
      type: 'LineString',
      coordinates: waypoints.map(toPosition),
    },
    checkpoints: namedCheckpoints(waypoints),
  };
}
