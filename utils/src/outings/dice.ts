export interface Dice {
  between(low: number, high: number): number;
  chance(share: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** A factor near 1, mostly within `spread` of it. */
  around(spread: number): number;
}

/** The same seed throws the same numbers. */
export function dice(seed: number): Dice {
  let state = Math.imul(seed, 0x9e3779b1);
  function next(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  return {
    between: (low, high) => low + next() * (high - low),
    chance: share => next() < share,
    pick: items => items[Math.floor(next() * items.length)]!,
    around: spread => 1 + (next() + next() + next() - 1.5) * spread,
  };
}
