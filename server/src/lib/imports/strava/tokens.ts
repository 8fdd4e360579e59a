import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { and } from 'drizzle-orm';
import { stravaLinks } from '../../db/schema/strava';
import type { Services } from '../../services';
import { OAUTH_TIMEOUT_MS, stravaClient, type Tokens } from './client';
import { failedWith } from './failure';
import { isFree, leaseFor } from './lease';
import {
  askToReconnect,
  stillHolding,
  workingLink,
  type WorkingLink,
} from './link';

const REFRESH_AHEAD_MS = 5 * MINUTE_MS;
export const TOKEN_POLL_MS = 100;

export const sealTokens = (
  { secrets }: Services,
  { access_token, refresh_token, expires_at }: Tokens,
): Promise<string> =>
  secrets.seal(JSON.stringify({ access_token, refresh_token, expires_at }));

/** Null if they were sealed under a key that the server no longer has. */
export const openTokens = (
  { secrets }: Services,
  sealed: string,
): Promise<Tokens | null> => secrets.open(sealed).then(JSON.parse, () => null);

async function takeTurn({ db }: Services, link: WorkingLink): Promise<boolean> {
  const taken = await db
    .update(stravaLinks)
    .set({ heldUntil: leaseFor(2 * OAUTH_TIMEOUT_MS) })
    .where(and(stillHolding(link), isFree(stravaLinks.heldUntil)))
    .returning({ userId: stravaLinks.userId });
  return taken.length > 0;
}

/** The old refresh token dies at once, so the new one is stored before anything uses it. */
async function refresh(
  services: Services,
  link: WorkingLink,
  old: Tokens,
): Promise<Access> {
  let { tokens } = link;
  try {
    const fresh = await stravaClient(services.settings).refresh(
      old.refresh_token,
    );
    tokens = await sealTokens(services, fresh);
    return { link: { ...link, tokens }, token: fresh.access_token };
  } catch (error) {
    throw failedWith(error, 'revoked')
      ? await askToReconnect(services, link, 'revoked')
      : error;
  } finally {
    await services.db
      .update(stravaLinks)
      .set({ tokens, heldUntil: null })
      .where(stillHolding(link));
  }
}

export interface Access {
  link: WorkingLink;
  token: string;
}

/** A live access token, refreshed by one process at a time. `refused` is one that just got a 401. */
export async function accessFor(
  services: Services,
  userId: string,
  refused?: Access,
): Promise<Access> {
  let first = refused?.link.tokens;
  for (;;) {
    const link = await workingLink(services.db, userId);
    const tokens = await openTokens(services, link.tokens);
    if (!tokens) throw await askToReconnect(services, link, 'revoked');
    first ??= link.tokens;
    const lasts =
      tokens.expires_at * SECOND_MS > services.clock.now() + REFRESH_AHEAD_MS;
    const renewed = link.tokens !== first;
    if (renewed || (lasts && !refused))
      return { link, token: tokens.access_token };
    if (await takeTurn(services, link)) return refresh(services, link, tokens);
    await sleep(TOKEN_POLL_MS);
  }
}
