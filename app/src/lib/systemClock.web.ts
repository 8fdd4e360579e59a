import type { SystemClock } from './systemClock';

declare global {
  /** Defined by a page that plays a runner on a fast clock. */
  var simulator: Simulator | undefined;
  interface Simulator {
    now(): number;
  }
}

export const systemClock: SystemClock = {
  now: () => globalThis.simulator?.now() ?? Date.now(),
  steady: () => globalThis.simulator?.now() ?? performance.now(),
};
