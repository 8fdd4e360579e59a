/** From and to, in epoch ms. */
export type Span = [from: number, to: number];

/** In order, with those that touch made one. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const [from, to] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else if (from < to) merged.push([from, to]);
  }
  return merged;
}

/** What is left of a span without `holes`. */
export function spanWithout([from, to]: Span, holes: readonly Span[]): Span[] {
  const left: Span[] = [];
  let reached = from;
  for (const hole of [...mergeSpans(holes), [to, to] as Span]) {
    const end = Math.min(hole[0], to);
    if (end > reached) left.push([reached, end]);
    reached = Math.max(reached, hole[1]);
  }
  return left;
}
