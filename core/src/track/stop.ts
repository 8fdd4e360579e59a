import { SECOND_MS } from '../time';
import { secondsBetween } from './fix';
import type { Position } from './sample';
import { apartM, towards, type Vector } from './space';

/** Auto-pause begins after this long under this speed, in m/s. */
export const AUTO_PAUSE = { seconds: 10, speed: 0.5 };

/** A spell in which the athlete may be standing. Nothing is credited until they leave its circle. */
export type Stop = {
  /** The mean of its positions. Drift stays near it, while any steady creep pulls away. */
  centre: Vector;
  seconds: number;
  /** The last position near the centre. The way out from there shows the speed of leaving. */
  near: Position;
  /** Its latest places, in case it turns out to be slow progress on a winding path. */
  trail: Position[];
};

/** Wide enough that drift doesn't leave it in an hour's standing. */
const RADIUS = { metres: 3, errors: 2.5, nearShare: 0.5 };
const TRAIL = { places: 12, spacingErrors: 0.9 };
/** Getting up to speed takes this much longer than covering the same ground at speed. */
const SETTING_OFF_SEC = 3;

export const stopRadiusM = (errorM: number): number =>
  RADIUS.metres + RADIUS.errors * errorM;

export const startStop = (here: Position, seconds: number): Stop => ({
  centre: here,
  seconds,
  near: here,
  trail: [],
});

/** Takes in the next position, and says whether it is still within the stop. */
export function staysInStop(
  stop: Stop,
  here: Position,
  seconds: number,
  errorM: number,
): boolean {
  const radiusM = stopRadiusM(errorM);
  const awayM = apartM(stop.centre, here);
  if (awayM > radiusM) return false;
  if (awayM < radiusM * RADIUS.nearShare) stop.near = here;
  const previous = stop.trail.at(-1) ?? stop.centre;
  if (apartM(previous, here) >= errorM * TRAIL.spacingErrors)
    stop.trail = [...stop.trail.slice(1 - TRAIL.places), here];
  stop.seconds += seconds;
  stop.centre = towards(stop.centre, here, seconds / stop.seconds);
  return true;
}

/** When the athlete set off from `from` to reach `here`. A wait too short for auto-pause is no wait. */
export function departureTime(
  { near }: Stop,
  from: Position,
  here: Position,
): number {
  const speed = apartM(near, here) / secondsBetween(near, here);
  const seconds = apartM(from, here) / speed + SETTING_OFF_SEC;
  const leftAt = Math.round(here.t - seconds * SECOND_MS);
  return secondsBetween(from, { t: leftAt }) >= AUTO_PAUSE.seconds
    ? leftAt
    : from.t;
}
