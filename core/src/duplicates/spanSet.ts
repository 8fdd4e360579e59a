import type { Span } from './spans';

/**
 * A growing subset of known items that finds the members meeting a span in
 * logarithmic time, however long one of them is. It is a binary tree over the
 * items by start, in which each node holds the latest end of its members.
 */
export class SpanSet<Item extends Span> {
  private readonly byStart: Item[];
  private readonly leafOf: Map<Item, number>;
  private readonly latestEnd: number[];
  private readonly width: number;

  static of<Item extends Span>(members: Item[]): SpanSet<Item> {
    const set = new SpanSet(members);
    members.forEach(member => set.add(member));
    return set;
  }

  constructor(possible: Item[]) {
    this.byStart = [...possible].sort((a, b) => a.from - b.from);
    this.width = 2 ** Math.ceil(Math.log2(possible.length || 1));
    this.leafOf = new Map(
      this.byStart.map((item, index) => [item, this.width + index]),
    );
    this.latestEnd = new Array<number>(2 * this.width).fill(-Infinity);
  }

  add(item: Item): void {
    for (let node = this.leafOf.get(item)!; node > 0; node >>= 1) {
      this.latestEnd[node] = Math.max(this.latestEnd[node]!, item.to);
    }
  }

  meeting(span: Span): Item[] {
    const found: Item[] = [];
    const visit = (node: number, first: number, size: number): void => {
      const item = this.byStart[first];
      if (!item || item.from >= span.to) return;
      if (this.latestEnd[node]! <= span.from) return;
      if (size === 1) {
        found.push(item);
        return;
      }
      visit(2 * node, first, size / 2);
      visit(2 * node + 1, first + size / 2, size / 2);
    };
    visit(1, 0, this.width);
    return found;
  }
}
