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
  /** The mean and variance of the recent smoothed heights. */
  relief: { meanM: number; variance: number };
};

const MIN_RISE_M = 3;
/** Per metre of drift: the seconds of smoothing, the least rise that counts, and the relief that drift alone would show. */
const PER_DRIFT = { smoothingSec: 6, riseM: 52, reliefM: 11 };
/** Among real hills a rise is likelier to be real, and needs only this share of the height. */
const HILLS = { riseShare: 0.38, memorySec: 1000 };
/** Drift grows with time and hills pass with distance, so drift weighs more on the slow, by this power. */
const SPEED = { runner: 3, slowest: 1, power: 0.4, memorySec: 300 };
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
  relief: { meanM: reading.altM, variance: 0 },
});

const slowness = (climb: Climb): number =>
  (SPEED.runner / Math.max(SPEED.slowest, climb.speed)) ** SPEED.power;

/** Moves the whole reckoning up or down, so that a rise in progress goes on from the new height. */
function rebase(climb: Climb, reading: Reading): void {
  const shiftM = reading.altM - climb.last.altM;
  climb.smoothM += shiftM;
  climb.turnM += shiftM;
  climb.relief.meanM += shiftM;
  climb.noise = breakAltitudes(climb.noise, reading.t);
  climb.isBroken = false;
}

function smooth(
  climb: Climb,
  altM: number,
  seconds: number,
  speed: number | null,
): void {
  const { noise, relief } = climb;
  const share = (memorySec: number): number => seconds / (seconds + memorySec);
  if (speed !== null)
    climb.speed +=
      (speed - climb.speed) *
      share(Math.min(SPEED.memorySec, noise.single.count));
  climb.smoothM +=
    (altM - climb.smoothM) *
    share(PER_DRIFT.smoothingSec * driftM(noise) * slowness(climb));
  relief.meanM += (climb.smoothM - relief.meanM) * share(HILLS.memorySec);
  relief.variance +=
    ((climb.smoothM - relief.meanM) ** 2 - relief.variance) *
    share(HILLS.memorySec);
}

/** The least change of height that noise would not explain. */
function thresholdM(climb: Climb): number {
  const drift = driftM(climb.noise);
  if (drift === 0) return MIN_RISE_M;
  const flatness =
    1 / (1 + climb.relief.variance / (PER_DRIFT.reliefM * drift) ** 2);
  const share = HILLS.riseShare + (1 - HILLS.riseShare) * flatness;
  return Math.max(
    MIN_RISE_M,
    PER_DRIFT.riseM * drift * slowness(climb) * share,
  );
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
    smooth(climb, reading.altM, seconds, speed);
  }
  climb.last = reading;
  climb.leaps = 0;
}

/** The height gained since the last call. It is asked only when distance is credited, so standing gains none. */
export function takeGain(climb: Climb): number {
  const changeM = climb.smoothM - climb.turnM;
  const isUp = changeM > 0;
  if (isUp !== climb.isRising && Math.abs(changeM) <= thresholdM(climb))
    return 0;
  climb.isRising = isUp;
  climb.turnM = climb.smoothM;
  return Math.max(0, changeM);
}
