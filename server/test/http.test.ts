import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { HOUR_MS } from '@eqt/core/time';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { ok } from './support/client';
import { runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';
import { removeFolder, tempFolder } from './support/storage';

const folder = await tempFolder();
// Installed packages often lie under a folder with a dot.
const webDir = `${folder}/.npm/dist`;
await mkdir(`${webDir}/_expo/static`, { recursive: true });
await mkdir(`${webDir}/assets/node_modules/@expo`, { recursive: true });
for (const file of [
  'index.html',
  'favicon.ico',
  '_expo/static/app-1a2b.js',
  'assets/node_modules/@expo/icons.3c4d.ttf',
]) {
  await writeFile(`${webDir}/${file}`, file);
}
const server = await startTestServer({ webDir });
afterAll(async () => {
  await server.close();
  await removeFolder(folder);
});

test('the app has its own paths, beside the API’s', async () => {
  for (const path of ['/', '/app', '/app/quests/1.5?x=1'])
    expect(await ok(server.get(path))).toBe('index.html');
  expect((await server.get('/')).headers.get('cache-control')).toContain(
    'max-age=0',
  );
  expect(
    (await server.get('/_expo/static/app-1a2b.js')).headers.get(
      'cache-control',
    ),
  ).toContain('immutable');
  await ok(server.get('/assets/node_modules/@expo/icons.3c4d.ttf'));
  await ok(server.get('/favicon.ico'));
  expect((await server.get('/_expo/static/gone.js')).status).toBe(404);
  expect((await server.get('/quests')).status).toBe(401);
});

test('security headers suit plain HTTP, and tighten with an https address', async () => {
  const { headers } = await server.get('/health');
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
  expect(headers.get('content-security-policy')).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(headers.get('content-security-policy')).not.toContain(
    'upgrade-insecure-requests',
  );
  for (const name of [
    'cross-origin-opener-policy',
    'cross-origin-embedder-policy',
    'strict-transport-security',
    'x-powered-by',
  ]) {
    expect(headers.has(name)).toBe(false);
  }

  const secure = await startTestServer({
    env: { PUBLIC_URL: 'https://quests.example.org' },
  });
  onTestFinished(secure.close);
  expect(
    (await secure.get('/health')).headers.has('strict-transport-security'),
  ).toBe(true);
});

test('every kind of bad request gets the error body', async () => {
  const ann = await server.signUp();
  const path = `/activities/${randomUUID()}`;
  const replies = [
    [400, await ann.put(path, '{"title":')],
    [400, await ann.put(path, '[]')],
    [400, await ann.put(path)],
    [
      400,
      await ann.put(
        path,
        `{"sets":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      ),
    ],
    [400, await ann.put('/activities/7', runAt(0))],
    [400, await ann.put('/activities/%E0%A4%A', runAt(0))],
    [400, await ann.get('/sync?cursor=a&cursor=b')],
    [400, await server.post('/auth/email', { mode: 'guess' })],
    [404, await ann.get('/nowhere')],
    [405, await ann.post('/sync')],
    [413, await ann.put(path, runAt(0, { title: 'x'.repeat(3e6) }))],
  ];
  for (const [expected, { status, body }] of replies) {
    expect({ status, body }).toEqual({
      status: expected,
      body: {
        error: { code: expect.any(String), message: expect.any(String) },
      },
    });
  }
  expect((await ann.pull()).activities).toEqual([]);
});

test('a failed save is a 500 that changes nothing, and its log holds no route, title or address', async () => {
  const ann = await server.signUp();
  const { db } = server.services;
  const body = runAt(server.clock.at(-2 * HOUR_MS), {
    title: 'Past my front door',
    polyline: '_p~iF~ps|U',
  });
  await db.execute(
    'alter table activities add constraint fault check (false) not valid',
  );
  const { status, body: reply } = await ann.put(
    `/activities/${randomUUID()}`,
    body,
  );
  await db.execute('alter table activities drop constraint fault');
  expect([status, reply.error.code]).toEqual([500, 'server_error']);

  await save(ann, body);
  await ann.get('/places?q=Hometown');
  expect((await ann.pull()).activities).toHaveLength(1);
  const log = server.logs.join();
  expect(log).toContain('violates check constraint');
  for (const secret of [
    body.title,
    body.polyline,
    ann.token,
    ann.email,
    'Hometown',
  ])
    expect(log).not.toContain(secret);
});

test.each([
  ['0', 429],
  ['1', 401],
])(
  'with TRUST_PROXY=%s, guesses said to come from other networks end in %i',
  async (TRUST_PROXY, expected) => {
    const behind = await startTestServer({ env: { TRUST_PROXY } });
    onTestFinished(behind.close);
    let status;
    for (let count = 0; count < 11; count++) {
      ({ status } = await fetch(`${behind.url}/auth/email`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-for': `192.0.2.${count}`,
        },
        body: JSON.stringify({
          mode: 'signIn',
          email: 'a@example.com',
          password: 'guess',
        }),
      }));
    }
    expect(status).toBe(expected);
  },
);

test('OpenAPI follows from the schemas', async () => {
  const { paths } = await ok(server.get('/openapi.json'));
  expect(Object.keys(paths['/activities/{id}']).sort()).toEqual([
    'delete',
    'patch',
    'put',
  ]);
  expect(paths['/sync'].get.security).toHaveLength(1);
  expect(paths['/health'].get.security).toBeUndefined();
});
