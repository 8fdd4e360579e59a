import {
  breakAltitudes,
  driftM,
  observeAltitude,
  startAltitudeNoise,
  type AltitudeNoise,
  type Reading,
} from './altitudeNoise';
import { secondsBetween } from './fix';

/** Counts each rise from its trough to its peak. It lasts across pauses. */
export type Climb = {
  last: Reading;
  smoothM: number;
  isRising: boolean;
  /** The top of the present rise, or the bottom of the present fall. */
  turnM: number;
  /** The next reading doesn't continue the last one: the difference between them is no climb. */
  isBroken: boolean;
  /** Readings in a row that leapt away from the last one. */
  leaps: number;
  noise: AltitudeNoise;
  /** The athlete's usual speed of late, in m/s. */
  speed: number;
};

const MIN_RISE_M = 3;
/**
 * Per metre of drift, at a runner's speed. Drift grows with time and hills pass with distance, so both
 * figures grow for the slow and shrink for the fast, by these powers.
 */
const PER_DRIFT = {
  smoothingSec: 39,
  smoothingPower: 1.2,
  riseM: 23.5,
  risePower: 0.4,
};
const SPEED = { runner: 3, slowest: 1, memorySec: 300 };
/** A change of more than this, plus this many m/s, is a glitch or a recalibration. */
const LEAP = { metres: 20, speed: 3, mostInARow: 3 };

export const startClimb = (reading: Reading): Climb => ({
  last: reading,
  smoothM: reading.altM,
  isRising: false,
  turnM: reading.altM,
  isBroken: false,
  leaps: 0,
  noise: startAltitudeNoise(reading.t),
  speed: SPEED.runner,
});

const slowness = (climb: Climb): number =>
  SPEED.runner / Math.max(SPEED.slowest, climb.speed);

/** Moves the whole reckoning up or down, so that a rise in progress goes on from the new height. */
function rebase(climb: Climb, reading: Reading): void {
  const shiftM = reading.altM - climb.last.altM;
  climb.smoothM += shiftM;
  climb.turnM += shiftM;
  climb.noise = breakAltitudes(climb.noise, reading.t);
  climb.isBroken = false;
}

/** `speed` is null while the athlete stands. */
export function addAltitude(
  climb: Climb,
  reading: Reading,
  isFromPhone: boolean,
  speed: number | null,
): void {
  const seconds = secondsBetween(climb.last, reading);
  const isLeap =
    Math.abs(reading.altM - climb.last.altM) >
    LEAP.metres + LEAP.speed * seconds;
  if (isLeap && !climb.isBroken && ++climb.leaps <= LEAP.mostInARow) return;
  if (isLeap || climb.isBroken) {
    rebase(climb, reading);
  } else {
    observeAltitude(climb.noise, climb.last, reading, isFromPhone);
    const memorySec = Math.min(SPEED.memorySec, climb.noise.single.count);
    if (speed !== null)
      climb.speed += ((speed - climb.speed) * seconds) / (seconds + memorySec);
    const smoothingSec =
      PER_DRIFT.smoothingSec *
      driftM(climb.noise) *
      slowness(climb) ** PER_DRIFT.smoothingPower;
    climb.smoothM +=
      ((reading.altM - climb.smoothM) * seconds) / (seconds + smoothingSec);
  }
  climb.last = reading;
  climb.leaps = 0;
}

/** The height gained since the last call. It is asked only when distance is credited, so standing gains none. */
export function takeGain(climb: Climb): number {
  const changeM = climb.smoothM - climb.turnM;
  const isUp = changeM > 0;
  const noiseM =
    PER_DRIFT.riseM *
    driftM(climb.noise) *
    slowness(climb) ** PER_DRIFT.risePower;
  if (
    isUp !== climb.isRising &&
    Math.abs(changeM) <= Math.max(MIN_RISE_M, noiseM)
  )
    return 0;
  climb.isRising = isUp;
  climb.turnM = climb.smoothM;
  return Math.max(0, changeM);
}
