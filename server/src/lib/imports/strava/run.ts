import { SECOND_MS, toInstant } from '@eqt/core/time';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { imports } from '../../db/schema/imports';
import { stravaTasks } from '../../db/schema/strava';
import type { Services } from '../../services';
import { isFree, leaseFor } from './lease';
import { wakeTask, type Task } from './tasks';
import { handleSetback } from './setback';
import { takeStep } from './steps';

const LEASE_MS = 8 * SECOND_MS;

/** After this many, a task goes to the back of the queue, so that a long import holds nobody up. */
const STEPS_A_TURN = 10;

const isReady = ({ clock }: Services): SQL =>
  and(
    lte(stravaTasks.dueAt, toInstant(clock.now())),
    isFree(stravaTasks.heldUntil),
  )!;

/** Says whether there is more to do at once. */
async function takeSteps(
  services: Services,
  first: Task,
  signal: AbortSignal,
): Promise<boolean> {
  const { userId, createdAt, importId } = first;
  if (importId)
    await services.db
      .update(imports)
      .set({ waiting: null })
      .where(eq(imports.id, importId));
  const reader = { services, userId, signal, askedAt: Date.parse(createdAt) };
  let task = first;
  try {
    for (let step = 0; step < STEPS_A_TURN && !signal.aborted; step++) {
      const next = await takeStep(reader, task);
      if (!next) return false;
      task = next;
    }
    return !signal.aborted;
  } catch (error) {
    if (!signal.aborted) await handleSetback(services, task, error);
    return false;
  }
}

export async function runTask(
  services: Services,
  id: number,
  stopping: AbortSignal,
): Promise<void> {
  const hold = (heldUntil: SQL | null, condition?: SQL): Promise<Task[]> =>
    services.db
      .update(stravaTasks)
      .set({ heldUntil })
      .where(and(eq(stravaTasks.id, id), condition))
      .returning();

  const [task] = await hold(leaseFor(LEASE_MS), isReady(services));
  if (!task) return;
  // Should a renewal fail, the worst is a second worker on the task, and its steps can be repeated.
  const renewal = setInterval(
    () => hold(leaseFor(LEASE_MS)).catch(() => {}),
    LEASE_MS / 3,
  );
  const more = await takeSteps(services, task, stopping).finally(() => {
    clearInterval(renewal);
    return hold(null);
  });
  if (more) await wakeTask(services, id);
}

/** Picks up the tasks whose wait is over, and those whose process died. */
export async function wakeReadyTasks(services: Services): Promise<void> {
  const ready = await services.db
    .select({ id: stravaTasks.id })
    .from(stravaTasks)
    .where(isReady(services))
    .orderBy(stravaTasks.dueAt)
    .limit(100);
  for (const { id } of ready) await wakeTask(services, id);
}
