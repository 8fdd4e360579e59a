import { randomUUID } from 'node:crypto';
import { coursesIn } from '@eqt/core/goals/course';
import { DAY_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { afterAll, expect, test, vi } from 'vitest';
import { getQuest } from '~/lib/data/enrollments';
import { perform } from '~/lib/data/perform';
import { listWriteRefs } from '~/lib/data/writes';
import { HILL_RACE } from '../../core/test/goals/gpx';
import { ok } from '../../server/test/support/client';
import { joinQuest, record, shownOn, startSite } from './simulation/household';

vi.useFakeTimers({ toFake: ['Date'] });

const site = await startSite();
afterAll(site.close);

const wait = ms => vi.setSystemTime(Date.now() + ms);
const inDays = days => toInstant(Date.now() + days * DAY_MS);

async function replan(phone, id, dates) {
  await phone.run(perform, { type: 'editEnrollment', id, ...dates }, 'Quest');
  wait(MINUTE_MS);
}

async function expectOnBoth({ a, b }, enrollments) {
  for (const phone of [a, b]) {
    expect(await shownOn(phone)).toMatchObject({ enrollments });
    expect(await phone.run(listWriteRefs)).toEqual([]);
  }
}

test('the later start stands, beside a date from another phone, and counts afresh', async () => {
  const home = await site.household();
  const { a, b, syncAll } = home;
  await record(a, 20, 30);
  await record(a, 3, 10);
  const id = await joinQuest(a, 5);
  await syncAll();
  const [finishBy, startedAt] = [inDays(30), inDays(-25)];
  await replan(a, id, { startedAt: inDays(-1), finishBy });
  await replan(b, id, { startedAt });
  await syncAll(b, a);
  await expectOnBoth(home, [{ startedAt, finishBy, progress: 40_000 }]);

  wait(29 * DAY_MS);
  await syncAll();
  wait(2 * DAY_MS);
  await syncAll();
  await expectOnBoth(home, [{ state: 'active' }]);
});

test('a finish stands against a start that was moved offline', async () => {
  const home = await site.household();
  const { a, b, syncAll } = home;
  const id = await joinQuest(a, 5);
  await syncAll();
  await replan(a, id, { startedAt: inDays(0) });
  await record(b, 3, 100);
  await syncAll(b, a);
  await expectOnBoth(home, [{ state: 'completed' }]);
});

test('a direct call is refused a start that would earn a badge twice, or move a finish', async () => {
  const { a, api, syncAll } = await site.household();
  const first = await joinQuest(a, 10);
  await record(a, 8, 100);
  const id = await joinQuest(a, 2);
  await syncAll();
  const codeOf = async (target, body) =>
    (await api.patch(`/enrollments/${target}`, body)).body.error.code;
  expect(await codeOf(id, { startedAt: inDays(-9) })).toBe(
    'start_before_last_finish',
  );
  expect(await codeOf(id, { startedAt: inDays(3) })).toBe('start_in_future');
  expect(await codeOf(id, { finishBy: inDays(-3) })).toBe(
    'finish_before_start',
  );
  expect(await codeOf(first, { startedAt: inDays(-11) })).toBe('quest_over');

  const goal = {
    title: 'Year',
    sport: 'run',
    targetM: 3e6,
    finishBy: inDays(99),
  };
  const path = `/goals/${randomUUID()}`;
  const saved = await ok(api.put(path, goal));
  expect(await ok(api.put(path, goal))).toEqual(saved);
  expect((await api.put(path, { ...goal, targetM: 4e6 })).status).toBe(409);
});

test('an own race and new dates outlast a restore and a stale phone', async () => {
  const home = await site.household();
  const { a, b, syncAll } = home;
  await record(a, 4, 10);
  const id = await joinQuest(a, 6);
  await syncAll();
  const backup = await site.backUp();

  const [startedAt, finishBy, raceId] = [inDays(-2), inDays(40), randomUUID()];
  const [{ course }] = coursesIn(HILL_RACE, '');
  await replan(a, id, { startedAt, finishBy });
  const race = {
    title: 'Hill',
    sport: 'run',
    targetM: 30_000,
    course,
    finishBy,
  };
  await a.run(
    perform,
    { type: 'saveGoal', id: raceId, ...race, startedAt: inDays(-5) },
    'Hill',
  );
  await a.sync();
  await site.restore(backup);
  await syncAll(a, b);

  await expectOnBoth(home, [
    { id, startedAt, finishBy, progress: 0 },
    { id: raceId, finishBy, progress: 10_000, checkpoints: { length: 4 } },
  ]);
  expect(await b.run(getQuest, raceId)).toEqual(await a.run(getQuest, raceId));
  expect((await b.run(getQuest, raceId)).routeProfile.climbM).toBe(
    course.climbM,
  );
});
