import { SECOND_MS } from '@eqt/core/time';
import axios, { isAxiosError } from 'axios';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  importPKCS8,
  jwtVerify,
  SignJWT,
} from 'jose';
import { z } from 'zod';
import type { Services } from '../services';
import type { Settings } from '../settings';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 10 * SECOND_MS;

const identitySchema = z.object({ sub: z.string().min(1), nonce: z.string() });
const grantSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

const keySets = new WeakMap<Settings, ReturnType<typeof createRemoteJWKSet>>();

function keysOf(settings: Settings): ReturnType<typeof createRemoteJWKSet> {
  if (!keySets.has(settings)) {
    const url = new URL(`${settings.APPLE_URL}/auth/keys`);
    keySets.set(
      settings,
      createRemoteJWKSet(url, { cooldownDuration: SECOND_MS }),
    );
  }
  return keySets.get(settings)!;
}

const BAD_TOKEN = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
];

/** Null for a token that does not hold. Rejects when Apple's keys can't be had. */
export async function verifyIdentity(
  { settings, clock }: Services,
  identityToken: string,
): Promise<z.infer<typeof identitySchema> | null> {
  try {
    const { payload } = await jwtVerify(identityToken, keysOf(settings), {
      algorithms: ['RS256'],
      issuer: ISSUER,
      audience: settings.APPLE_BUNDLE_ID,
      requiredClaims: ['exp'],
      currentDate: new Date(clock.now()),
    });
    return identitySchema.safeParse(payload).data ?? null;
  } catch (error) {
    if (BAD_TOKEN.some(kind => error instanceof kind)) return null;
    throw error;
  }
}

async function post(
  { settings, clock }: Services,
  path: string,
  fields: Record<string, string>,
): Promise<unknown> {
  const now = Math.floor(clock.now() / SECOND_MS);
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuer(settings.APPLE_TEAM_ID!)
    .setSubject(settings.APPLE_BUNDLE_ID!)
    .setAudience(ISSUER)
    .setIssuedAt(now)
    .setExpirationTime(now + 300)
    .sign(await importPKCS8(settings.APPLE_PRIVATE_KEY!, 'ES256'));
  const { data } = await axios.post(
    `${settings.APPLE_URL}${path}`,
    new URLSearchParams({
      ...fields,
      client_id: settings.APPLE_BUNDLE_ID!,
      client_secret: secret,
    }),
    { timeout: TIMEOUT_MS },
  );
  return data;
}

export async function tradeCode(
  services: Services,
  code: string,
  sub: string,
): Promise<string> {
  const grant = grantSchema.parse(
    await post(services, '/auth/token', {
      code,
      grant_type: 'authorization_code',
    }),
  );
  if (decodeJwt(grant.id_token).sub !== sub) {
    throw new Error('The code was issued for another Apple account');
  }
  return grant.refresh_token;
}

export async function revokeToken(
  services: Services,
  token: string,
): Promise<void> {
  try {
    await post(services, '/auth/revoke', {
      token,
      token_type_hint: 'refresh_token',
    });
  } catch (error) {
    const alreadyVoid =
      isAxiosError(error) && error.response?.data?.error === 'invalid_grant';
    if (!alreadyVoid) throw error;
  }
}
