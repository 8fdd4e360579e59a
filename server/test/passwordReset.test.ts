import { MINUTE_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { ok, PASSWORD } from './support/client';
import { startMailbox } from './support/mailbox';
import { startTestServer } from './support/server';
import { tablesHolding } from './support/tables';

const mailbox = await startMailbox();
const server = await startTestServer({ env: { SMTP_URL: mailbox.url } });
afterAll(async () => {
  await server.close();
  await mailbox.close();
});

const password = 'a new long password';
const ask = email => server.post('/auth/reset-code', { email });
const reset = (email, code) =>
  server.post('/auth/reset', { email, code, password });

async function mailedCode(email) {
  const earlier = mailbox.mailsTo(email).length;
  await ok(ask(email));
  await expect
    .poll(() => mailbox.mailsTo(email), { timeout: 30_000 })
    .toHaveLength(earlier + 1);
  return /Tracker: (\d{8})/.exec(mailbox.mailsTo(email).at(-1).text)[1];
}

test('a mailed code sets a new password once, and ends every old session', async () => {
  const ann = await server.signUp();
  const code = await mailedCode(ann.email);
  expect(await tablesHolding(server.services.db, code)).toEqual([]);

  const session = await ok(
    reset(ann.email.toUpperCase(), ` ${code.slice(0, 4)} ${code.slice(4)}`),
  );
  expect(session.profile.id).toBe(ann.id);
  expect((await ann.get('/sync')).status).toBe(401);
  expect((await reset(ann.email, code)).body.error.code).toBe('wrong_code');

  const signIn = password =>
    server.post('/auth/email', { mode: 'signIn', email: ann.email, password });
  expect((await signIn(PASSWORD)).status).toBe(401);
  expect((await signIn(password)).status).toBe(200);
});

test('a code is good only for its own address, until the next one, and for half an hour', async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const first = await mailedCode(ann.email);
  expect((await reset(bob.email, first)).status).toBe(400);
  const second = await mailedCode(ann.email);
  expect((await reset(ann.email, first)).status).toBe(400);
  server.clock.advance(30 * MINUTE_MS);
  expect((await reset(ann.email, second)).status).toBe(400);
});

test('after ten wrong codes even the right one is refused', async () => {
  const { email } = await server.signUp();
  const code = await mailedCode(email);
  for (let guess = 0; guess < 10; guess++)
    expect((await reset(email, `${guess}`)).status).toBe(400);
  expect((await reset(email, code)).status).toBe(429);
});

test('an unknown address gets the same answers and limits, and no mail', async () => {
  const answers = async email => {
    const replies = [await reset(email, '1')];
    for (let count = 0; count < 6; count++) replies.push(await ask(email));
    return replies.map(({ status, body }) => ({ status, body }));
  };
  const { email } = await server.signUp();
  const unknown = await answers('nobody@example.com');
  expect(await answers(email)).toEqual(unknown);
  expect(unknown.map(reply => reply.status)).toEqual([
    400, 200, 200, 200, 200, 200, 429,
  ]);

  await expect
    .poll(() => mailbox.mailsTo(email), { timeout: 30_000 })
    .toHaveLength(5);
  expect(mailbox.mailsTo('nobody@example.com')).toEqual([]);
});
