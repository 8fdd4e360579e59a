import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { newAthlete } from '../src/lib/accounts/profile';
import { athletes } from '../src/lib/db/schema/athletes';
import { friendships } from '../src/lib/db/schema/friendships';
import { notificationPrefs } from '../src/lib/db/schema/notificationPrefs';
import { outbox } from '../src/lib/db/schema/outbox';
import { ok } from './support/client';
import { runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer({ env: { STORAGE_LIMIT_MB: '1' } });
const { clock } = server;
afterAll(() => server.close());

const put = (athlete, days, fields) =>
  athlete.put(
    `/activities/${randomUUID()}`,
    runAt(clock.at(-days * DAY_MS), fields),
  );

test('a body full of empty entries is refused by its list, without reading them all', async () => {
  const ann = await server.signUp();
  const empty = count => Array(count).fill({});
  expect(await put(ann, 1, { sets: empty(650_000) })).toMatchObject({
    status: 400,
    body: { error: { message: 'sets: must have at most 500 entries' } },
  });
  const detail = { kmSplits: empty(20_000), mileSplits: empty(20_000) };
  expect((await put(ann, 1, { detail })).status).toBe(400);
});

test('an account stops growing at its storage limit, and can still be edited and made smaller', async () => {
  const ann = await server.signUp();
  const polyline = '_ibE'.repeat(100_000);
  const first = await ok(put(ann, 1, { polyline }));
  await ok(put(ann, 2, { polyline }));
  expect((await put(ann, 3, { polyline })).body.error.code).toBe(
    'storage_full',
  );
  await ok(ann.patch(`/activities/${first.id}`, { title: 'Renamed' }));
  await ok(ann.delete(`/activities/${first.id}`));
  expect((await put(ann, 3, { polyline })).status).toBe(200);
});

test('an athlete is on at most 100 quests at once', async () => {
  const ann = await server.signUp();
  const waypoints = [
    { lat: 60, lon: 5 },
    { lat: 61, lon: 5 },
  ];
  const draw = () =>
    ann.put(`/expeditions/${randomUUID()}`, {
      title: 'Line',
      sport: 'run',
      waypoints,
    });
  for (let count = 0; count < 100; count++) await ok(draw());
  expect((await draw()).body.error.code).toBe('too_many_quests');
  expect((await ann.pull()).quests).toHaveLength(100);
});

test('an athlete with many friends tells each of them once, after the save', async () => {
  const ann = await server.signUp('Ann');
  const { db, jobs } = server.services;
  const friends = Array.from({ length: 60 }, () => newAthlete(clock.now()));
  await db.insert(athletes).values(friends);
  await db.insert(friendships).values(
    friends.map(({ id }) => ({
      ...{ id, requesterId: ann.id, addresseeId: id, state: 'accepted' },
    })),
  );
  const toggles = {
    friends: true,
    milestones: false,
    reminders: false,
    windows: false,
  };
  await db
    .insert(notificationPrefs)
    .values(friends.map(({ id }) => ({ userId: id, ...toggles })));

  await save(ann, runAt(clock.at(-DAY_MS)));
  await jobs.runSweeps();
  await jobs.runSweeps();
  const told = await db.select().from(outbox);
  expect(told.map(({ userId }) => userId).sort()).toEqual(
    friends.map(({ id }) => id).sort(),
  );
});
