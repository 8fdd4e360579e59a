import { SECOND_MS, toInstant } from '@eqt/core/time';
import { lte } from 'drizzle-orm';
import { judgeOverdue } from '../../lib/challenges/overdue';
import { attempts } from '../../lib/db/schema/attempts';
import type { Services } from '../../lib/services';

const EVERY_MS = 5 * SECOND_MS;

/** Deadlines are a column, not timers, so a restart loses none. */
export async function registerChallengeJobs(services: Services): Promise<void> {
  services.jobs.sweep('challenge-windows', EVERY_MS, async () => {
    const due = await services.db
      .select({ userId: attempts.userId })
      .from(attempts)
      .where(lte(attempts.dueAt, toInstant(services.clock.now())));
    for (const { userId } of due) await judgeOverdue(services, userId);
  });
}
