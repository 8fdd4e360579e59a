import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { ALL_TIME, DAY, HOUR, MINUTE, useStrava } from './support';

const world = useStrava();
const { clock, athlete, hoursAgo, idle } = world;

const reads = () =>
  world.strava.requests.filter(line => line.includes('/api/')).length;

async function after(ms) {
  clock.advance(ms);
  await idle();
}

test('S7: a 429 on page 3 leaves two pages usable, says until when, and survives a restart', async () => {
  const ann = await athlete();
  ann.uploadMany(1585);
  world.strava.interruptListing(3, 'limit');
  const { id, ...report } = await ann.runImport(ALL_TIME);
  expect(report).toMatchObject({
    state: 'waiting',
    // The two pages share a row.
    imported: 399,
    waiting: { cause: 'limit' },
  });
  expect(report.waiting.until).toMatch(/T10:15:00/);
  expect(await ann.counting()).toHaveLength(399);

  await world.server.restart();
  await after(12 * MINUTE);
  expect([(await ann.report(id)).state, reads()]).toEqual(['waiting', 3]);
  await after(2 * MINUTE);
  expect(await ann.report(id)).toMatchObject({
    state: 'done',
    imported: 1585,
    duplicates: 0,
  });
  expect(await ann.stored()).toHaveLength(1585);
});

test('a restart in the middle of a page loses nothing', async () => {
  const ann = await athlete();
  ann.uploadMany(450);
  const restarted = new Promise(resolve =>
    world.strava.interruptListing(2, () =>
      world.server.restart().then(resolve),
    ),
  );
  const id = await ann.startImport(ALL_TIME);
  await restarted;
  await idle();
  expect(await ann.report(id)).toMatchObject({
    state: 'done',
    imported: 450,
    duplicates: 0,
  });
});

test('an import lists 200 at a time, with no call for each activity', async () => {
  const ann = await athlete();
  ann.uploadMany(1000);
  await ann.runImport(ALL_TIME);
  await ann.runImport(ALL_TIME);
  expect(reads()).toBe(2 * 7);
});

test('a short page is not the last, and Only You activities need their box', async () => {
  const ann = await athlete({ private: false });
  ann
    .uploadMany(300)
    .slice(0, 20)
    .forEach(id => ann.onStrava.edit(id, { private: true }));
  expect((await ann.runImport()).imported).toBe(280);
  await ann.link();
  expect((await ann.runImport()).imported).toBe(20);
});

test('an upload that shifts the pages makes no duplicate', async () => {
  const ann = await athlete();
  ann.uploadMany(300);
  world.strava.interruptListing(2, () =>
    ann.onStrava.upload({ start: hoursAgo(1) }),
  );
  expect(await ann.runImport()).toMatchObject({ imported: 300, duplicates: 0 });
});

test.each([
  ['by time', {}],
  ['by number', { start: 1e12, elapsed_time: 0 }],
])(
  'a deletion on Strava during a wait skips nothing, paging %s',
  async (_name, fields) => {
    const ann = await athlete();
    const [newest] = Array.from({ length: 300 }, (_, n) =>
      ann.onStrava.upload({ start: hoursAgo(2 * n + 2), ...fields }),
    );
    world.strava.interruptListing(2, 'limit');
    const { id } = await ann.runImport(ALL_TIME);
    ann.onStrava.remove(newest);
    await after(HOUR);
    expect((await ann.report(id)).imported).toBe(300);
  },
);

test.each(['error', 'outage', 597, 'drop'])(
  'the fault "%s" is retried after a growing wait',
  async fault => {
    const ann = await athlete();
    ann.uploadMany(2);
    world.strava.interrupt(/activities/, fault, 2);
    const { id, waiting } = await ann.runImport();
    expect(waiting).toEqual({ cause: 'outage', until: clock.at(1000) });
    await after(1000);
    expect((await ann.report(id)).waiting.until).toBe(clock.at(2000));
    await after(2000);
    expect(await ann.report(id)).toMatchObject({ state: 'done', imported: 2 });
  },
);

test('hours of outage end the import, with no prompt to reconnect', async () => {
  const ann = await athlete();
  world.strava.interrupt(/activities/, 'outage', 21);
  const { id } = await ann.runImport();
  for (let tries = 0; tries < 20; tries++) await after(15 * MINUTE);
  expect(await ann.report(id)).toMatchObject({
    state: 'failed',
    error: { code: 'strava_down' },
  });
  expect((await ann.stravaLink()).reconnect).toBeNull();
});

test('a long import leaves reads for others, and never runs into the limit', async () => {
  world.strava.conditions.readLimits = [10, 1000];
  const [ann, bob] = [await athlete(), await athlete()];
  ann.uploadMany(2000);
  bob.uploadMany(3);
  const long = await ann.runImport(ALL_TIME);
  expect(long).toMatchObject({ state: 'waiting', imported: 200 + 7 * 199 });
  expect(await bob.runImport()).toMatchObject({ state: 'done', imported: 3 });
  expect(reads()).toBe(10);
  await after(15 * MINUTE);
  expect(await ann.report(long.id)).toMatchObject({
    state: 'done',
    imported: 2000,
  });
});

test("the day's limit holds every athlete until midnight UTC", async () => {
  world.strava.conditions.readLimits = [100, 0];
  const [ann, bob] = [await athlete(), await athlete()];
  const until = new Date(Math.ceil(clock.now() / DAY) * DAY).toISOString();
  const reports = [await ann.runImport(), await bob.runImport()];
  expect(reports.map(report => report.waiting.until)).toEqual([until, until]);
  expect(reads()).toBe(1);
  world.strava.conditions.readLimits = [100, 1000];
  await after(DAY);
  expect((await bob.report(reports[1].id)).state).toBe('done');
});

test('Cancel keeps what was fetched, and nothing more is read', async () => {
  const ann = await athlete();
  ann.uploadMany(700);
  world.strava.interruptListing(2, async () => {
    const [{ id }] = (await ok(ann.get('/imports'))).imports;
    await ok(ann.post(`/imports/${id}/cancel`));
  });
  expect(await ann.runImport(ALL_TIME)).toMatchObject({
    state: 'done',
    cancelled: true,
    imported: 200,
  });
  await after(HOUR);
  expect([(await ann.stored()).length, reads()]).toEqual([200, 2]);
});
