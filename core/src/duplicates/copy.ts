import type { Activity } from '../api/activities';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { firstMs, lengthMs, withoutGaps, type Span } from './spans';

export type Matchable = Pick<
  Activity,
  | 'id'
  | 'sport'
  | 'source'
  | 'title'
  | 'startedAt'
  | 'endedAt'
  | 'movingSec'
  | 'distanceM'
  | 'pauses'
  | 'hiddenStart'
  | 'choice'
  | 'sameAs'
  | 'deletedAt'
>;

/** One device's view of an outing. `from` and `to` bound the times at which it can meet another. */
export interface Copy extends Span {
  activity: Matchable;
  /** For a hidden start, the midnight before it. */
  start: number;
  end: number;
  /** The latest that it can truly have ended. */
  latestEnd: number;
  /** Its span less its known pauses. A hidden start has none. */
  pieces: Span[];
  spanMs: number;
  movingMs: number;
  /** It stood still for long, at unknown times. */
  loose: boolean;
  /** When it was surely under way: for its moving time from the start or, if loose, just at first. */
  underWay: Span[];
}

/** How far apart two copies can be that the athlete calls one outing. */
export const SAME_AS_REACH_MS = 2 * DAY_MS;

/** Two devices are started, or stopped, within this of each other. */
export const TOGETHER_MS = 10 * MINUTE_MS;

/** How far one device can lag behind another on the same outing, for a wait or a short stop. */
export const LAG_MS = 30 * MINUTE_MS;

/** Two speeds that differ by more than this are not those of one outing. */
export const LIKE_PACE = 0.25;

/** A phone on a treadmill's shelf gathers less drift than this, and a scribble for a route. */
const STILL_M = 500;
const SLOWEST_M_PER_SEC = 0.5;

/** No tour rests more than this for each hour moved. Past it, the watch was just left on. */
const LONGEST_PER_MOVING = 20;
const LEFT_ON_MS = 36 * HOUR_MS;
/** Twice the longest race. It also bounds the history that one activity makes us read. */
const LONGEST_MS = 120 * DAY_MS;

/** A recording holds its own against a slightly longer import, and a hand entry gives way sooner. */
const WEIGHT = { gps: 1.08, strava: 1, file: 1, manual: 0.8 } as const;

const parseSpan = (from: string, to: string): Span => ({
  from: Date.parse(from),
  to: Date.parse(to),
});

export const spanOf = ({
  startedAt,
  endedAt,
}: Pick<Activity, 'startedAt' | 'endedAt'>): Span =>
  parseSpan(startedAt, endedAt);

export function toCopy(activity: Matchable): Copy {
  const { from: stated, to: end } = spanOf(activity);
  const start = stated - (activity.hiddenStart ? SECOND_MS : 0);
  const whole = withoutGaps(
    { from: stated, to: end },
    activity.pauses.map(({ from, to }) => parseSpan(from, to)),
  );
  const spanMs = lengthMs(whole);
  const movingMs = Math.max(
    SECOND_MS,
    Math.min(
      spanMs,
      activity.movingSec * SECOND_MS || spanMs,
      activity.distanceM < STILL_M
        ? (activity.distanceM / SLOWEST_M_PER_SEC) * SECOND_MS
        : Infinity,
    ),
  );
  const loose = 3 * movingMs < 2 * spanMs;
  const timed = firstMs(
    whole,
    Math.min(LONGEST_MS, Math.max(LEFT_ON_MS, LONGEST_PER_MOVING * movingMs)),
  );
  const pieces = activity.hiddenStart ? [] : timed;
  const lastsTo = timed.at(-1)?.to ?? start + 1;
  // Most hidden starts end on their own day. Were each to reach the next, they would chain up.
  const daysMs = DAY_MS + (lastsTo - start > DAY_MS / 2 ? lastsTo - start : 0);
  const latestEnd = activity.hiddenStart ? start + daysMs : lastsTo;
  const reach = activity.sameAs ? SAME_AS_REACH_MS : 0;
  return {
    activity,
    from: start - reach,
    to: latestEnd + reach,
    start,
    end,
    latestEnd,
    pieces,
    spanMs,
    movingMs,
    loose,
    underWay: firstMs(pieces, Math.min(movingMs, loose ? TOGETHER_MS : spanMs)),
  };
}

/** The times at which it can be the same outing as another, which may end long before its stated end. */
export function bearingOf(activity: Matchable): Span {
  const { start, latestEnd } = toCopy(activity);
  return { from: start, to: latestEnd };
}

export const toCopies = (activities: Matchable[]): Copy[] =>
  activities
    .filter(({ deletedAt, sport }) => !deletedAt && sport !== 'strength')
    .map(toCopy);

export const isChosen = ({ activity }: Copy): boolean =>
  activity.choice === 'instead';

export const isBeside = ({ activity }: Copy): boolean =>
  activity.choice === 'both';

export const isTyped = ({ activity }: Copy): boolean =>
  activity.source === 'manual';

export const isStill = ({ activity }: Copy): boolean =>
  activity.distanceM < STILL_M;

const weightOf = ({ activity }: Copy): number =>
  activity.distanceM * WEIGHT[activity.source];

/** The longer distance first, then the lower id. */
export const byRank = (a: Copy, b: Copy): number =>
  weightOf(b) - weightOf(a) || (a.activity.id < b.activity.id ? -1 : 1);

export const sum = (copies: Copy[], amount: (copy: Copy) => number): number =>
  copies.reduce((total, copy) => total + amount(copy), 0);

/** How far apart two amounts are, as a share of the larger. */
export const gap = (a: number, b: number): number =>
  Math.abs(a - b) / (Math.max(a, b) || 1);

export const distanceGap = (a: Copy, b: Copy): number =>
  gap(a.activity.distanceM, b.activity.distanceM);

const speedOf = ({ activity, movingMs }: Copy): number =>
  activity.distanceM / movingMs;

export const speedGap = (a: Copy, b: Copy): number =>
  gap(speedOf(a), speedOf(b));

export const timeGap = (a: Copy, b: Copy): number =>
  gap(a.movingMs, b.movingMs);

export const sameSport = (a: Copy, b: Copy): boolean =>
  a.activity.sport === b.activity.sport;

/** By its figures alone, `part` could be what a device saw of `whole`. */
export const mayBePartOf = (part: Copy, whole: Copy): boolean =>
  sameSport(part, whole) &&
  part.activity.distanceM < whole.activity.distanceM &&
  speedGap(part, whole) <= 0.08;

/** Cropping leaves one end of a recording where it was, to the second. */
export const looksCropped = (file: Copy, row: Copy): boolean =>
  row.activity.hiddenStart ||
  Math.min(Math.abs(file.start - row.start), Math.abs(file.end - row.end)) <=
    2 * SECOND_MS;
