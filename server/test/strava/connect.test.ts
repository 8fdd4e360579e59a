import { expect, test } from 'vitest';
import { answerIn, approve } from '../../../utils/src/strava/drive';
import { stravaLinks } from '../../src/lib/db/schema/strava';
import { ok } from '../support/client';
import { join, RUN_100_KM, runAt, save } from '../support/fixtures';
import { startTestServer } from '../support/server';
import { ALL_TIME, DAY, HOUR, useStrava } from './support';

const world = useStrava();
const { clock, athlete, hoursAgo } = world;

const calls = path =>
  world.strava.requests.filter(line => line.includes(path)).length;

async function approval(ann, body?, consent = {}) {
  const { url } = await ok(ann.post('/strava/connect', body));
  return approve(url, world.strava, { athlete: ann.onStrava, ...consent });
}

test('the callback passes its query on to the browser app or the phone', async () => {
  const ann = await athlete(null);
  expect(await approval(ann)).toMatch(
    /^\/app\/strava-return\?state=.+&code=.+&scope=read/,
  );
  expect(await approval(ann, { returnTo: 'phone' })).toMatch(
    /^endurancequest:\/\/strava-return\?state=/,
  );
  expect(await approval(ann, {}, { answer: 'refuse' })).toMatch(
    /error=access_denied$/,
  );
  expect(await ann.stravaLink()).toBeNull();
});

test('a state works once, for a day, and only for the athlete who asked for it', async () => {
  const [ann, bob] = [await athlete(null), await athlete(null)];
  const answer = answerIn(await approval(ann));
  const refusal = {
    status: 400,
    body: { error: { code: 'strava_state_invalid' } },
  };
  expect(await bob.post('/strava/link', answer)).toMatchObject(refusal);
  expect(await ok(ann.post('/strava/link', answer))).toMatchObject({
    athleteId: ann.onStrava.id,
    reconnect: null,
  });
  expect(await ann.post('/strava/link', answer)).toMatchObject(refusal);

  const late = answerIn(await approval(bob));
  clock.advance(DAY + 1);
  expect(await bob.post('/strava/link', late)).toMatchObject(refusal);
  expect(await bob.stravaLink()).toBeNull();
});

test('a code that Strava refuses is a 400, not a sign-out', async () => {
  const ann = await athlete(null);
  const reply = await ann.post('/strava/link', {
    ...answerIn(await approval(ann)),
    code: 'stale',
  });
  expect([reply.status, reply.body.error.code]).toEqual([
    400,
    'strava_code_invalid',
  ]);
});

test('tokens are in no table, log or reply as they are', async () => {
  const ann = await athlete();
  world.strava.interrupt(/activities/, 'drop');
  const { id } = await ann.runImport();
  const seen = JSON.stringify([
    await world.server.services.db.select().from(stravaLinks),
    world.server.logs,
    await ann.pull(),
    await ok(ann.post(`/imports/${id}/cancel`)),
  ]);
  const [{ accessToken, refreshToken }] = ann.onStrava.grants;
  for (const secret of [
    accessToken,
    refreshToken,
    world.strava.env.STRAVA_CLIENT_SECRET,
  ]) {
    expect(seen).not.toContain(secret);
  }
});

test('S13: two imports that race on an expired token refresh it once', async () => {
  const ann = await athlete();
  ann.uploadMany(3);
  clock.advance(7 * HOUR);
  world.strava.requests.length = 0;
  world.strava.interrupt(
    /token/,
    () => new Promise(resolve => setTimeout(resolve, 300)),
  );
  const reports = await Promise.all([ann.runImport(), ann.runImport()]);
  expect(reports.map(report => report.state)).toEqual(['done', 'done']);
  expect(calls('/oauth/token')).toBe(1);
  expect((await ann.stravaLink()).reconnect).toBeNull();
});

test('a token that expires between two pages, or early, is refreshed', async () => {
  const ann = await athlete();
  ann.uploadMany(450);
  world.strava.interruptListing(2, () => clock.advance(7 * HOUR));
  expect(await ann.runImport(ALL_TIME)).toMatchObject({
    state: 'done',
    imported: 450,
  });
});

test('an outage at the token address asks nobody to reconnect', async () => {
  const ann = await athlete();
  clock.advance(7 * HOUR);
  world.strava.interrupt(/token/, 597);
  const { id, state } = await ann.runImport();
  expect([state, (await ann.stravaLink()).reconnect]).toEqual([
    'waiting',
    null,
  ]);
  clock.advance(2000);
  await world.idle();
  expect((await ann.report(id)).state).toBe('done');
});

test('access withdrawn on Strava asks to reconnect, which mends it', async () => {
  const ann = await athlete();
  ann.uploadMany(1);
  ann.onStrava.withdrawAccess();
  expect(await ann.runImport()).toMatchObject({
    state: 'failed',
    error: { code: 'strava_reconnect' },
  });
  expect((await ann.stravaLink()).reconnect).toBe('revoked');
  await ann.link();
  await world.idle();
  expect(await ann.totalKm()).toBe(10);
});

test('S14: an unticked activity box asks to reconnect at once, naming the box', async () => {
  const ann = await athlete({ activities: false, private: false });
  expect((await ann.stravaLink()).reconnect).toBe('scope');
  const { status, body } = await ann.post('/imports', {
    ...ALL_TIME,
    to: clock.at(),
  });
  expect([status, body.error.code]).toEqual([409, 'strava_reconnect']);
  expect(body.error.message).toContain('View data about your activities');
});

test('a scope that the app claimed but Strava did not grant is found out, with no refresh', async () => {
  const ann = await athlete(null);
  const answer = answerIn(
    await approval(ann, {}, { activities: false, private: false }),
  );
  await ok(
    ann.post('/strava/link', { ...answer, scope: 'read,activity:read_all' }),
  );
  expect((await ann.runImport()).state).toBe('failed');
  expect([(await ann.stravaLink()).reconnect, calls('/oauth/token')]).toEqual([
    'scope',
    1,
  ]);
});

test('S15: an inactive app makes import unavailable, and the link stays', async () => {
  const ann = await athlete();
  world.strava.conditions.inactive = true;
  expect(await ann.runImport()).toMatchObject({
    state: 'failed',
    error: { code: 'strava_unavailable' },
  });
  expect(await ann.stravaLink()).toMatchObject({ reconnect: null });
});

test('S10: disconnecting revokes, and importing again adds no activity and no badge', async () => {
  const ann = await athlete();
  await join(ann, RUN_100_KM, clock.at(-10 * DAY));
  [24, 48, 72].forEach(hours =>
    ann.onStrava.upload({ start: hoursAgo(hours), distance: 40_000 }),
  );
  await ann.runImport();
  await ok(ann.post('/strava/disconnect'));
  expect([ann.onStrava.grants, await ann.stravaLink()]).toEqual([[], null]);
  await ann.link();
  expect(await ann.runImport()).toMatchObject({ imported: 0, duplicates: 3 });
  expect(await ann.stored()).toHaveLength(3);
  expect((await ann.pull()).badges).toHaveLength(1);
});

test('disconnecting can take the imports back: twins then count, and all can be imported again', async () => {
  const ann = await athlete();
  await join(ann, RUN_100_KM, clock.at(-10 * DAY));
  await save(ann, runAt(hoursAgo(24), { minutes: 20, distanceM: 3000 }));
  ann.onStrava.upload({ start: hoursAgo(24) });
  const { id } = await ann.runImport();
  await ok(ann.post('/strava/disconnect', { removeImports: true }));
  expect((await ann.pull()).enrollments[0].progress).toBe(3000);
  expect((await ann.get(`/imports/${id}`)).status).toBe(404);
  await ann.link();
  expect(await ann.runImport()).toMatchObject({ imported: 1 });
  expect(await ann.totalKm()).toBe(10);
});

test('a page that arrives after disconnecting is not stored', async () => {
  const ann = await athlete();
  ann.uploadMany(2);
  world.strava.interrupt(/revoke/, 'outage');
  world.strava.interrupt(/activities/, () => ann.post('/strava/disconnect'));
  expect(await ann.runImport()).toMatchObject({
    state: 'done',
    cancelled: true,
  });
  // The revocation that met an outage is repeated by a job.
  await expect.poll(() => ann.onStrava.grants, { timeout: 30_000 }).toEqual([]);
  expect(await ann.stored()).toEqual([]);
});

test('deleting the account revokes its token', async () => {
  const ann = await athlete();
  await ann.runImport();
  await ok(ann.delete('/account'));
  expect(ann.onStrava.grants).toEqual([]);
});

test('a server with no keys says so, and calls nobody', async () => {
  const server = await startTestServer({
    env: {
      ...world.strava.env,
      STRAVA_CLIENT_ID: '',
      STRAVA_CLIENT_SECRET: '',
    },
  });
  const ann = await server.signUp();
  const replies = [
    await ann.post('/strava/connect'),
    await ann.post('/strava/link', { code: 'a', state: 'b', scope: 'read' }),
    await ann.post('/imports', { ...ALL_TIME, to: clock.at() }),
  ];
  await ok(ann.post('/strava/look-back'));
  await server.close();
  expect(replies.map(({ body }) => body.error.code)).toEqual(
    Array(3).fill('strava_not_configured'),
  );
  expect(world.strava.requests).toEqual([]);
});
