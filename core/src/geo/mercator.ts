import type { Point } from '../api/common';
import { EARTH_RADIUS_M } from './distance';
import { pointBetween } from './route';

/** A place on Web Mercator's square, whose side is 1. Past the date line, x runs on beyond 0 or 1. */
export interface Spot {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const MAX_LATITUDE = 85.05;
const RADIANS = Math.PI / 180;
/** A leg of up to this many degrees is drawn straight. */
const ARC_STEP = 1;

export function project({ lat, lon }: Point): Spot {
  const held = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(held * RADIANS)) / (2 * Math.PI),
  };
}

export const unproject = ({ x, y }: Spot): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: (x - Math.floor(x) - 0.5) * 360,
});

/** How many metres the square's side stands for at this spot's latitude. */
export const worldWidthM = (spot: Spot): number =>
  2 * Math.PI * EARTH_RADIUS_M * Math.cos(unproject(spot).lat * RADIANS);

/** The same place, in the copy of the world that lies nearest to `x`. */
export const nearestCopy = (spot: Spot, x: number): Spot => ({
  x: spot.x + Math.round(x - spot.x),
  y: spot.y,
});

/** An unbroken line, with long legs bent along their great circles. */
export function projectLine(points: readonly Point[]): Spot[] {
  const spots: Spot[] = [];
  const add = (point: Point): void => {
    const spot = project(point);
    spots.push(nearestCopy(spot, spots[spots.length - 1]?.x ?? spot.x));
  };
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const turn = Math.abs(to.lon - from.lon);
    const degrees = Math.abs(to.lat - from.lat) + Math.min(turn, 360 - turn);
    const steps = Math.ceil(degrees / ARC_STEP);
    for (let step = 1; step < steps; step++) {
      add(pointBetween(from, to, step / steps));
    }
    add(to);
  });
  return spots;
}

export function boxAround(spots: readonly Spot[]): Box {
  const box = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const { x, y } of spots) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export const centreOf = (box: Box): Spot => ({
  x: (box.left + box.right) / 2,
  y: (box.top + box.bottom) / 2,
});

export const boxesMeet = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
