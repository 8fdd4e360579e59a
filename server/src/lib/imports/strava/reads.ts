import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { z } from 'zod';
import type { Services } from '../../services';
import { spendRead } from './budget';
import {
  bodyOf,
  failureOf,
  saysGone,
  stravaClient,
  type Reply,
} from './client';
import { askToReconnect, type WorkingLink } from './link';
import { STREAM_KEYS, streamsSchema } from './streams';
import { accessFor, type Access } from './tokens';

export const PAGE_SIZE = 200;

export interface Reader {
  services: Services;
  userId: string;
  /** When the work was asked for. */
  askedAt: number;
  signal?: AbortSignal;
  /** It gives way to imports when reads are short. */
  yielding?: boolean;
}

/** What Strava said, and the link that it said it to. */
export interface Answer<Body> {
  link: WorkingLink;
  body: Body;
}

async function readAs(
  reader: Reader,
  path: string,
  refused?: Access,
): Promise<Answer<Reply>> {
  const { services, userId, signal, yielding } = reader;
  const client = stravaClient(services.settings);
  const access = await accessFor(services, userId, refused);
  const reply = await spendRead(services, { ...access.link, yielding }, () =>
    client.read(path, access.token, signal),
  );
  if (reply.status !== 401) return { link: access.link, body: reply };
  if (failureOf(reply).kind === 'scope')
    throw await askToReconnect(services, access.link, 'scope');
  if (refused) throw await askToReconnect(services, access.link, 'revoked');
  return readAs(reader, path, access);
}

/** One page of the activities that start in `range`, and perhaps just before it. */
export async function listPage(
  reader: Reader,
  range: { from: number; to: number },
  page: number,
): Promise<Answer<unknown[]>> {
  // Strava refuses an `after` that lies ahead of its own clock.
  const from = Math.min(range.from, reader.askedAt - MINUTE_MS);
  const query = new URLSearchParams({
    after: String(Math.max(0, Math.floor(from / SECOND_MS) - 1)),
    before: String(Math.ceil(range.to / SECOND_MS)),
    per_page: String(PAGE_SIZE),
    page: String(page),
  });
  const { link, body } = await readAs(reader, `/athlete/activities?${query}`);
  return { link, body: bodyOf(body, z.array(z.unknown())) };
}

/** The activity, or null if Strava says that it is gone. */
export async function readActivity(
  reader: Reader,
  id: string,
): Promise<Answer<object | null>> {
  const { link, body } = await readAs(
    reader,
    `/activities/${encodeURIComponent(id)}`,
  );
  return {
    link,
    body: saysGone(body) ? null : bodyOf(body, z.looseObject({})),
  };
}

/** Null if Strava has none to show. */
export async function readStreams(
  reader: Reader,
  id: string,
): Promise<Answer<z.infer<typeof streamsSchema> | null>> {
  const { link, body } = await readAs(
    reader,
    `/activities/${encodeURIComponent(id)}/streams?keys=${STREAM_KEYS}&key_by_type=true`,
  );
  return { link, body: saysGone(body) ? null : bodyOf(body, streamsSchema) };
}

/** Marks the link for reconnecting if Strava no longer honours it. */
export async function checkAccess(reader: Reader): Promise<void> {
  const { body } = await readAs(reader, '/athlete/activities?per_page=1');
  bodyOf(body, z.unknown());
}
