import type { Fix } from '@eqt/core/track/fix';
import { toFix } from './toFix';

declare global {
  interface Simulator {
    watchFixes(onFixes: (fixes: Fix[]) => void): () => void;
  }
}

/**
 * expo-location's web watch takes the browser's watch id for its own, and cancels itself
 * whenever the two differ, so this asks the browser directly.
 */
export function watchFixes(onFixes: (fixes: Fix[]) => void): () => void {
  if (globalThis.simulator) return globalThis.simulator.watchFixes(onFixes);
  const id = navigator.geolocation.watchPosition(
    position => onFixes([toFix(position)]),
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
