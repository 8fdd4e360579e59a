/** A stretch of time in epoch milliseconds. */
export interface Span {
  from: number;
  to: number;
}

export const spansMeet = (a: Span, b: Span): boolean =>
  a.from < b.to && b.from < a.to;

export const lengthMs = (spans: Span[]): number =>
  spans.reduce((sum, span) => sum + span.to - span.from, 0);

/** Gathers items into runs that overlap, in order of time. Touching is not overlapping. */
export function groupByOverlap<Item extends Span>(
  items: Item[],
): (Span & { items: Item[] })[] {
  const groups: (Span & { items: Item[] })[] = [];
  for (const item of [...items].sort((a, b) => a.from - b.from)) {
    const last = groups.at(-1);
    if (last && item.from < last.to) {
      last.to = Math.max(last.to, item.to);
      last.items.push(item);
    } else {
      groups.push({ from: item.from, to: item.to, items: [item] });
    }
  }
  return groups;
}

export function withoutGaps(whole: Span, gaps: Span[]): Span[] {
  const pieces: Span[] = [];
  let from = whole.from;
  for (const gap of groupByOverlap(gaps)) {
    pieces.push({ from, to: Math.min(gap.from, whole.to) });
    from = Math.max(from, gap.to);
  }
  pieces.push({ from, to: whole.to });
  return pieces.filter(piece => piece.from < piece.to);
}

/** How much of `own`, which is sorted and disjoint, lies within the union of `others`. */
export function sharedMs(own: Span[], others: Span[]): number {
  const union = groupByOverlap(others);
  let shared = 0;
  let [ownIndex, unionIndex] = [0, 0];
  for (;;) {
    const [a, b] = [own[ownIndex], union[unionIndex]];
    if (!a || !b) return shared;
    shared += Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));
    if (a.to < b.to) ownIndex++;
    else unionIndex++;
  }
}

/** The first `ms` of `pieces`, which are sorted and disjoint. */
export function firstMs(pieces: Span[], ms: number): Span[] {
  const first: Span[] = [];
  let left = ms;
  for (const { from, to } of pieces) {
    if (left <= 0) break;
    first.push({ from, to: Math.min(to, from + left) });
    left -= to - from;
  }
  return first;
}

export const widen = (span: Span, ms: number): Span => ({
  from: span.from - ms,
  to: span.to + ms,
});
