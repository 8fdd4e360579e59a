import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { DAY_MS } from '@eqt/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { operate } from '../src/commands/operate';
import { VERSION } from '../src/lib/paths';
import { readSettings } from '../src/lib/settings';
import { ok, signUp } from './support/client';
import { runAt, save } from './support/fixtures';
import { runCommand, spawnServer } from './support/process';
import { startTestServer } from './support/server';
import { embeddedStorage, freshStorage } from './support/storage';

test('--help and --version answer, and a wrong option or setting is named', async () => {
  expect(await runCommand(['--version'])).toEqual({
    code: 0,
    output: `${VERSION}\n`,
  });
  expect((await runCommand(['--help'])).output).toContain(
    'reset-password EMAIL',
  );
  expect(await runCommand(['--bogus'])).toMatchObject({
    code: 1,
    output: expect.stringContaining('--bogus'),
  });
  expect(await runCommand([], { PORT: 'eighty' })).toEqual({
    code: 1,
    output: 'PORT: must be a whole number from 0 to 65535\n',
  });
});

test('settings are trimmed, empty ones are unset, and errors show no value', () => {
  expect(
    readSettings({
      PORT: ' 8080 ',
      DATABASE_URL: '',
      PUBLIC_URL: 'https://example.org/',
    }),
  ).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    DATABASE_URL: undefined,
    PUBLIC_URL: 'https://example.org',
    TRUST_PROXY: 0,
  });
  expect(() => readSettings({ STRAVA_CLIENT_ID: '1' })).toThrow(
    'STRAVA_CLIENT_SECRET: must be set together with STRAVA_CLIENT_ID',
  );
  expect(() => readSettings({ DATABASE_URL: 'mysql://me:hunter2@db' })).toThrow(
    /^DATABASE_URL: must begin with postgres:\/\/$/,
  );
});

test('an embedded database refuses a second server, and keeps every acknowledged write through kill -9', async () => {
  const { env, remove } = await embeddedStorage();
  onTestFinished(remove);
  let server = await spawnServer(env);
  onTestFinished(() => server.stop('SIGKILL'));
  await expect(spawnServer(env)).rejects.toThrow('Another server is using');

  const ann = await signUp(() => server.url);
  const acknowledged = [];
  const saves = Array.from({ length: 40 }, async (_, day) => {
    acknowledged.push((await save(ann, runAt(Date.now() - day * DAY_MS))).id);
    if (acknowledged.length === 10) await server.stop('SIGKILL');
  });
  await Promise.allSettled(saves);

  server = await spawnServer(env);
  expect(acknowledged.length).toBeGreaterThanOrEqual(10);
  expect((await ann.pull()).activities.map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
});

test('on SIGTERM the server takes no new call, finishes the one under way and ends cleanly', async () => {
  const { env, remove } = await freshStorage();
  onTestFinished(remove);
  const server = await spawnServer(env);
  onTestFinished(() => server.stop('SIGKILL'));
  const ann = await signUp(() => server.url);

  const upload = request(`${server.url}/activities/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${ann.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  const ended = server.stop('SIGTERM');
  await expect
    .poll(() => ann.get('/health').catch(() => 'refused'), { timeout: 8000 })
    .toBe('refused');

  upload.end(JSON.stringify(runAt(Date.now() - DAY_MS)));
  const [response] = await once(upload, 'response');
  expect(response.resume().statusCode).toBe(200);
  const { code, output } = await ended;
  expect(code).toBe(0);
  expect(output).not.toContain('"level":50');
});

test('the operator can give an athlete a new password', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const ann = await server.signUp();
  const reset = email =>
    operate(server.services.settings, ['reset-password', email]);
  let password;
  await server.restart(async () => {
    password = (await reset(ann.email.toUpperCase())).split(' ').at(-1);
    await expect(reset('nobody@example.com')).rejects.toThrow('No account');
  });
  expect((await ann.get('/sync')).status).toBe(401);
  await ok(
    server.post('/auth/email', { mode: 'signIn', email: ann.email, password }),
  );
});
