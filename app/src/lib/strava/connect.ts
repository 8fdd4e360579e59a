import { openAuthSessionAsync } from 'expo-web-browser';
import { t } from 'i18next';
import { api } from '~/lib/api/client';
import type { StackParams } from '~/lib/routes/params';
import { syncNow } from '~/lib/sync/scheduler';
import { returnPlace } from './returnPlace';

type Answer = NonNullable<StackParams['StravaReturn']>;

let latest: { state: string; done: Promise<void> } | undefined;

/** Android delivers an answer twice, to the waiting call and as a link, and it can be used only once. */
export async function finishConnecting({
  code,
  state,
  scope = '',
}: Answer): Promise<void> {
  if (!code || !state) {
    throw new Error(
      t('Strava was not connected, because access was not given.'),
    );
  }
  if (latest?.state !== state)
    latest = {
      state,
      done: api('linkStrava', { code, state, scope }).then(syncNow),
    };
  await latest.done;
}

/** Opens Strava's consent page. Closing it changes nothing. */
export async function connectStrava(): Promise<void> {
  const { returnTo, url: returnUrl } = returnPlace();
  const { url } = await api('connectStrava', { returnTo });
  const result = await openAuthSessionAsync(url, returnUrl).catch(
    (error: { code?: string }) => {
      throw error.code === 'ERR_WEB_BROWSER_BLOCKED'
        ? new Error(
            t(
              "The browser blocked Strava's window. Allow pop-ups for this site, and try again.",
            ),
          )
        : error;
    },
  );
  if (result.type !== 'success') return;
  await finishConnecting(Object.fromEntries(new URL(result.url).searchParams));
}
