// The cuts on the screen, before they are saved. They stay in order and never overlap.
import type { Stretch } from '@eqt/core/track/fastStretches';
import { spanWithout, type Span } from '@eqt/core/track/spans';
import type { Cut } from '~/lib/recorder/cuts';

export type End = keyof Cut;
export type Place = 'start' | 'middle' | 'end';

export interface Draft {
  cuts: Cut[];
  /** The end under the finger. */
  held?: { index: number; end: End };
}

/** A new cut takes this share of the stretch that it is made in. */
const FIRST_SHARE = 0.1;

/** Less than this between cuts is rounding. */
const SLIVER_M = 1;

export const metresOf = ({ from, to }: Cut): Span => [from.atM, to.atM];

export const keptMetres = (cuts: Cut[], totalM: number): Span[] =>
  spanWithout([0, totalM], cuts.map(metresOf)).filter(
    ([fromM, toM]) => toM - fromM >= SLIVER_M,
  );

/** `added` takes the place of the cuts that it overlaps. */
export const withCut = (cuts: Cut[], added: Cut): Cut[] =>
  [
    ...cuts.filter(
      ({ from, to }) => to.atM <= added.from.atM || from.atM >= added.to.atM,
    ),
    added,
  ].sort((a, b) => a.from.atM - b.from.atM);

/** Undefined where that place is cut already. */
export function newCut(
  cuts: Cut[],
  totalM: number,
  place: Place,
): Cut | undefined {
  const kept = keptMetres(cuts, totalM);
  const span = {
    start: kept.find(([fromM]) => fromM === 0),
    middle: [...kept].sort((a, b) => b[1] - b[0] - (a[1] - a[0]))[0],
    end: kept.find(([, toM]) => toM === totalM),
  }[place];
  if (!span) return undefined;
  const [fromM, toM] = span;
  const lengthM = (toM - fromM) * FIRST_SHARE;
  const atM = {
    start: fromM,
    middle: (fromM + toM - lengthM) / 2,
    end: toM - lengthM,
  }[place];
  return { from: { atM }, to: { atM: place === 'end' ? toM : atM + lengthM } };
}

/** An end stops at the cut's other end, and at its neighbour. */
export function withEndAt(
  cuts: Cut[],
  totalM: number,
  index: number,
  end: End,
  wantedM: number,
): Cut[] {
  return cuts.map((cut, i) => {
    if (i !== index) return cut;
    const [leastM, mostM] =
      end === 'from'
        ? [cuts[i - 1]?.to.atM ?? 0, cut.to.atM]
        : [cut.from.atM, cuts[i + 1]?.from.atM ?? totalM];
    return {
      ...cut,
      [end]: { atM: Math.max(leastM, Math.min(mostM, wantedM)) },
    };
  });
}

function nearestEnd(cuts: Cut[], atM: number): Draft['held'] {
  // The extra metre parts two ends that lie on each other.
  const ends = cuts.flatMap(({ from, to }, index) => [
    { index, end: 'from' as const, awayM: Math.abs(from.atM - 1 - atM) },
    { index, end: 'to' as const, awayM: Math.abs(to.atM + 1 - atM) },
  ]);
  return ends.sort((a, b) => a.awayM - b.awayM)[0];
}

/** A drag takes hold of the nearest end, and keeps it. */
export function draggedTo(draft: Draft, totalM: number, atM: number): Draft {
  const { cuts, held = nearestEnd(cuts, atM) } = draft;
  return held
    ? { held, cuts: withEndAt(cuts, totalM, held.index, held.end, atM) }
    : draft;
}

export const untouched = (stretches: Stretch[], cuts: Cut[]): Stretch[] =>
  stretches.filter(({ fromM, toM }) =>
    cuts.every(({ from, to }) => to.atM <= fromM || from.atM >= toM),
  );
