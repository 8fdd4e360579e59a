import type { Fix } from '@eqt/core/track/fix';
import * as Location from 'expo-location';
import { defineTask, getTaskOptionsAsync } from 'expo-task-manager';
import { t } from 'i18next';
import { AppState, Platform } from 'react-native';
import { PALETTES } from '~/util/theme';
import { toFix } from './toFix';

const TASK = 'record-location';

/** The most that a kill may lose. */
const BATCH_MS = 5000;

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android charges each delivery to a daily quota. Half a second less, so that a fix that is a
  // little early still closes its batch.
  deferredUpdatesInterval: BATCH_MS - 500,
  deferredUpdatesDistance: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

/** Call as the bundle loads: the system unregisters a task that fires while undefined. */
export function onUpdates(receive: (fixes: Fix[]) => Promise<void>): void {
  // iOS reports trouble as an error with no data.
  defineTask<{ locations?: Location.LocationObject[] } | undefined>(
    TASK,
    ({ data }) => receive((data?.locations ?? []).map(toFix)),
  );
}

/** Also revives a task that is registered but silent. Android allows it only from the front. */
export const startUpdates = ({ paused = false } = {}): Promise<void> =>
  Location.startLocationUpdatesAsync(TASK, {
    ...OPTIONS,
    foregroundService: {
      notificationTitle: paused
        ? t('Recording paused')
        : t('Recording in progress'),
      notificationBody: paused
        ? t('Tap to resume or finish.')
        : t('Tap to see your distance, pause or finish.'),
      notificationColor: PALETTES.light.brand,
      killServiceOnDestroy: false,
    },
  });

/**
 * In a process that Android started with no screen, expo-location batches nothing, so this asks
 * for one fix a batch instead. From the background, the call must not name the service, which
 * keeps running. `startUpdates` undoes it.
 */
export async function thinUpdates(): Promise<void> {
  if (Platform.OS !== 'android' || AppState.currentState === 'active') return;
  const options =
    await getTaskOptionsAsync<Location.LocationTaskOptions | null>(TASK);
  if (options && options.timeInterval !== BATCH_MS)
    await Location.startLocationUpdatesAsync(TASK, {
      ...OPTIONS,
      timeInterval: BATCH_MS,
    });
}

export async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK);
}
