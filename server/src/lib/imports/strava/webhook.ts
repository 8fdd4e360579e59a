import { Refusal } from '@eqt/core/refusal';
import { and, eq, isNull } from 'drizzle-orm';
import { isHttpError } from 'http-errors';
import { z } from 'zod';
import { stravaLinks } from '../../db/schema/strava';
import type { RateLimit } from '../../rateLimits';
import { digest } from '../../secrets';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import { addTask, wakeTasks } from '../tasks/task';
import { requireStravaKeys, stravaClient } from './client';
import type { StravaFailure } from './failure';

/** Each event costs a read, and an athlete can edit hundreds at once. What this turns away, the look-back finds. */
const EVENTS = { name: 'strava-events', points: 100, seconds: 86_400 };

const WARNINGS = { name: 'strava-keyless', points: 1, seconds: 3600 };

const eventSchema = z.object({
  object_type: z.enum(['activity', 'athlete']),
  object_id: z.int().positive(),
  owner_id: z.int(),
});

/**
 * Strava doesn't sign its events, so the address that it posts to ends in a key that only it is told.
 * Every process works out the same one, and it gives the secret away to nobody.
 */
const webhookKey = (settings: Settings): string =>
  digest(`webhook ${requireStravaKeys(settings).client_secret}`);

const isOurKey = (settings: Settings, key: string): boolean =>
  digest(key) === digest(webhookKey(settings));

const isWithin = (
  { limits }: Services,
  limit: RateLimit,
  key: string,
): Promise<boolean> =>
  limits.consume(limit, key).then(
    () => true,
    error => {
      if (isHttpError(error)) return false;
      throw error;
    },
  );

export function checkHandshake(settings: Settings, key: string): void {
  if (!isOurKey(settings, key)) {
    throw new Refusal(
      403,
      'wrong_verify_token',
      'This server did not ask for that subscription.',
    );
  }
}

export async function warnOfKeylessEvent(services: Services): Promise<void> {
  if (await isWithin(services, WARNINGS, ''))
    services.logger.warn(
      'A Strava event without this server’s key was ignored. If Strava sent it, run: strava-webhook subscribe',
    );
}

/** Events repeat and come late, so all that one does is to make us ask Strava. */
export async function takeHint(
  services: Services,
  key: string,
  body: unknown,
): Promise<void> {
  const { data: event } = eventSchema.safeParse(body);
  if (!event || !services.settings.STRAVA_CLIENT_ID) return;
  if (!isOurKey(services.settings, key)) return warnOfKeylessEvent(services);
  const { db, clock } = services;
  const links = await db
    .select()
    .from(stravaLinks)
    .where(
      and(
        eq(stravaLinks.athleteId, event.owner_id),
        isNull(stravaLinks.reconnect),
      ),
    );
  for (const { userId } of links) {
    if (!(await isWithin(services, EVENTS, userId))) continue;
    const task =
      event.object_type === 'athlete'
        ? { kind: 'access' as const }
        : { kind: 'activity' as const, subject: String(event.object_id) };
    await addTask(db, { userId, now: clock.now() }, task);
    wakeTasks(services);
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
  const key = webhookKey(settings);
  const hasKey = current?.callback_url?.endsWith(`/${key}`);
  const shown = current?.callback_url?.replace(`/${key}`, '');
  if (current && action === 'unsubscribe') {
    await client.unsubscribe(current.id);
    return `Strava no longer sends events to ${shown}`;
  }
  if (action !== 'subscribe') {
    if (!current) return 'There is no subscription.';
    return `Strava sends events to ${shown}${hasKey ? '' : ', without this server’s key. Subscribe again.'}`;
  }
  if (!settings.PUBLIC_URL)
    throw new Error(
      'Set PUBLIC_URL to the address at which Strava can reach the server.',
    );
  const url = `${settings.PUBLIC_URL}/strava/webhook`;
  if (current && !shown?.startsWith(url))
    throw new Error(
      `Strava already sends events to ${shown}. Unsubscribe first.`,
    );
  if (!hasKey) {
    if (current) await client.unsubscribe(current.id);
    await client
      .subscribe(`${url}/${key}`, key)
      .catch((error: StravaFailure) => {
        throw new Error(
          `Strava did not subscribe (${error.detail.cause}). The server must be running at ${url}.`,
        );
      });
  }
  return `Strava sends events to ${url}`;
}
