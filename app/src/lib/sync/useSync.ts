import { useEffect } from 'react';
import { AppState } from 'react-native';
import { store } from '~/store';
import { profileChanged } from '~/store/session';
import { writeQueued } from '../data/events';
import { getSingle } from '../data/records';
import { database } from '../db';
import { onNetworkChangeInFront } from '../network';
import { reloadQueue } from './push';
import { stopRetrying, syncNow } from './scheduler';

async function mirrorIntoStore(accountId: string): Promise<void> {
  await reloadQueue({ accountId, database, store });
  const profile = await database.read(sql =>
    getSingle(sql, accountId, 'profile'),
  );
  if (
    profile &&
    JSON.stringify(profile) !== JSON.stringify(store.getState().session.profile)
  ) {
    store.dispatch(profileChanged(profile));
  }
}

/** Syncs at launch, after each write, on reconnecting and when the app comes to the front. */
export function useSync(accountId: string): void {
  useEffect(() => {
    // A database that can't be read is reported by the round that follows.
    const mirror = (): void => void mirrorIntoStore(accountId).catch(() => {});
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && syncNow(),
    );
    const stops = [
      database.onChange(topics => {
        if (topics.includes('write') || topics.includes('profile')) mirror();
      }),
      writeQueued.listen(syncNow),
      onNetworkChangeInFront(syncNow),
      () => foreground.remove(),
      stopRetrying,
    ];
    mirror();
    void syncNow();
    return () => stops.forEach(stop => stop());
  }, [accountId]);
}
