import { randomUUID } from 'node:crypto';
import { contract } from '@eqt/core/api/contract/index';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { DAY_MS, HOUR_MS } from '@eqt/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { commitChange } from '../src/lib/changes/apply';
import { athletes } from '../src/lib/db/schema/athletes';
import { enrollments } from '../src/lib/db/schema/enrollments';
import { ok } from './support/client';
import {
  join,
  PULL_UPS_1000,
  RIDE_500_KM_IN_8_DAYS,
  RUN_100_KM,
  runAt,
  save,
} from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { clock } = server;
afterAll(() => server.close());

test('Checks 4 and 12: a 10 km run moves a quest by 10 km, and deleting it moves it back', async () => {
  const ann = await server.signUp();
  await join(ann, RUN_100_KM, clock.at(-DAY_MS));
  const { id } = await save(ann, runAt(clock.at(-2 * HOUR_MS)));
  expect((await ann.pull()).enrollments).toMatchObject([
    { progress: 10_000, state: 'active' },
  ]);

  await ok(ann.delete(`/activities/${id}`));
  expect((await ann.pull()).enrollments).toMatchObject([{ progress: 0 }]);
});

test('Check 5: the set that reaches 1,000 pull-ups earns the badge', async () => {
  const ann = await server.signUp();
  await join(ann, PULL_UPS_1000, clock.at(-DAY_MS));
  const log = (reps, hoursAgo) =>
    save(
      ann,
      runAt(clock.at(-hoursAgo * HOUR_MS), {
        sport: 'strength',
        source: 'manual',
        distanceM: 0,
        sets: [{ exercise: 'Pull-ups', reps }],
      }),
    );
  await log(990, 5);
  expect((await ann.pull()).badges).toEqual([]);
  const last = await log(10, 2);
  expect((await ann.pull()).badges).toMatchObject([
    { designId: PULL_UPS_1000.id, earnedAt: last.endedAt },
  ]);
});

test('a backdated join counts earlier work, and the completion outlasts a deletion and a restart', async () => {
  const ann = await server.signUp();
  const long = await save(
    ann,
    runAt(clock.at(-40 * DAY_MS), { distanceM: 60_000 }),
  );
  await save(ann, runAt(clock.at(-3 * DAY_MS), { distanceM: 40_000 }));
  expect(await join(ann, RUN_100_KM, clock.at(-50 * DAY_MS))).toMatchObject({
    state: 'completed',
  });

  await ok(ann.delete(`/activities/${long.id}`));
  await server.restart();
  const changes = await ann.pull();
  expect(changes.enrollments).toMatchObject([
    { state: 'completed', progress: 100_000 },
  ]);
  expect(changes.badges).toHaveLength(1);
});

test('racing writes award exactly one badge, and lose no kilometre', async () => {
  const ann = await server.signUp();
  await join(ann, RUN_100_KM, clock.at(-30 * DAY_MS));
  await join(ann, RIDE_500_KM_IN_8_DAYS, clock.at(-7 * DAY_MS));
  const writes = Array.from({ length: 15 }, (_, index) => [
    [runAt(clock.at(-(index + 10) * DAY_MS)), randomUUID()],
    [
      runAt(clock.at(-(index + 1) * 3 * HOUR_MS), { sport: 'ride' }),
      randomUUID(),
    ],
  ]).flat();
  await Promise.all(
    [...writes, ...writes].map(([body, id]) => save(ann, body, id)),
  );

  const changes = await ann.pull();
  expect(changes.activities).toHaveLength(30);
  expect(changes.badges).toHaveLength(1);
  expect(changes.enrollments.find(each => each.sport === 'ride').progress).toBe(
    150_000,
  );
});

test('a run that is saved while a backdated quest is being counted counts too', async () => {
  const ann = await server.signUp();
  await save(ann, runAt(clock.at(-300 * DAY_MS), { distanceM: 60_000 }));
  const { services } = server;
  const overtaken = {
    ...services,
    async transaction(work) {
      await save(ann, runAt(clock.at(-200 * DAY_MS), { distanceM: 45_000 }));
      return services.transaction(work);
    },
  };
  await commitChange(overtaken, ann.id, {
    type: 'joinQuest',
    id: randomUUID(),
    questId: RUN_100_KM.id,
    startedAt: clock.at(-400 * DAY_MS),
  });
  const { enrollments, badges } = await ann.pull();
  expect(enrollments).toMatchObject([
    { progress: 105_000, state: 'completed' },
  ]);
  expect(badges).toHaveLength(1);
});

test('the replies that go unchecked are just what their schemas describe', async () => {
  const ann = await server.signUp();
  await save(ann, runAt(clock.at(-3 * DAY_MS), { distanceM: 101_000 }));
  const [id, startedAt] = [randomUUID(), clock.at(-DAY_MS)];
  const own = { title: 'Mine', sport: 'run', startedAt };
  const waypoints = [
    { lat: 46, lon: 7 },
    { lat: 47, lon: 7 },
  ];
  const calls = {
    joinQuest: () =>
      ann.put(`/enrollments/${id}`, { questId: RUN_100_KM.id, startedAt }),
    editEnrollment: () =>
      ann.patch(`/enrollments/${id}`, { startedAt: clock.at(-9 * DAY_MS) }),
    saveGoal: () =>
      ann.put(`/goals/${randomUUID()}`, {
        ...own,
        targetM: 50_000,
        finishBy: clock.at(DAY_MS),
      }),
    saveExpedition: () =>
      ann.put(`/expeditions/${randomUUID()}`, { ...own, waypoints }),
    getQuests: () => ann.get('/quests'),
  };
  for (const [name, call] of Object.entries(calls)) {
    const reply = await ok(call());
    expect(contract[name].output.parse(reply), name).toEqual(reply);
  }
});

test('joining can be repeated, but not twice at once under two ids', async () => {
  const ann = await server.signUp();
  const body = { questId: RUN_100_KM.id, startedAt: clock.at() };
  const replies = await Promise.all(
    [1, 2, 3].map(() => ann.put(`/enrollments/${randomUUID()}`, body)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409]);

  const joined = replies.find(reply => reply.status === 200).body;
  expect(await ok(ann.put(`/enrollments/${joined.id}`, body))).toEqual(joined);
  const unknown = await ann.put(`/enrollments/${randomUUID()}`, {
    ...body,
    questId: randomUUID(),
  });
  expect(unknown.status).toBe(404);
});

test('work done after abandoning never counts', async () => {
  const ann = await server.signUp();
  const { id, questId, startedAt } = await join(
    ann,
    RUN_100_KM,
    clock.at(-DAY_MS),
  );
  await ok(ann.post(`/enrollments/${id}/abandon`));
  await ok(ann.post(`/enrollments/${id}/abandon`));
  await ok(ann.put(`/enrollments/${id}`, { questId, startedAt }));
  await save(ann, runAt(clock.at(), { distanceM: 100_000 }));
  expect(await ann.pull()).toMatchObject({
    enrollments: [{ state: 'abandoned', progress: 0 }],
    badges: [],
  });
});

test('the time limit is enforced with the app closed, and work that syncs late still completes', async () => {
  const ann = await server.signUp();
  const { id, startedAt } = await join(ann, RIDE_500_KM_IN_8_DAYS, clock.at());
  clock.advance(8 * DAY_MS);
  await server.services.jobs.runSweeps();
  const [stored] = await server.services.db
    .select()
    .from(enrollments)
    .where(eq(enrollments.id, id));
  expect(stored.state).toBe('failed');

  await save(
    ann,
    runAt(startedAt, { sport: 'ride', distanceM: 500_000, minutes: 1200 }),
  );
  expect(await ann.pull()).toMatchObject({
    enrollments: [{ state: 'completed' }],
    badges: [{ sourceId: id }],
  });
});

test('a pull sees a missed deadline at once', async () => {
  const ann = await server.signUp();
  await join(ann, RIDE_500_KM_IN_8_DAYS, clock.at());
  clock.advance(8 * DAY_MS - 1);
  const { cursor, enrollments } = await ann.pull();
  expect(enrollments).toMatchObject([{ state: 'active' }]);
  clock.advance(1);
  expect((await ann.pull(cursor)).enrollments).toMatchObject([
    { state: 'failed' },
  ]);
});

test('an abandoned quest follows the work from before it closed', async () => {
  const ann = await server.signUp();
  const { id } = await join(ann, RUN_100_KM, clock.at(-9 * DAY_MS));
  await save(ann, runAt(clock.at(-8 * DAY_MS)));
  const long = await save(
    ann,
    runAt(clock.at(-7 * DAY_MS), { distanceM: 20_000 }),
  );
  await save(ann, runAt(clock.at(-5 * DAY_MS), { distanceM: 15_000 }));
  const abandonedAt = clock.at(-6 * DAY_MS);
  expect(
    await ok(ann.post(`/enrollments/${id}/abandon`, { abandonedAt })),
  ).toMatchObject({ progress: 30_000 });
  await ok(ann.delete(`/activities/${long.id}`));
  expect((await ann.pull()).enrollments).toMatchObject([
    { state: 'abandoned', progress: 10_000 },
  ]);
});

test('a finish keeps its record, and is given back only when the activities fall short', async () => {
  const ann = await server.signUp();
  const { id } = await join(ann, RUN_100_KM, clock.at(-9 * DAY_MS));
  const run = (days, distanceM) =>
    save(ann, runAt(clock.at(-days * DAY_MS), { distanceM }));
  await run(5, 85_000);
  const last = await run(4, 18_000);
  const { enrollments, badges } = await ann.pull();
  const older = await run(8, 30_000);
  await ok(ann.patch(`/activities/${last.id}`, { distanceM: 8000 }));
  expect(await ann.pull()).toMatchObject({ enrollments, badges });
  const reopen = () => ann.post(`/enrollments/${id}/reopen`);
  expect((await reopen()).body.error.code).toBe('finish_holds');

  await ok(ann.delete(`/activities/${older.id}`));
  expect(await ok(reopen())).toMatchObject({
    state: 'active',
    progress: 93_000,
  });
  expect((await ann.pull()).badges).toMatchObject([{ deletedAt: clock.at() }]);
  const { endedAt } = await run(1, 7000);
  expect((await ann.pull()).badges).toMatchObject([
    { id, deletedAt: null, earnedAt: endedAt },
  ]);
});

test('a clock that is a day ahead for a moment fails nothing for good', async () => {
  const ann = await server.signUp();
  await join(ann, RIDE_500_KM_IN_8_DAYS, clock.at(-7.5 * DAY_MS));
  await ok(
    ann.put(`/attempts/${randomUUID()}`, {
      templateId: challengeTemplates[0].id,
      startAt: clock.at(),
    }),
  );
  clock.advance(DAY_MS);
  await server.services.jobs.runSweeps();
  const { cursor, enrollments } = await ann.pull();
  expect(enrollments).toMatchObject([{ state: 'failed' }]);
  clock.advance(-DAY_MS);
  expect(await ann.pull(cursor)).toMatchObject({
    enrollments: [{ state: 'active' }],
    attempts: [{ state: 'live' }],
  });
});

test('sums that were stored under other rules are counted again', async () => {
  const ann = await server.signUp();
  const { id } = await join(ann, RUN_100_KM, clock.at(-90 * DAY_MS));
  await save(ann, runAt(clock.at(-80 * DAY_MS)));
  const { db } = server.services;
  const spoil = () =>
    db
      .update(enrollments)
      .set({ progress: 1, tally: { rulesVersion: 0, periods: { 1: 1e6 } } })
      .where(eq(enrollments.id, id));
  await spoil();
  await save(ann, runAt(clock.at(-DAY_MS)));
  expect((await ann.pull()).enrollments).toMatchObject([{ progress: 20_000 }]);

  await spoil();
  await db
    .update(athletes)
    .set({ rulesVersion: 0 })
    .where(eq(athletes.id, ann.id));
  expect((await ann.pull()).enrollments).toMatchObject([{ progress: 20_000 }]);
});

test('a join that is backdated by years finishes with the activity that crossed the line', async () => {
  const ann = await server.signUp();
  const run = (days, km, minutes = 60) =>
    save(
      ann,
      runAt(clock.at(-days * DAY_MS), { distanceM: km * 1000, minutes }),
    );
  await run(1400, 30);
  await run(1136.5, 30, 24 * 60);
  const { endedAt } = await run(700, 40);
  await run(3, 50);
  expect(await join(ann, RUN_100_KM, clock.at(-1500 * DAY_MS))).toMatchObject({
    progress: 100_000,
    completedAt: endedAt,
  });
});
