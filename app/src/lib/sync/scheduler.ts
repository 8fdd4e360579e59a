import { store } from '~/store';
import { troubleChanged } from '~/store/connection';
import { sessionExpired } from '~/store/session';
import { messageOf } from '~/util/errors';
import { ApiError } from '../api/call';
import { requestAs } from '../api/client';
import { database } from '../db';
import { readCredentials } from '../credentials';
import { syncRound } from './round';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 5 * 60_000;

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;
let lastRound: Promise<void> = Promise.resolve();
let waitingRound: Promise<void> | undefined;

async function runRound(): Promise<void> {
  waitingRound = undefined;
  clearTimeout(retry);
  const accountId = store.getState().session.profile?.id;
  if (!accountId) return;
  try {
    const credentials = await readCredentials();
    if (credentials?.accountId !== accountId)
      return void store.dispatch(sessionExpired());
    await syncRound({
      accountId,
      database,
      store,
      send: requestAs(credentials),
    });
    failures = 0;
    store.dispatch(troubleChanged(null));
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) return;
    const reachable = !(
      error instanceof ApiError && error.code === 'unreachable'
    );
    store.dispatch(troubleChanged({ reachable, message: messageOf(error) }));
    // Jitter keeps a whole club's phones from returning at once after an outage.
    const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    retry = setTimeout(syncNow, wait * (0.5 + Math.random() / 2));
  }
}

/** Resolves after a round that began after this call. It never rejects: failures are shown, and retried. */
export function syncNow(): Promise<void> {
  waitingRound ??= lastRound = lastRound.then(runRound);
  return waitingRound;
}

export function stopRetrying(): void {
  clearTimeout(retry);
  failures = 0;
}
