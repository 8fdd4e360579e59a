import { randomUUID } from 'node:crypto';
import { newActivity } from '@eqt/core/activities/create';
import { activityInputSchema } from '@eqt/core/api/activities';
import { DAY_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { takeInActivities } from '../src/lib/changes/imports';
import { takeTurn } from '../src/lib/turns';
import { ok } from './support/client';
import { join, RUN_100_KM, runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
afterAll(() => server.close());

const daysAgo = (days, fields = {}) =>
  runAt(server.clock.at(-days * DAY_MS), fields);
const takeIn = (tx, turn, bodies) =>
  takeInActivities(
    tx,
    turn,
    bodies.map(body =>
      newActivity({
        ...turn,
        id: randomUUID(),
        input: activityInputSchema.parse(body),
      }),
    ),
  );
const idsOf = ({ activities }) => activities.map(({ id }) => id);

test('a cursor gives only what changed, and only this athlete’s', async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const [first] = [await save(ann, daysAgo(1)), await save(ann, daysAgo(2))];
  const { cursor } = await ann.pull();
  await save(bob, daysAgo(1));
  expect(await ann.pull(cursor)).toMatchObject({
    activities: [],
    cursor,
    more: false,
  });

  await ok(ann.delete(`/activities/${first.id}`));
  expect((await ann.pull(cursor)).activities).toMatchObject([
    { id: first.id, deletedAt: server.clock.at() },
  ]);
  expect((await ann.get('/sync?cursor=nonsense')).status).toBe(400);
});

test('a long history comes in pages, and an edit between two pages is not missed', async () => {
  const ann = await server.signUp();
  await takeTurn(server.services, ann.id, (tx, turn) =>
    takeIn(
      tx,
      turn,
      Array.from({ length: 1100 }, (_, day) => daysAgo(day + 1)),
    ),
  );
  const first = await ok(ann.get('/sync'));
  expect(first.more).toBe(true);
  const second = await ok(ann.get(`/sync?cursor=${first.cursor}`));
  expect(second.activities).toHaveLength(500);

  await ok(
    ann.patch(`/activities/${first.activities[0].id}`, { title: 'Edited' }),
  );
  const rest = await ann.pull(first.cursor);
  expect(new Set([...idsOf(first), ...idsOf(rest)]).size).toBe(1100);
  expect(rest.activities.at(-1).title).toBe('Edited');
});

test('a new phone gets its quests, badges and newest activities first', async () => {
  const ann = await server.signUp();
  const days = Array.from({ length: 600 }, (_, day) => daysAgo(600 - day));
  await takeTurn(server.services, ann.id, (tx, turn) => takeIn(tx, turn, days));
  await join(ann, RUN_100_KM, days[0].startedAt);
  const first = await ok(ann.get('/sync'));
  expect(first).toMatchObject({
    more: true,
    enrollments: [{ state: 'completed' }],
    badges: [{}],
  });
  expect(first.activities[0].startedAt).toBe(days.at(-1).startedAt);
  const rest = await ann.pull(first.cursor);
  expect([...idsOf(first), ...idsOf(rest)]).toHaveLength(600);
  expect(rest.enrollments).toEqual([]);
});

test('a page is capped by its size as sent, however well its routes compress', async () => {
  const ann = await server.signUp();
  const { cursor } = await ann.pull();
  for (const day of [1, 2, 3])
    await save(ann, daysAgo(day, { polyline: '_ibE'.repeat(100_000) }));
  const page = await ok(ann.get(`/sync?cursor=${cursor}`));
  expect([page.activities.length, page.more]).toEqual([2, true]);
  expect((await ann.pull()).activities).toHaveLength(3);
});

test('the friend list is left out for a client that has it', async () => {
  const [ann, bob] = [await server.signUp('Ann'), await server.signUp('Bob')];
  const { friendsDigest } = await ok(ann.get('/sync'));
  const again = () => ok(ann.get(`/sync?friendsDigest=${friendsDigest}`));
  expect(await again()).not.toHaveProperty('friendships');
  await ok(bob.put(`/friendships/${randomUUID()}`, { addresseeId: ann.id }));
  expect((await again()).friendships).toHaveLength(1);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'the cursor misses nothing when transactions finish out of order',
  async () => {
    const [ann, bob] = [await server.signUp(), await server.signUp()];
    let release;
    const released = new Promise(resolve => (release = resolve));
    let slow;
    // This write draws the lowest revision, and then dawdles.
    await new Promise(written => {
      slow = takeTurn(server.services, ann.id, async (tx, turn) => {
        await takeIn(tx, turn, [daysAgo(1)]);
        written();
        await released;
      });
    });
    await save(bob, daysAgo(1));
    const quick = save(ann, daysAgo(2));
    await expect
      .poll(
        async () =>
          (
            await server.services.db.execute(
              `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
            )
          ).rows,
        { timeout: 30_000 },
      )
      .toHaveLength(1);

    const meanwhile = await ann.pull();
    release();
    await Promise.all([slow, quick]);
    expect([
      ...idsOf(meanwhile),
      ...idsOf(await ann.pull(meanwhile.cursor)),
    ]).toHaveLength(2);
  },
);

test('a phone that pulls all through a burst of writes ends with every one', async () => {
  const ann = await server.signUp();
  let writing = true;
  const saved = Promise.all(
    Array.from({ length: 60 }, (_, day) => save(ann, daysAgo(day + 1))),
  ).finally(() => (writing = false));
  const seen = [];
  for (let cursor = '', last = false; !last;) {
    last = !writing;
    const changes = await ann.pull(cursor);
    seen.push(...idsOf(changes));
    cursor = changes.cursor;
  }
  expect(seen.sort()).toEqual(idsOf({ activities: await saved }).sort());
});
