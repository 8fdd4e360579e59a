import type { ReconnectReason, StravaLink } from '@eqt/core/api/strava';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { stravaLinks } from '../../db/schema/strava';
import type { Db } from '../../db/types';
import { withAthlete } from '../../turns';
import type { Services } from '../../services';
import { readImportSettings } from '../report/settings';
import { StravaFailure } from './failure';

export type StoredLink = typeof stravaLinks.$inferSelect;
export type WorkingLink = StoredLink & { tokens: string };

const linkOfAthlete = prepared(db =>
  db
    .select()
    .from(stravaLinks)
    .where(eq(stravaLinks.userId, sql.placeholder('userId')))
    .prepare('strava_link'),
);

export const findLink = async (
  db: Db,
  userId: string,
): Promise<StoredLink | undefined> =>
  (await linkOfAthlete(db).execute({ userId }))[0];

export async function workingLink(
  db: Db,
  userId: string,
): Promise<WorkingLink> {
  const link = await findLink(db, userId);
  if (!link) throw new StravaFailure('unlinked');
  const { tokens, reconnect } = link;
  if (reconnect || !tokens) throw new StravaFailure(reconnect ?? 'revoked');
  return { ...link, tokens };
}

/** The link as the app may see it. */
export async function readStravaLink(
  db: Db,
  userId: string,
): Promise<StravaLink | null> {
  const link = await findLink(db, userId);
  if (!link) return null;
  const { athleteId, scope, reconnect } = link;
  const { lastImportAt, includeWalks } = await readImportSettings(db, userId);
  return { athleteId, scope, lastImportAt, reconnect, includeWalks };
}

/** Matches the link only while it holds these tokens, so that a newer connection is left alone. */
export const stillHolding = ({
  userId,
  tokens,
}: WorkingLink): ReturnType<typeof and> =>
  and(eq(stravaLinks.userId, userId), eq(stravaLinks.tokens, tokens));

/** Asks the athlete to reconnect, and gives the failure to throw. */
export async function askToReconnect(
  services: Services,
  link: WorkingLink,
  reconnect: ReconnectReason,
): Promise<StravaFailure> {
  const marked = await withAthlete(services, link.userId, tx =>
    tx
      .update(stravaLinks)
      .set({ reconnect, tokens: reconnect === 'revoked' ? null : link.tokens })
      .where(stillHolding(link))
      .returning({ userId: stravaLinks.userId }),
  );
  // The tokens were replaced meanwhile, so another try may well work.
  return new StravaFailure(marked.length ? reconnect : 'outage');
}
