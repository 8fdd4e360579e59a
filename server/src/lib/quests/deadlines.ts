import { toInstant } from '@eqt/core/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { enrollments } from '../db/schema/enrollments';
import { takeTurn } from '../db/withAthlete';
import type { Services } from '../services';

const overdue = and(
  sql`${enrollments.state} = 'active'`,
  lte(enrollments.deadline, sql.placeholder('now')),
);
const ownOverdue = and(
  overdue,
  eq(enrollments.userId, sql.placeholder('userId')),
);

const findOwnOverdue = prepared(db =>
  db
    .select({ id: enrollments.id })
    .from(enrollments)
    .where(ownOverdue)
    .prepare('overdue_enrollments'),
);

const fail = (services: Services, userId: string): Promise<unknown> =>
  takeTurn(services, userId, (tx, { now }) =>
    tx
      .update(enrollments)
      .set({ state: 'failed' })
      .where(ownOverdue)
      .execute({ userId, now: toInstant(now) }),
  );

/** The check on reading: no reply shows a quest that the sweep has yet to reach. */
export async function failOverdueQuests(
  services: Services,
  userId: string,
): Promise<void> {
  const now = toInstant(services.clock.now());
  const late = await findOwnOverdue(services.db).execute({ userId, now });
  if (late.length > 0) await fail(services, userId);
}

export async function failAllOverdueQuests(services: Services): Promise<void> {
  const late = await services.db
    .selectDistinct({ userId: enrollments.userId })
    .from(enrollments)
    .where(overdue)
    .execute({ now: toInstant(services.clock.now()) });
  for (const { userId } of late) await fail(services, userId);
}
