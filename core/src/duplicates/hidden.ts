import { DAY_MS, HOUR_MS } from '../time';
import {
  distanceGap,
  LIKE_PACE,
  mayBePartOf,
  sameSport,
  speedGap,
  timeGap,
  type Copy,
} from './copy';
import { align, setOutAlike } from './ground';
import { LOOKALIKE, sharing, type GroundOf, type Link } from './link';
import { sharedMs } from './spans';

/** One recording that was uploaded twice. */
const IDENTICAL = 0.002;

/** Two devices agree on a pace this well. Two runs of one loop often don't. */
const SAME_PACE = 0.04;

/** Few go the same way twice in a day, but for a short run. */
const mayBeRepeated = ({ activity, movingMs }: Copy): boolean =>
  activity.sport === 'run' && movingMs < 2 * HOUR_MS;

/** Devices that disagree on the distance of one outing still agree on its time. */
const paceGap = (a: Copy, b: Copy): number =>
  Math.min(speedGap(a, b), distanceGap(a, b) <= 0.15 ? timeGap(a, b) : 1);

const areIdentical = (a: Copy, b: Copy): boolean =>
  Math.max(timeGap(a, b), distanceGap(a, b)) <= IDENTICAL;

const mayBeCropOf = (row: Copy, file: Copy): boolean =>
  file.activity.source === 'file' && file.movingMs > row.movingMs;

function byFigures(hidden: Copy, other: Copy): Link | null {
  if (!sameSport(hidden, other)) return null;
  const [time, distance] = [timeGap(hidden, other), distanceGap(hidden, other)];
  if (areIdentical(hidden, other) && other.activity.source !== 'manual')
    return sharing('time', hidden, other, 1);
  if (distance <= 0.1 && time <= (distance <= 0.05 ? 0.1 : SAME_PACE))
    return sharing('guess', hidden, other, 1);
  const mayBePart = !other.activity.hiddenStart && mayBePartOf(hidden, other);
  return distance <= 0.05 || mayBePart ? LOOKALIKE : null;
}

function onOneDay(hidden: Copy, other: Copy, groundOf: GroundOf): Link | null {
  const pace = paceGap(hidden, other);
  const cropped = mayBeCropOf(hidden, other);
  if (
    sameSport(hidden, other) ? pace > LIKE_PACE && !cropped : pace > SAME_PACE
  )
    return null;
  const [a, b] = [groundOf(hidden), groundOf(other)];
  if (!a || !b) return byFigures(hidden, other);
  const share = align(a, b).find(({ unbroken }) => unbroken)?.share;
  if (!share) return null;
  const link = (basis: Link['basis']): Link =>
    sharing(basis, hidden, other, share);

  const isOneOff = !mayBeRepeated(hidden) && !mayBeRepeated(other);
  if (areIdentical(hidden, other) || (isOneOff && pace <= 0.1))
    return link('route');
  // A part has a pace of its own.
  const isSamePace =
    pace <= (distanceGap(hidden, other) > 0.15 ? 2 : 1) * SAME_PACE;
  if (!other.activity.hiddenStart) return link(isSamePace ? 'route' : 'guess');
  // A watch that hides one start hides them all, so these may well be one loop run twice.
  return isSamePace ? link('guess') : LOOKALIKE;
}

/** On a later day, only a stage that takes up a tour's route is part of it. */
function asLaterStage(
  tour: Copy,
  stage: Copy,
  groundOf: GroundOf,
): Link | null {
  if (paceGap(tour, stage) > LIKE_PACE) return null;
  const [a, b] = [groundOf(tour), groundOf(stage)];
  if (!a || !b) return null;
  const alignments = align(a, b);
  const share = alignments.find(({ unbroken }) => unbroken)?.share;
  return share && !setOutAlike(alignments, a, b)
    ? sharing('route', tour, stage, share)
    : null;
}

/** Compares two copies of which one start or both are hidden: by the day, the ground and the pace. */
export function linkHidden(
  first: Copy,
  next: Copy,
  groundOf: GroundOf,
): Link | null {
  const isHidden = first.activity.hiddenStart;
  if (isHidden && next.start < first.start + DAY_MS)
    return onOneDay(first, next, groundOf);
  const thatDay = [{ from: next.start, to: next.start + DAY_MS }];
  if (!first.loose && 2 * sharedMs(first.pieces, thatDay) > next.movingMs)
    return onOneDay(next, first, groundOf);
  return next.start < first.latestEnd
    ? asLaterStage(first, next, groundOf)
    : null;
}
