import type { Activity } from '../api/activities';
import { DAY_MS, SECOND_MS } from '../time';
import {
  ANCHOR_MS,
  byRank,
  isRunaway,
  toCandidates,
  type Candidate,
  type Matchable,
} from './candidate';
import { countingTwin, settleHidden } from './hidden';
import { groupByOverlap, spansMeet, type Span } from './spans';
import { settleTimed } from './timed';

export type Settleable = Matchable & Pick<Activity, 'duplicateOf'>;

/** Gives the athlete's activities with `startedAt <= to` and `endedAt >= from`. More do no harm. */
export type LoadSpan<Row> = (span: Span) => Promise<Row[]>;

const FIRST_MARGIN_MS = 3 * DAY_MS;

function findTwins(candidates: Candidate[]): Map<string, string> {
  const twinIds = new Map<string, string>();
  for (const { items } of groupByOverlap(candidates)) {
    if (items.length === 1) continue;
    const ranked = items.sort(byRank);
    const twins = settleTimed(ranked.filter(each => each.kind !== 'hidden'));
    settleHidden(ranked, twins);
    for (const own of twins.keys()) {
      twinIds.set(own.activity.id, countingTwin(twins, own).activity.id);
    }
  }
  return twinIds;
}

/** For each activity, the one that counts in its place, or null if it is no duplicate. */
export function settleDuplicates(
  activities: Matchable[],
): Map<string, string | null> {
  const twinIds = findTwins(toCandidates(activities));
  return new Map(activities.map(({ id }) => [id, twinIds.get(id) ?? null]));
}

const widen = (span: Span, ms: number): Span => ({
  from: span.from - ms,
  to: span.to + ms,
});

const reaches = (candidate: Candidate, stretch: Span): boolean =>
  !isRunaway(candidate) ||
  [candidate.from, candidate.to].some(end =>
    spansMeet(widen({ from: end, to: end }, ANCHOR_MS + 1), stretch),
  );

/** Widens `seed` until nothing inside it bears on anything outside. */
function closeOver(
  seed: Span,
  candidates: Candidate[],
): Span & { items: Candidate[] } {
  for (let stretch = seed; ;) {
    const { from, to } = stretch;
    const groups = groupByOverlap(
      candidates.filter(each => reaches(each, { from, to })),
    ).filter(group => spansMeet(group, { from, to }));
    stretch = {
      from: Math.min(from, groups[0]?.from ?? from),
      to: Math.max(to, groups.at(-1)?.to ?? to),
    };
    if (stretch.from === from && stretch.to === to) {
      return { from, to, items: groups.flatMap(group => group.items) };
    }
  }
}

/**
 * Settles the history around `changed`, which holds the old and new times of
 * whatever was just written. Returns the undeleted rows whose `duplicateOf`
 * changes, with its new value.
 */
export async function resettle<Row extends Settleable>(
  changed: Span,
  load: LoadSpan<Row>,
): Promise<Row[]> {
  // A hidden start bears on its whole day, from one second before it.
  let stretch: Span = {
    from: changed.from - SECOND_MS,
    to: changed.to + DAY_MS,
  };
  for (let margin = FIRST_MARGIN_MS; ; margin *= 4) {
    const loaded = widen(stretch, margin);
    loaded.from = Math.max(0, loaded.from);
    const rows = (await load(loaded)).filter(row => !row.deletedAt);
    const candidates = toCandidates(rows);
    const closed = closeOver(stretch, candidates);
    stretch = closed;
    const needed = widen(closed, DAY_MS);
    if (Math.max(0, needed.from) < loaded.from || needed.to > loaded.to)
      continue;

    const outside = new Set(candidates.map(each => each.activity.id));
    closed.items.forEach(each => outside.delete(each.activity.id));
    const twinIds = findTwins(closed.items);
    return rows.flatMap(row => {
      const duplicateOf = twinIds.get(row.id) ?? null;
      return outside.has(row.id) || duplicateOf === row.duplicateOf
        ? []
        : { ...row, duplicateOf };
    });
  }
}
