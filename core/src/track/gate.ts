import type { DistanceSport } from '../api/common';
import {
  BELIEVABLE_SPEED,
  LOST_SIGNAL_SEC,
  MAX_SPEED,
  secondsBetween,
} from './fix';
import type { Sample } from './sample';
import { apartM, towards } from './space';

/** Keeps out fixes that jump away from the path, without losing a real change of course. */
export type Gate = {
  /** The last two fixes let through, oldest first. */
  trusted: Sample[];
  /** Fixes that agree with each other, but not yet with the trusted ones. */
  doubted: Sample[];
};

/** How many doubted fixes in a row overrule the trusted ones. */
const OVERRULE = { afterSwerve: 5, afterJump: 20 };
const SWERVE = { baseM: 6, accuracies: 1, acceleration: 2 };
/** Rounding must not fail a fix at exactly the speed limit. */
const ROUNDING_M = 0.02;

export const startGate = (): Gate => ({ trusted: [], doubted: [] });

export const isWithinSpeed = (
  from: Sample,
  to: Sample,
  speed: number,
): boolean => apartM(from, to) <= speed * secondsBetween(from, to) + ROUNDING_M;

const isAfterGap = (from: Sample, to: Sample): boolean =>
  secondsBetween(from, to) > LOST_SIGNAL_SEC;

/** Whether `next` is about where the end of `path` was heading. */
function follows(sport: DistanceSport, path: Sample[], next: Sample): boolean {
  const last = path.at(-1);
  const before = path.at(-2);
  if (!last) return true;
  if (!isWithinSpeed(last, next, MAX_SPEED[sport])) return false;
  if (!before) return true;
  const seconds = secondsBetween(last, next);
  const earlierSeconds = secondsBetween(before, last);
  const expected = towards(before, last, 1 + seconds / earlierSeconds);
  const allowedM =
    (SWERVE.baseM + SWERVE.accuracies * last.accuracyM) *
      Math.max(1, seconds / earlierSeconds / 4) +
    (SWERVE.acceleration * seconds * (seconds + earlierSeconds)) / 2;
  return apartM(expected, next) <= allowedM;
}

function trust(gate: Gate, samples: Sample[]): Sample[] {
  gate.trusted = [...gate.trusted, ...samples].slice(-2);
  gate.doubted = [];
  return samples;
}

/** The first fix, or the first after lost signal, counts only once others bear it out. */
function confirmFirst(gate: Gate, sport: DistanceSport): Sample[] {
  const [first, second, third] = gate.doubted;
  if (!first || !second) return [];
  if (third) {
    const isStray = isAfterGap(first, second) && !isAfterGap(second, third);
    return trust(gate, gate.doubted.slice(isStray ? 1 : 0));
  }
  const isPlain =
    isWithinSpeed(first, second, BELIEVABLE_SPEED[sport]) &&
    (gate.trusted.length > 0 || !isAfterGap(first, second));
  return isPlain ? trust(gate, gate.doubted) : [];
}

/** Returns the fixes that `sample` lets through: none, itself, or those held back as well. */
export function passGate(
  gate: Gate,
  sport: DistanceSport,
  sample: Sample,
): Sample[] {
  const last = gate.trusted.at(-1);
  if (last && !isAfterGap(last, sample) && follows(sport, gate.trusted, sample))
    return trust(gate, [sample]);

  while (!follows(sport, gate.doubted, sample)) gate.doubted.shift();
  gate.doubted.push(sample);

  const [first = sample] = gate.doubted;
  if (!last) return confirmFirst(gate, sport);
  const isReachable = isWithinSpeed(last, first, MAX_SPEED[sport]);
  if (isReachable && isAfterGap(last, first)) return confirmFirst(gate, sport);
  const needed = isReachable ? OVERRULE.afterSwerve : OVERRULE.afterJump;
  return gate.doubted.length >= needed ? trust(gate, gate.doubted) : [];
}

/** At the end of a segment nothing more can bear the held fixes out: keep the believable ones. */
export function drainGate(gate: Gate, sport: DistanceSport): Sample[] {
  const last = gate.trusted.at(-1);
  const path = last ? [last, ...gate.doubted] : gate.doubted;
  const isBelievable = path.every((sample, i) =>
    isWithinSpeed(path[i - 1] ?? sample, sample, BELIEVABLE_SPEED[sport]),
  );
  return isBelievable ? gate.doubted : [];
}
