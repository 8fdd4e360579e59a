import { eq } from 'drizzle-orm';
import { removeActivities } from '../../changes/imports';
import { takeInActivities } from '../../changes/imports';
import { imports } from '../../db/schema/imports';
import { stravaTasks } from '../../db/schema/strava';
import type { Db } from '../../db/types';
import { takeTurn, type Turn } from '../../db/withAthlete';
import { admit } from '../report/admit';
import { tallyBatch, withMoves } from '../report/batch';
import { findUnfinished } from '../report/lifecycle';
import type { Services } from '../../services';
import type { StoredLink } from './link';
import type { Listed } from './rows';
import { nowOtherSports, recordSightings } from './sightings';
import type { Task } from './tasks';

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
