import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { connect, importWhen } from '../../../utils/src/strava/drive';
import { startStravaStandIn } from '../../../utils/src/strava/standIn';
import { importTasks } from '../../src/lib/db/schema/imports';
import { ok } from '../support/client';
import { startTestServer, testClock } from '../support/server';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** One server and one stand-in for a file. Each test has a day, and so a budget, of its own. */
export function useStrava() {
  const clock = testClock('2026-07-01T10:02:00Z');
  const world = { clock, server: null, strava: null, athlete, hoursAgo, idle };
  let [days, lastAthleteId] = [0, 8000];

  beforeAll(async () => {
    world.strava = await startStravaStandIn(clock);
    world.server = await startTestServer({ clock, env: world.strava.env });
  });
  beforeEach(async () => {
    await idle();
    await world.server.services.db.delete(importTasks);
    days = Math.floor(clock.now() / DAY) + 1;
    clock.set(days * DAY + 10 * HOUR + 2 * MINUTE);
    world.strava.requests.length = 0;
    Object.assign(world.strava.conditions, {
      readLimits: [1e5, 1e6],
      inactive: false,
    });
  });
  afterAll(async () => {
    await world.server.close();
    await world.strava.close();
  });

  function hoursAgo(hours: number) {
    return clock.now() - hours * HOUR;
  }

  /** Waits until no task is due. */
  async function idle() {
    await world.strava.delivered();
    const { db, jobs } = world.server.services;
    const isBusy = task => task.dueAt && task.dueAt <= clock.at();
    while ((await db.select().from(importTasks)).some(isBusy)) {
      await jobs.runSweeps();
      await sleep(15);
    }
  }

  /** An account here, with its own account on Strava, connected unless `consent` is null. */
  async function athlete(consent = {}) {
    const account = await world.server.signUp('Ann');
    const onStrava = world.strava.athlete(++lastAthleteId);
    const link = terms =>
      connect(account, world.strava, { athlete: onStrava, ...terms });
    if (consent) await link(consent);
    const startImport = async (range = {}) =>
      (
        await ok(
          account.post('/imports', {
            from: clock.at(-30 * DAY),
            to: clock.at(),
            ...range,
          }),
        )
      ).id;
    const stored = async () =>
      (await account.pull()).activities.filter(row => !row.deletedAt);
    const counting = async () =>
      (await stored()).filter(row => !row.duplicateOf);
    return {
      ...account,
      onStrava,
      link,
      startImport,
      stored,
      counting,
      report: id => ok(account.get(`/imports/${id}`)),
      rows: async (id, outcome) =>
        (await ok(account.get(`/imports/${id}/rows?outcome=${outcome}`))).rows,
      /** Resolves when the import has ended or has to wait. */
      runImport: async (range?) =>
        importWhen(
          account,
          await startImport(range),
          state => state !== 'running',
        ),
      totalKm: async () =>
        (await counting()).reduce((sum, row) => sum + row.distanceM, 0) / 1000,
      stravaLink: async () => (await account.pull()).stravaLink,
      /** One run every two hours, going back from now. */
      uploadMany: count =>
        Array.from({ length: count }, (_, n) =>
          onStrava.upload({ start: hoursAgo(2 * n + 2) }),
        ),
    };
  }

  return world;
}

export const ALL_TIME = { from: '1970-01-01T00:00:00Z' };
