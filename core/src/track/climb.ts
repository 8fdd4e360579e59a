import { secondsBetween } from './fix';
import {
  breakRoughness,
  observeRoughness,
  startRoughness,
  type Reading,
  type Roughness,
} from './roughness';
import { DEVICE_ACCURACY_M } from './sample';

/** Counts each rise from its trough to its peak, and each fall likewise. It lasts across pauses. */
export type Climb = {
  last: Reading;
  smoothM: number;
  /** Null until the first rise or fall. */
  heading: 'up' | 'down' | null;
  /** The heights from which a rise and a fall would be counted. */
  lowM: number;
  highM: number;
  /** The next reading doesn't continue the last one: the difference between them is no climb. */
  isBroken: boolean;
  /** Readings in a row that leapt away from the last one. */
  leaps: number;
  flicker: Roughness;
  wander: Roughness;
  /** From 0 for a sports device to 1 for a phone, by the reported accuracy. */
  phoneShare: number;
  /** The mean and variance of the recent smoothed heights. */
  relief: { meanM: number; variance: number };
};

const MIN_RISE_M = 3;
/** Raw satellite altitude flickers, on any device. A barometer stays under `freeM`. */
const FLICKER = { blockSec: 5, freeM: 0.58, weight: 1.9 };
/** Many phones smooth the flicker away, and leave a slow wander. On a sports device that is the terrain. */
const WANDER = { blockSec: 17, freeM: 0.95, assumedM: 1.8 };
const PHONE_ACCURACY_M = 4;
/** Per metre of noise: the seconds of smoothing, the least rise that counts, and the relief that noise alone would show. */
const PER_NOISE = { smoothingSec: 2.5, riseM: 14.6, reliefM: 4.4 };
/** Among real hills a rise is likelier to be real, and needs only this share of the height. */
const HILLS_RISE_SHARE = 0.16;
const MEMORY_SEC = 1000;
/** A change of more than this, plus this many m/s, is a glitch or a recalibration. */
const LEAP = { metres: 20, speed: 3, mostInARow: 3 };

const phoneShareOf = (accuracyM: number): number =>
  Math.min(
    1,
    (accuracyM - DEVICE_ACCURACY_M) / (PHONE_ACCURACY_M - DEVICE_ACCURACY_M),
  );

export const startClimb = (reading: Reading, accuracyM: number): Climb => ({
  last: reading,
  smoothM: reading.altM,
  heading: null,
  lowM: reading.altM,
  highM: reading.altM,
  isBroken: false,
  leaps: 0,
  flicker: startRoughness(FLICKER.blockSec, reading.t, 0),
  wander: startRoughness(WANDER.blockSec, reading.t, WANDER.assumedM),
  phoneShare: phoneShareOf(accuracyM),
  relief: { meanM: reading.altM, variance: 0 },
});

const noiseM = ({ flicker, wander, phoneShare }: Climb): number =>
  Math.max(
    0,
    FLICKER.weight * (flicker.meanM - FLICKER.freeM),
    phoneShare * (wander.meanM - WANDER.freeM),
  );

/** Moves the whole reckoning up or down, so that a rise in progress goes on from the new height. */
function rebase(climb: Climb, reading: Reading): void {
  const shiftM = reading.altM - climb.last.altM;
  climb.smoothM += shiftM;
  climb.lowM += shiftM;
  climb.highM += shiftM;
  climb.relief.meanM += shiftM;
  breakRoughness(climb.flicker, reading.t);
  breakRoughness(climb.wander, reading.t);
  climb.isBroken = false;
}

function follow(climb: Climb, reading: Reading, accuracyM: number): void {
  const { relief } = climb;
  const seconds = secondsBetween(climb.last, reading);
  const share = seconds / (seconds + MEMORY_SEC);
  observeRoughness(climb.flicker, reading);
  observeRoughness(climb.wander, reading);
  climb.phoneShare += (phoneShareOf(accuracyM) - climb.phoneShare) * share;
  climb.smoothM +=
    ((reading.altM - climb.smoothM) * seconds) /
    (seconds + PER_NOISE.smoothingSec * noiseM(climb));
  relief.meanM += (climb.smoothM - relief.meanM) * share;
  relief.variance +=
    ((climb.smoothM - relief.meanM) ** 2 - relief.variance) * share;
}

export function addAltitude(
  climb: Climb,
  reading: Reading,
  accuracyM: number,
): void {
  const isLeap =
    Math.abs(reading.altM - climb.last.altM) >
    LEAP.metres + LEAP.speed * secondsBetween(climb.last, reading);
  if (isLeap && !climb.isBroken && ++climb.leaps <= LEAP.mostInARow) return;
  if (isLeap || climb.isBroken) rebase(climb, reading);
  else follow(climb, reading, accuracyM);
  climb.last = reading;
  climb.leaps = 0;
}

/** The least change of height that noise would not explain. */
function thresholdM(climb: Climb): number {
  const noise = noiseM(climb);
  if (noise === 0) return MIN_RISE_M;
  const flatness =
    1 / (1 + climb.relief.variance / (PER_NOISE.reliefM * noise) ** 2);
  const share = HILLS_RISE_SHARE + (1 - HILLS_RISE_SHARE) * flatness;
  return Math.max(MIN_RISE_M, PER_NOISE.riseM * noise * share);
}

/** The height gained since the last call, negative if lost. It is asked only when distance is credited, so standing changes none. */
export function takeRise(climb: Climb): number {
  const { smoothM, heading, lowM, highM } = climb;
  const turnM = thresholdM(climb);
  const isUp = smoothM - lowM > (heading === 'up' ? 0 : turnM);
  const isDown = highM - smoothM > (heading === 'down' ? 0 : turnM);
  if (isUp || isDown) {
    climb.heading = isUp ? 'up' : 'down';
    climb.lowM = climb.highM = smoothM;
    return smoothM - (isUp ? lowM : highM);
  }
  if (heading === null) {
    climb.lowM = Math.min(lowM, smoothM);
    climb.highM = Math.max(highM, smoothM);
  }
  return 0;
}
