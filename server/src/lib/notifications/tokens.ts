import { toInstant } from '@eqt/core/time';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import { pushTokens } from '../db/schema/pushTokens';
import type { Db } from '../db/types';

const MAX_TOKENS = 20;

/** Past the limit, the installations that were longest unused give way. */
export async function savePushToken(
  db: Db,
  userId: string,
  { token, platform }: { token: string; platform: string },
  now: number,
): Promise<void> {
  const updatedAt = toInstant(now);
  await db
    .insert(pushTokens)
    .values({ userId, token, platform, createdAt: updatedAt, updatedAt })
    .onConflictDoUpdate({
      target: [pushTokens.userId, pushTokens.token],
      set: { platform, updatedAt },
    });

  const others = and(
    eq(pushTokens.userId, userId),
    ne(pushTokens.token, token),
  );
  const surplus = db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .where(others)
    .orderBy(desc(pushTokens.updatedAt))
    .offset(MAX_TOKENS - 1);
  await db
    .delete(pushTokens)
    .where(and(others, inArray(pushTokens.token, surplus)));
}
