import type { DistanceSport, Units } from '../api/common';
import { SECOND_MS } from '../time';
import { METRES_PER } from '../units/measures';
import { startPaceWatch, watchPace, type PaceWatch } from './fastStretches';
import { extendProfile, startProfile, type Profile } from './profile';
import type { Step } from './stride';
import { extendSketch, startSketch, type Sketch } from './sketch';
import { extendSplits, NO_FIGURES, type Figures } from './splits';

/** The running totals. */
export type Tally = Figures & { bridgedM: number; noGpsSec: number };

/** Everything that the credited steps add up to. */
export type Ledger = {
  totals: Tally;
  splits: Record<Units, Figures[]>;
  profile: Profile;
  sketch: Sketch;
  pace: PaceWatch;
};

export const startLedger = (): Ledger => ({
  totals: { ...NO_FIGURES, bridgedM: 0, noGpsSec: 0 },
  splits: { km: [], mi: [] },
  profile: startProfile(),
  sketch: startSketch(),
  pace: startPaceWatch(),
});

const movingSec = (step: Step): number => (step.toT - step.fromT) / SECOND_MS;

export const addToTotals = (totals: Tally, step: Step): Tally => ({
  distanceM: totals.distanceM + step.metres,
  // Summed in whole milliseconds, so that no rounding error builds up.
  movingSec:
    Math.round(totals.movingSec * SECOND_MS + step.toT - step.fromT) /
    SECOND_MS,
  elevGainM: totals.elevGainM + Math.max(0, step.riseM),
  elevLossM: totals.elevLossM + Math.max(0, -step.riseM),
  bridgedM: totals.bridgedM + (step.kind === 'bridge' ? step.metres : 0),
  noGpsSec: step.noGpsSec,
});

export function enterStep(
  ledger: Ledger,
  sport: DistanceSport,
  step: Step,
): void {
  ledger.pace = watchPace(ledger.pace, sport, step, ledger.totals.distanceM);
  ledger.totals = addToTotals(ledger.totals, step);
  const part = {
    distanceM: step.metres,
    movingSec: movingSec(step),
    elevGainM: Math.max(0, step.riseM),
    elevLossM: Math.max(0, -step.riseM),
  };
  extendSplits(ledger.splits.km, METRES_PER.km, part);
  extendSplits(ledger.splits.mi, METRES_PER.mi, part);
  if (step.altM !== null)
    extendProfile(ledger.profile, ledger.totals.distanceM, step.altM);
  extendSketch(ledger.sketch, step, ledger.totals.distanceM);
}

/** A copy with `steps` entered. Entries of the lists are replaced and never changed, so they can be shared. */
export function withSteps(
  ledger: Ledger,
  sport: DistanceSport,
  steps: Step[],
): Ledger {
  const { totals, splits, profile, sketch, pace } = ledger;
  const copy = {
    totals,
    splits: { km: [...splits.km], mi: [...splits.mi] },
    profile: { ...profile, heights: [...profile.heights] },
    sketch: { ...sketch, vertices: [...sketch.vertices] },
    pace,
  };
  for (const step of steps) enterStep(copy, sport, step);
  return copy;
}
