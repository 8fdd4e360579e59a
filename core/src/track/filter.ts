import type { DistanceSport } from '../api/common';
import { addAltitude, startClimb, takeRise, type Climb } from './climb';
import { secondsBetween } from './fix';
import { drainGate, passGate, startGate, type Gate } from './gate';
import {
  advanceOdometer,
  closeOdometer,
  startOdometer,
  type Odometer,
} from './odometer';
import { isAfterGap, type Sample } from './sample';
import type { Step, Stride } from './stride';

/** Turns fixes into credited steps. Its size is bounded, so it is cheap to copy. */
export type Filter = {
  sport: DistanceSport;
  gate: Gate;
  odometer: Odometer | null;
  climb: Climb | null;
  lastFixAt: number | null;
  /** The time of the last accepted fix, or of the start or resume if that is later. */
  waitingSince: number;
  noGpsSec: number;
};

export const startFilter = (sport: DistanceSport, t: number): Filter => ({
  sport,
  gate: startGate(),
  odometer: null,
  climb: null,
  lastFixAt: null,
  waitingSince: t,
  noGpsSec: 0,
});

const withHeights = (
  { climb }: Filter,
  strides: Stride[],
  noGpsSec: number,
): Step[] =>
  strides.map(({ fromT, toT, metres, to, kind }) => ({
    fromT,
    toT,
    metres,
    to,
    kind,
    riseM: climb && kind !== 'start' ? takeRise(climb) : 0,
    altM: climb && !climb.isBroken ? climb.smoothM : null,
    noGpsSec,
  }));

function waitUntil(filter: Filter, t: number): void {
  const since = { t: filter.waitingSince };
  if (isAfterGap(since, { t })) filter.noGpsSec += secondsBetween(since, { t });
  filter.waitingSince = t;
}

function accept(filter: Filter, sample: Sample): Step[] {
  const { t, altM, accuracyM } = sample;
  const { noGpsSec } = filter;
  waitUntil(filter, t);
  filter.lastFixAt = t;
  const strides: Stride[] = [];
  if (filter.odometer)
    advanceOdometer(filter.odometer, filter.sport, sample, strides);
  else filter.odometer = startOdometer(sample, strides);

  // All but the newest stride may end before a gap, so they must not take this fix's altitude.
  const earlier = withHeights(filter, strides.slice(0, -1), noGpsSec);
  if (filter.climb && strides.at(-1)?.kind === 'start')
    filter.climb.isBroken = true;
  if (altM !== null && filter.climb)
    addAltitude(filter.climb, { t, altM }, accuracyM);
  else if (altM !== null) filter.climb = startClimb({ t, altM }, accuracyM);
  return earlier.concat(
    withHeights(filter, strides.slice(-1), filter.noGpsSec),
  );
}

export function filterSample(filter: Filter, sample: Sample): Step[] {
  const steps: Step[] = [];
  for (const passed of passGate(filter.gate, filter.sport, sample))
    steps.push(...accept(filter, passed));
  return steps;
}

/** Ends the segment, at its last fix or at a pause, and returns the steps that were held back. */
export function endSegment(filter: Filter, pausedAt?: number): Step[] {
  const held = drainGate(filter.gate, filter.sport).flatMap(sample =>
    accept(filter, sample),
  );
  const strides: Stride[] = [];
  if (filter.odometer) closeOdometer(filter.odometer, strides);
  const closing = withHeights(filter, strides, filter.noGpsSec);
  if (pausedAt !== undefined) waitUntil(filter, pausedAt);
  return held.concat(closing);
}

export function beginSegment(filter: Filter, resumedAt: number): void {
  filter.gate = startGate();
  filter.odometer = null;
  filter.waitingSince = resumedAt;
}

export const copyFilter = (filter: Filter): Filter =>
  JSON.parse(JSON.stringify(filter));
