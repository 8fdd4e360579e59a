import type { Copy } from './copy';
import type { Ground } from './ground';

/** What ties two copies together. */
export interface Link {
  /** `lookalike` ties nothing, but is worth a question. `unknown` leaves it to the totals. */
  basis: 'time' | 'route' | 'guess' | 'lookalike' | 'unknown';
  /** For each of the two, the part of it that the other holds. */
  held: Map<Copy, number>;
}

/** Null for a copy with no route. */
export type GroundOf = (copy: Copy) => Ground | null;

export const UNKNOWN: Link = { basis: 'unknown', held: new Map() };
export const LOOKALIKE: Link = { basis: 'lookalike', held: new Map() };

export const linkOf = (
  basis: Link['basis'],
  a: Copy,
  b: Copy,
  heldOf: (own: Copy, other: Copy) => number,
): Link => {
  const held = (own: Copy, other: Copy): [Copy, number] => [
    own,
    other.activity.distanceM > 0 ? Math.min(1, heldOf(own, other)) : 0,
  ];
  return { basis, held: new Map([held(a, b), held(b, a)]) };
};

/** The two have `share` of the shorter one's distance in common. */
export function sharing(
  basis: Link['basis'],
  a: Copy,
  b: Copy,
  share: number,
): Link {
  const metres = share * Math.min(a.activity.distanceM, b.activity.distanceM);
  return linkOf(basis, a, b, own => metres / (own.activity.distanceM || 1));
}
