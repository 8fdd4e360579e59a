import { connectReplySchema, stravaLinkSchema } from '@eqt/core/api/strava';
import { openAuthSessionAsync } from 'expo-web-browser';
import { t } from 'i18next';
import { request } from '~/lib/api/client';
import type { StackParams } from '~/lib/nav/params';
import { syncNow } from '~/lib/sync/scheduler';
import { returnPlace } from './returnPlace';

type Answer = NonNullable<StackParams['StravaReturn']>;

let latest: { state: string; done: Promise<void> } | undefined;

async function link(body: Answer): Promise<void> {
  await request(
    { method: 'POST', path: '/strava/link', body },
    stravaLinkSchema,
  );
  await syncNow();
}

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
    latest = { state, done: link({ code, state, scope }) };
  await latest.done;
}

/** Opens Strava's consent page. Closing it changes nothing. */
export async function connectStrava(): Promise<void> {
  const { returnTo, url: returnUrl } = returnPlace();
  const { url } = await request(
    { method: 'POST', path: '/strava/connect', body: { returnTo } },
    connectReplySchema,
  );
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
