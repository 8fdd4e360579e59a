import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { type Budget, stravaBudget, stravaLinks } from '../../db/schema/strava';
import type { Db } from '../../db/types';
import type { Services } from '../../services';
import {
  budgetAt,
  limitLiftsAt,
  nextSpareTurn,
  nextTurn,
  UNKNOWN_BUDGET,
  withOneMore,
} from './allowance';
import type { Reply } from './client';
import { StravaFailure } from './failure';
import type { StoredLink } from './link';

// Makes the row or locks it.
const lockBudget = prepared(db =>
  db
    .insert(stravaBudget)
    .values({ budget: UNKNOWN_BUDGET })
    .onConflictDoUpdate({ target: stravaBudget.id, set: { id: true } })
    .returning({
      budget: stravaBudget.budget,
      // Strava's next reply would mend a count that a power cut lost, so it need not wait for the disk.
      unflushed: sql`set_config('synchronous_commit', 'off', true)`,
    })
    .prepare('lock_strava_budget'),
);

async function changeBudget(
  { transaction }: Services,
  change: (budget: Budget, tx: Db) => Budget | Promise<Budget>,
): Promise<Budget> {
  return transaction(async tx => {
    const [row] = await lockBudget(tx).execute();
    const budget = await change(row!.budget, tx);
    await tx.update(stravaBudget).set({ budget });
    return budget;
  });
}

/** Makes one read from the budget that all athletes and processes share, or says when to come back. */
export async function spendRead(
  services: Services,
  // An athlete's tasks take turns, so the link's count of reads is current.
  { userId, reads: own, yielding }: StoredLink & { yielding?: boolean },
  read: () => Promise<Reply>,
): Promise<Reply> {
  const now = services.clock.now();
  const { limits, used } = await changeBudget(services, async (stored, tx) => {
    const budget = budgetAt(stored, now);
    const until = yielding
      ? nextSpareTurn(budget, now)
      : nextTurn(budget, own, now);
    if (until) throw new StravaFailure('limit', { until, now });
    if (!yielding)
      await tx
        .update(stravaLinks)
        .set({ reads: withOneMore(own, now) })
        .where(eq(stravaLinks.userId, userId));
    return { ...budget, ...withOneMore(budget, now) };
  });

  const reply = await read();
  const until =
    reply.status === 429 ? limitLiftsAt(reply.usage, now) : undefined;
  const surprise =
    reply.usage && !isDeepStrictEqual(reply.usage, { limits, used });
  if (surprise || until) {
    await changeBudget(services, budget => ({
      ...budget,
      ...reply.usage,
      at: now,
      closedUntil: until ?? budget.closedUntil,
    }));
  }
  if (until) throw new StravaFailure('limit', { until, now });
  return reply;
}
