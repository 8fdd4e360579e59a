import { gap, LAG_MS, sameSport, sum, timeGap, type Copy } from './copy';
import { align } from './ground';
import { linkHidden } from './hidden';
import { LOOKALIKE, sharing, type GroundOf, type Link } from './link';
import { SpanSet } from './spanSet';
import { sharedMs } from './spans';
import { linkTimed } from './timed';

/** How closely the parts of an outing add up to its whole. */
const ADDS_UP = 0.15;

/** More than any tour has days, or any challenge has windows. */
const MOST_PARTS = 200;

/** What is known about each pair among some copies, worked out when first asked. */
export class Evidence {
  private readonly links = new Map<Copy, Map<Copy, Link | null>>();
  private readonly totals = new Map<Copy, 'guess' | 'lookalike' | null>();
  private everything?: SpanSet<Copy>;

  constructor(
    private readonly ranked: Copy[],
    private readonly groundOf: GroundOf,
  ) {}

  link(a: Copy, b: Copy): Link | null {
    const [first, next] = inOrder(a, b);
    const link = this.direct(first, next);
    if (link?.basis !== 'unknown') return link;
    if (!isInside(next, first)) return isInside(first, next) ? LOOKALIKE : null;
    if (!this.totals.has(first)) this.totals.set(first, this.addUp(first));
    const basis = this.totals.get(first);
    if (basis === 'guess') return sharing(basis, first, next, 1);
    return basis ? LOOKALIKE : null;
  }

  /** The part of `own` that `other` holds. */
  held(own: Copy, other: Copy): number {
    return this.link(own, other)?.held.get(own) ?? 0;
  }

  /** How good a twin `other` makes. A sure one beats a guess that holds as much, and then the closer moving time. */
  fit(own: Copy, other: Copy): number {
    const isGuess = this.link(own, other)?.basis === 'guess';
    return this.held(own, other) * (isGuess ? 0.75 : 1) - timeGap(own, other);
  }

  /** The most distance of `own` that `other` can hold too. */
  commonM(own: Copy, other: Copy): number {
    const { distanceM } = own.activity;
    if (this.link(own, other)?.basis !== 'time')
      return this.held(own, other) * distanceM;
    // It ran on outside the other's time. Only the routes tell whether it moved then.
    const byTime = Math.min(
      1,
      sharedMs(own.pieces, other.pieces) / own.movingMs,
    );
    const [a, b] = [this.groundOf(own), this.groundOf(other)];
    const best = a && b && align(a, b).find(({ unbroken }) => unbroken);
    if (!best) return byTime * distanceM;
    const beyondM =
      Math.max(0, best.offsetM) +
      Math.max(0, a.lengthM - best.offsetM - b.lengthM);
    const undrawnM = Math.max(0, other.activity.distanceM - b.lengthM);
    return Math.min(byTime * distanceM, distanceM - beyondM + undrawnM);
  }

  /** Strictly more than half of it lies in the others. */
  isCovered(own: Copy, others: Copy[]): boolean {
    return sum(others, other => this.held(own, other)) > 0.5;
  }

  /** The two can't both count. */
  clash(a: Copy, b: Copy): boolean {
    return this.isCovered(a, [b]) || this.isCovered(b, [a]);
  }

  /** Whether choosing one sets the other aside. That holds too for a twin that only helped to cover it. */
  overrules(chosen: Copy, other: Copy): boolean {
    const coversItsTime =
      !other.loose && 2 * sharedMs(chosen.pieces, other.pieces) > chosen.spanMs;
    return (
      coversItsTime ||
      Math.max(this.held(chosen, other), this.held(other, chosen)) > 0.25
    );
  }

  private direct(first: Copy, next: Copy): Link | null {
    const known = this.links.get(next) ?? new Map<Copy, Link | null>();
    this.links.set(next, known);
    if (!known.has(first)) known.set(first, this.compare(first, next));
    return known.get(first)!;
  }

  private compare(first: Copy, next: Copy): Link | null {
    const isHidden = first.activity.hiddenStart || next.activity.hiddenStart;
    return (isHidden ? linkHidden : linkTimed)(first, next, this.groundOf);
  }

  /** Whether the copies inside `whole` account for its moving time and distance. */
  private addUp(whole: Copy): 'guess' | 'lookalike' | null {
    this.everything ??= SpanSet.of(this.ranked);
    const inside = this.everything
      .meeting(whole)
      .filter(copy => copy !== whole && isInside(copy, whole))
      // A copy of the whole is no part of it.
      .filter(copy => copy.spanMs < 0.9 * whole.spanMs)
      .sort((a, b) => b.activity.distanceM - a.activity.distanceM);
    if (inside.length > MOST_PARTS) return null;
    const parts: Copy[] = [];
    for (const copy of inside) {
      const isNew = parts.every(
        part =>
          (this.direct(...inOrder(part, copy))?.held.get(copy) ?? 0) <= 0.5,
      );
      if (isNew && this.direct(...inOrder(whole, copy))) parts.push(copy);
    }
    const addsUp = (amount: (copy: Copy) => number): boolean =>
      gap(sum(parts, amount), amount(whole)) <= ADDS_UP;
    if (
      !addsUp(copy => copy.activity.distanceM) ||
      !addsUp(copy => copy.movingMs)
    )
      return null;
    // An outing begins when its watch is started. With no part there, the rest is a later outing.
    return parts.some(part => part.start - whole.start <= 2 * LAG_MS)
      ? 'guess'
      : 'lookalike';
  }
}

const inOrder = (a: Copy, b: Copy): [Copy, Copy] =>
  (a.start - b.start ||
    Number(b.activity.hiddenStart) - Number(a.activity.hiddenStart) ||
    b.end - a.end ||
    (a.activity.id < b.activity.id ? -1 : 1)) < 0
    ? [a, b]
    : [b, a];

const isInside = (part: Copy, whole: Copy): boolean =>
  sameSport(part, whole) &&
  part.activity.distanceM > 0 &&
  2 * sharedMs(part.pieces, whole.pieces) > part.movingMs;
