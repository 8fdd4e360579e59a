import { secondsBetween } from './fix';
import { missM, weight, type Position, type Sample } from './sample';
import { apartM, towards, type Vector } from './space';

/** The best estimate of where the athlete is and how fast they go. */
export type Motion = {
  before: Position | null;
  last: Position;
  /** The smoothed position. Its time is smoothed alike, so the lag doesn't bend the pace. */
  here: Position;
  accuracyM: number;
  /** How far fixes usually land from where the two before them pointed. */
  scatterM: number;
  /** In m/s. */
  speed: number;
};

/** Seconds of smoothing per metre of error. */
const SMOOTHING = 0.19;
/** The scatter from fix to fix is about this share of the error. */
const SCATTER_SHARE = 0.5;
/** Typical of a phone under open sky. */
const PHONE = { errorM: 5, scatterM: 1 };
const MEMORY_SEC = { error: 30, speed: 5 };
/** Between fixes further apart than this, scatter can't be told from real turns. */
const DENSE_SEC = 3;

export const at = ({ x, y, z }: Vector, t: number): Position => ({
  x,
  y,
  z,
  t,
});

export const startMotion = (sample: Sample): Motion => ({
  before: null,
  last: at(sample, sample.t),
  here: at(sample, sample.t),
  accuracyM: sample.accuracyM,
  scatterM: 0,
  speed: 0,
});

/** The likely error of a position: the reported accuracy, unless the fixes scatter more than it admits. */
export const errorM = (motion: Motion): number =>
  Math.max(motion.accuracyM, motion.scatterM / SCATTER_SHARE);

/** How far a standing athlete's position may wander. Fixes that scatter like a phone's wander like one, whatever they report. */
export const wanderM = (motion: Motion): number =>
  Math.max(
    errorM(motion),
    PHONE.errorM * Math.min(1, motion.scatterM / PHONE.scatterM),
  );

export function advanceMotion(motion: Motion, sample: Sample): void {
  const { before, last, here } = motion;
  const seconds = secondsBetween(last, sample);
  const share = weight(seconds, MEMORY_SEC.error);
  motion.accuracyM += (sample.accuracyM - motion.accuracyM) * share;
  const isDense = before && secondsBetween(before, sample) <= DENSE_SEC;
  const scatterM = isDense ? missM([before, last], sample) : 0;
  motion.scatterM += (scatterM - motion.scatterM) * share;
  const pull = weight(seconds, SMOOTHING * errorM(motion));
  motion.here = at(
    towards(here, sample, pull),
    Math.ceil(here.t + (sample.t - here.t) * pull),
  );
  motion.speed +=
    (apartM(here, motion.here) / seconds - motion.speed) *
    weight(seconds, MEMORY_SEC.speed);
  motion.before = last;
  motion.last = at(sample, sample.t);
}
