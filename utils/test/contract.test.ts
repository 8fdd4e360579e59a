import { healthSchema, sessionSchema } from '@eqt/core/api/accounts';
import { questListSchema } from '@eqt/core/api/quests';
import { withCourse } from '@eqt/core/catalogue/courses';
import { changesSchema } from '@eqt/core/api/sync';
import { DAY_MS } from '@eqt/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import { clientFor, PASSWORD } from '../../server/test/support/client';
import {
  RIDE_500_KM_IN_8_DAYS,
  RUN_100_KM,
  runAt,
} from '../../server/test/support/fixtures';
import { startTestServer, testClock } from '../../server/test/support/server';
import { createMemoryServer } from '../src/memoryServer';

const clock = testClock('2026-06-01T12:00:00Z');
const real = await startTestServer({ clock });
afterAll(() => real.close());
const memory = createMemoryServer(clock.now);

const SERVERS = {
  real: (method, address, body, token) =>
    clientFor(() => real.url, token)[method.toLowerCase()](address, body),
  'in-memory': (method, address, body, token) => {
    const { pathname: path, searchParams } = new URL(address, 'http://memory');
    return memory.handle({
      method,
      path,
      query: Object.fromEntries(searchParams),
      body,
      token,
    });
  },
};

describe.each(Object.entries(SERVERS))('the %s server', (_name, call) => {
  const newId = () => crypto.randomUUID();
  const daysAgo = days => clock.at(-days * DAY_MS);

  async function signUp(email = `${newId()}@example.com`) {
    const { token } = sessionSchema.parse(
      (
        await call('POST', '/auth/email', {
          mode: 'signUp',
          email,
          password: PASSWORD,
        })
      ).body,
    );
    const send = (method, path, body?) => call(method, path, body, token);
    const pull = async (cursor?) =>
      changesSchema.parse(
        (await send('GET', cursor ? `/sync?cursor=${cursor}` : '/sync')).body,
      );
    const join = (quest, days, id = newId()) =>
      send('PUT', `/enrollments/${id}`, {
        questId: quest.id,
        startedAt: daysAgo(days),
      });
    const save = (days, fields?, id = newId()) =>
      send('PUT', `/activities/${id}`, runAt(daysAgo(days), fields));
    return { send, pull, join, save };
  }

  test('signs in whatever the case of the address, and refuses a wrong password or a second sign-up', async () => {
    await signUp('ada@example.com');
    const enter = (mode, password) =>
      call('POST', '/auth/email', {
        mode,
        email: ' ADA@example.com ',
        password,
      });
    expect((await enter('signIn', PASSWORD)).status).toBe(200);
    expect((await enter('signIn', 'something else')).status).toBe(401);
    expect((await enter('signUp', PASSWORD)).status).toBe(409);
  });

  test('starts empty, gives the catalogue, and needs a living token', async () => {
    const { send, pull } = await signUp();
    expect(await pull()).toMatchObject({
      activities: [],
      enrollments: [],
      badges: [],
      more: false,
      profile: { onboarded: false },
    });
    expect(
      questListSchema.parse((await send('GET', '/quests')).body).quests,
    ).toContainEqual(withCourse(RUN_100_KM));
    expect(
      (await send('PATCH', '/profile', { displayName: ' Ada ' })).body,
    ).toMatchObject({ displayName: 'Ada', onboarded: true });
    expect(healthSchema.parse((await call('GET', '/health')).body).now).toBe(
      clock.at(),
    );
    await send('POST', '/auth/sign-out');
    expect((await send('GET', '/sync')).status).toBe(401);
  });

  test('counts a repeated upload and a twin once, and pulls only what changed', async () => {
    const { pull, join, save } = await signUp();
    await join(RUN_100_KM, 10);
    const { id } = (await save(5)).body;
    await save(5, {}, id);
    const { cursor, enrollments } = await pull();
    expect(enrollments).toMatchObject([{ progress: 10_000 }]);

    await save(5, { distanceM: 9900 });
    expect(await pull(cursor)).toMatchObject({
      activities: expect.arrayContaining([
        expect.objectContaining({ distanceM: 9900, duplicateOf: id }),
        expect.objectContaining({
          id,
          twins: expect.objectContaining({ copies: 1 }),
        }),
      ]),
      badges: [],
    });
  });

  test('awards one badge, which outlasts a deletion', async () => {
    const { send, pull, join, save } = await signUp();
    await join(RUN_100_KM, 10);
    const { id, endedAt } = (
      await save(5, { distanceM: 100_000, minutes: 700 })
    ).body;
    await send('DELETE', `/activities/${id}`);
    expect(await pull()).toMatchObject({
      enrollments: [{ state: 'completed' }],
      badges: [{ earnedAt: endedAt }],
    });
  });

  test('lets a delete beat an edit and a stale upload', async () => {
    const { send, pull, save } = await signUp();
    const { id } = (await save(5)).body;
    await send('DELETE', `/activities/${id}`);
    expect(
      (await send('PATCH', `/activities/${id}`, { title: 'Back?' })).status,
    ).toBe(200);
    await save(5, {}, id);
    expect((await pull()).activities).toMatchObject([
      { id, deletedAt: clock.at() },
    ]);
  });

  test('fails an overdue quest, refuses a second join, and abandons', async () => {
    const { send, join } = await signUp();
    expect((await join(RIDE_500_KM_IN_8_DAYS, 9)).body.state).toBe('failed');
    const { id } = (await join(RUN_100_KM, 1)).body;
    expect((await join(RUN_100_KM, 1)).body.error.code).toBe('already_joined');
    expect((await send('POST', `/enrollments/${id}/abandon`)).body.state).toBe(
      'abandoned',
    );
  });

  test('refuses bad input by its field, and changes nothing', async () => {
    const { pull, save } = await signUp();
    expect(await save(1, { distanceM: -1 })).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining('distanceM') } },
    });
    expect((await save(-2)).status).toBe(400);
    expect((await pull()).activities).toEqual([]);
  });
});
