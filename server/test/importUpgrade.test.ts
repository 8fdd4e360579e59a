import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { northward } from '@eqt/utils/files/course';
import { endOfImport } from '@eqt/utils/files/drive';
import { gpxFile } from '@eqt/utils/files/xmlFiles';
import { startStravaStandIn } from '@eqt/utils/strava/standIn';
import { expect, onTestFinished, test } from 'vitest';
import { hashPassword } from '../src/lib/accounts/passwords';
import { migrate, openDatabase } from '../src/lib/db/open';
import { createLogger } from '../src/lib/logger';
import { createSecrets } from '../src/lib/secrets';
import { readSettings } from '../src/lib/settings';
import { athleteOf, ok, PASSWORD } from './support/client';
import { startTestServer, testClock } from './support/server';
import { blankStorage } from './support/storage';

const SECRET_KEY = 'k'.repeat(40);
const HOUR = 3_600_000;

test('imports that 0.1.0 left under way carry on, and its walks and reports are kept', async () => {
  const clock = testClock('2026-07-01T10:02:00Z');
  const strava = await startStravaStandIn(clock);
  const storage = await blankStorage();
  const expiresAt = clock.now() + 5 * HOUR;
  const onStrava = strava.athlete();
  onStrava.grants.push({
    scope: ['read', 'activity:read_all'],
    accessToken: 'a',
    refreshToken: 'r',
    expiresAt,
  });
  onStrava.upload({ start: clock.now() - 5 * HOUR });
  const tokens = await createSecrets('other', SECRET_KEY).seal(
    JSON.stringify({
      access_token: 'a',
      refresh_token: 'r',
      expires_at: expiresAt / 1000,
    }),
  );

  const [user, listing, upload, file, walk, gone] = Array.from(
    { length: 6 },
    () => randomUUID(),
  );
  const [now, earlier] = [clock.at(), clock.at(-50 * HOUR)];
  const settings = readSettings(storage.env);
  const database = await openDatabase(settings, createLogger(settings));
  await migrate(database, 1);
  const activity = (id, externalId, start) =>
    `('${id}', '${user}', 'run', 'strava', 'api', 'finished', '${externalId}', 'Old', '${start}', '${start}', false, 0, 7000, 300, '[]', '[]', '{}')`;
  await database.query({
    text: `
    insert into athletes (id, email, password_hash, tag, created_at)
      values ('${user}', 'old@example.com', '${await hashPassword(PASSWORD)}', 'Old', '${now}');
    insert into activities (id, user_id, sport, source, origin, status, external_id, title, started_at, ended_at,
        hidden_start, moving_sec, distance_m, elev_gain_m, pauses, sets, before_edits)
      values ${activity(walk, '1', earlier)}, ${activity(gone, '2', clock.at(-9 * HOUR))};
    insert into strava_links (user_id, athlete_id, scope, tokens) values ('${user}', 7001, 'read,activity:read_all', '${tokens}');
    select setval('strava_tasks_id_seq', 500);
    insert into strava_sightings values ('${user}', '1', 7001, true, true, 400), ('${user}', '2', 7001, true, false, 400);
    insert into imports (id, user_id, kind, imported, created_at)
      values ('${listing}', '${user}', 'strava', 1, '${now}'), ('${upload}', '${user}', 'file', 0, '${now}');
    insert into import_rows (import_id, key, position, outcome, activity_id, title, started_at, distance_m)
      values ('${listing}', '1', 1, 'imported', '${walk}', 'Old', '${earlier}', 7000);
    insert into strava_tasks (user_id, kind, subject, import_id, range, include_walks, page, created_at, due_at)
      values ('${user}', 'import', '${listing}', '${listing}', '{"from":${clock.now() - 24 * HOUR},"to":${clock.now()}}', false, 1, '${now}', '${now}');
    insert into uploads values ('${file}', '${user}', '${upload}', 'a.gpx', false, now(), 1)`,
  });
  await database.close();
  const folder = join(storage.env.DATA_DIR, 'uploads');
  await mkdir(folder);
  const line = northward({
    startMs: clock.now() - 99 * HOUR,
    seconds: 600,
    speed: 3,
  });
  await writeFile(
    join(folder, file),
    gpxFile({ sport: 'running', segments: [line] }),
  );

  const server = await startTestServer({
    storage,
    clock,
    env: { ...strava.env, SECRET_KEY },
  });
  onTestFinished(() => server.close().then(strava.close).then(storage.remove));
  const signIn = {
    mode: 'signIn',
    email: 'old@example.com',
    password: PASSWORD,
  };
  const ann = athleteOf(
    () => server.url,
    await ok(server.post('/auth/email', signIn)),
  );
  expect(await endOfImport(ann, listing)).toMatchObject({
    state: 'done',
    imported: 2,
    removed: 1,
    came: { distanceM: 17_000, elevGainM: 385, firstAt: earlier },
  });
  expect(await endOfImport(ann, upload)).toMatchObject({
    state: 'done',
    imported: 1,
  });
  expect((await ann.pull()).stravaLink).toMatchObject({
    includeWalks: true,
    lastImportAt: now,
  });

  await ok(ann.put('/import-settings', { includeWalks: false }));
  await expect
    .poll(
      async () =>
        (await ann.pull()).activities.find(({ id }) => id === walk).deletedAt,
      { timeout: 20_000 },
    )
    .not.toBeNull();
});
