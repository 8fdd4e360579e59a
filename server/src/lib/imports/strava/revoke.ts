import { and, desc, eq } from 'drizzle-orm';
import { removeActivities } from '../../changes/imports';
import { activities } from '../../db/schema/activities';
import { importedWalks, imports } from '../../db/schema/imports';
import { stravaLinks, stravaSightings } from '../../db/schema/strava';
import { letOthersIn } from '../../pacing';
import { takeTurn } from '../../turns';
import type { Services } from '../../services';
import { saveImportSettings } from '../report/settings';
import { stravaClient } from './client';
import { failedWith } from './failure';
import type { StoredLink } from './link';
import { apiImportsOf, HELD_FROM_API } from './sightings';
import { dropStravaTasks } from './tasks';
import { openTokens, withTokens } from './tokens';

export const REVOKE_QUEUE = 'strava-revoke';
const REMOVALS_AT_ONCE = 200;

export type RevokeJob = { athleteId: number; tokens: string };

async function revoke(services: Services, sealed: string): Promise<void> {
  const tokens = await openTokens(services, sealed);
  await stravaClient(services.settings).revoke(tokens.refresh_token);
}

/** Does nothing if the athlete has connected again, since revoking would end that connection too. */
export async function revokeLater(
  services: Services,
  { athleteId, tokens }: RevokeJob,
): Promise<void> {
  const links = await services.db.$count(
    stravaLinks,
    eq(stravaLinks.athleteId, athleteId),
  );
  if (links === 0) await revoke(services, tokens);
}

/** If that can't be done now, a job keeps trying. */
export async function revokeTokens(
  services: Services,
  { athleteId, tokens }: StoredLink,
): Promise<void> {
  if (!tokens) return;
  try {
    await revoke(services, tokens);
  } catch (error) {
    if (!failedWith(error, 'outage', 'limit', 'sealed')) {
      return services.logger.warn(
        { err: error },
        'A Strava token could not be revoked',
      );
    }
    await services.jobs.send(REVOKE_QUEUE, {
      athleteId,
      tokens,
    } satisfies RevokeJob);
  }
}

/** Ends the athlete's link and its imports. A refresh under way is waited for, as its token is the one to revoke. */
export async function revokeStrava(
  services: Services,
  userId: string,
): Promise<void> {
  const [link] = await withTokens(services, userId, () =>
    takeTurn(services, userId, async (tx, turn) => {
      await dropStravaTasks(tx, turn);
      return tx
        .delete(stravaLinks)
        .where(eq(stravaLinks.userId, userId))
        .returning();
    }),
  );
  if (link) await revokeTokens(services, link);
}

/** Takes back all that the API brought, with its reports, in turns short enough to let others in. */
export async function removeApiImports(
  services: Services,
  userId: string,
): Promise<void> {
  const { db } = services;
  await takeTurn(services, userId, async tx => {
    await saveImportSettings(tx, userId, {
      lastImportAt: null,
      lookedAt: null,
    });
    await tx
      .delete(importedWalks)
      .where(and(eq(importedWalks.userId, userId), HELD_FROM_API));
  });
  const removeSome = (): Promise<number> =>
    takeTurn(services, userId, async (tx, turn) => {
      const rows = await tx
        .select({ id: activities.id })
        .from(activities)
        .where(apiImportsOf(userId))
        .orderBy(desc(activities.startedAt))
        .limit(REMOVALS_AT_ONCE);
      await removeActivities(
        tx,
        { ...turn, bulk: true },
        rows.map(({ id }) => id),
      );
      return rows.length;
    });
  while (await removeSome()) await letOthersIn();
  await db
    .delete(imports)
    .where(and(eq(imports.userId, userId), eq(imports.kind, 'strava')));
  await db.delete(stravaSightings).where(eq(stravaSightings.userId, userId));
}
