import { setTimeout as sleep } from 'node:timers/promises';
import type { Import } from '@eqt/core/api/imports';
import type { LinkRequest, StravaLink } from '@eqt/core/api/strava';
import { ok, type Client } from '@eqt/server/testing/client';
import type { Consent, StravaStandIn } from './standIn';

/** Does what the browser does between `POST /strava/connect` and the app. Gives where it ends up. */
export async function approve(
  url: string,
  strava: StravaStandIn,
  consent?: Consent,
): Promise<string> {
  const callback = (await strava.consent(url, consent)).headers.get(
    'location',
  )!;
  return (await fetch(callback, { redirect: 'manual' })).headers.get(
    'location',
  )!;
}

export const answerIn = (returnAddress: string): LinkRequest =>
  Object.fromEntries(
    new URLSearchParams(returnAddress.split('?')[1]),
  ) as LinkRequest;

export async function connect(
  athlete: Client,
  strava: StravaStandIn,
  consent?: Consent,
): Promise<StravaLink> {
  const { url } = await ok(athlete.post<{ url: string }>('/strava/connect'));
  return ok(
    athlete.post<StravaLink>(
      '/strava/link',
      answerIn(await approve(url, strava, consent)),
    ),
  );
}

export async function importWhen(
  athlete: Client,
  id: string,
  isReached: (state: Import['state']) => boolean,
  pollMs = 15,
): Promise<Import> {
  for (;;) {
    const report = await ok(athlete.get<Import>(`/imports/${id}`));
    if (isReached(report.state)) return report;
    await sleep(pollMs);
  }
}
