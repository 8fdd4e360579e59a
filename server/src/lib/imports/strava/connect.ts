import { setTimeout as sleep } from 'node:timers/promises';
import { STRAVA_RETURN, type LinkRequest } from '@eqt/core/api/strava';
import { Refusal } from '@eqt/core/refusal';
import { seesActivities } from '@eqt/core/strava/scope';
import { DAY_MS, SECOND_MS, toInstant } from '@eqt/core/time';
import { and, eq, gte, lt } from 'drizzle-orm';
import { stravaLinks, stravaStates } from '../../db/schema/strava';
import { takeTurn } from '../../turns';
import { digest, randomToken } from '../../secrets';
import type { Services } from '../../services';
import { resumeStopped, wakeTasks } from '../tasks/task';
import { stravaClient } from './client';
import { failedWith } from './failure';
import { findLink } from './link';
import { revokeTokens } from './revoke';
import { addLook, dropStravaTasks } from './tasks';
import { sealTokens, withTokens } from './tokens';

const STATE_LIFE_MS = DAY_MS;
const SECOND_TRY_MS = 2 * SECOND_MS;
const CONNECTS = { name: 'strava-connects', points: 100, seconds: 3600 };

type ReturnTo = keyof typeof STRAVA_RETURN;

/** Gives the address of Strava's consent page. `origin` is where the browser finds this server. */
export async function beginConnect(
  { settings, db, clock, limits }: Services,
  userId: string,
  { returnTo, origin }: { returnTo: ReturnTo; origin: string },
): Promise<string> {
  const client = stravaClient(settings);
  await limits.consume(CONNECTS, userId);
  const state = `${returnTo}-${randomToken()}`;
  await db
    .delete(stravaStates)
    .where(lt(stravaStates.createdAt, toInstant(clock.now() - STATE_LIFE_MS)));
  await db.insert(stravaStates).values({
    digest: digest(state),
    userId,
    createdAt: toInstant(clock.now()),
  });
  return client.authorizeUrl({
    state,
    redirectUri: `${origin}/strava/callback`,
    mobile: returnTo === 'phone',
  });
}

/** One of two fixed places, whatever the query says. */
export function returnAddress(query: Record<string, string>): string {
  const returnTo = query.state?.startsWith('phone-') ? 'phone' : 'browser';
  return `${STRAVA_RETURN[returnTo]}?${new URLSearchParams(query)}`;
}

async function spendState(
  { db, clock }: Services,
  userId: string,
  state: string,
): Promise<void> {
  const spent = await db
    .delete(stravaStates)
    .where(
      and(
        eq(stravaStates.digest, digest(state)),
        eq(stravaStates.userId, userId),
        gte(stravaStates.createdAt, toInstant(clock.now() - STATE_LIFE_MS)),
      ),
    )
    .returning();
  if (spent.length === 0) {
    throw new Refusal(
      400,
      'strava_state_invalid',
      'This approval has been used, is too old, or was asked for by another account. Connect again.',
    );
  }
}

export async function completeLink(
  services: Services,
  userId: string,
  request: LinkRequest,
): Promise<void> {
  const client = stravaClient(services.settings);
  await spendState(services, userId, request.state);
  const grant = await client.exchange(request.code).catch(async error => {
    // Strava sometimes refuses a fresh code, and takes it a moment later.
    if (!failedWith(error, 'badCode', 'outage')) throw error;
    await sleep(SECOND_TRY_MS);
    return client.exchange(request.code);
  });
  const scope = grant.scope ?? request.scope;
  const link = {
    athleteId: grant.athlete.id,
    scope,
    tokens: await sealTokens(services, grant),
    reconnect: seesActivities(scope) ? null : ('scope' as const),
  };
  const replaced = await withTokens(services, userId, () =>
    takeTurn(services, userId, async (tx, turn) => {
      const earlier = await findLink(tx, userId);
      const other = earlier?.athleteId === link.athleteId ? undefined : earlier;
      if (other) await dropStravaTasks(tx, turn);
      await tx
        .insert(stravaLinks)
        .values({ userId, ...link })
        .onConflictDoUpdate({ target: stravaLinks.userId, set: link });
      if (!link.reconnect && (!earlier || earlier.reconnect)) {
        await resumeStopped(tx, turn);
        await addLook(tx, turn, 'catchUp');
      }
      return other;
    }),
  );
  wakeTasks(services);
  if (replaced) await revokeTokens(services, replaced);
}
