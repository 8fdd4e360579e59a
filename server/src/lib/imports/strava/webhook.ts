import { Refusal } from '@eqt/core/refusal';
import { and, eq, isNull } from 'drizzle-orm';
import { isHttpError } from 'http-errors';
import { z } from 'zod';
import { stravaLinks } from '../../db/schema/strava';
import { digest } from '../../secrets';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import { requireStravaKeys, stravaClient } from './client';
import type { StravaFailure } from './failure';
import { addTask, wakeTask } from './tasks';

/** Anyone can post an event and each costs a read. What this turns away, the look-back finds. */
const EVENTS = { name: 'strava-events', points: 100, seconds: 86_400 };

const eventSchema = z.object({
  object_type: z.enum(['activity', 'athlete']),
  object_id: z.int().positive(),
  owner_id: z.int(),
});

/** Every process works out the same token, and it gives the secret away to nobody. */
const verifyToken = (settings: Settings): string =>
  digest(`webhook ${requireStravaKeys(settings).client_secret}`);

export function checkHandshake(settings: Settings, token: string): void {
  if (digest(token) !== digest(verifyToken(settings))) {
    throw new Refusal(
      403,
      'wrong_verify_token',
      'This server did not ask for that subscription.',
    );
  }
}

/** An event is unsigned, so all that it does is to make us ask Strava. */
export async function takeHint(
  services: Services,
  body: unknown,
): Promise<void> {
  const { data: event } = eventSchema.safeParse(body);
  if (!event || !services.settings.STRAVA_CLIENT_ID) return;
  const { db, clock, limits } = services;
  const links = await db
    .select()
    .from(stravaLinks)
    .where(
      and(
        eq(stravaLinks.athleteId, event.owner_id),
        isNull(stravaLinks.reconnect),
      ),
    );
  for (const { userId, includeWalks } of links) {
    try {
      await limits.consume(EVENTS, userId);
    } catch (error) {
      if (isHttpError(error)) continue;
      throw error;
    }
    const task =
      event.object_type === 'athlete'
        ? { kind: 'access' as const }
        : { kind: 'activity' as const, subject: String(event.object_id) };
    const id = await addTask(
      db,
      { userId, now: clock.now() },
      { ...task, includeWalks },
    );
    await wakeTask(services, id);
  }
}

/** The operator's `strava-webhook` command. Strava allows an app one subscription. Gives the line to print. */
export async function manageWebhook(
  settings: Settings,
  action = 'status',
): Promise<string> {
  if (!['status', 'subscribe', 'unsubscribe'].includes(action)) {
    throw new Error('Say status, subscribe or unsubscribe.');
  }
  const client = stravaClient(settings);
  const [current] = await client.subscriptions();
  if (current && action === 'unsubscribe') {
    await client.unsubscribe(current.id);
    return `Strava no longer sends events to ${current.callback_url}`;
  }
  if (action !== 'subscribe') {
    return current
      ? `Strava sends events to ${current.callback_url}`
      : 'There is no subscription.';
  }
  if (!settings.PUBLIC_URL)
    throw new Error(
      'Set PUBLIC_URL to the address at which Strava can reach the server.',
    );
  const url = `${settings.PUBLIC_URL}/strava/webhook`;
  if (current && current.callback_url !== url) {
    throw new Error(
      `Strava already sends events to ${current.callback_url}. Unsubscribe first.`,
    );
  }
  if (!current) {
    await client
      .subscribe(url, verifyToken(settings))
      .catch((error: StravaFailure) => {
        throw new Error(
          `Strava did not subscribe (${error.detail.cause}). The server must be running at ${url}.`,
        );
      });
  }
  return `Strava sends events to ${url}`;
}
