import { randomUUID } from 'node:crypto';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { afterAll, expect, test, vi } from 'vitest';
import { beginAttempt, markLoop } from '~/lib/challenges/attemptWrites';
import { changeActivity, deleteActivity } from '~/lib/data/activityWrites';
import { getEnrollment } from '~/lib/data/enrollments';
import { abandonEnrollment } from '~/lib/data/enrollmentWrites';
import { changeProfile } from '~/lib/data/profileWrites';
import { getSingle } from '~/lib/data/records';
import { listParked, listWriteRefs } from '~/lib/data/writes';
import { changeQuest, storeExpedition } from '~/lib/data/questWrites';
import { ok } from '../../server/test/support/client';
import { runAt, save } from '../../server/test/support/fixtures';
import { joinQuest, record, shownOn, startSite } from './simulation/household';

vi.useFakeTimers({ toFake: ['Date'] });

const site = await startSite();
afterAll(site.close);

const wait = ms => vi.setSystemTime(Date.now() + ms);

async function expectEverywhere({ a, b }, expected) {
  for (const phone of [a, b]) {
    expect(await shownOn(phone)).toMatchObject(expected);
    expect(await phone.run(listWriteRefs)).toEqual([]);
  }
}

test('edits of different fields on two phones all stand, and the later edit of one field wins', async () => {
  const home = await site.household();
  const { a, b, syncAll } = home;
  const id = await record(a, 1, 20);
  await syncAll();
  await a.run(changeActivity, id, { title: 'Earlier', distanceM: 12_000 });
  wait(MINUTE_MS);
  await b.run(changeActivity, id, { title: 'Commute', sport: 'ride' });
  await syncAll(b, a);
  await expectEverywhere(home, {
    activities: [{ title: 'Commute', sport: 'ride', distanceM: 12_000 }],
  });
});

test('a name that was set offline does not replace a later one', async () => {
  const { a, b, syncAll } = await site.household();
  await a.run(changeProfile, { displayName: 'Earlier', units: 'mi' });
  wait(MINUTE_MS);
  await b.run(changeProfile, { displayName: 'Later' });
  await syncAll(b, a);
  for (const phone of [a, b])
    expect(await phone.run(getSingle, 'profile')).toMatchObject({
      displayName: 'Later',
      units: 'mi',
    });
});

test.each([true, false])(
  'a quest joined on two phones is one quest with one badge (finished before they meet: %s)',
  async finishedApart => {
    const home = await site.household();
    const { a, b, syncAll } = home;
    const id = await joinQuest(a, 5);
    await a.sync();
    const alias = await joinQuest(b, 6);
    if (!finishedApart) await syncAll();
    await record(b, 5.5, 60);
    await record(b, 1, 45);
    await syncAll();
    await expectEverywhere(home, {
      enrollments: [{ id, state: 'completed' }],
      badges: [{ id }],
    });
    expect(await b.run(getEnrollment, alias)).toMatchObject({ id });
  },
);

test('a finish made offline stands against a later abandoning', async () => {
  const home = await site.household();
  const { a, b, syncAll } = home;
  const id = await joinQuest(a, 5);
  await syncAll();
  await record(b, 1, 100);
  const { badges } = await shownOn(b);
  wait(HOUR_MS);
  await a.run(abandonEnrollment, await a.run(getEnrollment, id));
  await syncAll(a, b);
  expect(badges).toHaveLength(1);
  await expectEverywhere(home, {
    enrollments: [{ state: 'completed' }],
    badges,
  });
});

test('a run that the server refused for its date is kept, and goes up once it is re-dated', async () => {
  const home = await site.household();
  const { a, syncAll } = home;
  const id = await record(a, -3, 10);
  await a.run(changeActivity, id, { title: 'Wrong clock' });
  await syncAll();
  expect(await a.run(listParked)).toMatchObject([
    { refusal: expect.stringContaining('starts more than a day from now') },
  ]);
  const startedAt = toInstant(Date.now() - DAY_MS);
  await a.run(changeActivity, id, { startedAt });
  await syncAll();
  await expectEverywhere(home, {
    activities: [{ title: 'Wrong clock', startedAt }],
  });
});

test('after a restore the phones give back all that the backup lacks, and nothing older replaces something newer', async () => {
  const [lost, stale] = [await site.household(), await site.household()];

  await joinQuest(stale.a, 9);
  await stale.a.sync();
  await stale.a.run(abandonEnrollment, (await shownOn(stale.a)).enrollments[0]);
  const trimmed = await record(stale.a, -0.5, 120);
  await stale.syncAll();
  wait(DAY_MS);
  await stale.a.run(changeActivity, trimmed, { distanceM: 10_000 });
  await joinQuest(stale.a, 0.9);
  await stale.a.sync();

  const { a, api, syncAll } = lost;
  const gone = await record(a, 8, 7);
  await joinQuest(a, 9);
  await syncAll();
  const backup = await site.backUp();

  await a.run(deleteActivity, gone);
  const start = Date.now() - 2 * DAY_MS;
  await save(
    api,
    runAt(start, { source: 'file', externalId: 'f', polyline: '_ibE_ibE' }),
  );
  const twin = await record(a, 2, 9);
  const finisher = await record(a, 1, 95);
  await a.run(changeProfile, { displayName: 'Renamed' });
  await a.sync();
  const { duplicateOf, id: fileId } = (await shownOn(a)).activities.find(
    row => row.source === 'file',
  );
  expect(duplicateOf).toBe(twin);
  await a.run(changeActivity, fileId, { choice: 'both' });
  await a.run(deleteActivity, finisher);
  const attemptId = randomUUID();
  await a.run(beginAttempt, attemptId, {
    templateId: challengeTemplates.find(
      each => each.totalWindows === 6 && each.requireLoop,
    ).id,
    startAt: toInstant(Date.now()),
  });
  for (let loop = 0; loop < 6; loop++) {
    wait(50 * MINUTE_MS);
    await a.run(markLoop, attemptId);
    wait(10 * MINUTE_MS);
  }
  await a.sync();
  const held = await shownOn(a);
  expect(held.badges).toHaveLength(2);

  wait(3 * DAY_MS);
  await site.restore(backup);
  await lost.syncAll(lost.b, a);
  await expectEverywhere(lost, held);
  expect((await ok(api.get('/sync'))).profile.displayName).toBe('Renamed');

  await stale.syncAll(stale.b, stale.a);
  await expectEverywhere(stale, {
    activities: [{ distanceM: 10_000 }],
    enrollments: [
      { state: 'active', progress: 10_000 },
      { state: 'abandoned' },
    ],
    badges: [],
  });
});

test('an expedition renamed on one phone and removed on the other stays so after a restore', async () => {
  const home = await site.household();
  const { a, b, api, syncAll } = home;
  const quest = { id: randomUUID(), title: 'Equator' };
  const waypoints = [0, 1].map(lon => ({ lat: 0, lon }));
  await a.run(storeExpedition, quest.id, { ...quest, sport: 'run', waypoints });
  await syncAll();
  const backup = await site.backUp();

  await b.run(changeQuest, quest, { title: 'Earlier' });
  wait(MINUTE_MS);
  await a.run(changeQuest, quest, { title: 'Later' });
  await b.run(changeQuest, quest, { removed: true });
  await syncAll(a, b);
  await site.restore(backup);
  await syncAll(b, a);
  await expectEverywhere(home, {
    enrollments: [{ title: 'Later', state: 'abandoned' }],
  });
  expect((await ok(api.get('/sync'))).quests).toMatchObject([
    { title: 'Later', removed: true },
  ]);
});
