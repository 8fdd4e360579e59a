import type { Import } from '@eqt/core/api/imports';
import { Refusal } from '@eqt/core/refusal';
import { toInstant } from '@eqt/core/time';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { imports, importTasks } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import { ATHLETE_GONE, takeTurn, type Turn } from '../../turns';
import type { Services } from '../../services';
import { endImport } from '../report/lifecycle';

export const TASK_SWEEP = 'import-tasks';

type Row = typeof importTasks.$inferSelect;

export type Task<Place = unknown> = Omit<Row, 'place'> & { place: Place };

type NewTask = Pick<Row, 'kind'> &
  Partial<Pick<Row, 'subject' | 'importId' | 'place' | 'dueAt'>>;

/** Call it after the commit that made a task due. Without it, the task starts within a second. */
export const wakeTasks = ({ jobs }: Services): void => jobs.hasten(TASK_SWEEP);

export async function addTask(
  db: Db,
  { userId, now }: Pick<Turn, 'userId' | 'now'>,
  task: NewTask,
): Promise<void> {
  await db
    .insert(importTasks)
    .values({
      userId,
      createdAt: toInstant(now),
      dueAt: toInstant(now),
      ...task,
    })
    .onConflictDoUpdate({
      target: [importTasks.userId, importTasks.kind, importTasks.subject],
      set: { repeats: sql`${importTasks.repeats} + 1` },
    });
}

/**
 * Stores what a step found and the task's new place together, so that a restart neither skips nor
 * repeats. Gives nothing, and stores nothing, if the task was cancelled, or its account deleted.
 */
export const advance = <Place>(
  services: Services,
  task: Task<Place>,
  change: Partial<Task<Place>>,
  work?: (tx: Db, turn: Turn) => Promise<unknown>,
): Promise<Task<Place> | undefined> =>
  takeTurn(services, task.userId, async (tx, turn) => {
    const [moved] = await tx
      .update(importTasks)
      .set({ failures: 0, crashes: 0, ...change })
      .where(eq(importTasks.id, task.id))
      .returning();
    if (moved) await work?.(tx, { ...turn, bulk: task.importId !== null });
    return moved as Task<Place> | undefined;
  }).catch(error => {
    if (error instanceof Refusal && error.code === ATHLETE_GONE)
      return undefined;
    throw error;
  });

/** The change for a step that has not got to its end, so that its setbacks and crashes still count. */
export const midStep = ({ failures }: Task): Partial<Omit<Task, 'place'>> => ({
  failures,
  crashes: undefined,
});

/** Ends a task that has done its work. One that was asked for again meanwhile stays, to run once more. */
export async function complete(
  tx: Db,
  turn: Turn,
  { id, importId, repeats }: Task,
): Promise<void> {
  await tx
    .delete(importTasks)
    .where(and(eq(importTasks.id, id), eq(importTasks.repeats, repeats)));
  if (importId) await endImport(tx, turn, importId, {});
}

/** Ends the athlete's tasks that match, and their imports. What they fetched stays. */
export async function dropTasks(
  tx: Db,
  turn: Turn,
  which: SQL,
  error?: Import['error'],
): Promise<void> {
  const dropped = await tx
    .delete(importTasks)
    .where(and(eq(importTasks.userId, turn.userId), which))
    .returning({ importId: importTasks.importId });
  const ending = error ? { error } : { cancelled: true };
  for (const { importId } of dropped) {
    if (importId) await endImport(tx, turn, importId, ending);
  }
}

export const cancelImport = (tx: Db, turn: Turn, id: string): Promise<void> =>
  dropTasks(tx, turn, eq(importTasks.importId, id));

export const STOPPED = isNull(importTasks.dueAt);

/** Has the athlete's stopped imports carry on from where they were. */
export async function resumeStopped(
  tx: Db,
  { userId, now }: Turn,
): Promise<void> {
  const resumed = await tx
    .update(importTasks)
    .set({ dueAt: toInstant(now) })
    .where(and(eq(importTasks.userId, userId), STOPPED))
    .returning({ importId: importTasks.importId });
  const ids = resumed.map(({ importId }) => importId!);
  if (ids.length === 0) return;
  await tx
    .update(imports)
    .set({ error: null, finishedAt: null })
    .where(inArray(imports.id, ids));
}
