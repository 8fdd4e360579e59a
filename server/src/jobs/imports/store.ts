import { eq } from 'drizzle-orm';
import { removeActivities } from '../../lib/activities/amend';
import { takeInActivities } from '../../lib/activities/intake';
import { imports } from '../../lib/db/schema/imports';
import { stravaTasks } from '../../lib/db/schema/strava';
import type { Db } from '../../lib/db/types';
import { takeTurn, type Turn } from '../../lib/db/withAthlete';
import { admit } from '../../lib/imports/admit';
import { tallyBatch, withMoves } from '../../lib/imports/batch';
import { findUnfinished } from '../../lib/imports/lifecycle';
import type { Services } from '../../lib/services';
import type { StoredLink } from '../../lib/strava/link';
import type { Listed } from '../../lib/strava/rows';
import { nowOtherSports, recordSightings } from '../../lib/strava/sightings';
import type { Task } from '../../lib/strava/tasks';

/**
 * Stores what a step found and the task's new place together, so that a restart neither skips nor
 * repeats. Gives nothing, and stores nothing, if the task was cancelled while Strava was answering.
 */
export const advance = (
  services: Services,
  task: Task,
  place: Partial<Task>,
  work?: (tx: Db, turn: Turn) => Promise<void>,
): Promise<Task | undefined> =>
  takeTurn(services, task.userId, async (tx, turn) => {
    const [moved] = await tx
      .update(stravaTasks)
      .set({ failures: 0, ...place })
      .where(eq(stravaTasks.id, task.id))
      .returning();
    if (moved) await work?.(tx, { ...turn, bulk: task.kind === 'import' });
    return moved;
  });

export async function takeBack(
  tx: Db,
  turn: Turn,
  task: Task,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const { progress } = await removeActivities(tx, turn, ids);
  const report = task.importId && (await findUnfinished(tx, task.importId));
  if (!report) return;
  await tx
    .update(imports)
    .set({
      removed: report.removed + ids.length,
      quests: withMoves(report.quests, progress),
    })
    .where(eq(imports.id, report.id));
}

export async function takeIn(
  tx: Db,
  turn: Turn,
  task: Task,
  link: StoredLink,
  listed: Listed[],
): Promise<void> {
  if (listed.length === 0) return;
  await takeBack(tx, turn, task, await nowOtherSports(tx, link, listed));
  await recordSightings(tx, link, task, listed);
  const entries = listed.map(({ entry }) => entry);
  const report = task.importId && (await findUnfinished(tx, task.importId));
  if (report) return tallyBatch(tx, turn, report, entries);
  const admitted = entries.map(entry => admit(entry, turn));
  await takeInActivities(
    tx,
    turn,
    admitted.flatMap(entry => ('activity' in entry ? entry.activity : [])),
  );
}
