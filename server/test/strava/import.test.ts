import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { join, RUN_100_KM, runAt, save } from '../support/fixtures';
import { DAY, HOUR, useStrava } from './support';

const world = useStrava();
const { clock, athlete, hoursAgo } = world;

test('Check 9, S4: the same five rows twice, and twice at once, are stored once', async () => {
  const [ann, bob] = [await athlete(), await athlete()];
  ann.uploadMany(5);
  expect(await ann.runImport()).toMatchObject({
    state: 'done',
    imported: 5,
    duplicates: 0,
  });
  const { cursor } = await ann.pull();
  const again = await ann.runImport();
  expect(again).toMatchObject({
    imported: 0,
    duplicates: 5,
    unsupported: 0,
    unreadable: 0,
  });
  expect(
    (await ann.rows(again.id, 'duplicates')).map(row => row.match),
  ).toEqual(Array(5).fill('known'));
  expect((await ann.pull(cursor)).activities).toEqual([]);

  bob.uploadMany(5);
  const [one, other] = await Promise.all([bob.runImport(), bob.runImport()]);
  expect([
    one.imported + other.imported,
    one.duplicates + other.duplicates,
  ]).toEqual([5, 5]);
  expect(await bob.stored()).toHaveLength(5);
});

test('S1: overlap is judged by the true start, not the local one', async () => {
  const ann = await athlete();
  const phone = await save(ann, runAt(hoursAgo(4)));
  ann.onStrava.upload({ start: hoursAgo(4) + 20_000, utc_offset: 7200 });
  const { id, duplicates } = await ann.runImport();
  expect([duplicates, await ann.counting()]).toMatchObject([
    1,
    [{ id: phone.id }],
  ]);
  expect(await ann.rows(id, 'duplicates')).toMatchObject([
    { match: 'covered' },
  ]);
});

test('S2: "Count this one instead" lasts through the next import', async () => {
  const ann = await athlete();
  await save(ann, runAt(hoursAgo(8), { minutes: 121, distanceM: 20_000 }));
  ann.onStrava.upload({
    start: hoursAgo(8),
    elapsed_time: 4 * 3600,
    distance: 40_000,
  });
  const [row] = await ann.rows((await ann.runImport()).id, 'duplicates');
  expect(await ann.totalKm()).toBe(20);
  await ok(ann.patch(`/activities/${row.activityId}`, { choice: 'instead' }));
  await ann.runImport();
  expect(await ann.totalKm()).toBe(40);
});

test('S3: twins on either side of a page boundary are reported as one import and one duplicate', async () => {
  const ann = await athlete();
  ann.uploadMany(199);
  ann.onStrava.upload({ start: hoursAgo(500) + 4000, distance: 30_000 });
  ann.onStrava.upload({ start: hoursAgo(500), distance: 30_100 });
  const report = await ann.runImport();
  expect(report).toMatchObject({ imported: 200, duplicates: 1 });
  expect(await ann.rows(report.id, 'duplicates')).toMatchObject([
    { distanceM: 30_000, match: 'covered' },
  ]);
});

test('S9: a deleted import stays deleted until it is restored', async () => {
  const ann = await athlete();
  ann.uploadMany(1);
  await ann.runImport();
  const [{ id }] = await ann.stored();
  await ok(ann.delete(`/activities/${id}`));
  expect(
    await ann.rows((await ann.runImport()).id, 'duplicates'),
  ).toMatchObject([{ activityId: id, match: 'deleted' }]);
  expect(await ann.stored()).toEqual([]);
  await ok(ann.post(`/activities/${id}/restore`));
  await ann.runImport();
  expect(await ann.stored()).toMatchObject([{ id }]);
});

test('S16: a run of 48 days hides none of the runs within it', async () => {
  const ann = await athlete();
  ann.onStrava.upload({
    start: hoursAgo(50 * 24),
    elapsed_time: 4_208_365,
    moving_time: 3000,
  });
  for (let n = 0; n < 20; n++)
    ann.onStrava.upload({ start: hoursAgo(50 + n * 50) });
  expect((await ann.runImport({ from: clock.at(-60 * DAY) })).imported).toBe(
    21,
  );
});

test('a hidden start matches the recording of its local day', async () => {
  const ann = await athlete();
  const start = hoursAgo(38);
  await save(ann, runAt(start));
  ann.onStrava.upload({
    start,
    hideStart: true,
    utc_offset: 12 * 3600,
    distance: 10_200,
  });
  expect((await ann.runImport()).duplicates).toBe(1);
  expect((await ann.stored()).find(row => row.hiddenStart).startedAt).toMatch(
    /T12:00:01/,
  );
});

test('D1, D2: the rules hold whichever source arrives first', async () => {
  const [ann, bob] = [await athlete(), await athlete()];
  const eight = hoursAgo(26);
  ann.onStrava.upload({ start: eight, elapsed_time: 45 * 60, distance: 7000 });
  ann.onStrava.upload({
    start: eight + 50 * 60_000,
    elapsed_time: 310 * 60,
    distance: 50_000,
  });
  await save(ann, runAt(eight, { minutes: 120, distanceM: 20_000 }));
  expect([(await ann.runImport()).imported, await ann.totalKm()]).toEqual([
    2, 57,
  ]);

  bob.onStrava.upload({
    start: eight,
    elapsed_time: 9.5 * 3600,
    moving_time: 3600,
    distance: 24_000,
  });
  await bob.runImport();
  await save(bob, runAt(eight + 4 * HOUR));
  expect(await bob.totalKm()).toBe(34);
});

test("a report is paged, and is its athlete's alone", async () => {
  const [ann, bob] = [await athlete(), await athlete()];
  ann.uploadMany(60);
  const { id } = await ann.runImport();
  const first = await ok(ann.get(`/imports/${id}/rows?outcome=imported`));
  const second = await ok(
    ann.get(`/imports/${id}/rows?outcome=imported&after=${first.next}`),
  );
  expect(
    new Set([...first.rows, ...second.rows].map(row => row.activityId)).size,
  ).toBe(60);
  expect([first.rows.length, second.next]).toEqual([50, null]);
  const replies = [
    await bob.get(`/imports/${id}`),
    await bob.get(`/imports/${id}/rows?outcome=imported`),
    await bob.post(`/imports/${id}/cancel`),
  ];
  expect(replies.map(reply => reply.status)).toEqual([403, 403, 403]);
  expect((await ok(bob.get('/imports'))).imports).toEqual([]);
});

test('an import sends one summary, and no milestone', async () => {
  const ann = await athlete();
  await ok(ann.put('/push-token', { token: 'phone', platform: 'ios' }));
  await ok(ann.patch('/notification-prefs', { milestones: true }));
  await join(ann, RUN_100_KM, clock.at(-30 * DAY));
  ann.uploadMany(250);
  await ann.runImport();
  await ann.runImport();
  const { entries } = await ok(ann.get('/notifications?token=phone'));
  expect(entries.map(entry => entry.news)).toEqual([
    { type: 'importFinished', imported: 250 },
  ]);
});

test('the report tells "already here" from "recorded twice", and sums what came in', async () => {
  const ann = await athlete();
  const [, oldest] = ann.uploadMany(2);
  await ann.runImport();
  ann.onStrava.remove(oldest);
  // The longer copy of the last pair comes on the second page, and covers one that was counted.
  for (let n = 1; n <= 199; n++)
    ann.onStrava.upload({ start: hoursAgo(2 * n + 10) });
  ann.onStrava.upload({ start: hoursAgo(12) - 4000, distance: 9990 });
  const last = hoursAgo(2 * 198 + 10) - 4000;
  ann.onStrava.upload({
    start: last,
    distance: 10_100,
    total_elevation_gain: 100,
  });
  expect(await ann.runImport()).toMatchObject({
    imported: 199,
    duplicates: 3,
    known: 1,
    twice: 2,
    came: {
      distanceM: 1_990_100,
      elevGainM: 198 * 85 + 100,
      firstAt: clock.at(-408 * 3_600_000),
      lastAt: clock.at(-12 * 3_600_000),
    },
  });
  expect(await ann.runImport()).toMatchObject({
    came: null,
    known: 202,
    twice: 0,
  });
});
