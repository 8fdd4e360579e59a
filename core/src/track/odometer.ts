import type { DistanceSport, Point } from '../api/common';
import { haversineM } from '../geo/distance';
import { SECOND_MS } from '../time';
import {
  BELIEVABLE_SPEED,
  LOST_SIGNAL_SEC,
  MAX_SPEED,
  secondsBetween,
} from './fix';
import { isWithinSpeed } from './gate';
import type { Position, Sample } from './sample';
import { apartM, toPoint, towards, type Vector } from './space';

/** Distance credited between two times, in epoch ms. All of that time is moving time. */
export type Leg = { fromT: number; toT: number; metres: number };

/** A leg and where it ends. A `start` has no length: the line begins anew there. */
export type Stride = Leg & { to: Point; kind: 'start' | 'step' | 'bridge' };

export type Odometer = {
  last: Sample;
  /** The smoothed position. */
  here: Position;
  /** Where the credited distance ends. */
  anchor: Position;
  /** Auto-pause begins when the athlete stays near this place. */
  mark: Position;
  accuracyM: number;
  /** In m/s. */
  speed: number;
  stop: { centre: Vector; seconds: number } | null;
};

const AUTO_PAUSE = { seconds: 10, metres: 5 };
export const K = {
  smooth: 0.2,
  step: 2,
  radius: 3,
  radius0: 0,
  speedSec: 5,
  accSec: 30,
};

const at = ({ x, y, z }: Vector, t: number): Position => ({ x, y, z, t });
const weight = (seconds: number, memorySec: number): number =>
  1 - Math.exp(-seconds / memorySec);

export function startOdometer(sample: Sample, strides: Stride[]): Odometer {
  const here = at(sample, sample.t);
  strides.push({
    fromT: here.t,
    toT: here.t,
    metres: 0,
    to: toPoint(here),
    kind: 'start',
  });
  return {
    last: sample,
    here,
    anchor: here,
    mark: here,
    accuracyM: sample.accuracyM,
    speed: 0,
    stop: { centre: here, seconds: 1 },
  };
}

function credit(
  odometer: Odometer,
  end: Position,
  strides: Stride[],
  kind: Stride['kind'] = 'step',
  fromT = odometer.anchor.t,
): void {
  const to = toPoint(end);
  const metres = haversineM(toPoint(odometer.anchor), to);
  if (metres > 0) strides.push({ fromT, toT: end.t, metres, to, kind });
  odometer.anchor = end;
}

function leaveStop(odometer: Odometer, end: Position, strides: Stride[]): void {
  const seconds = apartM(odometer.anchor, end) / Math.max(0.1, odometer.speed);
  const leftAt = Math.round(end.t - seconds * SECOND_MS);
  const stoodSec = (leftAt - odometer.anchor.t) / SECOND_MS;
  credit(
    odometer,
    end,
    strides,
    'step',
    stoodSec < AUTO_PAUSE.seconds ? odometer.anchor.t : leftAt,
  );
  odometer.stop = null;
  odometer.mark = end;
}

export function closeOdometer(odometer: Odometer, strides: Stride[]): void {
  const end = at(odometer.last, odometer.last.t);
  if (!odometer.stop) credit(odometer, end, strides);
}

export function advanceOdometer(
  odometer: Odometer,
  sport: DistanceSport,
  sample: Sample,
  strides: Stride[],
): void {
  const { last } = odometer;
  const seconds = secondsBetween(last, sample);
  const isGap = seconds > LOST_SIGNAL_SEC;
  const radiusM = K.radius0 + K.radius * odometer.accuracyM;
  if (
    !isWithinSpeed(last, sample, (isGap ? BELIEVABLE_SPEED : MAX_SPEED)[sport])
  ) {
    closeOdometer(odometer, strides);
    Object.assign(odometer, startOdometer(sample, strides));
    return;
  }
  if (isGap && apartM(last, sample) > radiusM) {
    closeOdometer(odometer, strides);
    const end = at(sample, sample.t);
    const metres = apartM(last, sample);
    credit(
      odometer,
      end,
      strides,
      'bridge',
      Math.max(last.t, Math.round(end.t - (metres / 0.3) * SECOND_MS)),
    );
    Object.assign(odometer, {
      last: sample,
      here: end,
      mark: end,
      stop: null,
      speed: metres / seconds,
    });
    return;
  }
  odometer.last = sample;
  odometer.accuracyM +=
    (sample.accuracyM - odometer.accuracyM) * weight(seconds, K.accSec);
  const before = odometer.here;
  const here = at(
    towards(before, sample, weight(seconds, K.smooth * odometer.accuracyM)),
    sample.t,
  );
  odometer.here = here;
  odometer.speed +=
    (apartM(before, here) / seconds - odometer.speed) *
    weight(seconds, K.speedSec);
  const { stop, mark } = odometer;
  if (stop) {
    if (apartM(stop.centre, here) > radiusM)
      return leaveStop(odometer, here, strides);
    stop.seconds += seconds;
    stop.centre = towards(stop.centre, here, seconds / stop.seconds);
    return;
  }
  if (apartM(mark, here) >= AUTO_PAUSE.metres) odometer.mark = here;
  else if (secondsBetween(mark, here) >= AUTO_PAUSE.seconds) {
    credit(
      odometer,
      at(here, Math.max(mark.t, odometer.anchor.t) + SECOND_MS),
      strides,
    );
    odometer.stop = { centre: here, seconds: AUTO_PAUSE.seconds };
    return;
  }
  if (apartM(odometer.anchor, here) >= K.step * odometer.accuracyM)
    credit(odometer, here, strides);
}
