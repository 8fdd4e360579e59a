import { secondsBetween } from './fix';

export type Reading = { t: number; altM: number };

/** A running mean of how sharply a series bends: the size of its second differences. */
type Roughness = { meanM: number; count: number };

/**
 * How noisy the altitudes are. A barometer's are smooth, and a satellite's both flicker and drift.
 * Flicker averages out within seconds, while drift looks like hills, so the two are told apart by
 * comparing single readings with the means of blocks of them.
 */
export type AltitudeNoise = {
  slope: number | null;
  single: Roughness;
  blocks: Roughness;
  block: { t: number; sumM: number; count: number };
  blockMeans: number[];
};

const BLOCK_SEC = 4;
const MEMORY_SEC = 3600;
/** Drift lies between these shares of the single readings' roughness. Anything above is the terrain. */
const DRIFT_SHARE = { least: 0.25, most: 0.95 };
/** Even a good barometer is this rough, from rounding alone. */
const BAROMETER_M = 0.05;

export const startAltitudeNoise = (t: number): AltitudeNoise => ({
  slope: null,
  single: { meanM: 0, count: 0 },
  blocks: { meanM: 0, count: 0 },
  block: { t, sumM: 0, count: 0 },
  blockMeans: [],
});

function addBend(roughness: Roughness, bendM: number, memory: number): void {
  // One glitch must not pass for lasting noise.
  const cappedM = Math.min(Math.abs(bendM), 0.3 + 6 * roughness.meanM);
  roughness.count = Math.min(memory, roughness.count + 1);
  roughness.meanM += (cappedM - roughness.meanM) / roughness.count;
}

export function observeAltitude(
  noise: AltitudeNoise,
  last: Reading,
  next: Reading,
  isFromPhone: boolean,
): void {
  const seconds = Math.max(1, secondsBetween(last, next));
  const slope = (next.altM - last.altM) / seconds;
  // Drift grows with the root of time. Between a watch's sparse readings, the bend is mostly terrain.
  const perSecond = isFromPhone ? Math.sqrt(seconds) : 1;
  if (noise.slope !== null)
    addBend(noise.single, (slope - noise.slope) * perSecond, MEMORY_SEC);
  noise.slope = slope;

  const { block } = noise;
  block.sumM += next.altM;
  block.count++;
  if (secondsBetween(block, next) < BLOCK_SEC) return;
  const meanM = block.sumM / block.count;
  const [first, second] = noise.blockMeans;
  if (first !== undefined && second !== undefined)
    addBend(noise.blocks, meanM - 2 * second + first, MEMORY_SEC / BLOCK_SEC);
  noise.blockMeans = [...noise.blockMeans.slice(-1), meanM];
  noise.block = { t: next.t, sumM: 0, count: 0 };
}

/** Keeps the measured noise across a break in the series. */
export function breakAltitudes(noise: AltitudeNoise, t: number): AltitudeNoise {
  return {
    ...startAltitudeNoise(t),
    single: noise.single,
    blocks: noise.blocks,
  };
}

/** The part of the noise that averaging doesn't remove, in metres per reading. */
export function driftM({ single, blocks }: AltitudeNoise): number {
  const beyondFlickerM = Math.sqrt(
    Math.max(0, blocks.meanM ** 2 - single.meanM ** 2 / BLOCK_SEC),
  );
  const allM = Math.min(
    DRIFT_SHARE.most * single.meanM,
    Math.max(DRIFT_SHARE.least * single.meanM, beyondFlickerM),
  );
  return Math.max(0, allM - BAROMETER_M);
}
