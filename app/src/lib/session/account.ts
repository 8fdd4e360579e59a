import type { Session } from '@eqt/core/api/accounts';
import { persistor, store } from '~/store';
import { troubleChanged } from '~/store/connection';
import { queueCleared } from '~/store/queue';
import { signedIn, signedOut, type SessionState } from '~/store/session';
import { api, requestAs } from '../api/client';
import { createApi } from '../api/typed';
import { acceptRows } from '../data/originals';
import { getSingle } from '../data/records';
import { eraseRows } from '../data/storage';
import { transact } from '../db';
import { removeSharedFiles } from '../export/share';
import { pauseRecording } from '../recorder/controls';
import { eraseRecordings } from '../recorder/erase';
import {
  clearCredentials,
  readCredentials,
  saveCredentials,
} from './credentials';

export async function beginSession({ token, profile }: Session): Promise<void> {
  const { server } = store.getState().connection;
  // An unsent edit of the profile, from before the session expired, still stands.
  const stored = await transact(async sql => {
    await acceptRows(sql, profile.id, 'profile', [profile]);
    return getSingle(sql, profile.id, 'profile');
  });
  await saveCredentials({ accountId: profile.id, token, server });
  store.dispatch(queueCleared());
  store.dispatch(troubleChanged(null));
  store.dispatch(signedIn(stored ?? profile));
  await persistor.flush();
}

async function endSession(how: SessionState['left']): Promise<void> {
  await clearCredentials();
  store.dispatch(signedOut(how));
  store.dispatch(queueCleared());
  await persistor.flush();
  removeSharedFiles();
}

/** The athlete's data and unsent writes stay on the phone for their return. */
export async function signOut(): Promise<void> {
  const credentials = await readCredentials();
  await pauseRecording();
  await endSession('signedOut');
  // With no network the token can't be withdrawn, and is left to expire.
  createApi(requestAs(credentials))('signOut').catch(() => {});
}

export async function deleteAccount(accountId: string): Promise<void> {
  await api('deleteAccount');
  // First, so that no pull fills the tables again.
  store.dispatch(signedOut('deleted'));
  await transact(async sql => {
    await eraseRows(sql, accountId);
    await eraseRecordings(sql, accountId);
  });
  await endSession('deleted');
}
