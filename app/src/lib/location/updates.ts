import type { Fix } from '@eqt/core/track/fix';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { PALETTES } from '~/util/theme';
import { toFix } from './toFix';

const TASK = 'record-location';

/** Call as the bundle loads: the system unregisters a task that fires while undefined. */
export function onUpdates(receive: (fixes: Fix[]) => Promise<void>): void {
  // iOS reports trouble as an error with no data.
  defineTask<{ locations?: Location.LocationObject[] } | undefined>(
    TASK,
    ({ data }) => receive((data?.locations ?? []).map(toFix)),
  );
}

/** Also revives a task that is registered but silent. Android allows it only from the front. */
export const startUpdates = (): Promise<void> =>
  Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    timeInterval: 1000,
    distanceInterval: 0,
    // Deferred fixes wait in memory, where a kill would lose them.
    deferredUpdatesInterval: 0,
    deferredUpdatesDistance: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('Recording in progress'),
      notificationBody: t('Tap to see your distance, pause or finish.'),
      notificationColor: PALETTES.light.brand,
      killServiceOnDestroy: false,
    },
  });

export async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK);
}
