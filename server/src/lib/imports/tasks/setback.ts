import type { Import } from '@eqt/core/api/imports';
import { Refusal } from '@eqt/core/refusal';
import { MINUTE_MS, SECOND_MS, toInstant } from '@eqt/core/time';
import { eq } from 'drizzle-orm';
import { imports, importTasks } from '../../db/schema/imports';
import type { Services } from '../../services';
import { endImport } from '../report/lifecycle';
import type { Setback, Source } from './source';
import { advance, dropTasks, type Task } from './task';

/** About a minute. While the database is down, no try is counted. */
const OWN_RETRIES = 6;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;

/** Whoever set a limit may have a clock that runs a little behind ours. */
const SKEW_MS = 3 * SECOND_MS;

export const ownFaultOf = ({ ownFault }: Source): Setback => ({
  retries: OWN_RETRIES,
  error: ownFault ?? {
    code: 'server_error',
    message:
      'The server could not finish this import. What it fetched is kept: import again to get the rest.',
  },
});

/** A rule that said no would say so again. */
const refusalIn = (failure: unknown): Setback | undefined =>
  failure instanceof Refusal
    ? { error: { code: failure.code, message: failure.message } }
    : undefined;

export async function stop(
  services: Services,
  source: Source,
  task: Task,
  { error, mendable }: Setback,
): Promise<void> {
  const { id, importId } = task;
  if (mendable && importId) {
    const place = source.placeToResume?.(task.place) ?? task.place;
    await advance(services, task, { place, dueAt: null }, (tx, turn) =>
      endImport(tx, turn, importId, { error }),
    );
    return;
  }
  await source.cleanUp?.(services, task);
  await advance(services, task, {}, (tx, turn) =>
    dropTasks(tx, turn, eq(importTasks.id, id), error),
  );
}

/** Puts a task off until a limit lifts or an outage may have passed, or else stops it. */
export async function handleFailure(
  services: Services,
  source: Source,
  task: Task,
  failure: unknown,
): Promise<void> {
  const { clock, logger } = services;
  const known = source.setbackOf?.(failure) ?? refusalIn(failure);
  if (!known) logger.error({ err: failure }, 'An import failed');
  const setback = known ?? ownFaultOf(source);

  async function wait(
    dueAt: number,
    failures: number,
    waiting: Import['waiting'],
  ): Promise<void> {
    const { importId } = task;
    const place = source.placeToResume?.(task.place) ?? task.place;
    const change = { place, failures, dueAt: toInstant(dueAt) };
    await advance(services, task, change, async tx => {
      if (!importId) return;
      await tx.update(imports).set({ waiting }).where(eq(imports.id, importId));
    });
  }

  const { until, retries = 0 } = setback;
  if (until)
    return wait(until + SKEW_MS, 0, {
      until: toInstant(until),
      cause: 'limit',
    });
  if (task.failures >= retries) return stop(services, source, task, setback);
  const dueAt =
    clock.now() + Math.min(SECOND_MS * 2 ** task.failures, LONGEST_WAIT_MS);
  return wait(dueAt, task.failures + 1, {
    until: toInstant(dueAt),
    cause: known ? 'outage' : 'server',
  });
}
