import { haversineM } from '@eqt/core/geo/distance';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { type Fix, isUsableFix } from '@eqt/core/track/fix';

const FEW_POINTS = 10;

/** A group of points has the wrong time if it is small and lies this far from the others. */
const STRAY = [
  { apartMs: 6 * HOUR_MS, maxPoints: FEW_POINTS },
  { apartMs: 365 * DAY_MS, maxPoints: Infinity },
];
const MAX_STRAY_SHARE = 0.2;

/** Some apps' times wander back and forth by less than this. */
const JITTER_MS = 5 * MINUTE_MS;

/** Summer time ends, or a receiver corrects its clock. */
const MAX_CLOCK_STEP_MS = 2 * HOUR_MS;

function strayTimes(times: number[]): Set<number> {
  const sorted = Float64Array.from(times).sort();
  const few = times.length * MAX_STRAY_SHARE;
  const stray = new Set<number>();
  for (const { apartMs, maxPoints } of STRAY) {
    const found: number[] = [];
    let from = 0;
    for (let to = 1; to <= sorted.length; to++) {
      if (to < sorted.length && sorted[to]! - sorted[to - 1]! <= apartMs)
        continue;
      if (to - from <= Math.min(maxPoints, few))
        for (const t of sorted.subarray(from, to)) found.push(t);
      from = to;
    }
    // A tracker that reports a few times a day has nothing but small groups.
    if (found.length <= few) for (const t of found) stray.add(t);
  }
  return stray;
}

const lengthM = (fixes: Fix[]): number =>
  fixes.reduce((sum, fix, i) => sum + haversineM(fixes[i - 1] ?? fix, fix), 0);

/** Splits the points, in the file's order, wherever their time leaps. */
function stretchesOf(points: Fix[]): Fix[][] {
  const stretches: Fix[][] = [];
  for (const [i, point] of points.entries()) {
    if (Math.abs(point.t - (points[i - 1]?.t ?? Infinity)) > JITTER_MS)
      stretches.push([]);
    stretches.at(-1)?.push(point);
  }
  return stretches;
}

/** Drops each short stretch whose time leaps away, and back again. */
function withoutSpikes(points: Fix[]): Fix[] {
  return stretchesOf(points).flatMap((stretch, i, all) => {
    const before = all[i - 1]?.at(-1)?.t ?? -Infinity;
    const after = all[i + 1]?.[0]?.t ?? Infinity;
    const { t } = stretch[0]!;
    const isSpike =
      stretch.length <= FEW_POINTS &&
      before <= after &&
      (t < before || t > after);
    return isSpike ? [] : stretch;
  });
}

/** Null if the times tell another path than the file's order does, as in a course pasted from several tracks. */
function inTimeOrder(listed: Fix[]): Fix[] | null {
  if (listed.every(({ t }, i) => t >= (listed[i - 1]?.t ?? t))) return listed;
  const points = withoutSpikes(listed);
  const placed = points.filter(isUsableFix);
  const sorted = placed.toSorted((a, b) => a.t - b.t);
  if (lengthM(sorted) <= 1.1 * lengthM(placed) + 100) return points;

  // The order is right and the times are wrong, which is believable of jitter and of one step of the clock.
  const mended: Fix[] = [];
  let newest = -Infinity;
  let stepMs = 0;
  for (const point of points) {
    const behindMs = newest - (point.t + stepMs);
    if (behindMs > JITTER_MS) {
      if (stepMs > 0 || behindMs > MAX_CLOCK_STEP_MS) return null;
      stepMs = behindMs + SECOND_MS;
    }
    newest = Math.max(newest, point.t + stepMs);
    mended.push({ ...point, t: newest });
  }
  return mended;
}

export interface Timeline {
  startMs: number;
  endMs: number;
  segments: Fix[][];
}

/**
 * The span and the track that a file's timed points tell, once the few with a wrong time are left out.
 * A point with no place (NaN) tells only the time. Null if they are not the points of one outing.
 */
export function timelineOf(points: Fix[][]): Timeline | null {
  const stray = strayTimes(points.flat().map(({ t }) => t));
  const timeline: Timeline = {
    startMs: Infinity,
    endMs: -Infinity,
    segments: [],
  };
  for (const segment of points) {
    const ordered = inTimeOrder(segment.filter(({ t }) => !stray.has(t)));
    if (!ordered) return null;
    for (const { t } of ordered) {
      timeline.startMs = Math.min(timeline.startMs, t);
      timeline.endMs = Math.max(timeline.endMs, t);
    }
    timeline.segments.push(
      ordered.filter(({ lat, lon }) => !Number.isNaN(lat + lon)),
    );
  }
  return timeline.startMs <= timeline.endMs ? timeline : null;
}
