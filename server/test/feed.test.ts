import { DAY_MS, HOUR_MS } from '@eqt/core/time';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { activities } from '../src/lib/db/schema/activities';
import { FEED_PAGE, readFeed } from '../src/lib/friends/feed';
import { ok } from './support/client';
import { join, RUN_100_KM, runAt, save } from './support/fixtures';
import { ask, befriend } from './support/friends';
import { startTestServer } from './support/server';

let server, ann, bea, friendshipId;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  [ann, bea] = await Promise.all([server.signUp('Ann'), server.signUp('Bea')]);
  friendshipId = await befriend(ann, bea);
});

const daysAgo = days => server.clock.at(-days * DAY_MS);
const titlesFor = async athlete =>
  (await ok(athlete.get('/feed'))).entries.map(({ title }) => title);

it('shows a friend’s title, totals and badge, and no more', async () => {
  const { id: badgeId } = await join(ann, RUN_100_KM, daysAgo(2));
  const run = await save(
    ann,
    runAt(daysAgo(1), {
      distanceM: 100_000,
      minutes: 720,
      polyline: '_p~iF~ps|U_ulLnnqC',
    }),
  );
  const athlete = { id: ann.id, displayName: 'Ann', tag: ann.profile.tag };
  expect(await ok(bea.get('/feed'))).toEqual({
    cursor: null,
    entries: [
      {
        type: 'badge',
        id: badgeId,
        athlete,
        title: RUN_100_KM.title,
        sourceType: 'quest',
        designId: RUN_100_KM.id,
        earnedAt: run.endedAt,
      },
      {
        type: 'activity',
        id: run.id,
        athlete,
        title: 'Morning run',
        sport: 'run',
        startedAt: run.startedAt,
        movingSec: 43_200,
        distanceM: 100_000,
        elevGainM: 50,
        reps: 0,
        volumeKg: 0,
      },
    ],
  });
  expect(await titlesFor(ann)).toEqual([]);
});

it('totals a strength session', async () => {
  const sets = [
    { exercise: 'squat', reps: 5, loadKg: 100 },
    { exercise: 'pull-up', reps: 10 },
  ];
  await save(
    bea,
    runAt(daysAgo(1), {
      sport: 'strength',
      source: 'manual',
      distanceM: 0,
      elevGainM: 0,
      sets,
    }),
  );
  expect((await ok(ann.get('/feed'))).entries).toMatchObject([
    { reps: 15, volumeKg: 500 },
  ]);
});

it('leaves out duplicates, deletions and all that came from Strava', async () => {
  await save(ann, runAt(daysAgo(1), { title: 'Counts' }));
  await save(
    ann,
    runAt(daysAgo(1), { title: 'Second phone', distanceM: 9000 }),
  );
  await ok(
    ann.delete(`/activities/${(await save(ann, runAt(daysAgo(2)))).id}`),
  );
  for (const [days, origin] of [
    [3, 'api'],
    [4, 'archive'],
  ]) {
    const { id } = await save(ann, runAt(daysAgo(days), { title: origin }));
    await server.services.db
      .update(activities)
      .set({ source: 'strava', origin })
      .where(eq(activities.id, id));
  }
  expect(await titlesFor(bea)).toEqual(['Counts']);
});

it('shows nothing of a pending, declined or ended friendship', async () => {
  await save(ann, runAt(daysAgo(1)));
  const cat = await server.signUp('Cat');
  const id = await ask(cat, ann);
  expect(await titlesFor(cat)).toEqual([]);
  await ok(ann.put(`/friendships/${id}`, { state: 'declined' }));
  expect(await titlesFor(cat)).toEqual([]);
  expect(await titlesFor(bea)).toHaveLength(1);
  await ok(ann.delete(`/friendships/${friendshipId}`));
  expect(await titlesFor(bea)).toEqual([]);
});

it('pages through equal times and new arrivals, with each entry once and in order', async () => {
  const cat = await server.signUp('Cat');
  await befriend(bea, cat);
  const expected = [(await join(ann, RUN_100_KM, daysAgo(99))).id];
  for (let index = 0; index < FEED_PAGE + 5; index++) {
    const start = daysAgo(1 + Math.floor(index / 7));
    for (const friend of [ann, cat])
      expected.push(
        (await save(friend, runAt(start, { source: 'manual' }))).id,
      );
  }

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(bea.get(`/feed?cursor=${cursor}`));
    expect(page.entries.length).toBeLessThanOrEqual(FEED_PAGE);
    seen.push(...page.entries);
    cursor = page.cursor;
    await save(ann, runAt(server.clock.at(-2 * HOUR_MS), { source: 'manual' }));
  }
  expect(seen.map(({ id }) => id).sort()).toEqual(expected.sort());
  const times = seen.map(entry => entry.startedAt ?? entry.earnedAt);
  expect(times).toEqual([...times].sort().reverse());
});

it.each(['x', '2026-01-01T00:00:00Z_x', '_'])(
  'refuses the cursor %s',
  async cursor => {
    expect((await bea.get(`/feed?cursor=${cursor}`)).body.error.code).toBe(
      'invalid_cursor',
    );
  },
);

it('reads a few pages’ worth of rows, however long a friend’s history is', async () => {
  const { db, transaction } = server.services;
  const { id } = await save(ann, runAt(daysAgo(1)));
  await db.execute(sql`
    insert into activities (id, user_id, sport, source, status, title, started_at, ended_at,
      hidden_start, moving_sec, distance_m, elev_gain_m, pauses, sets)
    select gen_random_uuid(), user_id, sport, source, status, title, started_at - day * interval '1 day', ended_at,
      hidden_start, moving_sec, distance_m, elev_gain_m, pauses, sets
    from activities original, generate_series(1, 5000) day
    where original.id = ${id}`);
  await db.execute(sql`analyze`);

  await transaction(async tx => {
    const rowsRead = async () => {
      const { rows } = await tx.execute(sql`
        select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'activities'`);
      return Number(rows[0].count);
    };
    const before = await rowsRead();
    expect((await readFeed(tx, bea.id)).entries).toHaveLength(FEED_PAGE);
    const read = (await rowsRead()) - before;
    expect(read).toBeGreaterThanOrEqual(FEED_PAGE);
    expect(read).toBeLessThan(4 * FEED_PAGE);
  });
});
