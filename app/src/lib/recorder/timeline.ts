import { SECOND_MS } from '@eqt/core/time';
import { LOST_SIGNAL_SEC, type Fix } from '@eqt/core/track/fix';

/** Less than this is the rounding of two clocks, or a routine adjustment. */
const SMALLEST_STEP_MS = SECOND_MS;
/** A fresh fix is dated within this of its delivery. */
const FRESH_MS = 5 * SECOND_MS;
/** A wrong clock shows the same lag for this long. A stale fix or a backlog does not. */
const PROOF_MS = 3 * SECOND_MS;
const LAG_JITTER_MS = 2 * SECOND_MS;
const MAX_HELD = 600;

/**
 * A recording's own time. It starts at the phone's clock and runs on evenly, whatever then
 * happens to that clock or to the dates on the fixes. Plain JSON.
 */
export interface Timeline {
  /** Added to the phone's clock. */
  clockShiftMs: number;
  /** Added to the time of each fix. */
  fixShiftMs: number;
  /** The latest reading. */
  seenAt: number;
  lastFixAt: number | null;
  /** How far the phone's clock was set back since the last fixes. They may or may not follow it. */
  setBackMs: number;
  /** How far deliveries have trailed the present, and since when. */
  lag: { ms: number; since: number } | null;
  /** Fixes with no place on the timeline, as they were dated, until their lag is proven. */
  held: Fix[];
}

export const startTimeline = (
  startedAt: number,
  lastFixAt: number | null,
): Timeline => ({
  clockShiftMs: 0,
  fixShiftMs: 0,
  seenAt: lastFixAt ?? startedAt,
  lastFixAt,
  setBackMs: 0,
  lag: null,
  held: [],
});

/** At least `passedMs` have gone by since the last reading, whatever the phone's clock says. */
export function readClock(
  timeline: Timeline,
  phoneNow: number,
  passedMs: number,
): number {
  const setBackMs = Math.round(
    timeline.seenAt + passedMs - (phoneNow + timeline.clockShiftMs),
  );
  if (setBackMs > SMALLEST_STEP_MS) {
    timeline.clockShiftMs += setBackMs;
    timeline.setBackMs += setBackMs;
  }
  return (timeline.seenAt = phoneNow + timeline.clockShiftMs);
}

const shifted = (fixes: readonly Fix[], byMs: number): Fix[] =>
  fixes.map(fix => ({ ...fix, t: fix.t + byMs }));

const newestOf = (fixes: readonly Fix[]): number =>
  fixes.reduce((newest, { t }) => Math.max(newest, t), -Infinity);

function moveClock(timeline: Timeline, byMs: number): void {
  timeline.clockShiftMs += byMs;
  timeline.seenAt += byMs;
}

/** Dates a batch, in its order of arrival. Where the fixes followed the clock back, so does the shift. */
function followSetBack(timeline: Timeline, fixes: readonly Fix[]): Fix[] {
  const { seenAt, setBackMs } = timeline;
  const dated = shifted(fixes, timeline.fixShiftMs);
  timeline.setBackMs = 0;
  const lagMs = seenAt - (dated.at(-1)?.t ?? seenAt);
  if (!setBackMs || lagMs < setBackMs / 2) return dated;
  timeline.fixShiftMs += setBackMs;
  const step = dated.findLastIndex(({ t }, i) => t <= (dated[i - 1]?.t ?? t));
  return [...dated.slice(0, step), ...shifted(dated.slice(step), setBackMs)];
}

/** The newest time that can be true: the present, or the end of an unbroken run of fixes. */
function horizon({ seenAt, lastFixAt }: Timeline, sorted: Fix[]): number {
  const runMs = LOST_SIGNAL_SEC * SECOND_MS;
  let limit = Math.max(seenAt + FRESH_MS, (lastFixAt ?? -Infinity) + runMs);
  for (const { t } of sorted)
    if (t <= limit) limit = Math.max(limit, t + runMs);
  return limit;
}

/** Whether deliveries have now trailed the present by this much for long enough. */
function isProven(timeline: Timeline, lagMs: number): boolean {
  const { lag, seenAt } = timeline;
  if (lag && Math.abs(lag.ms - lagMs) <= LAG_JITTER_MS)
    return seenAt - lag.since >= PROOF_MS;
  timeline.lag = { ms: lagMs, since: seenAt };
  return false;
}

function advance(timeline: Timeline, placed: Fix[]): Fix[] {
  const newest = newestOf(placed);
  if (newest > (timeline.lastFixAt ?? -Infinity)) timeline.lastFixAt = newest;
  if (newest > timeline.seenAt) moveClock(timeline, newest - timeline.seenAt);
  return placed;
}

/** Ends the held fixes at the present, and returns those that then follow what is on the timeline. */
function release(timeline: Timeline, lagMs: number, from: number): Fix[] {
  timeline.fixShiftMs += lagMs;
  const after = Math.max(from - 1, timeline.lastFixAt ?? -Infinity);
  const released = shifted(timeline.held, timeline.fixShiftMs).filter(
    ({ t }) => t > after && t <= timeline.seenAt,
  );
  timeline.held = [];
  timeline.lag = null;
  return advance(timeline, released);
}

/**
 * Returns a delivery's fixes in the recording's time, with any held ones that now have a place.
 * Read the clock first. `from` is the last Start, Pause or Resume.
 */
export function placeFixes(
  timeline: Timeline,
  fixes: readonly Fix[],
  from: number,
): Fix[] {
  if (!fixes.length) return [];
  const dated = followSetBack(timeline, fixes).sort((a, b) => a.t - b.t);
  const limit = horizon(timeline, dated);
  const previous = timeline.lastFixAt;
  const newest = newestOf(dated);
  const placed = advance(
    timeline,
    dated.filter(({ t }) => t <= limit && (previous !== null || t >= from)),
  );
  const lagMs = timeline.seenAt - newest;
  const follows = newest >= from && newest > (previous ?? -Infinity);
  const isAhead = newest > limit;

  const unplaced = dated.filter(({ t }) => t > limit || t < from);
  const isFresh = !isAhead && lagMs <= FRESH_MS && newest >= from;
  timeline.held = isFresh
    ? []
    : [...timeline.held, ...shifted(unplaced, -timeline.fixShiftMs)];
  if (isFresh) {
    timeline.lag = null;
    return placed;
  }

  // A run of fixes from the future, or one that fits since Start, can't be a stale one.
  const spanMs = newest - (unplaced[0]?.t ?? newest);
  const isEvident =
    !placed.length &&
    spanMs >= PROOF_MS &&
    (isAhead || previous === null) &&
    spanMs <= timeline.seenAt - (previous ?? from) + FRESH_MS;
  if (!isProven(timeline, lagMs) && !isEvident) {
    timeline.held = timeline.held.slice(-MAX_HELD);
    return placed;
  }
  if (isAhead || !follows)
    return [...placed, ...release(timeline, lagMs, from)];
  // The fixes run on unbroken, so it is the phone's clock that has moved.
  moveClock(timeline, -lagMs);
  timeline.lag = null;
  return placed;
}
