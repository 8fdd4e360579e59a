import { once } from 'node:events';
import express from 'express';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { fillHistory } from '../src/strava/history';
import { startStravaStandIn } from '../src/strava/standIn';

// What the server's tests don't reach: the server asks in only one way.

const HOUR = 3_600_000;
let now, strava, keys;

beforeEach(async () => {
  now = Date.UTC(2026, 6, 4, 10, 2);
  strava = await startStravaStandIn({ now: () => now });
  keys = {
    client_id: strava.env.STRAVA_CLIENT_ID,
    client_secret: strava.env.STRAVA_CLIENT_SECRET,
  };
});
afterEach(() => strava.close());

const post = (url, form) =>
  fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ ...keys, ...form }),
  });
const token = form => post(`${strava.env.STRAVA_OAUTH_URL}/token`, form);

function consent(terms?) {
  const query = new URLSearchParams({
    client_id: keys.client_id,
    response_type: 'code',
    redirect_uri: 'http://127.0.0.1/back',
    scope: 'activity:read_all',
  });
  return strava.consent(
    `${strava.env.STRAVA_OAUTH_URL}/authorize?${query}`,
    terms,
  );
}

async function connect() {
  const code = new URL(
    (await consent()).headers.get('location'),
  ).searchParams.get('code');
  const grant = await (
    await token({ grant_type: 'authorization_code', code })
  ).json();
  const headers = { authorization: `Bearer ${grant.access_token}` };
  const list = (query = '') =>
    fetch(`${strava.env.STRAVA_API_URL}/athlete/activities?${query}`, {
      headers,
    });
  return { ...grant, code, list };
}

test('a code works once, and a rotated refresh token dies at once', async () => {
  const { code, refresh_token, list } = await connect();
  expect((await token({ grant_type: 'authorization_code', code })).status).toBe(
    400,
  );
  now += 6 * HOUR;
  expect((await list()).status).toBe(401);
  const refresh = () => token({ grant_type: 'refresh_token', refresh_token });
  expect([(await refresh()).status, (await refresh()).status]).toEqual([
    200, 400,
  ]);
});

test('the old way to disconnect ends access too', async () => {
  const { access_token, list } = await connect();
  await post(`${strava.env.STRAVA_OAUTH_URL}/deauthorize`, { access_token });
  expect((await list()).status).toBe(401);
});

test('a full app turns the next athlete away with a page', async () => {
  strava.conditions.athleteCapacity = 1;
  await connect();
  const reply = await consent({ athlete: strava.athlete(7002) });
  expect([reply.status, await reply.text()]).toEqual([
    403,
    expect.stringContaining('connected athletes'),
  ]);
});

test('pages hold 30 or at most 200, oldest first only with "after" alone', async () => {
  fillHistory(strava.athlete(), now);
  const { list } = await connect();
  const shape = async query => {
    const rows = await (await list(query)).json();
    return [
      rows.length,
      rows[0].start_date > rows.at(-1).start_date ? 'newest' : 'oldest',
    ];
  };
  expect(await shape('')).toEqual([30, 'newest']);
  expect(await shape('after=1&per_page=999')).toEqual([200, 'oldest']);
  expect(await shape(`after=1&before=${now / 1000}`)).toEqual([30, 'newest']);
  expect((await list(`after=${now}`)).status).toBe(400);
});

test("refused calls use up the day's reads, and the short count restarts on the quarter-hour", async () => {
  strava.conditions.readLimits = [1, 1000];
  const { list } = await connect();
  expect([(await list()).status, (await list()).status]).toEqual([200, 429]);
  now = Date.UTC(2026, 6, 4, 10, 15);
  const reply = await list();
  expect([reply.status, reply.headers.get('x-readratelimit-usage')]).toEqual([
    200,
    '1,3',
  ]);
});

test('an event that is late or refused is tried three times in all', async () => {
  let attempts = 0;
  const receiver = express()
    .get('/', (request, response) =>
      response.json({ 'hub.challenge': request.query['hub.challenge'] }),
    )
    .post(
      '/',
      (_request, response) => ++attempts > 1 && response.sendStatus(500),
    )
    .listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  await post(`${strava.env.STRAVA_API_URL}/push_subscriptions`, {
    callback_url: `http://127.0.0.1:${receiver.address().port}/`,
    verify_token: 'token',
  });
  const statuses = await strava.sendEvent({
    object_type: 'activity',
    object_id: 1,
    aspect_type: 'create',
    owner_id: 7001,
  });
  receiver.close().closeAllConnections();
  expect(statuses).toEqual([0, 500, 500]);
});
