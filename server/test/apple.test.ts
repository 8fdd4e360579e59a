import { MINUTE_MS } from '@eqt/core/time';
import { startAppleStandIn } from '@eqt/utils/apple/standIn';
import { generateKeyPair, SignJWT, UnsecuredJWT, decodeJwt } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { athleteOf, ok } from './support/client';
import { startTestServer, testClock } from './support/server';
import { tablesHolding } from './support/tables';

const clock = testClock();
const apple = await startAppleStandIn(clock);
const server = await startTestServer({ env: apple.env, clock });
afterAll(async () => {
  await server.close();
  await apple.close();
});

async function credentials(claims, sign = apple.identityToken) {
  const { nonce } = await ok(server.post('/auth/apple/nonce'));
  return {
    nonce,
    identityToken: await sign({ nonce, ...claims }),
    authorizationCode: apple.authorizationCode(claims.sub),
  };
}
const signIn = async (claims, sign) =>
  server.post('/auth/apple', await credentials(claims, sign));

test('while Apple’s keys can’t be fetched, sign-in asks for another try', async () => {
  const body = await credentials({ sub: 'early' });
  apple.down = true;
  expect((await server.post('/auth/apple', body)).status).toBe(503);
  apple.down = false;
  expect((await server.post('/auth/apple', body)).status).toBe(200);
});

test('an Apple account is keyed on its sub, and never merged by email', async () => {
  const withPassword = await server.signUp();
  const first = await ok(signIn({ sub: 'ann', email: withPassword.email }));
  expect(first.profile).toMatchObject({ email: null, onboarded: false });
  expect(first.profile.id).not.toBe(withPassword.id);
  expect((await ok(signIn({ sub: 'ann' }))).profile.id).toBe(first.profile.id);
});

const genuine = async claims => decodeJwt(await apple.identityToken(claims));

test.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'org.example.other' }],
  ['a past expiry', { exp: Math.floor(clock.now() / 1000) - 1 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: 'other' }],
  ['no subject', { sub: undefined }],
  [
    'another key',
    {},
    async claims =>
      apple.identityToken(claims, (await generateKeyPair('RS256')).privateKey),
  ],
  [
    'no signature',
    {},
    async claims => new UnsecuredJWT(await genuine(claims)).encode(),
  ],
  [
    'a shared-secret signature',
    {},
    async claims =>
      new SignJWT(await genuine(claims))
        .setProtectedHeader({ alg: 'HS256' })
        .sign(Buffer.alloc(32)),
  ],
  ['no structure', {}, async () => 'nonsense'],
])(
  'a token with %s is refused',
  async (_, claims, sign = apple.identityToken) => {
    const { status, body } = await signIn({ sub: 'refused', ...claims }, sign);
    expect([status, body.error.code]).toEqual([401, 'apple_refused']);
    expect(await tablesHolding(server.services.db, 'refused')).toEqual([]);
  },
);

test('a nonce works once, for ten minutes, and only if this server issued it', async () => {
  const body = await credentials({ sub: 'bob' });
  await ok(server.post('/auth/apple', body));
  expect((await server.post('/auth/apple', body)).status).toBe(401);

  const { nonce: old } = await ok(server.post('/auth/apple/nonce'));
  clock.advance(10 * MINUTE_MS);
  for (const nonce of [old, 'home-made']) {
    const identityToken = await apple.identityToken({ sub: 'bob', nonce });
    expect(
      (await server.post('/auth/apple', { identityToken, nonce })).status,
    ).toBe(401);
  }
});

test('a key that Apple has rotated in is fetched', async () => {
  await apple.rotateKey();
  await expect
    .poll(async () => (await signIn({ sub: 'bob' })).status, {
      timeout: 30_000,
      interval: 300,
    })
    .toBe(200);
});

test('deleting the account revokes its token, even if Apple is down at that moment', async () => {
  const cat = athleteOf(() => server.url, await ok(signIn({ sub: 'cat' })));
  const [token] = [...apple.grants].find(([, sub]) => sub === 'cat');
  expect(await tablesHolding(server.services.db, token)).toEqual([]);
  expect(
    (
      await cat.put('/password', {
        currentPassword: 'x',
        password: 'long enough',
      })
    ).body.error.code,
  ).toBe('no_password');

  apple.down = true;
  await ok(cat.delete('/account'));
  await expect
    .poll(() => server.logs.join(), { timeout: 30_000 })
    .toContain('apple-revoke');
  apple.down = false;
  await expect
    .poll(() => apple.grants.has(token), { timeout: 60_000 })
    .toBe(false);
  expect(server.logs.join()).not.toContain(token);
  expect((await ok(signIn({ sub: 'cat' }))).profile.id).not.toBe(cat.id);
});
