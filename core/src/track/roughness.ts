import { secondsBetween } from './fix';

export type Reading = { t: number; altM: number };

/**
 * How erratic the altitudes are over blocks of a few seconds: how far each block's mean lies from
 * the curve through the three before it. A slope or an even crest scores nothing.
 */
export type Roughness = {
  blockSec: number;
  block: { t: number; sumM: number; count: number };
  /** The last three blocks' means, newest first. */
  means: number[];
  meanM: number;
  count: number;
};

const MEMORY_SEC = 3600;
/** One glitch or cliff must not pass for lasting noise. */
const MOST_M = 4;

export const startRoughness = (
  blockSec: number,
  t: number,
  assumedM: number,
): Roughness => ({
  blockSec,
  block: { t, sumM: 0, count: 0 },
  means: [],
  meanM: assumedM,
  count: 2,
});

/** Keeps the measure across a break in the series. */
export function breakRoughness(roughness: Roughness, t: number): void {
  roughness.block = { t, sumM: 0, count: 0 };
  roughness.means = [];
}

export function observeRoughness(roughness: Roughness, reading: Reading): void {
  const { block, blockSec, means } = roughness;
  const seconds = secondsBetween(block, reading);
  // Readings this sparse would show the terrain, or noise of a slower kind.
  if (seconds > 2 * blockSec) return breakRoughness(roughness, reading.t);
  block.sumM += reading.altM;
  block.count++;
  if (seconds < blockSec) return;

  const meanM = block.sumM / block.count;
  const [a, b, c] = means;
  if (a !== undefined && b !== undefined && c !== undefined) {
    const missM = Math.min(MOST_M, Math.abs(meanM - (3 * a - 3 * b + c)));
    roughness.count = Math.min(roughness.count + 1, MEMORY_SEC / blockSec);
    roughness.meanM += (missM - roughness.meanM) / roughness.count;
  }
  roughness.means = [meanM, ...means.slice(0, 2)];
  roughness.block = { t: reading.t, sumM: 0, count: 0 };
}
