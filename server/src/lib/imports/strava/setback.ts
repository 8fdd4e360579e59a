import type { Import } from '@eqt/core/api/imports';
import { Refusal } from '@eqt/core/refusal';
import { MINUTE_MS, SECOND_MS, toInstant } from '@eqt/core/time';
import { eq } from 'drizzle-orm';
import { imports } from '../../db/schema/imports';
import { stravaTasks } from '../../db/schema/strava';
import { ATHLETE_GONE } from '../../db/withAthlete';
import { endImport } from '../report/lifecycle';
import type { Services } from '../../services';
import { limitLiftsAt, safelyAfter } from './allowance';
import { failedWith, StravaFailure } from './failure';
import type { Task } from './tasks';
import { placeToResume } from './paging';
import { advance } from './store';

/** With the waits below, about three hours. */
const MAX_FAILURES = 20;
const MAX_OWN_FAILURES = 3;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;

const OUR_FAULT = {
  code: 'server_error',
  message:
    'The server could not finish this import. What it fetched is kept: import again to get the rest.',
};

/** Puts a task off until a limit lifts or an outage may have passed, or else gives it up. */
export async function handleSetback(
  services: Services,
  task: Task,
  error: unknown,
): Promise<void> {
  if (error instanceof Refusal && error.code === ATHLETE_GONE) return;
  const { clock, logger } = services;
  const { importId } = task;
  const known = error instanceof StravaFailure;
  if (!known) logger.error({ err: error }, 'An import failed');
  else if (error.detail.cause)
    logger.warn(
      { kind: error.kind, cause: error.detail.cause },
      'Strava did not comply',
    );

  async function wait(
    place: Partial<Task>,
    waiting: Import['waiting'],
  ): Promise<void> {
    await advance(services, task, place, async tx => {
      if (importId)
        await tx
          .update(imports)
          .set({ waiting })
          .where(eq(imports.id, importId));
    });
  }

  const passing = !known || error.kind === 'outage';
  const ending = known
    ? { code: error.code, message: error.message }
    : OUR_FAULT;
  if (failedWith(error, 'limit')) {
    const until = error.detail.until ?? limitLiftsAt(null, clock.now());
    const dueAt = toInstant(safelyAfter(until));
    await wait(
      { ...placeToResume(task), dueAt },
      { until: toInstant(until), cause: 'limit' },
    );
  } else if (
    passing &&
    task.failures < (known ? MAX_FAILURES : MAX_OWN_FAILURES)
  ) {
    const dueAt = toInstant(
      clock.now() + Math.min(SECOND_MS * 2 ** task.failures, LONGEST_WAIT_MS),
    );
    const place = {
      ...placeToResume(task),
      dueAt,
      failures: task.failures + 1,
    };
    await wait(place, { until: dueAt, cause: 'outage' });
  } else {
    await advance(services, task, {}, async (tx, turn) => {
      if (importId) await endImport(tx, turn, importId, { error: ending });
      await tx.delete(stravaTasks).where(eq(stravaTasks.id, task.id));
    });
  }
}
