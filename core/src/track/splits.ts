import type { Split } from '../api/activities';

/** A last split shorter than this is noise, and joins the one before it. */
const SHORTEST_SPLIT_M = 10;

/** Shares `part` out over the last split and as many new ones as it reaches. Only the last entry is ever replaced. */
export function extendSplits(
  splits: Split[],
  lengthM: number,
  part: Split,
): void {
  let leftM = part.distanceM;
  while (leftM > 0) {
    const last = splits.at(-1);
    const isOpen = last !== undefined && last.distanceM < lengthM;
    const open = isOpen ? last : { distanceM: 0, movingSec: 0, elevGainM: 0 };
    const roomM = lengthM - open.distanceM;
    const share = Math.min(leftM, roomM) / part.distanceM;
    splits[splits.length - (isOpen ? 1 : 0)] = {
      distanceM: leftM >= roomM ? lengthM : open.distanceM + leftM,
      movingSec: open.movingSec + part.movingSec * share,
      elevGainM: open.elevGainM + part.elevGainM * share,
    };
    leftM -= roomM;
  }
}

export const toTenths = (value: number): number => Math.round(value * 10) / 10;

export function finishSplits(splits: Split[]): Split[] {
  const finished = [...splits];
  const [full, rest] = splits.slice(-2);
  if (full && rest && rest.distanceM < SHORTEST_SPLIT_M) {
    finished.splice(-2, 2, {
      distanceM: full.distanceM + rest.distanceM,
      movingSec: full.movingSec + rest.movingSec,
      elevGainM: full.elevGainM + rest.elevGainM,
    });
  }
  return finished.map(split => ({
    distanceM: toTenths(split.distanceM),
    movingSec: toTenths(split.movingSec),
    elevGainM: toTenths(split.elevGainM),
  }));
}

/** A split that is the whole activity takes its totals, whose time is rounded otherwise, so that both show one pace. */
export function shownSplits(splits: Split[], whole: Split): Split[] {
  const [first, second] = splits;
  const isWhole =
    first &&
    !second &&
    Math.abs(first.distanceM - whole.distanceM) < SHORTEST_SPLIT_M;
  return isWhole ? [whole] : splits;
}
