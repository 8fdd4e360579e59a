import { DAY_MS, toInstant } from '@eqt/core/time';
import { gt, lt, sql } from 'drizzle-orm';
import { sessions } from '../db/schema/sessions';
import { noteRunning } from '../installation';
import type { Services } from '../services';
import { IDLE_MS } from './sessions';

/** At start. Nobody could call while the server was down, or in the time that its clock has skipped. */
export const excuseAbsence = ({
  transaction,
  clock,
}: Services): Promise<void> =>
  transaction(async tx => {
    const absentMs = await noteRunning(tx, clock.now());
    if (absentMs < DAY_MS) return;
    await tx.update(sessions).set({
      expiresAt: sql`${sessions.expiresAt} + ${`${absentMs} milliseconds`}::interval`,
    });
  });

export async function expireSessions({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  await noteRunning(db, now);
  await db.delete(sessions).where(lt(sessions.expiresAt, toInstant(now)));
  // These were renewed by a clock that has since been put right.
  await db
    .update(sessions)
    .set({ expiresAt: toInstant(now + IDLE_MS) })
    .where(gt(sessions.expiresAt, toInstant(now + IDLE_MS + DAY_MS)));
}
