import type { Point } from '../api/common';
import { EARTH_RADIUS_M } from '../geo/distance';

/** Metres from the Earth's centre. Unlike degrees, these average well at the date line and the poles. */
export type Vector = { x: number; y: number; z: number };

const RADIANS = Math.PI / 180;

export function toVector({ lat, lon }: Point): Vector {
  const ring = EARTH_RADIUS_M * Math.cos(lat * RADIANS);
  return {
    x: ring * Math.cos(lon * RADIANS),
    y: ring * Math.sin(lon * RADIANS),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS),
  };
}

export const toPoint = ({ x, y, z }: Vector): Point => ({
  lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS,
  lon: Math.atan2(y, x) / RADIANS,
});

export const apartM = (a: Vector, b: Vector): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);

/** The place `share` of the way from `a` to `b`; past `b` when it is over 1. */
export const towards = (a: Vector, b: Vector, share: number): Vector => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
  z: a.z + (b.z - a.z) * share,
});

/** How far `place` lies from the straight stretch between `a` and `b`. */
export function offsetM(place: Vector, a: Vector, b: Vector): number {
  const along =
    (place.x - a.x) * (b.x - a.x) +
    (place.y - a.y) * (b.y - a.y) +
    (place.z - a.z) * (b.z - a.z);
  const share = along / (apartM(a, b) ** 2 || 1);
  return apartM(place, towards(a, b, Math.min(1, Math.max(0, share))));
}
