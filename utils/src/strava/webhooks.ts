import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type { WebhookEvent } from './athlete';
import { checkClient, param, refuse, type World } from './world';

const SUBSCRIPTION_ID = 5001;
const DEADLINE_MS = 2000;
const ATTEMPTS = 3;

export interface Webhooks {
  /** Posts an event, and gives each attempt's status: 0 for no answer in time. */
  sendEvent(event: WebhookEvent): Promise<number[]>;
  /** Resolves when every event so far has been answered or given up on. */
  delivered(): Promise<unknown>;
}

const call = (
  url: string | URL,
  init?: RequestInit,
): Promise<Response | null> =>
  fetch(url, { ...init, signal: AbortSignal.timeout(DEADLINE_MS) }).catch(
    () => null,
  );

async function shakesHands(
  callbackUrl: string,
  token: string,
): Promise<boolean> {
  if (!URL.canParse(callbackUrl)) return false;
  const [url, challenge] = [new URL(callbackUrl), randomUUID()];
  url.searchParams.set('hub.mode', 'subscribe');
  url.searchParams.set('hub.challenge', challenge);
  url.searchParams.set('hub.verify_token', token);
  const reply = await call(url);
  const body = (await reply?.json().catch(() => null)) as Record<
    string,
    unknown
  > | null;
  return reply?.status === 200 && body?.['hub.challenge'] === challenge;
}

export function createWebhooks(world: World): Webhooks & { routes: Router } {
  const { conditions } = world;
  let queue: Promise<number[]> = Promise.resolve([]);

  async function deliver(url: string, event: WebhookEvent): Promise<number[]> {
    const statuses: number[] = [];
    while (statuses.length < ATTEMPTS && statuses.at(-1) !== 200) {
      const reply = await call(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          ...event,
          updates: event.updates ?? {},
          subscription_id: SUBSCRIPTION_ID,
          event_time: Math.floor(world.now() / 1000),
        }),
      });
      statuses.push(reply?.status ?? 0);
    }
    return statuses;
  }

  const routes = Router()
    .use((request, response, next) => {
      if (checkClient(request, response)) next();
    })
    .get('/', (_request, response) => {
      response.json(
        conditions.callbackUrl
          ? [{ id: SUBSCRIPTION_ID, callback_url: conditions.callbackUrl }]
          : [],
      );
    })
    .post('/', async (request, response) => {
      const url = param(request, 'callback_url');
      if (conditions.callbackUrl) {
        refuse(response, 400, 'Bad Request', [
          'PushSubscription',
          '',
          'already exists',
        ]);
      } else if (await shakesHands(url, param(request, 'verify_token'))) {
        conditions.callbackUrl = url;
        response.status(201).json({ id: SUBSCRIPTION_ID });
      } else {
        refuse(response, 400, 'Bad Request', [
          'PushSubscription',
          'callback url',
          'not verifiable',
        ]);
      }
    })
    .delete(`/${SUBSCRIPTION_ID}`, (_request, response) => {
      conditions.callbackUrl = null;
      response.status(204).end();
    });

  return {
    routes,
    delivered: () => queue,
    sendEvent(event) {
      const url = conditions.callbackUrl;
      if (!url) return Promise.resolve([]);
      queue = queue.then(() => deliver(url, event));
      return queue;
    },
  };
}
