import type { Split } from '../api/activities';

export type Figures = Required<Split>;

export const NO_FIGURES: Figures = {
  distanceM: 0,
  movingSec: 0,
  elevGainM: 0,
  elevLossM: 0,
};

/** A last split shorter than this is noise, and joins the one before it. */
const SHORTEST_SPLIT_M = 10;

/** `a` and `share` of `b`. */
export const addFigures = (a: Figures, b: Figures, share = 1): Figures => ({
  distanceM: a.distanceM + b.distanceM * share,
  movingSec: a.movingSec + b.movingSec * share,
  elevGainM: a.elevGainM + b.elevGainM * share,
  elevLossM: a.elevLossM + b.elevLossM * share,
});

/** Shares `part` out over the last split and as many new ones as it reaches. Only the last entry is ever replaced. */
export function extendSplits(
  splits: Figures[],
  lengthM: number,
  part: Figures,
): void {
  let leftM = part.distanceM;
  while (leftM > 0) {
    const last = splits.at(-1);
    const isOpen = last !== undefined && last.distanceM < lengthM;
    const open = isOpen ? last : NO_FIGURES;
    const roomM = lengthM - open.distanceM;
    const split = addFigures(
      open,
      part,
      Math.min(leftM, roomM) / part.distanceM,
    );
    split.distanceM = leftM >= roomM ? lengthM : open.distanceM + leftM;
    splits[splits.length - (isOpen ? 1 : 0)] = split;
    leftM -= roomM;
  }
}

export const toTenths = (value: number): number =>
  Math.round(value * 10) / 10 + 0;

export function finishSplits(splits: Figures[]): Figures[] {
  const finished = [...splits];
  const [full, rest] = splits.slice(-2);
  if (full && rest && rest.distanceM < SHORTEST_SPLIT_M)
    finished.splice(-2, 2, addFigures(full, rest));
  return finished.map(split => ({
    distanceM: toTenths(split.distanceM),
    movingSec: toTenths(split.movingSec),
    elevGainM: toTenths(split.elevGainM),
    elevLossM: toTenths(split.elevLossM),
  }));
}

/** Joins every `count` splits. One that is the whole activity takes its totals, whose time is rounded otherwise, so that both show one pace. */
export function shownSplits(
  splits: Figures[],
  count: number,
  { distanceM, movingSec }: Split,
): Figures[] {
  const shown = Array.from(
    { length: Math.ceil(splits.length / count) },
    (_, i) =>
      splits
        .slice(i * count, (i + 1) * count)
        .reduce((sum, split) => addFigures(sum, split)),
  );
  const [first, second] = shown;
  const isWhole =
    first &&
    !second &&
    Math.abs(first.distanceM - distanceM) < SHORTEST_SPLIT_M;
  return isWhole ? [{ ...first, distanceM, movingSec }] : shown;
}
