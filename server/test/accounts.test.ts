import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { athleteOf, clientFor, ok, PASSWORD } from './support/client';
import { join, RUN_100_KM, runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';
import { tablesHolding } from './support/tables';

const server = await startTestServer();
afterAll(() => server.close());

const auth = (mode, email, password = PASSWORD) =>
  server.post('/auth/email', { mode, email, password });
const secondPhone = async ({ email }) =>
  athleteOf(() => server.url, await ok(auth('signIn', email)));

test('Check 1: a new account is empty, and its name gives nothing of the address away', async () => {
  const session = await ok(auth('signUp', 'kilian@example.com'));
  expect(session.profile).toMatchObject({
    displayName: 'Athlete',
    onboarded: false,
  });
  expect(await athleteOf(() => server.url, session).pull()).toMatchObject({
    activities: [],
    quests: [],
    enrollments: [],
    attempts: [],
    badges: [],
    friendships: [],
  });
});

test('addresses match whatever their case or spaces, and passwords however their accents are composed', async () => {
  const { profile } = await ok(
    auth('signUp', '  Ann@Example.COM ', 'caf\u00e9 au lait'),
  );
  expect(
    (await ok(auth('signIn', 'ann@example.com', 'cafe\u0301 au lait'))).profile
      .id,
  ).toBe(profile.id);
  expect((await auth('signUp', 'ANN@example.com')).body.error.code).toBe(
    'email_taken',
  );
});

test('sign-in answers a wrong password and an unknown address alike, up to and past the limit', async () => {
  const { email } = await server.signUp();
  const guesses = async address => {
    const replies = [];
    for (let count = 0; count < 11; count++) {
      const { status, body } = await auth(
        'signIn',
        address,
        'not the password',
      );
      replies.push({ status, body });
    }
    return replies;
  };
  const known = await guesses(email);
  expect(await guesses('nobody@example.com')).toEqual(known);
  expect(known.map(reply => reply.status)).toEqual([
    ...Array(10).fill(401),
    429,
  ]);
  expect(
    Number((await auth('signIn', email)).headers.get('retry-after')),
  ).toBeGreaterThan(0);
});

test('an unknown mode is refused with the modes that there are', async () => {
  expect((await auth('register', 'a@example.com')).body.error.message).toBe(
    'mode: must be signUp or signIn',
  );
});

test('good sign-ins do not use up the limit', async () => {
  const { email } = await server.signUp();
  for (let count = 0; count < 12; count++)
    expect((await auth('signIn', email)).status).toBe(200);
});

test('neither a password nor a token is stored or logged', async () => {
  const ann = await server.signUp();
  await ann.pull();
  for (const secret of [ann.token, PASSWORD]) {
    expect(await tablesHolding(server.services.db, secret)).toEqual([]);
    expect(server.logs.join()).not.toContain(secret);
  }
});

test('setting the name completes onboarding, and other edits leave the rest alone', async () => {
  const ann = await server.signUp();
  expect(await ok(ann.patch('/profile', { units: 'mi' }))).toMatchObject({
    units: 'mi',
    onboarded: false,
  });
  await ok(
    ann.patch('/profile', { displayName: ' Åsa ', sports: ['ride', 'ride'] }),
  );
  expect(await ok(ann.patch('/profile', {}))).toMatchObject({
    displayName: 'Åsa',
    units: 'mi',
    sports: ['ride'],
    onboarded: true,
  });
  expect(
    (await ann.patch('/profile', { displayName: 'A' })).body.error.message,
  ).toBe('displayName: must have at least 2 characters');
});

test('signing out ends that session alone', async () => {
  const ann = await server.signUp();
  const other = await secondPhone(ann);
  await ok(ann.post('/auth/sign-out'));
  expect((await ann.get('/sync')).body.error.code).toBe('signed_out');
  expect((await other.get('/sync')).status).toBe(200);
});

test('changing the password needs the old one, in its own field, and ends the other sessions', async () => {
  const ann = await server.signUp();
  const other = await secondPhone(ann);
  const password = 'a new long password';
  expect(
    (await ann.put('/password', { currentPassword: 'wrong', password })).status,
  ).toBe(403);
  const swapped = { currentPassword: password, password: PASSWORD };
  expect((await ann.put('/password', swapped)).body.error.message).toBe(
    'The current password is not right.',
  );
  expect((await other.get('/sync')).status).toBe(200);

  await ok(ann.put('/password', { currentPassword: PASSWORD, password }));
  expect((await ann.get('/sync')).status).toBe(200);
  expect((await other.get('/sync')).status).toBe(401);
  expect((await auth('signIn', ann.email)).status).toBe(401);
  expect((await auth('signIn', ann.email, password)).status).toBe(200);
});

test('deleting an account leaves no row, and a stale queue brings nothing back', async () => {
  const [ann, bob] = [await server.signUp('Ann'), await server.signUp('Bob')];
  const stale = await secondPhone(ann);
  await join(ann, RUN_100_KM, server.clock.at(-DAY_MS));
  const run = runAt(server.clock.at(-2 * HOUR_MS), { distanceM: 100_000 });
  await save(ann, run);
  await save(bob, run);

  await ok(ann.delete('/account'));
  expect(await stale.put(`/activities/${randomUUID()}`, run)).toMatchObject({
    status: 401,
    body: { error: { code: 'account_deleted' } },
  });
  expect(await tablesHolding(server.services.db, ann.id)).toEqual([]);
  expect(await tablesHolding(server.services.db, ann.email)).toEqual([]);
  expect((await bob.pull()).activities).toHaveLength(1);
});

test('every table that can hold an athlete’s rows cascades from the account', async () => {
  const { rows } = await server.services.db.execute(`
    select relname, bool_and(confdeltype = 'c') as cascades from pg_class t
    left join pg_constraint on conrelid = t.oid and contype = 'f'
    where relnamespace = 'public'::regnamespace and relkind = 'r' group by 1 order by 1`);
  expect(rows.filter(row => !row.cascades).map(row => row.relname)).toEqual([
    'apple_nonces',
    'athletes',
    'deleted_sessions',
    'installation',
    'strava_budget',
  ]);
});

test('a session in use lasts, and an idle one expires and is swept away', async () => {
  const ann = await server.signUp();
  const idle = await secondPhone(ann);
  server.clock.advance(179 * DAY_MS);
  await ann.pull();
  server.clock.advance(2 * DAY_MS);
  expect((await ann.get('/sync')).status).toBe(200);
  expect((await idle.get('/sync')).status).toBe(401);
  expect(
    (await clientFor(() => server.url, 'made-up').get('/sync')).status,
  ).toBe(401);

  await server.services.jobs.runSweeps();
  expect(
    (await server.services.db.execute('select from sessions')).rows,
  ).toHaveLength(1);
});

test('with no mail server or Apple keys, the server says that those are unavailable', async () => {
  expect((await ok(server.get('/health'))).features).toMatchObject({
    mail: false,
    apple: false,
  });
  expect(
    (await server.post('/auth/reset-code', { email: 'a@example.com' })).body
      .error.code,
  ).toBe('mail_unavailable');
  expect((await server.post('/auth/apple/nonce')).body.error.code).toBe(
    'apple_unavailable',
  );
});
