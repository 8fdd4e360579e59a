import { toInstant } from '@eqt/core/time';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import { enrollments } from '../db/schema/enrollments';
import { withAthlete } from '../db/with-athlete';
import type { Services } from '../services';

const overdue = (now: number, userId?: string): SQL | undefined =>
  and(
    sql`${enrollments.state} = 'active'`,
    lte(enrollments.deadline, toInstant(now)),
    userId ? eq(enrollments.userId, userId) : undefined,
  );

/** Fails the quests whose time has run out: one athlete's, or everyone's. */
export async function failOverdueQuests(
  services: Services,
  athleteId?: string,
): Promise<void> {
  const now = services.clock.now();
  const late = await services.db
    .selectDistinct({ userId: enrollments.userId })
    .from(enrollments)
    .where(overdue(now, athleteId));
  for (const { userId } of late) {
    await withAthlete(services, userId, async tx => {
      await tx
        .update(enrollments)
        .set({ state: 'failed' })
        .where(overdue(now, userId));
    });
  }
}
