import { describe, expect, test } from 'vitest';
import { answerIn, approve, importWhen } from '../../../utils/src/strava/drive';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { freshStorage } from '../support/storage';
import { ALL_TIME, HOUR, MINUTE, useStrava } from './support';

const world = useStrava();
const { clock, athlete, hoursAgo, idle } = world;

async function openApp(ann) {
  await ok(ann.post('/strava/look-back'));
  await idle();
}

const newsOf = async ann =>
  (await ok(ann.get('/notifications?token=phone'))).entries.map(
    ({ news }) => news,
  );

describe('a new run arrives by itself', () => {
  test.each([
    [
      'was cancelled',
      async ann => {
        world.strava.interruptListing(1, 'outage');
        await ok(ann.post(`/imports/${(await ann.runImport()).id}/cancel`));
      },
    ],
    [
      'was stopped',
      async ann => {
        world.strava.conditions.inactive = true;
        expect((await ann.runImport()).state).toBe('failed');
        world.strava.conditions.inactive = false;
      },
    ],
    [
      'came before a disconnection',
      async ann => {
        await ann.runImport();
        await ok(ann.post('/strava/disconnect'));
        await ann.link();
        await idle();
      },
    ],
  ])('though the first import %s', async (_, before) => {
    const ann = await athlete();
    await before(ann);
    clock.advance(3 * HOUR);
    ann.onStrava.upload({ start: hoursAgo(2) });
    await openApp(ann);
    expect(await ann.totalKm()).toBe(10);
    expect((await ann.stravaLink()).lastImportAt).toBe(clock.at(-3 * HOUR));
  });

  test('a minute later, if the app was opened just before the watch uploaded', async () => {
    const ann = await athlete();
    await ann.runImport();
    await openApp(ann);
    ann.uploadMany(1);
    await openApp(ann);
    expect(await ann.totalKm()).toBe(0);
    clock.advance(MINUTE);
    await idle();
    expect(await ann.totalKm()).toBe(10);
  });

  test('but not once the imports have been removed', async () => {
    const ann = await athlete();
    ann.uploadMany(1);
    await ann.runImport();
    await ok(ann.post('/strava/disconnect'));
    await ok(ann.post('/strava/disconnect', { removeImports: true }));
    await ann.link();
    await openApp(ann);
    expect(await ann.stored()).toEqual([]);
  });
});

describe('an import whose token is withdrawn', () => {
  async function stoppedImport() {
    const ann = await athlete();
    await ok(ann.put('/push-token', { token: 'phone', platform: 'ios' }));
    await ok(ann.patch('/notification-prefs', { milestones: true }));
    ann.uploadMany(900);
    world.strava.interruptListing(3, () => ann.onStrava.withdrawAccess());
    return { ann, report: await ann.runImport(ALL_TIME) };
  }

  test('says that it stopped, and after reconnecting fetches what was missed', async () => {
    const { ann, report } = await stoppedImport();
    expect(report).toMatchObject({
      state: 'failed',
      imported: 399,
      error: { code: 'strava_reconnect' },
    });
    expect(await newsOf(ann)).toEqual([
      { type: 'importStopped', imported: 399 },
    ]);

    clock.advance(40 * 24 * HOUR);
    await world.server.services.jobs.runSweeps();
    ann.onStrava.upload({ start: hoursAgo(30) });
    await ann.link();
    await idle();
    const ended = await ann.report(report.id);
    expect(ended).toMatchObject({
      state: 'done',
      imported: 900,
      duplicates: 0,
    });
    expect(ended.error).toBeUndefined();
    expect(await ann.stored()).toHaveLength(901);
    expect(await newsOf(ann)).toContainEqual({
      type: 'importFinished',
      imported: 900,
    });
  });

  test('stays stopped if another Strava account is connected', async () => {
    const { ann, report } = await stoppedImport();
    await ann.link({ athlete: world.strava.athlete(2) });
    await idle();
    expect(await ann.report(report.id)).toMatchObject({
      state: 'failed',
      imported: 399,
    });
  });
});

test('a start without SECRET_KEY is the operator’s error, and the import carries on once it is back', async () => {
  const storage = await freshStorage();
  const env = { ...world.strava.env, SECRET_KEY: 'k'.repeat(40) };
  const server = await startTestServer({ clock, storage, env });
  const ann = await server.signUp();
  const onStrava = world.strava.athlete(3);
  onStrava.upload({ start: hoursAgo(20 * 24) });
  const { url } = await ok(ann.post('/strava/connect'));
  await ok(
    ann.post(
      '/strava/link',
      answerIn(await approve(url, world.strava, { athlete: onStrava })),
    ),
  );

  await server.restart(async () => (env.SECRET_KEY = ''));
  expect(server.logs.join()).toContain('another SECRET_KEY');
  const { id } = await ok(
    ann.post('/imports', { ...ALL_TIME, to: clock.at() }),
  );
  expect(await importWhen(ann, id, state => state !== 'running')).toMatchObject(
    {
      state: 'failed',
      error: {
        code: 'strava_unavailable',
        message: expect.stringMatching(/secret key/),
      },
    },
  );
  expect((await ann.pull()).stravaLink.reconnect).toBeNull();

  await server.restart(async () => (env.SECRET_KEY = 'k'.repeat(40)));
  await ok(ann.post('/strava/look-back'));
  expect((await importWhen(ann, id, state => state === 'done')).imported).toBe(
    1,
  );
  await server.close();
  await storage.remove();
});

describe('Strava’s refusals are told apart by their resource', () => {
  async function linkDespite(fault, times) {
    const ann = await athlete(null);
    const { url } = await ok(ann.post('/strava/connect'));
    const answer = answerIn(
      await approve(url, world.strava, { athlete: ann.onStrava }),
    );
    world.strava.interrupt(/token/, fault, times);
    return ann.post('/strava/link', answer);
  }

  test('a fresh code that is refused once is tried again', async () => {
    expect((await linkDespite('refusedCode', 1)).status).toBe(200);
  });

  test('an expired code asks to connect again', async () => {
    expect((await linkDespite('expiredCode', 2)).body.error.code).toBe(
      'strava_code_invalid',
    );
    expect(
      world.strava.requests.filter(line => line.includes('/token')),
    ).toHaveLength(2);
  });

  test('a dead refresh token asks to reconnect, though its field is "code"', async () => {
    const ann = await athlete();
    clock.advance(7 * HOUR);
    world.strava.interrupt(/token/, 'deadRefreshToken');
    expect((await ann.runImport()).error.code).toBe('strava_reconnect');
    expect((await ann.stravaLink()).reconnect).toBe('revoked');
  });
});

test('one import too many is told when to try again', async () => {
  world.strava.conditions.readLimits = [0, 1000];
  const ann = await athlete();
  for (let n = 0; n < 20; n++) await ann.startImport();
  const { status, body, headers } = await ann.post('/imports', {
    ...ALL_TIME,
    to: clock.at(),
  });
  expect([status, body.error.code, headers.get('retry-after')]).toEqual([
    429,
    'too_many_imports',
    '5',
  ]);
});
