import type { DistanceSport } from '../api/common';
import { BELIEVABLE_SPEED, MAX_SPEED, secondsBetween } from './fix';
import { isAfterGap, isWithinSpeed, missM, type Sample } from './sample';
import { apartM } from './space';
import { AUTO_PAUSE } from './stop';

/** Keeps out fixes that jump away from the path, without losing a real change of course. */
export type Gate = {
  /** The last two fixes let through, oldest first. */
  trusted: Sample[];
  /** Fixes that agree with each other, but not yet with the trusted ones. */
  doubted: Sample[];
};

/** How many doubted fixes in a row are believed. More are needed where no athlete could have got to them. */
const CONVINCING = { reachable: 5, unreachable: 20 };
/** How far a fix may lie from where the path was heading, besides its accuracy. */
const SWERVE = { metres: 6, acceleration: 2 };

export const startGate = (): Gate => ({ trusted: [], doubted: [] });

function follows(sport: DistanceSport, path: Sample[], next: Sample): boolean {
  const last = path.at(-1);
  const before = path.at(-2);
  if (!last) return true;
  if (!isWithinSpeed(last, next, MAX_SPEED[sport])) return false;
  if (!before) return true;
  const turnM =
    (SWERVE.acceleration *
      secondsBetween(last, next) *
      secondsBetween(before, next)) /
    2;
  return missM(path, next) <= SWERVE.metres + last.accuracyM + turnM;
}

function trust(gate: Gate, samples: Sample[]): Sample[] {
  gate.trusted = [...gate.trusted, ...samples].slice(-2);
  gate.doubted = [];
  return samples;
}

function continuesTrusted(
  { trusted, doubted }: Gate,
  sport: DistanceSport,
  sample: Sample,
): boolean {
  const last = trusted.at(-1);
  if (!last || isAfterGap(last, sample) || !follows(sport, trusted, sample))
    return false;
  const suitsDoubted =
    doubted.length > 0 &&
    follows(sport, doubted, sample) &&
    missM(doubted, sample) < missM(trusted, sample);
  return !suitsDoubted;
}

/** Some receivers repeat their last place until they have a new one, which would then look like a jump. */
function isStale({ trusted, doubted }: Gate, sample: Sample): boolean {
  const [last, before] = [...trusted, ...doubted].reverse();
  if (!last || apartM(last, sample) > 0) return false;
  const isStanding = before !== undefined && apartM(before, last) === 0;
  return !isStanding && secondsBetween(last, sample) < AUTO_PAUSE.seconds;
}

/** Returns the fixes that `sample` lets through: none, itself, or those held back as well. */
export function passGate(
  gate: Gate,
  sport: DistanceSport,
  sample: Sample,
): Sample[] {
  if (isStale(gate, sample)) return [];
  if (continuesTrusted(gate, sport, sample)) return trust(gate, [sample]);

  const { doubted } = gate;
  while (!follows(sport, doubted, sample)) doubted.shift();
  doubted.push(sample);

  const last = gate.trusted.at(-1);
  const [first = sample, second, third] = doubted;
  if (second && third && isAfterGap(first, second)) {
    // A lone first fix may be a stale one. Where all fixes are this far apart, it is as good as the rest.
    const isSparse =
      isAfterGap(second, third) &&
      isWithinSpeed(first, second, BELIEVABLE_SPEED[sport]);
    if (isSparse) return trust(gate, doubted);
    if (!last) doubted.shift();
  }
  const isReachable = !last || isWithinSpeed(last, first, MAX_SPEED[sport]);
  const needed = CONVINCING[isReachable ? 'reachable' : 'unreachable'];
  return doubted.length >= needed ? trust(gate, doubted) : [];
}

/** At the end of a segment nothing more can bear the held fixes out: keep them if they are believable. */
export function drainGate(
  { trusted, doubted }: Gate,
  sport: DistanceSport,
): Sample[] {
  const path = [...trusted.slice(-1), ...doubted];
  const isBelievable = path.every((sample, i) =>
    isWithinSpeed(path[i - 1] ?? sample, sample, BELIEVABLE_SPEED[sport]),
  );
  return isBelievable ? doubted : [];
}
