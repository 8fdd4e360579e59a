import { MINUTE_MS, toInstant } from '@eqt/core/time';
import { lt } from 'drizzle-orm';
import { revokeToken } from '../../lib/accounts/appleClient';
import {
  APPLE_REVOKE_QUEUE,
  type AppleRevokeJob,
} from '../../lib/accounts/deletion';
import {
  CODE_MAIL_QUEUE,
  type CodeMailJob,
} from '../../lib/accounts/mailedCodes';
import { mailCode } from '../../lib/accounts/reset';
import {
  excuseAbsence,
  expireSessions,
} from '../../lib/accounts/sessionExpiry';
import { appleNonces } from '../../lib/db/schema/appleNonces';
import { resetCodes } from '../../lib/db/schema/resetCodes';
import type { Services } from '../../lib/services';

export async function registerAccountJobs(services: Services): Promise<void> {
  const { jobs, db, clock, secrets, limits } = services;
  await excuseAbsence(services);
  await jobs.work<CodeMailJob>(
    CODE_MAIL_QUEUE,
    job => mailCode(services, job),
    { retryLimit: 5, expireInSeconds: 120 },
  );
  await jobs.work<AppleRevokeJob>(
    APPLE_REVOKE_QUEUE,
    async job => revokeToken(services, await secrets.open(job.sealedToken)),
    { retryLimit: 16, expireInSeconds: 60 },
  );
  jobs.sweep('expiry', 10 * MINUTE_MS, async () => {
    await expireSessions(services);
    for (const table of [resetCodes, appleNonces]) {
      await db.delete(table).where(lt(table.expiresAt, toInstant(clock.now())));
    }
    await limits.prune();
  });
}
