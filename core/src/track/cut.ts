// Takes stretches out of a finished recording without reading its fixes again: the figures come
// from the running totals at a few places, and the line and the heights from a bounded outline.
import { ACTIVITY_LIMITS, type TrackDetail } from '../api/activities';
import { toInstant } from '../time';
import { METRES_PER } from '../units/measures';
import type { Tally } from './ledger';
import { encodeRoute } from './line';
import { heightsBetween, thinHeights } from './profile';
import { verticesBetween } from './sketch';
import { spanWithout, type Span } from './spans';
import { addFigures, finishSplits, NO_FIGURES, type Figures } from './splits';
import type { Outline, TrackSummary } from './track';

/** The running totals at an instant. */
export type Mark = Tally & { t: number };

/** Finds marks in a recording's legs. A distance gives the first instant at which it was reached. */
export interface Marks {
  atTimes(times: number[]): Promise<Mark[]>;
  atDistances(distancesM: number[]): Promise<Mark[]>;
}

/** A part that stays. */
export type Piece = { from: Mark; to: Mark };

export async function keptPieces(
  marks: Marks,
  whole: Span,
  cuts: readonly Span[],
): Promise<Piece[]> {
  const spans = spanWithout(whole, cuts);
  const ends = await marks.atTimes(spans.flat());
  return spans.map((_, i) => ({ from: ends[2 * i]!, to: ends[2 * i + 1]! }));
}

const sumOf = (pieces: Piece[], name: keyof Tally): number =>
  pieces.reduce(
    (sum, { from, to }) => sum + Math.max(0, to[name] - from[name]),
    0,
  );

export type KeptFigures = Pick<Tally, 'distanceM' | 'movingSec' | 'elevGainM'>;

export const keptFigures = (pieces: Piece[]): KeptFigures => ({
  distanceM: sumOf(pieces, 'distanceM'),
  movingSec: sumOf(pieces, 'movingSec'),
  elevGainM: sumOf(pieces, 'elevGainM'),
});

/** Where in the whole recording a split ends, and what to add to the mark there for the kept totals. */
type SplitEnd = { atM: number; offset: Figures };

function splitEnds(pieces: Piece[], lengthM: number): SplitEnd[] {
  const ends: SplitEnd[] = [];
  let kept = NO_FIGURES;
  for (const piece of pieces) {
    const offset = addFigures(kept, piece.from, -1);
    kept = addFigures(offset, piece.to);
    while ((ends.length + 1) * lengthM < kept.distanceM)
      ends.push({
        atM: (ends.length + 1) * lengthM - offset.distanceM,
        offset,
      });
    if (piece === pieces.at(-1)) ends.push({ atM: piece.to.distanceM, offset });
  }
  return ends;
}

async function keptSplits(
  marks: Marks,
  pieces: Piece[],
  lengthM: number,
): Promise<Figures[]> {
  const ends = splitEnds(pieces, lengthM);
  const found = await marks.atDistances(ends.map(end => end.atM));
  let before = NO_FIGURES;
  return finishSplits(
    ends.map(({ offset }, i) => {
      const reached = addFigures(offset, found[i]!);
      const split = addFigures(reached, before, -1);
      before = reached;
      return split;
    }),
  );
}

function keptHeights(
  { heights }: Outline,
  pieces: Piece[],
): TrackDetail['heights'] {
  let keptM = 0;
  return thinHeights(
    pieces.flatMap(({ from, to }) => {
      const part = heightsBetween(heights, from.distanceM, to.distanceM, keptM);
      keptM += to.distanceM - from.distanceM;
      return part;
    }),
  );
}

/** What is saved of a recording's `pieces`. A cut in the middle is a pause like any other. */
export async function cutTrack(
  marks: Marks,
  outline: Outline,
  pieces: Piece[],
): Promise<TrackSummary> {
  const moving = pieces.filter(({ from, to }) => to.distanceM > from.distanceM);
  const { polyline, ...breaks } = encodeRoute(
    moving.flatMap(({ from, to }) =>
      verticesBetween(outline.vertices, from.distanceM, to.distanceM),
    ),
  );
  const active = pieces.flatMap(({ from, to }) =>
    spanWithout([from.t, to.t], outline.pauses),
  );
  const [start, end] = [pieces[0]?.from.t ?? 0, pieces.at(-1)?.to];
  const lastFixAt = Math.min(active.at(-1)?.[1] ?? start, outline.whole.toT);
  const finalSilenceSec =
    end && end.t >= outline.whole.toT
      ? Math.max(0, outline.noGpsSec - end.noGpsSec)
      : 0;
  return {
    ...keptFigures(pieces),
    polyline,
    detail: {
      ...breaks,
      kmSplits: await keptSplits(marks, moving, METRES_PER.km),
      mileSplits: await keptSplits(marks, moving, METRES_PER.mi),
      heights: keptHeights(outline, moving),
      noGpsSec: sumOf(pieces, 'noGpsSec') + finalSilenceSec,
      bridgedM: sumOf(pieces, 'bridgedM'),
    },
    pauses: spanWithout([start, lastFixAt], active)
      .slice(0, ACTIVITY_LIMITS.pauses)
      .map(([from, to]) => ({ from: toInstant(from), to: toInstant(to) })),
    lastFixAt,
  };
}
