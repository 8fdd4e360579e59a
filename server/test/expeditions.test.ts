import { randomUUID } from 'node:crypto';
import { stopsOf } from '@eqt/core/quests/stops';
import { HOUR_MS } from '@eqt/core/time';
import { trailOf } from '@eqt/core/trail/trail';
import { afterAll, expect, test } from 'vitest';
import { ok } from './support/client';
import { join, RUN_100_KM, runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
afterAll(() => server.close());

const overTheDateLine = {
  title: 'Taveuni crossing',
  sport: 'run',
  waypoints: [
    { lat: 0, lon: 179.8 },
    { lat: 0, lon: -179.8 },
  ],
};
const draw = (athlete, fields = {}, id = randomUUID()) =>
  athlete.put(`/expeditions/${id}`, { ...overTheDateLine, ...fields });

test('one call makes the quest and its enrolment, once, and counts the runs since', async () => {
  const ann = await server.signUp();
  await save(ann, runAt(server.clock.at(-2 * HOUR_MS), { distanceM: 5000 }));
  const id = randomUUID();
  const fields = { startedAt: server.clock.at(-3 * HOUR_MS) };
  await Promise.all([ok(draw(ann, fields, id)), ok(draw(ann, fields, id))]);

  expect(await ann.pull()).toMatchObject({
    quests: [{ id, ownerId: ann.id, target: 44_478 }],
    enrollments: [{ questId: id, progress: 5000, state: 'active' }],
  });
});

test.each([
  [{ waypoints: [{ lat: 0, lon: 0 }] }, /at least 2 waypoints/],
  [{ waypoints: Array(201).fill({ lat: 0, lon: 0 }) }, /at most 200 waypoints/],
  [
    {
      waypoints: [
        { lat: 0, lon: 0 },
        { lat: 0.008, lon: 0 },
      ],
    },
    /at least 1 km/,
  ],
  [
    { waypoints: [0, 100, -160].map(lon => ({ lat: 0, lon })) },
    /at most 20,000 km/,
  ],
  [
    {
      waypoints: [
        { lat: 91, lon: 0 },
        { lat: 0, lon: 0 },
      ],
    },
    /lat/,
  ],
  [{ title: ' ' }, /title/],
  [{ sport: 'strength' }, /sport/],
])('a bad expedition is refused with its cause, %#', async (fields, cause) => {
  const ann = await server.signUp();
  const { status, body } = await draw(ann, fields);
  expect([status, body.error.message]).toEqual([
    400,
    expect.stringMatching(cause),
  ]);
  expect((await ann.pull()).quests).toEqual([]);
});

test('an id that is taken changes nothing', async () => {
  const [ann, bo] = [await server.signUp(), await server.signUp()];
  const { quest } = await ok(draw(ann));
  const replies = [
    await draw(bo, {}, quest.id),
    await draw(ann, { title: 'Other' }, quest.id),
    await draw(ann, {}, RUN_100_KM.id),
  ];
  expect(replies.map(reply => reply.status)).toEqual([403, 409, 409]);
  expect((await ann.pull()).quests).toEqual([quest]);
});

test('named waypoints become checkpoints, and with none between the ends the milestones are quarters', async () => {
  const ann = await server.signUp();
  const at = (lon, name?) => ({ lat: 0, lon, name });
  const waypoints = [
    at(0),
    at(0.1, 'Ford'),
    at(0.1, 'Ford'),
    at(0.2),
    at(0.3, 'Hut'),
  ];
  const { quest } = await ok(draw(ann, { waypoints }));
  expect(quest.checkpoints.map(({ name, km }) => [name, km])).toEqual([
    ['Start', 0],
    ['Ford', 11.119],
    ['Hut', quest.target / 1000],
  ]);
  const direct = (
    await ok(draw(ann, { waypoints: [at(0, 'Ford'), at(0.3, 'Hut')] }))
  ).quest;
  expect(stopsOf(direct).map(({ name }) => name)).toEqual([
    '25%',
    '50%',
    '75%',
    'Hut',
  ]);
  expect(trailOf(direct).places.map(({ amount }) => amount)).toEqual([
    0,
    direct.target,
  ]);
});

test('a new name reaches the tries and badges, and removal ends only the open try', async () => {
  const ann = await server.signUp();
  const startedAt = server.clock.at(-9 * HOUR_MS);
  const { quest } = await ok(draw(ann, { startedAt }));
  await save(
    ann,
    runAt(server.clock.at(-8 * HOUR_MS), { distanceM: 50_000, minutes: 300 }),
  );
  await join(ann, quest, server.clock.at(-HOUR_MS));
  await ok(ann.patch(`/quests/${quest.id}`, { title: 'Fiji', removed: true }));
  await ok(draw(ann, { startedAt }, quest.id));

  const { quests, enrollments, badges } = await ann.pull();
  expect(quests).toMatchObject([{ title: 'Fiji', removed: true }]);
  expect(
    enrollments.map(({ title, state }) => `${title} ${state}`).sort(),
  ).toEqual(['Fiji abandoned', 'Fiji completed']);
  expect(badges).toMatchObject([{ title: 'Fiji', deletedAt: null }]);
  expect(
    (await ann.patch(`/quests/${RUN_100_KM.id}`, { title: 'Mine' })).status,
  ).toBe(404);
});

test('places come with their credit, to signed-in athletes', async () => {
  const ann = await server.signUp();
  expect(await ok(ann.get('/places?q=tromso'))).toMatchObject({
    places: [
      {
        name: 'Tromsø',
        lat: expect.closeTo(69.65, 1),
        lon: expect.closeTo(18.96, 1),
      },
    ],
    attribution: expect.stringContaining('GeoNames'),
  });
  expect((await ann.get(`/places?q=${'a'.repeat(101)}`)).status).toBe(400);
  expect((await server.get('/places?q=tromso')).status).toBe(401);
});
