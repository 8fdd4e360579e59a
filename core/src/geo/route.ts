import { geoInterpolate } from 'd3-geo';
import type { Point } from '../api/common';
import { haversineM } from './distance';

/** GeoJSON's order: longitude first. */
export type Position = [number, number];

export const toPosition = ({ lat, lon }: Point): Position => [lon, lat];
export const toPoint = ([lon, lat]: Position): Point => ({ lat, lon });

/** The point that lies `share` of the way along the great circle. */
export const pointBetween = (from: Point, to: Point, share: number): Point =>
  toPoint(geoInterpolate(toPosition(from), toPosition(to))(share));

export const routeLengthM = (points: readonly Point[]): number =>
  points.reduce(
    (sum, point, index) => sum + haversineM(points[index - 1] ?? point, point),
    0,
  );

export interface SplitRoute {
  done: Point[];
  ahead: Point[];
  position: Point;
}

/** Cuts a route `metres` from its start, or at its nearer end. Both halves hold the cut. */
export function splitRouteAt(
  points: readonly Point[],
  metres: number,
): SplitRoute {
  let [from] = points;
  if (!from) throw new RangeError('A route needs at least one point');
  let leftM = Math.max(0, metres);
  for (const [index, to] of points.entries()) {
    const legM = haversineM(from, to);
    if (leftM < legM) {
      const position = pointBetween(from, to, leftM / legM);
      return {
        done: [...points.slice(0, index), position],
        ahead: [position, ...points.slice(index)],
        position,
      };
    }
    leftM -= legM;
    from = to;
  }
  return { done: [...points], ahead: [from], position: from };
}
