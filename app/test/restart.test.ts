import { newActivity } from '@eqt/core/activities/create';
import { activityInputSchema } from '@eqt/core/api/activities';
import { DAY_MS, HOUR_MS, toInstant } from '@eqt/core/time';
import { createMemoryServer } from '@eqt/utils/memoryServer/index';
import { newAccount, put } from '@eqt/utils/memoryServer/tables';
import { network } from './support/network';
import { restartApp } from './support/restart';
import { storage } from './support/storage';

function runOn(day, source) {
  const start = Date.UTC(2015, 0) + day * DAY_MS;
  const times = {
    startedAt: toInstant(start),
    endedAt: toInstant(start + HOUR_MS),
    movingSec: 3600,
  };
  return activityInputSchema.parse({
    sport: 'run',
    source,
    title: 'Run',
    distanceM: 10_000,
    elevGainM: 0,
    polyline: '_ibE'.repeat(250),
    ...times,
  });
}

async function signedInPhone() {
  const account = {
    ...newAccount('ada@example.com', '', toInstant(0)),
    token: 'token',
  };
  Object.assign(network, { server: createMemoryServer(), online: true });
  network.server.accounts.push(account);
  const app = await restartApp();
  await app.beginSession({
    token: account.token,
    profile: { ...account.profile },
  });
  return { account, app };
}

const largestValue = () =>
  Math.max(...[...storage.values.values()].map(value => value.length));

test('Y1: 3,000 imports and a queued run outlast a restart, and no stored value is large', async () => {
  const { account, app } = await signedInPhone();
  for (let day = 0; day < 3000; day++) {
    const activity = newActivity({
      id: crypto.randomUUID(),
      userId: account.profile.id,
      input: runOn(day, 'strava'),
    });
    put(account, 'activities', activity);
  }
  await app.syncNow();
  network.online = false;
  const id = crypto.randomUUID();
  await app.commit(app.storeActivity, id, runOn(3000, 'gps'));
  await app.syncNow();
  await app.persistor.flush();

  const again = await restartApp();
  expect(await again.commit(again.selectActivities, '')).toHaveLength(3001);
  expect(again.store.getState().queue.entries).toMatchObject([{ subject: id }]);
  expect(largestValue()).toBeLessThan(100_000);
  network.online = true;
  await again.syncNow();
  expect(account.activities).toHaveLength(3001);
});

test('a queue too long to persist is queued again from SQLite', async () => {
  const { account, app } = await signedInPhone();
  network.online = false;
  for (let day = 0; day < 150; day++)
    await app.commit(app.storeActivity, crypto.randomUUID(), runOn(day, 'gps'));
  await app.syncNow();
  await app.persistor.flush();

  const again = await restartApp();
  expect(again.store.getState().queue.entries.length).toBeLessThan(150);
  network.online = true;
  await again.syncNow();
  expect(account.activities).toHaveLength(150);
});
