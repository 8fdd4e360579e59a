import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { DAY_MS } from '@eqt/core/time';
import axios from 'axios';
import { selectActivities } from '~/lib/data/activities';
import { storeActivity } from '~/lib/data/activityWrites';
import { listEnrollments } from '~/lib/data/enrollments';
import { storeEnrollment } from '~/lib/data/enrollmentWrites';
import { listRecords } from '~/lib/data/records';
import { operate } from '../../../server/src/commands/operate';
import { readSettings } from '../../../server/src/lib/settings';
import { athleteOf, PASSWORD } from '../../../server/test/support/client';
import { RUN_100_KM, runAt } from '../../../server/test/support/fixtures';
import { startTestServer } from '../../../server/test/support/server';
import { freshStorage } from '../../../server/test/support/storage';
import { Phone } from './phone';

/** The real server on the test's own `Date`, which an operator can back up and restore. */
export async function startSite() {
  const clock = { now: () => Date.now() };
  const start = (storage, env = {}) =>
    startTestServer({
      storage,
      clock,
      env: { ...env, RATE_LIMIT_FACTOR: '1000' },
    });
  let storage = await freshStorage();
  let server = await start(storage);
  const { url } = server;
  const command = (...args) => operate(readSettings(storage.env), args);

  /** One athlete with two phones. A phone is offline until it is told to sync. */
  async function household() {
    const http = axios.create({
      baseURL: url,
      proxy: false,
      headers: { Connection: 'close' },
    });
    const credentials = {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
    };
    const [a, b] = [new Phone(http, credentials), new Phone(http, credentials)];
    await a.signIn('signUp');
    await b.signIn();
    const syncAll = async (...order) => {
      const phones = order.length ? order : [a, b];
      for (const phone of [...phones, ...phones]) await phone.sync();
    };
    await syncAll();
    return { a, b, syncAll, api: athleteOf(() => url, a.session) };
  }

  return {
    household,
    get server() {
      return server;
    },
    async backUp() {
      const file = join(storage.env.DATA_DIR, randomUUID());
      await server.restart(() => command('backup', file));
      return file;
    },
    async restore(file) {
      await server.close();
      const lost = storage;
      storage = await freshStorage();
      await command('restore', file);
      await lost.remove();
      server = await start(storage, { PORT: new URL(url).port });
    },
    close: () => server.close().then(() => storage.remove()),
  };
}

export async function record(phone, daysAgo, km, fields = {}) {
  const id = randomUUID();
  const run = runAt(Date.now() - daysAgo * DAY_MS, {
    distanceM: km * 1000,
    ...fields,
  });
  await phone.run(storeActivity, id, run);
  return id;
}

export async function joinQuest(phone, daysAgo, quest = RUN_100_KM) {
  const id = randomUUID();
  const startedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  await phone.run(storeEnrollment, { id, quest, startedAt });
  return id;
}

/** What the phone's screens would read. */
export const shownOn = async phone => ({
  activities: await phone.run(
    selectActivities,
    'ORDER BY started_at, distance_m',
  ),
  enrollments: await phone.run(listEnrollments),
  attempts: await phone.run(listRecords, 'attempt'),
  badges: await phone.run(listRecords, 'badge'),
});
