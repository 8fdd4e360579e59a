import type { Point } from '../api/common';
import geoid from './geoid.json' with { type: 'json' };

/** The grid holds the EGM96 geoid (NGA and NASA, public domain) in whole metres, from the south-west. */
const GRID_DEGREES = 2;

const mix = (a = 0, b = a, share: number): number => a + (b - a) * share;

/** How far sea level lies above the WGS 84 ellipsoid, from which phones measure altitude. */
export function seaLevelM({ lat, lon }: Point): number {
  const y = (lat + 90) / GRID_DEGREES;
  const x = (lon + 180) / GRID_DEGREES;
  const [row, column] = [Math.floor(y), Math.floor(x)];
  const along = (heights?: number[]): number | undefined =>
    heights && mix(heights[column], heights[column + 1], x - column);
  return mix(along(geoid[row]), along(geoid[row + 1]), y - row);
}
