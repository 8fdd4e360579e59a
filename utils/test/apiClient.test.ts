import { contract } from '@eqt/core/api/contract/index';
import { HOUR_MS } from '@eqt/core/time';
import axios from 'axios';
import { afterAll, expect, test } from 'vitest';
import { createSend } from '~/lib/api/send';
import { createApi, toCall } from '~/lib/api/typed';
import '~/lib/i18n';
import { PASSWORD } from '../../server/test/support/client';
import { runAt } from '../../server/test/support/fixtures';
import { startTestServer } from '../../server/test/support/server';

const server = await startTestServer();
afterAll(() => server.close());
const http = axios.create({ baseURL: server.url, proxy: false });

/** The client of an app whose server answers with this. */
const answering = data =>
  createApi(createSend(axios.create({ adapter: async () => ({ data }) })));

test('no two calls share a route', () => {
  const routes = Object.values(contract).map(({ route }) => route);
  expect(new Set(routes).size).toBe(routes.length);
});

test('input reaches the server by path, body and query', async () => {
  const { token } = await createApi(createSend(http))('enterByEmail', {
    mode: 'signUp',
    email: 'ada@example.com',
    password: PASSWORD,
  });
  const api = createApi(createSend(http, token));
  const run = runAt(server.clock.at(-2 * HOUR_MS));
  const [id, keep] = [crypto.randomUUID(), crypto.randomUUID()];
  await api('saveActivity', { ...run, id });
  await api('saveActivity', { ...run, id: keep, distanceM: 9900 });
  await api('deleteActivity', { id, keep });
  const { activities } = await api('getChanges', {});
  expect(activities.filter(({ deletedAt }) => !deletedAt)).toMatchObject([
    { id: keep, distanceM: 9900, duplicateOf: null },
  ]);

  await api('signOut');
  await expect(api('getImports')).rejects.toMatchObject({ status: 401 });
});

test('an id from a link stays one piece of the path', () => {
  expect(toCall('cancelImport', { id: '../account?$&' }).path).toBe(
    '/imports/..%2Faccount%3F%24%26/cancel',
  );
});

test('a feed skips the rows that this app can’t read, and keeps its cursor', async () => {
  const run = {
    type: 'activity',
    id: crypto.randomUUID(),
    athlete: { id: crypto.randomUUID(), displayName: 'Bea', tag: '4F2A' },
    title: 'Hills',
    sport: 'run',
    startedAt: server.clock.at(),
    movingSec: 3600,
    distanceM: 10_000,
    elevGainM: 0,
    reps: 0,
    volumeKg: 0,
  };
  const entries = [{ ...run, sport: 'swim' }, run, { type: 'kudos' }, null];
  expect(await answering({ entries, cursor: 'older' })('getFeed', {})).toEqual({
    entries: [run],
    cursor: 'older',
  });
  await expect(
    answering({ entries: 'none', cursor: null })('getFeed', {}),
  ).rejects.toMatchObject({ code: 'unreadable_reply' });
});

test('an athlete who does a sport that this app lacks can still sign in', async () => {
  const { profile } = await (await server.signUp()).pull();
  const api = answering({
    token: 'token',
    profile: { ...profile, sports: ['swim', 'run'] },
  });
  expect((await api('enterByEmail', {})).profile.sports).toEqual(['run']);
});
