// Each sample is a phone as a release left it: a finished quest, an open one, an unsent run and a recording cut short.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { activitySchema } from '@eqt/core/api/activities';
import { badgeSchema, enrollmentSchema } from '@eqt/core/api/quests';
import { createMemoryServer } from '@eqt/utils/memoryServer/index';
import { newAccount } from '@eqt/utils/memoryServer/tables';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from '~/lib/db/database';
import { MIGRATIONS } from '~/lib/db/migrations';
import { network } from './support/network';
import { restartApp } from './support/restart';
import { disk } from './support/sqlite';
import { storage } from './support/storage';

const FOLDER = join(__dirname, 'samples');
const SAMPLES = readdirSync(FOLDER).flatMap(
  name => /^(.*)\.sql$/.exec(name)?.[1] ?? [],
);
const sample = name => readFileSync(join(FOLDER, name), 'utf8');

beforeEach(() => disk.wipe());

test('the present format has a sample', () => {
  expect(SAMPLES).toContain(`format-${MIGRATIONS.length}`);
});

async function openSample(name, change = '') {
  await (
    await openDatabaseAsync('endurance-quest.db')
  ).execAsync(sample(`${name}.sql`) + change);
  const { asyncStorage, keychain } = JSON.parse(sample(`${name}.json`));
  Object.assign(storage, {
    values: new Map(Object.entries(asyncStorage)),
    keychain: new Map(Object.entries(keychain)),
  });
  return restartApp();
}

test.each(SAMPLES)('%s opens whole', async name => {
  const app = await openSample(name);

  const { session, queue } = app.store.getState();
  expect(session.profile.displayName).toBe('Ada');
  const [unsent, synced] = await app.commit(app.recentActivities, 10);
  expect(queue.entries).toMatchObject([{ subject: unsent.id }]);
  expect(synced.distanceM).toBe(50_000);
  expect(
    activitySchema.parse(await app.commit(app.getActivity, unsent.id))
      .distanceM,
  ).toBeCloseTo(200, -1);
  expect(
    (await app.recordedSegments(session.profile.id, unsent.id)).flat(),
  ).toHaveLength(41);
  const states = enrollmentSchema
    .array()
    .parse(await app.commit(app.listEnrollments))
    .map(({ state }) => state);
  expect(states.sort()).toEqual(['active', 'completed']);
  expect(
    badgeSchema.array().parse(await app.commit(app.listRecords, 'badge')),
  ).toHaveLength(1);

  await require('~/lib/recorder/recovery').reconcileRecording(
    session.profile.id,
  );
  expect(
    require('~/lib/recorder/live').getLive().figures.distanceM,
  ).toBeCloseTo(100, -1);

  const account = {
    ...newAccount('', '', ''),
    profile: session.profile,
    token: 'sample-token',
  };
  Object.assign(network, { server: createMemoryServer(), online: true });
  network.server.accounts.push(account);
  await app.syncNow();
  expect(account.activities).toMatchObject([{ id: unsent.id }]);
});

test('an end that the first release trimmed is a cut, which can be undone', async () => {
  const app = await openSample(
    'format-1',
    'UPDATE recordings SET ended_at = ended_at - 40000',
  );
  const { openForCutting, previewCuts } = require('~/lib/recorder/cuts');
  const [{ id }] = await app.commit(app.recentActivities, 1);
  const { cuts } = await app.commit(openForCutting, id);
  expect((await app.commit(previewCuts, id, cuts)).distanceM).toBeCloseTo(
    100,
    -1,
  );
  expect((await app.commit(previewCuts, id, [])).distanceM).toBeCloseTo(
    200,
    -1,
  );
});

test("an open recording is measured again, since the first release's filter kept another state", async () => {
  const version = require('expo-constants').default.expoConfig?.version ?? '';
  const app = await openSample(
    'format-1',
    `INSERT INTO recording_snapshots VALUES (2, 1, 1777616210000, '${version}', '{"track":{}}')`,
  );
  const { id } = app.store.getState().session.profile;
  await require('~/lib/recorder/recovery').reconcileRecording(id);
  const saved = await require('~/lib/recorder/finish').finishRecording();
  expect((await app.commit(app.getActivity, saved)).distanceM).toBeCloseTo(
    100,
    -1,
  );
});

test('a migration keeps the rows, a failed one changes nothing, and a newer format is refused', async () => {
  const open = migrations =>
    createDatabase(() => openDatabaseAsync('steps.db'), migrations);
  const rows = migrations =>
    open(migrations).read(sql => sql.getAllAsync('SELECT * FROM runs'));
  const first = 'CREATE TABLE runs (km); INSERT INTO runs VALUES (10)';
  const second = 'ALTER TABLE runs ADD COLUMN climb DEFAULT 0';

  expect(await rows([first])).toEqual([{ km: 10 }]);
  await expect(rows([first, 'DELETE FROM runs; NONSENSE'])).rejects.toThrow();
  expect(await rows([first, second])).toEqual([{ km: 10, climb: 0 }]);
  await expect(rows([first])).rejects.toThrow('Update the app');
});
