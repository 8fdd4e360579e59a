import { DAY_MS, MINUTE_MS } from '@eqt/core/time';
import type { Budget, Reads } from '../../db/schema/strava';

/** Strava counts reads by the quarter-hour and by the UTC day, in this order. */
const PERIODS_MS = [15 * MINUTE_MS, DAY_MS];

/** An athlete stops with a quarter as many reads left as they took: alone, at 80 of 100. */
const SHARE_TO_LEAVE = 0.25;

/** Streams are fetched only while less than this share of a limit is used. The rest is for imports. */
const SHARE_TO_SPARE = 0.5;

export type Usage = { limits: number[]; used: number[] };

export const UNKNOWN_BUDGET: Budget = { at: 0, used: [0, 0], limits: null };

const periodEnd = (at: number, periodMs: number): number =>
  (Math.floor(at / periodMs) + 1) * periodMs;

const usedAt = (reads: Reads | null, now: number): number[] =>
  PERIODS_MS.map((periodMs, period) =>
    reads && now < periodEnd(reads.at, periodMs) ? reads.used[period]! : 0,
  );

/** Each day begins with no limits, so that one that Strava has raised is learned. */
export const budgetAt = (budget: Budget, now: number): Budget =>
  now < periodEnd(budget.at, DAY_MS) ? budget : UNKNOWN_BUDGET;

export const withOneMore = (reads: Reads | null, now: number): Reads => ({
  at: now,
  used: usedAt(reads, now).map(used => used + 1),
});

/** When an athlete who has made `own` reads may make another, or null for at once. */
export function nextTurn(
  budget: Budget,
  own: Reads | null,
  now: number,
): number | null {
  if (budget.closedUntil && now < budget.closedUntil) return budget.closedUntil;
  const ownUsed = usedAt(own, now);
  const ends = usedAt(budget, now).flatMap((used, period) => {
    const left = (budget.limits?.[period] ?? Infinity) - used;
    const taken = Math.min(ownUsed[period]!, used);
    return left > taken * SHARE_TO_LEAVE
      ? []
      : periodEnd(now, PERIODS_MS[period]!);
  });
  return ends.at(-1) ?? null;
}

/** When a read that no total depends on may be made, or null for at once. */
export function nextSpareTurn(budget: Budget, now: number): number | null {
  const limits = budget.limits?.map(limit => limit * SHARE_TO_SPARE) ?? null;
  return nextTurn({ ...budget, limits }, null, now);
}

/** When the limit behind a 429 lifts. Strava sends no `Retry-After`. */
export function limitLiftsAt(usage: Usage | null, now: number): number {
  const dayIsSpent = usage && usage.used[1]! >= usage.limits[1]!;
  return periodEnd(now, PERIODS_MS[dayIsSpent ? 1 : 0]!);
}

/** The tighter of the read limit and the overall limit, for each period. */
export function readUsage(header: (name: string) => unknown): Usage | null {
  const pair = (name: string): number[] =>
    /^(\d+),\s*(\d+)$/
      .exec(String(header(name)))
      ?.slice(1)
      .map(Number) ?? [];
  const families = ['x-readratelimit', 'x-ratelimit']
    .map(name => ({
      limits: pair(`${name}-limit`),
      used: pair(`${name}-usage`),
    }))
    .filter(({ limits, used }) => limits.length && used.length);
  if (families.length === 0) return null;
  const tightest = PERIODS_MS.map((_, period) => {
    const left = ({ limits, used }: Usage): number =>
      limits[period]! - used[period]!;
    return families.toSorted((a, b) => left(a) - left(b))[0]!;
  });
  return {
    limits: tightest.map(({ limits }, period) => limits[period]!),
    used: tightest.map(({ used }, period) => used[period]!),
  };
}
