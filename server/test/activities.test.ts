import { randomUUID } from 'node:crypto';
import { newActivity } from '@eqt/core/activities/create';
import { activityInputSchema } from '@eqt/core/api/activities';
import { DAY_MS, HOUR_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { removeActivities, takeInActivities } from '../src/lib/changes/imports';
import { takeTurn } from '../src/lib/turns';
import { ok } from './support/client';
import { join, RUN_100_KM, runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { clock } = server;
afterAll(() => server.close());

const ROUTE = '_p~iF~ps|U_ulLnnqC';
const run = (fields = {}) => runAt(clock.at(-5 * HOUR_MS), fields);
const progressOf = async athlete =>
  (await athlete.pull()).enrollments[0].progress;

async function onQuest() {
  const athlete = await server.signUp();
  await join(athlete, RUN_100_KM, clock.at(-60 * DAY_MS));
  return athlete;
}

const importRows = (athlete, ...bodies) =>
  takeTurn(server.services, athlete.id, (tx, turn) =>
    takeInActivities(
      tx,
      turn,
      bodies.map(({ origin = 'api', ...body }) => ({
        ...newActivity({
          ...turn,
          id: randomUUID(),
          input: activityInputSchema.parse({ ...body, source: 'strava' }),
        }),
        origin,
      })),
    ),
  );

test.each([
  [{ distanceM: -1 }, 'distanceM: must not be negative'],
  [{ distanceM: '10' }, 'distanceM: expected number'],
  [{ title: undefined }, 'title: is missing'],
  [{ title: 'a\0b' }, 'title: holds an invalid character'],
  [
    { endedAt: clock.at(-6 * HOUR_MS) },
    'endedAt: must not be before the start',
  ],
  [{ startedAt: '2026-02-30T10:00:00Z' }, 'startedAt: must be an ISO time'],
  [runAt(clock.at(DAY_MS + 1)), 'starts more than a day from now'],
  [{ endedAt: '2062-01-01T00:00:00Z' }, 'ends more than a week from now'],
  [
    runAt(clock.at(-HOUR_MS), { source: 'manual', minutes: 30 * 60 }),
    'ends more than a day from now',
  ],
  [{ status: 'recording' }, 'status: must be finished'],
  [
    { sets: [{ exercise: 'squat', reps: 1.5 }] },
    'sets[0].reps: must be a whole number',
  ],
])(
  'bad input is refused by name and changes nothing: %j',
  async (fields, message) => {
    const ann = await onQuest();
    const { cursor } = await ann.pull();
    const { status, body } = await ann.put(
      `/activities/${randomUUID()}`,
      run(fields),
    );
    expect(status).toBe(400);
    expect(body.error.message).toContain(message);
    expect((await ann.pull(cursor)).cursor).toBe(cursor);
  },
);

test('the extremes that the schema allows are stored as they are', async () => {
  const ann = await onQuest();
  const title = `'); drop table activities; -- "🏃" \\ <b>`;
  const saved = await save(
    ann,
    run({
      title,
      source: 'file',
      startedAt: '1970-01-01T00:00:00.000Z',
      endedAt: '9998-12-31T00:00:00.000Z',
      distanceM: 1e-300,
      polyline: '\\?',
    }),
  );
  expect((await ann.pull()).activities).toEqual([saved]);
  expect(saved.title).toBe(title);
});

test('a repeated save changes nothing, and does not undo a later edit', async () => {
  const ann = await onQuest();
  const { id } = await save(ann, run());
  await ok(
    ann.patch(`/activities/${id}`, { title: 'Hill repeats', sport: 'ride' }),
  );
  const { cursor } = await ann.pull();
  expect(await save(ann, run(), id)).toMatchObject({
    title: 'Hill repeats',
    sport: 'ride',
  });
  expect((await ann.pull(cursor)).cursor).toBe(cursor);
  expect(await progressOf(ann)).toBe(0);
});

test('a save with new figures replaces the old ones, wherever it moves in time', async () => {
  const ann = await onQuest();
  const { id } = await save(ann, run());
  await save(
    ann,
    runAt(clock.at(-45 * DAY_MS), { distanceM: 7000, title: 'Older' }),
    id,
  );
  expect(await ann.pull()).toMatchObject({
    activities: [{ title: 'Older' }],
    enrollments: [{ progress: 7000 }],
  });
});

test('a delete beats an edit, and keeps no route', async () => {
  const ann = await onQuest();
  const { id } = await save(ann, run({ polyline: ROUTE }));
  const tombstone = await ok(ann.delete(`/activities/${id}`));
  expect(tombstone).toMatchObject({ deletedAt: clock.at(), polyline: null });

  expect(await save(ann, run({ polyline: ROUTE }), id)).toEqual(tombstone);
  expect(await ok(ann.patch(`/activities/${id}`, { title: 'Back' }))).toEqual(
    tombstone,
  );
  expect(await ok(ann.delete(`/activities/${id}`))).toEqual(tombstone);
  expect((await ann.post(`/activities/${id}/restore`)).status).toBe(409);
  expect(await ann.pull()).toMatchObject({
    activities: [tombstone],
    enrollments: [{ progress: 0 }],
  });
});

test('a delete that overtakes its upload keeps the activity away', async () => {
  const ann = await onQuest();
  const id = randomUUID();
  expect(
    (await ann.patch(`/activities/${id}`, { title: 'Early' })).status,
  ).toBe(404);
  await ok(ann.delete(`/activities/${id}`));
  expect((await save(ann, run(), id)).deletedAt).not.toBeNull();
  expect(await progressOf(ann)).toBe(0);
});

test('a deletion takes its duplicates, but for the one to keep', async () => {
  const ann = await onQuest();
  const [best, kept, third] = [
    await save(ann, run({ distanceM: 12_000 })),
    await save(ann, run()),
    await save(ann, run({ distanceM: 11_000 })),
  ];
  expect([kept.duplicateOf, third.duplicateOf]).toEqual([best.id, best.id]);

  await ok(ann.delete(`/activities/${best.id}?keep=${kept.id}`));
  const left = (await ann.pull()).activities.filter(each => !each.deletedAt);
  expect(left).toMatchObject([{ id: kept.id, duplicateOf: null }]);
  expect(await progressOf(ann)).toBe(10_000);
});

test('the newest ruling on a duplicate wins', async () => {
  const ann = await onQuest();
  const [longer, shorter] = [
    await save(ann, run({ distanceM: 12_000 })),
    await save(ann, run()),
  ];
  for (const [{ id }, choice, progress] of [
    [shorter, 'instead', 10_000],
    [longer, 'instead', 12_000],
    [shorter, 'both', 22_000],
    [shorter, null, 12_000],
  ]) {
    await ok(ann.patch(`/activities/${id}`, { choice }));
    expect(await progressOf(ann)).toBe(progress);
  }
});

test('an activity of several days is found by one that starts on its last day', async () => {
  const ann = await server.signUp();
  const long = await save(
    ann,
    runAt(clock.at(-9 * DAY_MS), { minutes: 9 * 24 * 60 }),
  );
  expect((await save(ann, run({ distanceM: 500 }))).duplicateOf).toBe(long.id);
});

test('an import tells new rows from known and covered ones, within one page too', async () => {
  const ann = await onQuest();
  const recording = await save(ann, run());
  const earlier = runAt(clock.at(-50 * DAY_MS), { externalId: '1' });
  const { rows, progress } = await importRows(
    ann,
    earlier,
    earlier,
    run({ externalId: '2' }),
  );
  expect(rows.map(row => [row.isNew, row.activity.duplicateOf])).toEqual([
    [true, null],
    [false, null],
    [true, recording.id],
  ]);
  expect(progress).toMatchObject([
    { before: { progress: 10_000 }, after: { progress: 20_000 } },
  ]);
});

test('a known import takes corrections, but keeps an edited title and an archive’s track', async () => {
  const ann = await onQuest();
  const { rows } = await importRows(ann, run({ externalId: '1' }));
  await ok(ann.patch(`/activities/${rows[0].activity.id}`, { title: 'Mine' }));
  const detail = {
    segmentStarts: [],
    bridgeEnds: [],
    kmSplits: [],
    mileSplits: [],
    heights: [[0, 5]],
    noGpsSec: 0,
    bridgedM: 0,
  };
  await importRows(
    ann,
    run({ externalId: '1', origin: 'archive', polyline: ROUTE, detail }),
  );
  await importRows(
    ann,
    run({ externalId: '1', title: 'Theirs', distanceM: 9000, polyline: '??' }),
  );
  expect((await ann.pull()).activities).toMatchObject([
    {
      title: 'Mine',
      distanceM: 9000,
      polyline: ROUTE,
      detail,
      origin: 'archive',
    },
  ]);
});

test('a deleted import stays deleted until it is restored; a removed one can be imported again', async () => {
  const ann = await onQuest();
  const body = run({ externalId: '1', polyline: ROUTE });
  const { id } = (await importRows(ann, body)).rows[0].activity;
  await ok(ann.delete(`/activities/${id}`));
  expect((await importRows(ann, body)).rows).toMatchObject([
    { isNew: false, activity: { deletedAt: clock.at() } },
  ]);
  expect(await ok(ann.post(`/activities/${id}/restore`))).toMatchObject({
    deletedAt: null,
    polyline: ROUTE,
  });

  await takeTurn(server.services, ann.id, (tx, turn) =>
    removeActivities(tx, turn, [id]),
  );
  expect(await progressOf(ann)).toBe(0);
  expect((await importRows(ann, body)).rows[0].isNew).toBe(true);
  expect(await progressOf(ann)).toBe(10_000);
});

test('a body that is not sent as JSON is refused for that', async () => {
  const reply = await fetch(`${server.url}/auth/email`, {
    method: 'POST',
    body: '{"mode":"signIn"}',
  });
  expect(reply.status).toBe(415);
  expect((await reply.json()).error.message).toContain('Content-Type');
});
