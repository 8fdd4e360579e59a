import {
  ACCOUNT_DELETED,
  type Profile,
  type Session,
} from '@eqt/core/api/accounts';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { t } from 'i18next';
import { persistor, store } from '~/store';
import { troubleChanged } from '~/store/connection';
import { erasureAsked, erasureEnded, tokenDropped } from '~/store/leaving';
import { queueCleared } from '~/store/queue';
import { accountDeleted, signedIn, signedOut } from '~/store/session';
import { ApiError } from '../api/call';
import { api, serverOf } from '../api/client';
import { acceptRows } from '../data/originals';
import { reapplyQueue } from '../data/perform';
import { getSingle } from '../data/records';
import { read, transact } from '../db';
import { removeSharedFiles } from '../export/share';
import { pauseRecording } from '../recorder/controls';
import { syncNow } from '../sync/scheduler';
import {
  clearCredentials,
  readCredentials,
  saveCredentials,
} from '../credentials';
import { listResidents } from './erase';
import { finishErasing } from './tidyUp';

/** Takes the server's word on the profile. An unsent edit still stands on top of it. */
export const acceptProfile = (profile: Profile): Promise<Profile> =>
  transact(async sql => {
    if (await acceptRows(sql, profile.id, 'profile', [profile]))
      await reapplyQueue(sql, profile.id);
    return (await getSingle(sql, profile.id, 'profile')) ?? profile;
  });

export async function beginSession({ token, profile }: Session): Promise<void> {
  const { server } = store.getState().connection;
  store.dispatch(erasureEnded(profile.id));
  const stored = await acceptProfile(profile);
  await saveCredentials({ accountId: profile.id, token, server });
  store.dispatch(queueCleared());
  store.dispatch(troubleChanged(null));
  store.dispatch(signedIn(stored));
  await persistor.flush();
}

/** The athlete's data and unsent writes stay on the phone for their return. The server is told when it can be. */
export async function signOut(): Promise<void> {
  const credentials = await readCredentials();
  await pauseRecording();
  if (credentials) {
    const tokenSha256 = await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      credentials.token,
    );
    store.dispatch(
      tokenDropped({ server: serverOf(credentials), tokenSha256 }),
    );
  }
  await clearCredentials();
  store.dispatch(signedOut('signedOut'));
  store.dispatch(queueCleared());
  await persistor.flush();
  removeSharedFiles();
}

/** For an athlete who is signed out. It takes unsent work too. */
export async function eraseFromPhone(accountId: string): Promise<void> {
  store.dispatch(erasureAsked(accountId));
  await finishErasing();
  if (!store.getState().session.profile) store.dispatch(signedOut('erased'));
  await persistor.flush();
}

/** Refuses while the phone holds work that the server doesn't. */
export async function signOutAndErase(accountId: string): Promise<void> {
  await syncNow();
  const residents = await read(listResidents);
  if (residents.some(each => each.accountId === accountId && each.unsent)) {
    throw new Error(
      t(
        'Nothing was erased, because this phone has work that is not synced. Finish any recording, and look under Sync.',
      ),
    );
  }
  await signOut();
  await eraseFromPhone(accountId);
}

export async function deleteAccount(accountId: string): Promise<void> {
  try {
    await api('deleteAccount');
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== ACCOUNT_DELETED) {
      // If only the reply was lost, the next call finds out.
      void syncNow();
      throw error;
    }
  }
  store.dispatch(accountDeleted(accountId));
  await finishErasing();
}
