import { eq } from 'drizzle-orm';
import { athletes } from '../db/schema/athletes';
import { deletedSessions, sessions } from '../db/schema/sessions';
import type { Db } from '../db/types';
import { withAthlete } from '../turns';
import { listFriendships } from '../friends/list';
import { digest } from '../secrets';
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
  const friendIds = (await listFriendships(db, id)).map(
    ({ other }) => other.id,
  );
  await withAthlete(services, id, async tx => {
    await tx
      .insert(deletedSessions)
      .select(
        tx
          .select({ tokenHash: sessions.tokenHash })
          .from(sessions)
          .where(eq(sessions.userId, id)),
      );
    await tx.delete(athletes).where(eq(athletes.id, id));
  });
  // A turn of their own makes each friend's open app pull. One may have gone meanwhile.
  for (const friendId of friendIds)
    await withAthlete(services, friendId, async () => {}).catch(() => {});
}

export const wasDeleted = async (db: Db, token: string): Promise<boolean> =>
  (await db.$count(
    deletedSessions,
    eq(deletedSessions.tokenHash, digest(token)),
  )) > 0;
