import {
  LIVE_WAIT_MS,
  OUTBOX_PAGE,
  type Outbox,
} from '@eqt/core/api/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { api } from '../api/client';
import { takeAnnounced } from './announced';
import { gateway } from './gateway';
import { signedInProfile } from './signedIn';
import { inTurn } from '~/util/turns';
import { wordNews } from './wording';

const RAISED_KEY = 'raisedNotifications';
const REMEMBERED = 4 * OUTBOX_PAGE;

/** The server repeats an entry until its receipt arrives, so the phone remembers what it has raised. */
const raiseOnce = inTurn(
  async (
    accountId: string,
    { id, news }: Outbox['entries'][number],
  ): Promise<void> => {
    if (!news) return;
    const raised: string[] = JSON.parse(
      (await AsyncStorage.getItem(RAISED_KEY)) ?? '[]',
    );
    if (raised.includes(id)) return;
    const profile = signedInProfile();
    if (profile?.id !== accountId)
      throw new Error('The athlete has signed out.');
    // Should the app die between these two, the same id replaces the notification.
    if (!(await takeAnnounced(accountId, news)))
      await gateway.raise({ id, ...wordNews(news, profile.units) });
    await AsyncStorage.setItem(
      RAISED_KEY,
      JSON.stringify([...raised, id].slice(-REMEMBERED)),
    );
  },
);

/** Raises what waits in the outbox. Given the `changes` that it last returned, it first waits for something new. */
export type Collect = (changes?: string) => Promise<string>;

export function createCollector(
  accountId: string,
  signal?: AbortSignal,
): Collect {
  let registered: string | null = null;

  async function currentToken(): Promise<string | undefined> {
    if ((await gateway.permission()) !== 'granted') return undefined;
    if (registered) return registered;
    const token = await gateway.register();
    if (!token) return undefined;
    await api('savePushToken', { token, platform: Platform.OS }, { signal });
    return (registered = token);
  }

  return async changes => {
    const token = await currentToken();
    const outbox = await api(
      'getNotifications',
      { token, changes },
      { signal, timeout: LIVE_WAIT_MS * 1.5 },
    );
    for (const entry of outbox.entries) await raiseOnce(accountId, entry);
    if (token && outbox.entries.length) {
      const ids = outbox.entries.map(({ id }) => id);
      await api('confirmNotifications', { token, ids }, { signal });
    }
    return outbox.changes;
  };
}
