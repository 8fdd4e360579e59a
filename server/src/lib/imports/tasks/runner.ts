import { SECOND_MS, toInstant } from '@eqt/core/time';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { imports, importTasks } from '../../db/schema/imports';
import type { Services } from '../../services';
import { letOthersIn } from '../../pacing';
import { handleFailure, ownFaultOf, stop } from './setback';
import type { Source } from './source';
import { advance, TASK_SWEEP, wakeTasks, type Task } from './task';

// Every import is a row that says where it stands and when it is due. Any process that gets its lock
// gives it a turn. Waiting is a later due time, and resuming after a crash is just the next turn.

/** After this many, a task goes to the back of the line, so that a long import holds nobody up. */
const STEPS_A_TURN = 10;

/** A task that was under way at this many crashes in a row is probably their cause. */
const MAX_CRASHES = 3;

const isDue = ({ clock }: Services): SQL =>
  lte(importTasks.dueAt, toInstant(clock.now()));

async function findTask(
  { db }: Services,
  id: number,
  condition?: SQL,
): Promise<Task | undefined> {
  const which = and(eq(importTasks.id, id), condition);
  return (await db.select().from(importTasks).where(which))[0];
}

async function takeSteps(
  services: Services,
  source: Source,
  first: Task,
  stopping: AbortSignal,
): Promise<void> {
  const { db, clock } = services;
  const { id, importId, crashes } = first;
  await db
    .update(importTasks)
    .set({ crashes: crashes + 1 })
    .where(eq(importTasks.id, id));
  if (importId)
    await db
      .update(imports)
      .set({ waiting: null })
      .where(eq(imports.id, importId));

  let task: Task | undefined = first;
  try {
    for (let step = 0; task && step < STEPS_A_TURN; step++) {
      stopping.throwIfAborted();
      task = await source.step(services, task, stopping);
      await letOthersIn();
    }
  } catch (failure) {
    task = await findTask(services, id);
    if (task && !stopping.aborted)
      return handleFailure(services, source, task, failure);
  }
  if (task) await advance(services, task, { dueAt: toInstant(clock.now()) });
}

/** Says whether the task had a turn. */
async function giveTurn(
  services: Services,
  source: Source,
  id: number,
  stopping: AbortSignal,
): Promise<boolean> {
  // Another process may have dealt with it just before the lock was free.
  const task = await findTask(services, id, isDue(services));
  if (!task || stopping.aborted) return true;
  if ((await source.canStart?.(services, task)) === false) return false;
  if (task.crashes < MAX_CRASHES)
    await takeSteps(services, source, task, stopping);
  else await stop(services, source, task, ownFaultOf(source));
  return true;
}

export function runTasks(services: Services, sources: Source[]): void {
  const { db, jobs, locks } = services;
  const lanes = sources.map(source => ({ source, busy: 0 }));
  const kinds = sources.flatMap(source => source.kinds);

  jobs.sweep(TASK_SWEEP, SECOND_MS, async () => {
    const { id, userId, kind, dueAt } = importTasks;
    const due = await db
      .select({ id, userId, kind })
      .from(importTasks)
      .where(and(isDue(services), inArray(kind, kinds)))
      .orderBy(dueAt, id);
    for (const task of due) {
      const lane = lanes.find(({ source }) =>
        source.kinds.includes(task.kind),
      )!;
      if (lane.busy >= lane.source.slots) continue;
      const release = await locks.tryTake(lane.source.lockOf(task));
      if (!release) continue;
      lane.busy++;
      jobs.run(TASK_SWEEP, async stopping => {
        const hadTurn = await giveTurn(
          services,
          lane.source,
          task.id,
          stopping,
        ).finally(() => {
          lane.busy--;
          return release();
        });
        if (hadTurn) wakeTasks(services);
      });
    }
  });
}
