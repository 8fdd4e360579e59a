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
  /** Doubted fixes that a silence cut off. Those that follow it will decide about them. */
  stranded: Sample[];
};

/** How many doubted fixes in a row are believed. More are needed where no athlete could have got to them. */
const CONVINCING = { reachable: 5, unreachable: 20 };
/** How far a fix may lie from where the path was heading, besides its accuracy. */
const SWERVE = { metres: 6, acceleration: 2 };

export const startGate = (): Gate => ({
  trusted: [],
  doubted: [],
  stranded: [],
});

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

const joins = (sport: DistanceSport, from?: Sample, to?: Sample): boolean =>
  !!from && !!to && isWithinSpeed(from, to, BELIEVABLE_SPEED[sport]);

/** Lets the stranded fixes through if they join the path at one end, and don't break it at the other. */
function settleStranded(gate: Gate, sport: DistanceSport): Sample[] {
  const { trusted, stranded, doubted } = gate;
  const [before, after] = [trusted.at(-1), doubted[0]];
  const joinsBefore = joins(sport, before, stranded[0]);
  const joinsAfter = joins(sport, stranded.at(-1), after);
  const fits = joins(sport, before, after)
    ? joinsBefore && joinsAfter
    : joinsBefore || joinsAfter;
  gate.stranded = [];
  if (!fits) return [];
  gate.trusted = [...trusted, ...stranded].slice(-2);
  return stranded;
}

/** Returns the fixes that `sample` lets through: none, itself, or some that were held back. */
export function passGate(
  gate: Gate,
  sport: DistanceSport,
  sample: Sample,
): Sample[] {
  if (isStale(gate, sample)) return [];
  if (continuesTrusted(gate, sport, sample)) return trust(gate, [sample]);

  const { doubted } = gate;
  if (isAfterGap(doubted.at(-1) ?? sample, sample)) {
    const settled = settleStranded(gate, sport);
    gate.stranded = doubted;
    gate.doubted = [sample];
    return settled;
  }
  while (!follows(sport, doubted, sample)) doubted.shift();
  doubted.push(sample);

  const last = gate.trusted.at(-1);
  const isReachable =
    !last || isWithinSpeed(last, doubted[0] ?? sample, MAX_SPEED[sport]);
  if (doubted.length < CONVINCING[isReachable ? 'reachable' : 'unreachable'])
    return [];
  return [...settleStranded(gate, sport), ...trust(gate, doubted)];
}

/** At the end of a segment nothing more can bear the held fixes out: keeps those that are believable. */
export function drainGate(gate: Gate, sport: DistanceSport): Sample[] {
  const settled = settleStranded(gate, sport);
  const path = [...gate.trusted.slice(-1), ...gate.doubted];
  const doubtful = path.findIndex(
    (sample, i) => i > 0 && !joins(sport, path[i - 1], sample),
  );
  const held = path.length - gate.doubted.length;
  return settled.concat(path.slice(held, doubtful < 0 ? undefined : doubtful));
}
