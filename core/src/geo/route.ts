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
