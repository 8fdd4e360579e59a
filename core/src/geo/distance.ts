import type { Point } from '../api/common';

export const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

export function haversineM(from: Point, to: Point): number {
  const halfChord =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}
