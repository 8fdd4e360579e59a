import type { Point } from '../api/common';
import { haversineM } from '../geo/distance';
import type { GpxPoint } from './gpx';

/** A point of a course, with its distance from the start. */
export interface Marked extends Point {
  markM: number;
  heightM: number | null;
}

/** As the catalogue's courses are measured: heights are averaged over this length, and smaller rises ignored. */
const SMOOTHING_M = 70;
const LEAST_RISE_M = 5;

/** Planners write 0 where they know no height. A gap is bridged from the heights on either side. */
function fillHeights(line: Marked[]): void {
  const known = line.filter(({ heightM }) => heightM);
  let next = 0;
  for (const point of line) {
    if (known.length * 2 < line.length) point.heightM = null;
    else if (point === known[next]) next++;
    else {
      const from = known[next - 1] ?? known[next]!;
      const to = known[next] ?? from;
      const share = (point.markM - from.markM) / (to.markM - from.markM || 1);
      point.heightM = from.heightM! + (to.heightM! - from.heightM!) * share;
    }
  }
}

/** Heights are on every point, or on none. */
export function measured(points: readonly GpxPoint[]): Marked[] {
  let markM = 0;
  const line = points.map((point, index) => ({
    ...point,
    markM: (markM += haversineM(points[index - 1] ?? point, point)),
  }));
  fillHeights(line);
  return line;
}

export function climbOf(line: readonly Marked[]): number | null {
  if (line[0]!.heightM === null) return null;
  let [first, last, sum, climbM] = [0, 0, 0, 0];
  /** The top of the rise under way, or the bottom of the descent. */
  let level: number | undefined;
  let rising = false;
  for (const { markM } of line) {
    while (last < line.length && line[last]!.markM <= markM + SMOOTHING_M / 2)
      sum += line[last++]!.heightM!;
    while (line[first]!.markM < markM - SMOOTHING_M / 2)
      sum -= line[first++]!.heightM!;
    const heightM = sum / (last - first);
    level ??= heightM;
    const goesOn = rising ? heightM > level : heightM < level;
    if (!goesOn && Math.abs(heightM - level) < LEAST_RISE_M) continue;
    rising = heightM > level;
    climbM += Math.max(0, heightM - level);
    level = heightM;
  }
  return Math.round(climbM);
}

/** At most `count` points with both ends, spread by distance. */
export function thinned(line: readonly Marked[], count: number): Marked[] {
  const stepM = line.length <= count ? 0 : line.at(-1)!.markM / (count - 2);
  let dueM = 0;
  return line.filter(({ markM }, index) => {
    if (markM < dueM && index < line.length - 1) return false;
    dueM = markM + stepM;
    return true;
  });
}
