import { randomUUID } from 'node:crypto';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { HOUR_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { routing } from '../src/express/routing';
import { takeTurn } from '../src/lib/turns';
import { beginImport } from '../src/lib/imports/report/lifecycle';
import { clientFor, ok } from './support/client';
import { join, RUN_100_KM, runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';
import { dumpTables } from './support/tables';

const server = await startTestServer();
const { clock, services } = server;
afterAll(() => server.close());

const PUBLIC = [
  'get /health',
  'post /auth/email',
  'post /auth/apple/nonce',
  'post /auth/apple',
  'post /auth/reset-code',
  'post /auth/reset',
  'post /auth/end-session',
  'get /strava/callback',
  'get /strava/webhook/:key',
  'post /strava/webhook/:key',
  'post /strava/webhook',
];
const privateRoutes = Object.keys(routing).filter(
  route => !PUBLIC.includes(route),
);

function call(client, route, id, body) {
  const [method, path] = route.split(' ');
  return client[method](path.replace(':id', id), body);
}

const run = runAt(clock.at(-2 * HOUR_MS), {
  source: 'strava',
  externalId: '1',
  title: 'Private run',
});
const expedition = {
  title: 'Private route',
  sport: 'run',
  waypoints: [
    { lat: 1, lon: 1 },
    { lat: 2, lon: 2 },
  ],
};
const goal = { title: 'Private goal', sport: 'run', targetM: 5000 };
const attempt = {
  templateId: challengeTemplates.find(each => each.requireLoop).id,
  startAt: clock.at(),
};

const [owner, friend, stranger] = [
  await server.signUp('Owner'),
  await server.signUp('Friend'),
  await server.signUp('Stranger'),
];
const signedOut = await server.signUp();
await ok(signedOut.post('/auth/sign-out'));
const ids = {
  activities: (await save(owner, run)).id,
  enrollments: (await join(owner, RUN_100_KM, clock.at())).id,
  expeditions: (await ok(owner.put(`/expeditions/${randomUUID()}`, expedition)))
    .quest.id,
  quests: (await ok(owner.put(`/goals/${randomUUID()}`, goal))).quest.id,
  goals: (await ok(owner.put(`/goals/${randomUUID()}`, goal))).quest.id,
  attempts: (await ok(owner.put(`/attempts/${randomUUID()}`, attempt))).id,
  friendships: (
    await ok(
      friend.put(`/friendships/${randomUUID()}`, { addresseeId: owner.id }),
    )
  ).id,
  imports: await takeTurn(services, owner.id, (tx, turn) =>
    beginImport(tx, turn, { kind: 'file' }),
  ),
};

/** For each route that names a row, bodies that would be good from the row's owner. */
const BODIES = {
  'put /activities/:id': [run],
  'patch /activities/:id': [{ title: 'Taken' }, { choice: 'both' }],
  'delete /activities/:id': [undefined],
  'post /activities/:id/restore': [undefined],
  'put /enrollments/:id': [{ questId: RUN_100_KM.id, startedAt: clock.at() }],
  'patch /enrollments/:id': [{ finishBy: null }],
  'put /goals/:id': [goal],
  'patch /quests/:id': [{ title: 'Taken' }, { removed: true }],
  'post /enrollments/:id/abandon': [undefined],
  'post /enrollments/:id/reopen': [undefined],
  'put /expeditions/:id': [
    expedition,
    { ...expedition, enrollmentId: randomUUID() },
  ],
  'put /attempts/:id': [attempt],
  'post /attempts/:id/results': [{ index: 1, loopMarkedAt: clock.at() }],
  'post /attempts/:id/cancel': [{}],
  'post /activities/:id/streams': [undefined],
  'get /imports/:id': [undefined],
  'get /imports/:id/rows': [undefined],
  'post /imports/:id/cancel': [undefined],
  'put /friendships/:id': [{ state: 'accepted' }, { addresseeId: owner.id }],
  'delete /friendships/:id': [undefined],
};

const QUERIES = { 'get /imports/:id/rows': '?outcome=imported' };

async function expectRefused(send) {
  const before = await dumpTables(services.db);
  const { status, body } = await send();
  expect([403, 404], JSON.stringify(body)).toContain(status);
  expect(await dumpTables(services.db)).toEqual(before);
}

test.each(privateRoutes)(
  '%s refuses a missing, made-up or ended token',
  async route => {
    for (const token of [undefined, 'made-up', signedOut.token]) {
      const { status, body } = await call(
        clientFor(() => server.url, token),
        route,
        randomUUID(),
      );
      expect([status, body.error.code]).toEqual([401, 'signed_out']);
    }
  },
);

test.each(privateRoutes.filter(route => route.includes(':')))(
  '%s refuses another athlete’s id, and changes nothing',
  async route => {
    expect(BODIES, 'A new route needs a body here').toHaveProperty([route]);
    for (const body of BODIES[route]) {
      await expectRefused(() =>
        call(
          stranger,
          route + (QUERIES[route] ?? ''),
          ids[route.split('/')[1]],
          body,
        ),
      );
    }
  },
);

test('another athlete’s id is refused inside a body too', async () => {
  await expectRefused(() =>
    stranger.put(`/enrollments/${randomUUID()}`, {
      questId: ids.expeditions,
      startedAt: clock.at(),
    }),
  );
  await expectRefused(() =>
    stranger.put(`/expeditions/${randomUUID()}`, {
      ...expedition,
      enrollmentId: ids.enrollments,
    }),
  );
  const forged = await save(stranger, {
    ...run,
    userId: owner.id,
    title: 'Mine',
  });
  expect(forged.userId).toBe(stranger.id);
  expect((await owner.pull()).activities).toMatchObject([
    { title: 'Private run' },
  ]);
});

test.each(
  privateRoutes.filter(
    route => route.startsWith('get') && !route.includes(':'),
  ),
)('%s shows a stranger nothing of another athlete’s', async route => {
  const shown = JSON.stringify(await ok(call(stranger, `${route}?q=Owner`)));
  for (const secret of [...Object.values(ids), owner.email, 'Private'])
    expect(shown).not.toContain(secret);
});
