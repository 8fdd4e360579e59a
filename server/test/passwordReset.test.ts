import { MINUTE_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { ok, PASSWORD } from './support/client';
import { runAt, save } from './support/fixtures';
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

const signIn = (email, password) =>
  server.post('/auth/email', { mode: 'signIn', email, password });

async function nextMail(email, send = () => ask(email)) {
  const earlier = mailbox.mailsTo(email).length;
  await ok(send());
  await expect
    .poll(() => mailbox.mailsTo(email), { timeout: 30_000 })
    .toHaveLength(earlier + 1);
  return mailbox.mailsTo(email).at(-1).text.replaceAll('=\r\n', '');
}

const mailedCode = async (email, send?) =>
  /Tracker: ([\w-]{14})/.exec(await nextMail(email, send))[1];

test('a mailed code sets a new password once, and ends every old session', async () => {
  const ann = await server.signUp();
  const code = await mailedCode(ann.email);
  expect(await tablesHolding(server.services.db, code)).toEqual([]);

  const session = await ok(
    reset(
      ann.email.toUpperCase(),
      ` ${code.replaceAll('-', ' ').toUpperCase()}`,
    ),
  );
  expect(session.profile.id).toBe(ann.id);
  expect((await ann.get('/sync')).status).toBe(401);
  expect((await reset(ann.email, code)).body.error.code).toBe('wrong_code');

  expect((await signIn(ann.email, PASSWORD)).status).toBe(401);
  expect((await signIn(ann.email, password)).status).toBe(200);
});

test('a code is good only for its own address, until the next one, and for an hour', async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const first = await mailedCode(ann.email);
  expect((await reset(bob.email, first)).status).toBe(400);
  const second = await mailedCode(ann.email);
  expect((await reset(ann.email, first)).status).toBe(400);
  server.clock.advance(60 * MINUTE_MS);
  expect((await reset(ann.email, second)).status).toBe(400);
});

test('wrong passwords and wrong codes lock the owner out of neither a reset nor the new password', async () => {
  const { email } = await server.signUp();
  const code = await mailedCode(email);
  for (let guess = 0; guess < 11; guess++) {
    await signIn(email, `guess ${guess}`);
    expect((await reset(email, `${guess}`)).status).toBe(400);
  }
  expect((await signIn(email, PASSWORD)).status).toBe(429);
  await ok(reset(email, code));
  await ok(signIn(email, password));
});

test('the owner of a mistyped address gets no way into an account that holds anything', async () => {
  const ann = await server.signUp();
  const code = await mailedCode(ann.email, () => ann.post('/email/code'));
  await save(ann, runAt(server.clock.at(-120 * MINUTE_MS)));
  expect(await nextMail(ann.email)).toMatch(/never confirmed/);
  expect((await reset(ann.email, code)).body.error.code).toBe(
    'email_unconfirmed',
  );

  const email = 'ann.corrected@example.com';
  expect((await ann.put('/email', { email, password })).status).toBe(403);
  await ok(ann.put('/email', { email, password: PASSWORD }));
  expect((await ann.post('/email/confirm', { code })).status).toBe(400);
  const confirmation = {
    code: await mailedCode(email, () => ann.post('/email/code')),
  };
  for (let repeat = 0; repeat < 2; repeat++) {
    expect(await ok(ann.post('/email/confirm', confirmation))).toMatchObject({
      email,
      emailConfirmed: true,
    });
  }
  expect((await signIn(ann.email, PASSWORD)).status).toBe(401);
  await ok(reset(email, await mailedCode(email)));
});

test('an account from before confirmation can still be reset, and a taken address is refused', async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  await save(ann, runAt(server.clock.at(-120 * MINUTE_MS)));
  await server.services.db.execute(
    'update athletes set email_confirmed = null',
  );
  await ok(reset(ann.email, await mailedCode(ann.email)));
  const change = { email: ann.email, password: PASSWORD };
  expect((await bob.put('/email', change)).body.error.code).toBe('email_taken');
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
