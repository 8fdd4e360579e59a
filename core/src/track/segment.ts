import type { DistanceSport } from '../api/common';
import { addAltitude, startClimb, takeGain, type Climb } from './climb';
import { LOST_SIGNAL_SEC, secondsBetween } from './fix';
import { drainGate, passGate, startGate, type Gate } from './gate';
import {
  advanceOdometer,
  closeOdometer,
  startOdometer,
  type Odometer,
  type Stride,
} from './odometer';
import type { Sample } from './sample';

/** A stride with the height that it gained and reached. */
export type Step = Stride & { gainM: number; altM: number | null };

/** The filter's state between two pauses. Its size is bounded. */
export type Segment = {
  gate: Gate;
  odometer: Odometer | null;
  climb: Climb | null;
  /** The last accepted fix's time, or the segment's start. */
  t: number;
  noGpsSec: number;
};

export const startSegment = (t: number): Segment => ({
  gate: startGate(),
  odometer: null,
  climb: null,
  t,
  noGpsSec: 0,
});

function withHeight(segment: Segment, stride: Stride): Step {
  const { climb } = segment;
  return {
    ...stride,
    gainM: climb ? takeGain(climb) : 0,
    altM: climb?.smoothM ?? null,
  };
}

function waitUntil(segment: Segment, t: number): void {
  const seconds = secondsBetween(segment, { t });
  if (seconds > LOST_SIGNAL_SEC) segment.noGpsSec += seconds;
  segment.t = t;
}

function accept(
  segment: Segment,
  sport: DistanceSport,
  sample: Sample,
  steps: Step[],
): void {
  waitUntil(segment, sample.t);
  const strides: Stride[] = [];
  if (segment.odometer)
    advanceOdometer(segment.odometer, sport, sample, strides);
  else segment.odometer = startOdometer(sample, strides);
  if (strides.at(-1)?.kind === 'start') segment.climb = null;
  if (sample.altM !== null) {
    if (segment.climb) addAltitude(segment.climb, sample.t, sample.altM);
    else segment.climb = startClimb(sample.t, sample.altM);
  }
  for (const stride of strides) steps.push(withHeight(segment, stride));
}

export function extendSegment(
  segment: Segment,
  sport: DistanceSport,
  sample: Sample,
): Step[] {
  const steps: Step[] = [];
  for (const passed of passGate(segment.gate, sport, sample))
    accept(segment, sport, passed, steps);
  return steps;
}

/** What the segment still holds back, if it ended now or at `pausedAt`. The segment is left as it is. */
export function segmentEnd(
  open: Segment,
  sport: DistanceSport,
  pausedAt: number | undefined,
): { steps: Step[]; noGpsSec: number; lastFixAt: number | null } {
  const segment: Segment = JSON.parse(JSON.stringify(open));
  const steps: Step[] = [];
  for (const held of drainGate(segment.gate, sport))
    accept(segment, sport, held, steps);
  const strides: Stride[] = [];
  if (segment.odometer) closeOdometer(segment.odometer, strides);
  for (const stride of strides) steps.push(withHeight(segment, stride));
  if (pausedAt !== undefined) waitUntil(segment, pausedAt);
  return {
    steps,
    noGpsSec: segment.noGpsSec,
    lastFixAt: segment.odometer?.last.t ?? null,
  };
}
