import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { persistor, store } from '~/store';
import { setServerOffset } from '../clock';
import { tidyUp } from '../session/tidyUp';
import { syncNow } from '../sync/scheduler';
import { createCollector } from './collector';
import { updateSchedule } from './schedule';
import { signedInProfile } from './signedIn';

const TASK = 'collect-notifications';
/** The least that either system allows. Both wake the app when they see fit. */
const EVERY_MINUTES = 15;

const storeLoaded = (): Promise<void> =>
  new Promise(resolve => {
    const check = (): void => {
      if (!persistor.getState().bootstrapped) return;
      stop();
      resolve();
    };
    const stop = persistor.subscribe(check);
    check();
  });

async function catchUp(): Promise<void> {
  await storeLoaded();
  setServerOffset(store.getState().connection.offsetMs);
  // First what needs no network: an attempt that has ended must fall silent.
  await updateSchedule();
  const profile = signedInProfile();
  try {
    if (profile) await createCollector(profile.id)();
    await syncNow();
  } finally {
    // Either call may have found that the account was deleted.
    await tidyUp();
    await updateSchedule();
  }
}

TaskManager.defineTask(TASK, () =>
  catchUp().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

export const wakeInBackground = (wanted: boolean): Promise<void> =>
  wanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);
