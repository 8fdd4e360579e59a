import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { isNotNull } from 'drizzle-orm';
import { stravaLinks } from '../../db/schema/strava';
import type { Services } from '../../services';
import { stravaClient, type Tokens } from './client';
import { failedWith, StravaFailure } from './failure';
import {
  askToReconnect,
  stillHolding,
  workingLink,
  type WorkingLink,
} from './link';

const REFRESH_AHEAD_MS = 5 * MINUTE_MS;
const LINKS_CHECKED = 20;

const WRONG_KEY =
  'Strava’s tokens were sealed under another SECRET_KEY. They are kept: start the server with that key.';

export const sealTokens = (
  { secrets }: Services,
  { access_token, refresh_token, expires_at }: Tokens,
): Promise<string> =>
  secrets.seal(JSON.stringify({ access_token, refresh_token, expires_at }));

export const openTokens = (
  { secrets }: Services,
  sealed: string,
): Promise<Tokens> =>
  secrets.open(sealed).then(JSON.parse, () => {
    throw new StravaFailure('sealed', { cause: WRONG_KEY });
  });

/** Tells the operator at the start, and not when the first athlete finds out. */
export async function checkTokensOpen(services: Services): Promise<void> {
  const links = await services.db
    .select({ tokens: stravaLinks.tokens })
    .from(stravaLinks)
    .where(isNotNull(stravaLinks.tokens))
    .limit(LINKS_CHECKED);
  await Promise.all(
    links.map(({ tokens }) => openTokens(services, tokens!)),
  ).catch(() => services.logger.error(WRONG_KEY));
}

/** A refresh kills the old token at once, so whatever uses or replaces it goes one at a time. */
export const withTokens = <T>(
  { locks }: Services,
  userId: string,
  work: () => Promise<T>,
): Promise<T> => locks.holding(`strava tokens ${userId}`, work);

export interface Access {
  link: WorkingLink;
  token: string;
}

async function refresh(
  services: Services,
  stale: WorkingLink,
): Promise<Access> {
  const link = await workingLink(services.db, stale.userId);
  const old = await openTokens(services, link.tokens);
  if (link.tokens !== stale.tokens) return { link, token: old.access_token };
  const fresh = await stravaClient(services.settings)
    .refresh(old.refresh_token)
    .catch(async error => {
      throw failedWith(error, 'revoked')
        ? await askToReconnect(services, link, 'revoked')
        : error;
    });
  const tokens = await sealTokens(services, fresh);
  await services.db
    .update(stravaLinks)
    .set({ tokens })
    .where(stillHolding(link));
  return { link: { ...link, tokens }, token: fresh.access_token };
}

/** A live access token. `refused` is one that just got a 401. */
export async function accessFor(
  services: Services,
  userId: string,
  refused?: Access,
): Promise<Access> {
  const link = refused?.link ?? (await workingLink(services.db, userId));
  const { access_token, expires_at } = await openTokens(services, link.tokens);
  const lasts =
    expires_at * SECOND_MS > services.clock.now() + REFRESH_AHEAD_MS;
  if (lasts && !refused) return { link, token: access_token };
  return withTokens(services, userId, () => refresh(services, link));
}
