import type { Span } from '@eqt/core/duplicates/spans';
import { SECOND_MS } from '@eqt/core/time';
import { PAGE_SIZE } from './reads';
import type { Listed } from './rows';

// A deletion on Strava moves every later row up, so a numbered page can pass one by. The listing
// therefore goes on from the oldest start that it has seen, which also brings that row again.

/** A new bound must leave this many rows behind. Fewer say little about the order, and are most often the last. */
const LEAST_STRIDE = PAGE_SIZE / 2;

/** The starts that a task lists, and how far it has got through them. */
export interface Listing extends Span {
  /** Whatever started at this time or later has been read. */
  before?: number;
  /** The replies are not newest first, or ignore `before`, so only page numbers are left. */
  byNumber?: boolean;
  /** The next page to list, or null when the listing has ended. */
  page: number | null;
  /** The pages before this one have had their second read. */
  rereadBefore: number;
}

export const firstPageOf = (span: Span): Listing => ({
  ...span,
  page: 1,
  rereadBefore: 1,
});

/** What the next read asks for. */
export const stillToList = ({ from, to, before }: Listing): Span => ({
  from,
  to: before ?? to,
});

/** A time by which the last row had started, or null if the rows are not newest first. */
function oldestOf(starts: Span[]): number | null {
  let oldest = Infinity;
  for (const { from, to } of starts) {
    if (from > oldest) return null;
    oldest = Math.min(oldest, to);
  }
  return oldest;
}

export function placeAfter(listing: Listing, listed: Listed[]): Listing {
  if (listed.length === 0) return { ...listing, page: null };
  const nextPage = { ...listing, page: listing.page! + 1 };
  if (listing.byNumber) return nextPage;

  const starts = listed.flatMap(({ start }) => start ?? []);
  const stridesTo = (bound: number): boolean =>
    starts.filter(start => start.from >= bound).length >= LEAST_STRIDE;
  const oldest = oldestOf(starts);
  const afresh = firstPageOf({ from: listing.from, to: listing.to });
  if (oldest === null || stridesTo(stillToList(listing).to))
    return { ...afresh, byNumber: true, page: 2 };
  const before = oldest + SECOND_MS;
  return stridesTo(before) ? { ...afresh, before } : nextPage;
}

/** A wait gives numbered pages time to shift, so the page before is read again, once. */
export function placeToResume(listing: Listing): Listing {
  const { page, rereadBefore } = listing;
  return page && page > rereadBefore
    ? { ...listing, page: page - 1, rereadBefore: page }
    : listing;
}
