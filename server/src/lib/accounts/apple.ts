import type { appleAuthSchema, Session } from '@eqt/core/api/accounts';
import { Refusal } from '@eqt/core/refusal';
import { MINUTE_MS, toInstant } from '@eqt/core/time';
import { and, eq, gt } from 'drizzle-orm';
import type { z } from 'zod';
import { appleNonces } from '../db/schema/appleNonces';
import { athletes } from '../db/schema/athletes';
import { digest, randomToken } from '../secrets';
import type { Services } from '../services';
import { tradeCode, verifyIdentity } from './appleClient';
import { newAthlete } from './profile';
import { beginSession } from './sessions';

const NONCE_MS = 10 * MINUTE_MS;

function requireApple({ settings }: Services): void {
  if (!settings.APPLE_BUNDLE_ID) {
    throw new Refusal(
      409,
      'apple_unavailable',
      'This server is not set up for Sign in with Apple.',
    );
  }
}

export async function issueNonce(services: Services): Promise<string> {
  requireApple(services);
  const nonce = randomToken();
  await services.db.insert(appleNonces).values({
    nonceHash: digest(nonce),
    expiresAt: toInstant(services.clock.now() + NONCE_MS),
  });
  return nonce;
}

async function spendNonce(
  { db, clock }: Services,
  nonce: string,
): Promise<boolean> {
  const spent = await db
    .delete(appleNonces)
    .where(
      and(
        eq(appleNonces.nonceHash, digest(nonce)),
        gt(appleNonces.expiresAt, toInstant(clock.now())),
      ),
    )
    .returning();
  return spent.length > 0;
}

/** The token serves only for revoking, so a failed trade does not stop the sign-in. The next one tries again. */
async function sealedRefreshToken(
  services: Services,
  code: string,
  sub: string,
): Promise<string | undefined> {
  try {
    return await services.secrets.seal(await tradeCode(services, code, sub));
  } catch (err) {
    services.logger.warn({ err }, 'Apple did not accept a code');
    return undefined;
  }
}

/** Accounts are keyed on Apple's `sub`, and never merged by email. */
export async function signInWithApple(
  services: Services,
  { identityToken, authorizationCode, nonce }: z.infer<typeof appleAuthSchema>,
): Promise<Session> {
  requireApple(services);
  const identity = await verifyIdentity(services, identityToken).catch(err => {
    services.logger.error({ err }, "Could not fetch Apple's keys");
    throw new Refusal(
      503,
      'apple_unreachable',
      'Apple could not be reached. Try again shortly.',
    );
  });
  if (identity?.nonce !== nonce || !(await spendNonce(services, nonce))) {
    throw new Refusal(
      401,
      'apple_refused',
      'Sign in with Apple could not be confirmed. Try again.',
    );
  }

  const account = {
    appleSub: identity.sub,
    appleRefreshToken: authorizationCode
      ? await sealedRefreshToken(services, authorizationCode, identity.sub)
      : undefined,
  };
  const now = services.clock.now();
  return services.transaction(async tx => {
    const [athlete] = await tx
      .insert(athletes)
      .values({ ...newAthlete(now), ...account })
      .onConflictDoUpdate({ target: athletes.appleSub, set: account })
      .returning({ id: athletes.id });
    return beginSession(tx, athlete!.id, now);
  });
}
