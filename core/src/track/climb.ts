import { SECOND_MS } from '../time';

export type Climb = {
  t: number;
  rawM: number;
  rate: number;
  smoothM: number;
  jitter: number;
  count: number;
  isRising: boolean;
  /** The top of the present rise, or the bottom of the present fall. */
  turnM: number;
};

const MIN_RISE_M = 3;
export const C = { smooth: 15, rise: 18 };

export const startClimb = (t: number, altM: number): Climb => ({
  t,
  rawM: altM,
  rate: 0,
  smoothM: altM,
  jitter: 0,
  count: 0,
  isRising: false,
  turnM: altM,
});

export function addAltitude(climb: Climb, t: number, altM: number): void {
  const seconds = (t - climb.t) / SECOND_MS;
  const rate = (altM - climb.rawM) / seconds;
  climb.count = Math.min(300, climb.count + 1);
  climb.jitter += (Math.abs(rate - climb.rate) - climb.jitter) / climb.count;
  climb.smoothM +=
    (altM - climb.smoothM) *
    (1 - Math.exp(-seconds / (0.1 + C.smooth * climb.jitter)));
  Object.assign(climb, { t, rawM: altM, rate });
}

export function takeGain(climb: Climb): number {
  const change = climb.smoothM - climb.turnM;
  const thresholdM = Math.max(MIN_RISE_M, C.rise * climb.jitter);
  if (change > 0 !== climb.isRising && Math.abs(change) <= thresholdM) return 0;
  climb.isRising = change > 0;
  climb.turnM = climb.smoothM;
  return Math.max(0, change);
}
