import { eq } from 'drizzle-orm';
import { athletes } from '../db/schema/athletes';
import { withAthlete } from '../db/withAthlete';
import type { Services } from '../services';
import { revokeStrava } from '../imports/strava/revoke';

export const APPLE_REVOKE_QUEUE = 'apple-revoke';
export type AppleRevokeJob = { sealedToken: string };

/** Revoking comes first, since the tokens go with the account's rows. */
export async function deleteAccount(
  services: Services,
  id: string,
): Promise<void> {
  const { db, jobs } = services;
  const [athlete] = await db.select().from(athletes).where(eq(athletes.id, id));
  if (athlete?.appleRefreshToken) {
    const job: AppleRevokeJob = { sealedToken: athlete.appleRefreshToken };
    await jobs.send(APPLE_REVOKE_QUEUE, job);
  }
  await revokeStrava(services, id);
  await withAthlete(services, id, async tx => {
    await tx.delete(athletes).where(eq(athletes.id, id));
  });
}
