import type { Fix } from '@eqt/core/track/fix';

export type FixWatcher = (onFixes: (fixes: Fix[]) => void) => () => void;

/** The demo and the browser tests put a source of fixes on the page, in place of GPS. */
export const simulatedGps = (): { watchFixes: FixWatcher } | undefined =>
  (globalThis as { simulator?: { watchFixes: FixWatcher } }).simulator;
