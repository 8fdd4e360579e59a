import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { ok } from './support/client';
import { RUN_100_KM, runAt, save } from './support/fixtures';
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
