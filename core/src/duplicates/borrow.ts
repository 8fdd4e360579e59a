import type { Activity, Split, TrackDetail } from '../api/activities';
import { MINUTE_MS } from '../time';
import { gap } from './copy';

type Measured = Pick<Activity, 'startedAt' | 'distanceM' | 'detail'>;

/** The title to show: its own, unless that is a default and the athlete named another copy. */
export const titleOf = ({
  title,
  twins,
  editedAt,
}: Pick<Activity, 'title' | 'twins' | 'editedAt'>): string =>
  (!editedAt.title && twins?.title) || title;

function splitsUpTo(splits: Split[], metres: number): Split[] {
  let reachedM = 0;
  return splits.filter(split => (reachedM += split.distanceM) <= metres);
}

/** The part of a copy's detail that describes `own`: all of it, or its start if `own` was cropped. */
function fitting(
  own: Measured,
  { detail, ...copy }: Measured,
): TrackDetail | null {
  if (!detail || gap(own.distanceM, copy.distanceM) <= 0.1) return detail;
  const startsApartMs = Date.parse(own.startedAt) - Date.parse(copy.startedAt);
  if (copy.distanceM < own.distanceM || Math.abs(startsApartMs) > MINUTE_MS)
    return null;
  return {
    ...detail,
    kmSplits: splitsUpTo(detail.kmSplits, own.distanceM),
    mileSplits: splitsUpTo(detail.mileSplits, own.distanceM),
    heights: detail.heights.filter(([atM]) => atM <= own.distanceM),
  };
}

/** For splits and for heights, the copy that has them where `own` has none, or under half as many. */
export function borrowedDetail<Row extends Measured>(
  own: Measured,
  copies: Row[],
): Record<'splits' | 'heights', (Row & { detail: TrackDetail }) | null> {
  const offers = copies.flatMap(lender => {
    const detail = fitting(own, lender);
    return detail ? { ...lender, detail } : [];
  });
  const fullest = (
    part: 'kmSplits' | 'heights',
  ): (Row & { detail: TrackDetail }) | null =>
    offers
      .filter(
        ({ detail }) =>
          detail[part].length > 2 * (own.detail?.[part].length ?? 0),
      )
      .sort((a, b) => b.detail[part].length - a.detail[part].length)[0] ?? null;
  return { splits: fullest('kmSplits'), heights: fullest('heights') };
}
