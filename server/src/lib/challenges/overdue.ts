import { toInstant } from '@eqt/core/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { attempts } from '../db/schema/attempts';
import { takeTurn } from '../db/withAthlete';
import type { Services } from '../services';
import { judgeAttempts } from './store';

const overdue = prepared(db =>
  db
    .select({ id: attempts.id })
    .from(attempts)
    .where(
      and(
        eq(attempts.userId, sql.placeholder('athleteId')),
        lte(attempts.dueAt, sql.placeholder('now')),
      ),
    )
    .prepare('overdue_attempts'),
);

/** The check on reading: no reply shows an attempt that the sweep has yet to reach. */
export async function judgeOverdue(
  services: Services,
  athleteId: string,
): Promise<void> {
  const now = toInstant(services.clock.now());
  const due = await overdue(services.db).execute({ athleteId, now });
  if (due.length > 0) await takeTurn(services, athleteId, judgeAttempts);
}
