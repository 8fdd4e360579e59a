import type { Fix } from '@eqt/core/track/fix';
import { Accuracy, watchPositionAsync } from 'expo-location';
import { toFix } from './toFix';

/**
 * Fixes while the app is in front, to warm the GPS up. They never enter a track: on iOS their
 * altitude has another zero than the background task's.
 */
export function watchFixes(onFixes: (fixes: Fix[]) => void): () => void {
  const watch = watchPositionAsync(
    {
      accuracy: Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
    },
    location => onFixes([toFix(location)]),
    // A refused watch gives no fixes, and the screen explains the access that it lacks.
  ).catch(() => undefined);
  return () => void watch.then(subscription => subscription?.remove());
}
