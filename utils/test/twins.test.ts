import { settleAll } from '@eqt/core/duplicates/settle';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@eqt/core/time';
import { activities } from '@eqt/server/lib/db/schema/activities';
import { athletes } from '@eqt/server/lib/db/schema/athletes';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { changeActivity, storeActivity } from '~/lib/data/activityWrites';
import { A, along } from '../../core/test/duplicates/routes';
import {
  join,
  RUN_100_KM,
  runAt,
  save,
} from '../../server/test/support/fixtures';
import { athleteStories, score } from '../src/outings/score';
import { record, shownOn, startSite } from './simulation/household';

const site = await startSite();
afterAll(() => site.close());

const start = Date.now() - DAY_MS;
const savedLate = runAt(start, {
  source: 'strava',
  minutes: 120,
  movingSec: 2700,
  distanceM: 10_000,
  polyline: along(A, 0, 10),
});
const startedLate = runAt(start + 12 * MINUTE_MS, {
  minutes: 36,
  distanceM: 8000,
  polyline: along(A, 2, 10),
});

const countedM = rows =>
  rows.reduce((sum, row) => sum + (row.duplicateOf ? 0 : row.distanceM), 0);
const verdicts = rows =>
  Object.fromEntries(
    rows.map(({ id, duplicateOf, twins }) => [id, { duplicateOf, twins }]),
  );

test('H1: a phone that is offline comes to the verdict that the server then gives', async () => {
  const { a, b, api, syncAll } = await site.household();
  await save(api, savedLate);
  await syncAll();
  await a.run(storeActivity, crypto.randomUUID(), startedLate);
  const offline = (await shownOn(a)).activities;
  expect(countedM(offline)).toBe(10_000);
  await syncAll();
  expect(verdicts((await api.pull()).activities)).toEqual(verdicts(offline));
  expect(verdicts((await shownOn(b)).activities)).toEqual(verdicts(offline));
});

test('"same outing as" reaches the other phone, and ends when its twin is deleted', async () => {
  const { a, b, api, syncAll } = await site.household();
  const [longer, shorter] = [await record(a, 2, 12), await record(a, 1.5, 11)];
  await a.run(changeActivity, shorter, { sameAs: longer });
  await syncAll();
  expect(countedM((await shownOn(b)).activities)).toBe(12_000);
  await api.delete(`/activities/${longer}?keep=${shorter}`);
  await syncAll();
  expect(countedM((await shownOn(b)).activities)).toBe(11_000);
});

test('an activity of another week, or itself, is refused as the same outing', async () => {
  const { api } = await site.household();
  const own = await save(api, runAt(start));
  const far = await save(api, runAt(start - 50 * HOUR_MS - DAY_MS));
  for (const sameAs of [far.id, own.id]) {
    const { status, body } = await api.patch(`/activities/${own.id}`, {
      sameAs,
    });
    expect([status, body.error.code]).toEqual([400, 'not_one_outing']);
  }
});

test('the server settles again what earlier rules stored, and keeps choices', async () => {
  const { api } = await site.household();
  await join(api, RUN_100_KM, new Date(start - 9 * DAY_MS).toISOString());
  await save(api, savedLate);
  await save(api, startedLate);
  await save(api, runAt(start - 5 * DAY_MS, { distanceM: 5000 }));
  const beside = await save(
    api,
    runAt(start - 5 * DAY_MS, { distanceM: 4000 }),
  );
  await api.patch(`/activities/${beside.id}`, { choice: 'both' });
  const { db } = site.server.services;
  await db
    .update(activities)
    .set({ duplicateOf: null, twins: null })
    .where(eq(activities.userId, api.id));
  await db
    .update(athletes)
    .set({ rulesVersion: 1 })
    .where(eq(athletes.id, api.id));

  const { activities: rows, enrollments } = await api.pull();
  expect([countedM(rows), enrollments[0].progress]).toEqual([19_000, 19_000]);
});

test('generated outings count right, but for a few', async () => {
  const rule = rows => settleAll(rows, async () => rows);
  const seeds = [1, 2, 3, 4, 5, 6];
  const results = (
    await Promise.all(seeds.map(seed => score(athleteStories(seed, 100), rule)))
  ).flat();
  const wrong = results.filter(each => !each.isRight && !each.isSpecCase);
  expect(wrong.length).toBeLessThanOrEqual(3);
  expect(wrong.filter(each => !each.isAsked)).toEqual([]);
});
