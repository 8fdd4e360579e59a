import type { DistanceSport } from '../api/common';
import { haversineM } from '../geo/distance';
import { SECOND_MS } from '../time';
import { BELIEVABLE_SPEED, MAX_SPEED, secondsBetween } from './fix';
import {
  advanceMotion,
  at,
  errorM,
  startMotion,
  wanderM,
  type Motion,
} from './motion';
import {
  isAfterGap,
  isWithinSpeed,
  type Position,
  type Sample,
} from './sample';
import { apartM, toPoint } from './space';
import {
  AUTO_PAUSE,
  departureTime,
  startStop,
  staysInStop,
  stopRadiusM,
  type Stop,
} from './stop';
import type { Stride } from './stride';

/** Turns trusted fixes into credited strides, which its functions append to `out`. */
export type Odometer = {
  motion: Motion;
  /** Where the credited distance ends. */
  anchor: Position;
  /** Auto-pause begins when the athlete stays near this place. */
  mark: Position;
  stop: Stop | null;
  /** The last stop turned out to be steady progress under the auto-pause speed. */
  isCreeping: boolean;
};

/** The least length and time of a stride grow with the error, since shorter ones would add up the noise. */
const STRIDE = { metresPerError: 0.4, secondsPerError: 0.3, enoughM: 30 };
/** In m/s: slower than this, a creep has become a stop. */
const SLOWEST_CREEP = 0.2;

/** How long `metres` take at the slowest speed that counts as moving. */
const slowestMs = (metres: number): number =>
  Math.round((metres / AUTO_PAUSE.speed) * SECOND_MS);

export function startOdometer(sample: Sample, out: Stride[]): Odometer {
  const motion = startMotion(sample);
  const { here } = motion;
  out.push({
    fromT: here.t,
    toT: here.t,
    metres: 0,
    to: toPoint(here),
    kind: 'start',
  });
  return {
    motion,
    anchor: here,
    mark: here,
    stop: startStop(here, 1),
    isCreeping: false,
  };
}

function credit(
  odometer: Odometer,
  end: Position,
  out: Stride[],
  fromT = odometer.anchor.t,
  kind: Stride['kind'] = 'step',
): void {
  // Distance always brings time with it. With none to bring, it waits for the next stride.
  if (end.t <= fromT) return;
  const to = toPoint(end);
  const metres = haversineM(toPoint(odometer.anchor), to);
  if (metres > 0) out.push({ fromT, toT: end.t, metres, to, kind });
  odometer.anchor = end;
}

/** Credits the way to the last fix, which smoothing and the stride's least length had held back. */
export function closeOdometer(odometer: Odometer, out: Stride[]): void {
  const { anchor, motion, stop, isCreeping } = odometer;
  const isStillCreeping =
    isCreeping && !isWithinSpeed(anchor, motion.last, SLOWEST_CREEP);
  if (!stop || isStillCreeping) credit(odometer, motion.last, out);
}

function bridge(odometer: Odometer, sample: Sample, out: Stride[]): void {
  closeOdometer(odometer, out);
  const { last } = odometer.motion;
  const metres = apartM(last, sample);
  const motion = {
    ...startMotion(sample),
    speed: metres / secondsBetween(last, sample),
  };
  credit(
    odometer,
    motion.here,
    out,
    Math.max(last.t, sample.t - slowestMs(metres)),
    'bridge',
  );
  Object.assign(odometer, {
    motion,
    mark: motion.here,
    stop: null,
    isCreeping: false,
  });
}

function wait(
  odometer: Odometer,
  stop: Stop,
  seconds: number,
  out: Stride[],
): void {
  const { anchor, motion } = odometer;
  if (staysInStop(stop, motion.here, seconds, wanderM(motion))) return;
  const leftAt = departureTime(stop, anchor, motion.here);
  odometer.anchor = at(anchor, leftAt);
  for (const place of [...stop.trail, motion.here])
    credit(odometer, place, out);
  odometer.isCreeping =
    leftAt === anchor.t && isWithinSpeed(anchor, motion.here, AUTO_PAUSE.speed);
  odometer.stop = null;
  odometer.mark = motion.here;
}

function move(odometer: Odometer, out: Stride[]): void {
  const { anchor, mark, motion } = odometer;
  const { here } = motion;
  const progressM = apartM(mark, here);
  const seconds = secondsBetween(mark, here);
  if (progressM >= AUTO_PAUSE.speed * Math.max(seconds, AUTO_PAUSE.seconds)) {
    odometer.mark = here;
    odometer.isCreeping = false;
  } else if (seconds >= AUTO_PAUSE.seconds) {
    // The last metres were covered before any gap in the fixes, not during it.
    const { before, last } = motion;
    const latest = before && isAfterGap(before, last) ? before.t : here.t;
    credit(
      odometer,
      at(here, Math.min(latest, mark.t + slowestMs(progressM))),
      out,
    );
    odometer.stop = startStop(here, AUTO_PAUSE.seconds);
    return;
  }
  const metres = apartM(anchor, here);
  const isDue =
    metres >= STRIDE.enoughM ||
    secondsBetween(anchor, here) >= STRIDE.secondsPerError * errorM(motion);
  if (isDue && metres >= STRIDE.metresPerError * errorM(motion))
    credit(odometer, here, out);
}

export function advanceOdometer(
  odometer: Odometer,
  sport: DistanceSport,
  sample: Sample,
  out: Stride[],
): void {
  const { motion, stop } = odometer;
  const { last } = motion;
  const isGap = isAfterGap(last, sample);
  if (
    !isWithinSpeed(last, sample, (isGap ? BELIEVABLE_SPEED : MAX_SPEED)[sport])
  ) {
    closeOdometer(odometer, out);
    Object.assign(odometer, startOdometer(sample, out));
  } else if (
    isGap &&
    apartM(last, sample) >
      stopRadiusM(Math.max(wanderM(motion), sample.accuracyM))
  ) {
    bridge(odometer, sample, out);
  } else {
    advanceMotion(motion, sample);
    if (stop) wait(odometer, stop, secondsBetween(last, sample), out);
    else move(odometer, out);
  }
}
