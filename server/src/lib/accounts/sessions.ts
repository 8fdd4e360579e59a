import type { Profile, Session } from '@eqt/core/api/accounts';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { and, eq, ne, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { athletes } from '../db/schema/athletes';
import { sessions } from '../db/schema/sessions';
import type { Db } from '../db/types';
import { digest, randomToken } from '../secrets';
import type { Services } from '../services';
import { profileColumns } from './profile';

/** A session ends when it has gone unused for this long. */
export const IDLE_MS = 180 * DAY_MS;

const byTokenHash = prepared(db =>
  db
    .select({ profile: profileColumns, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(athletes, eq(athletes.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token'),
);

export async function beginSession(
  db: Db,
  userId: string,
  now: number,
): Promise<Session> {
  const token = randomToken();
  const tokenHash = digest(token);
  await db
    .insert(sessions)
    .values({ tokenHash, userId, expiresAt: toInstant(now + IDLE_MS) });
  const [session] = await byTokenHash(db).execute({ tokenHash });
  return { token, profile: session!.profile };
}

export async function athleteOfToken(
  { db, clock }: Services,
  token: string,
): Promise<Profile | null> {
  const tokenHash = digest(token);
  const [session] = await byTokenHash(db).execute({ tokenHash });
  const now = clock.now();
  if (!session || Date.parse(session.expiresAt) <= now) return null;
  // Renewed once a day, not with every call.
  if (Date.parse(session.expiresAt) < now + IDLE_MS - DAY_MS) {
    await db
      .update(sessions)
      .set({ expiresAt: toInstant(now + IDLE_MS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session.profile;
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endSessionsOf(
  db: Db,
  userId: string,
  exceptToken = '',
): Promise<void> {
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        ne(sessions.tokenHash, digest(exceptToken)),
      ),
    );
}
