import { HOUR_MS, MINUTE_MS } from '../time';
import {
  distanceGap,
  isStill,
  isTyped,
  LAG_MS,
  LIKE_PACE,
  sameSport,
  speedGap,
  TOGETHER_MS,
  type Copy,
} from './copy';
import {
  align,
  samePlaceM,
  setOutAlike,
  SHORTEST_ROUTE_M,
  type Alignment,
  type Ground,
} from './ground';
import {
  linkOf,
  LOOKALIKE,
  sharing,
  UNKNOWN,
  type GroundOf,
  type Link,
} from './link';
import { firstMs, lengthMs, sharedMs, type Span } from './spans';

const CLOCKS_DIFFER_MS = 2 * MINUTE_MS;

/** A wait on a start line, or the time until a watch is saved. */
const WAIT_MS = 3 * HOUR_MS;

function byTime(basis: Link['basis'], a: Copy, b: Copy): Link {
  const overlapMs = sharedMs(a.pieces, b.pieces);
  return linkOf(
    basis,
    a,
    b,
    (own, other) =>
      Math.min(overlapMs, other.loose ? other.movingMs : Infinity) /
      (own.loose ? own.movingMs : own.spanMs),
  );
}

/** By more than the clocks of two devices differ. */
const overlap = (a: Span[], b: Span[]): boolean =>
  sharedMs(a, b) > Math.min(CLOCKS_DIFFER_MS, lengthMs(a) / 2, lengthMs(b) / 2);

const endTogether = (a: Copy, b: Copy): boolean =>
  Math.abs(a.end - b.end) <= TOGETHER_MS;

/** Whether `first` could have been on their common ground when `next` was. */
function byRoute(first: Copy, next: Copy, a: Ground, b: Ground): Link | null {
  if (!sameSport(first, next) && speedGap(first, next) > LIKE_PACE) return null;
  const alignments = align(a, b);
  const msFor = (metres: number): number =>
    (first.movingMs * metres) / a.lengthM;
  const slackMs = LAG_MS + first.movingMs / 10;
  const overlapMs = sharedMs(first.pieces, next.pieces);
  const linked = ({ share }: Alignment): Link =>
    sharing(
      'route',
      first,
      next,
      Math.min(share, overlapMs / Math.min(first.movingMs, next.movingMs)),
    );

  const inStep = alignments.find(({ offsetM }) => {
    const lagMs = next.start - first.start - msFor(offsetM);
    return (
      Math.abs(lagMs) <= slackMs ||
      (lagMs > 0 && lagMs <= WAIT_MS && endTogether(first, next))
    );
  });
  if (inStep) return linked(inStep);

  // Otherwise `first` paused on its way, and `next` took up the route from there.
  const later = alignments.find(
    ({ offsetM, unbroken }) =>
      unbroken &&
      offsetM > SHORTEST_ROUTE_M &&
      next.start + msFor(a.lengthM - offsetM) <= first.end + slackMs,
  );
  if (!later)
    return endTogether(first, next) && setOutAlike(alignments, a, b)
      ? UNKNOWN
      : null;
  const finishesEarly =
    later.offsetM + b.lengthM > a.lengthM - samePlaceM(a, b) &&
    first.end - next.end > WAIT_MS;
  return finishesEarly || setOutAlike(alignments, a, b)
    ? UNKNOWN
    : linked(later);
}

const isMostlyMoving = (copy: Copy): boolean =>
  2 * copy.movingMs >= copy.spanMs;

const liesWithin = (own: Copy, other: Copy): boolean =>
  isMostlyMoving(other) && 2 * sharedMs(own.pieces, other.pieces) > own.spanMs;

function withoutRoute(first: Copy, next: Copy): Link | null {
  const leftLying = (own: Copy, other: Copy): boolean =>
    isStill(own) && liesWithin(own, other);
  if (leftLying(first, next) || leftLying(next, first))
    return byTime('time', first, next);
  if (!sameSport(first, next)) return null;

  const withoutStopsMs = sharedMs(
    firstMs(first.pieces, first.movingMs),
    firstMs(next.pieces, next.movingMs),
  );
  const isLastPart =
    endTogether(first, next) &&
    next.activity.distanceM < 0.75 * first.activity.distanceM;
  return (isMostlyMoving(first) && isMostlyMoving(next)) ||
    2 * withoutStopsMs > Math.min(first.movingMs, next.movingMs) ||
    isLastPart
    ? byTime('guess', first, next)
    : UNKNOWN;
}

/** Compares two copies whose starts are known. Routes are read only where the times leave doubt. */
export function linkTimed(
  first: Copy,
  next: Copy,
  groundOf: GroundOf,
): Link | null {
  if (!overlap(first.pieces, next.pieces)) return null;
  // Two typed times may both be the form's default.
  if (isTyped(first) && isTyped(next))
    return sameSport(first, next) && distanceGap(first, next) <= 0.05
      ? LOOKALIKE
      : null;
  const together = overlap(first.underWay, next.underWay);
  // For a run off the bike, the second device may be started early, and wait.
  const mayWait = next.loose && !sameSport(first, next);
  if (together && !mayWait) return byTime('time', first, next);

  const [a, b] = [groundOf(first), groundOf(next)];
  if (a && b) return byRoute(first, next, a, b);
  return together ? byTime('time', first, next) : withoutRoute(first, next);
}
