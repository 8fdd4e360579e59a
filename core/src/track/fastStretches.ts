import type { DistanceSport } from '../api/common';
import { SECOND_MS } from '../time';
import type { Step } from './stride';

/** A part of a recording, by its times (epoch ms) and by the distance at each. */
export type Stretch = {
  fromT: number;
  toT: number;
  fromM: number;
  toM: number;
};

/** No athlete keeps up an `impossible` pace. A `doubtful` one is likelier a vehicle's. */
export type Doubt = 'impossible' | 'doubtful';

/** A stretch is too fast once it gets `aheadM` ahead of `speed` (m/s). Each metre of descent excuses `perFall` metres. */
type Limit = { speed: number; aheadM: number; perFall: number };

const LIMITS: Record<Doubt, Record<DistanceSport, Limit>> = {
  impossible: {
    run: { speed: 6.5, aheadM: 400, perFall: 0 },
    ride: { speed: 19, aheadM: 1500, perFall: 0 },
  },
  doubtful: {
    run: { speed: 5.5, aheadM: 300, perFall: 0 },
    ride: { speed: 12.5, aheadM: 1000, perFall: 10 },
  },
};

type Watch = {
  /** The present fast stretch, up to where it was furthest ahead. */
  open: Stretch | null;
  aheadM: number;
  mostAheadM: number;
  found: Stretch[];
};

export type PaceWatch = Record<Doubt, Watch>;

const NOTHING: Watch = { open: null, aheadM: 0, mostAheadM: 0, found: [] };

export const startPaceWatch = (): PaceWatch => ({
  impossible: NOTHING,
  doubtful: NOTHING,
});

const stretchesOf = (
  { open, mostAheadM, found }: Watch,
  limit: Limit,
): Stretch[] => (open && mostAheadM >= limit.aheadM ? [...found, open] : found);

function advance(
  watch: Watch,
  limit: Limit,
  step: Step,
  beforeM: number,
): Watch {
  const allowedM =
    (limit.speed * (step.toT - step.fromT)) / SECOND_MS +
    limit.perFall * Math.max(0, -step.riseM);
  // Capped, so that a long drive doesn't swallow the run that follows it.
  const aheadM = Math.min(limit.aheadM, watch.aheadM + step.metres - allowedM);
  if (aheadM <= 0)
    return watch.open
      ? { ...NOTHING, found: stretchesOf(watch, limit) }
      : watch;
  if (aheadM < watch.mostAheadM) return { ...watch, aheadM };
  const { fromT, fromM } = watch.open ?? { fromT: step.fromT, fromM: beforeM };
  const open = { fromT, fromM, toT: step.toT, toM: beforeM + step.metres };
  return { open, aheadM, mostAheadM: aheadM, found: watch.found };
}

export const watchPace = (
  { impossible, doubtful }: PaceWatch,
  sport: DistanceSport,
  step: Step,
  beforeM: number,
): PaceWatch => ({
  impossible: advance(impossible, LIMITS.impossible[sport], step, beforeM),
  doubtful: advance(doubtful, LIMITS.doubtful[sport], step, beforeM),
});

/** Less than this beside a fast stretch is the traffic jam or the car park. */
const SCRAP_M = 150;

function withScraps(stretches: Stretch[], whole: Stretch): Stretch[] {
  const joined: Stretch[] = [];
  for (const next of [...stretches].sort((a, b) => a.fromT - b.fromT)) {
    const last = joined.at(-1);
    if (!last || next.fromM - last.toM >= SCRAP_M) joined.push({ ...next });
    else if (next.toT > last.toT)
      Object.assign(last, { toT: next.toT, toM: next.toM });
  }
  return joined.map(stretch => {
    const { fromT, fromM } = stretch.fromM < SCRAP_M ? whole : stretch;
    const { toT, toM } = whole.toM - stretch.toM < SCRAP_M ? whole : stretch;
    return { fromT, fromM, toT, toM };
  });
}

/** The parts of `whole` that look like a lift, in order. The doubtful ones take in the impossible. */
export function fastStretches(
  watch: PaceWatch,
  sport: DistanceSport,
  whole: Stretch,
): Record<Doubt, Stretch[]> {
  const impossible = stretchesOf(watch.impossible, LIMITS.impossible[sport]);
  const doubtful = stretchesOf(watch.doubtful, LIMITS.doubtful[sport]);
  return {
    impossible: withScraps(impossible, whole),
    doubtful: withScraps([...impossible, ...doubtful], whole),
  };
}

export const lengthM = (stretches: Stretch[]): number =>
  stretches.reduce((sum, { fromM, toM }) => sum + toM - fromM, 0);

export const impossibleM = (watch: PaceWatch, sport: DistanceSport): number =>
  lengthM(stretchesOf(watch.impossible, LIMITS.impossible[sport]));

/** In m/s: beyond all but elite runners, and an easy ride. */
const RIDING = { mean: 5, slowParts: 4 };

/** Whether a run was at riding speed all along, and not a real run with a drive in it. */
export function looksLikeRide(
  { distanceM, movingSec }: { distanceM: number; movingSec: number },
  fast: Stretch[],
): boolean {
  const slowM = distanceM - lengthM(fast);
  const slowSec = fast.reduce(
    (left, { fromT, toT }) => left - (toT - fromT) / SECOND_MS,
    movingSec,
  );
  return (
    distanceM >= RIDING.mean * movingSec &&
    (slowM < 4 * SCRAP_M || slowM >= RIDING.slowParts * slowSec)
  );
}
