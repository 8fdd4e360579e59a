import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { takeInActivities } from '../../changes/imports';
import { findImported } from '../../changes/activityRows';
import { activities } from '../../db/schema/activities';
import { importedWalks as walks, imports } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import type { Turn } from '../../turns';
import { holdApart, markWalks } from '../report/heldWalks';
import { readImportSettings, saveImportSettings } from '../report/settings';
import type { Source } from '../tasks/source';
import { addTask, advance, complete } from '../tasks/task';

const WALKS_A_STEP = 200;

/** Saves "Count walks and hikes", and has the walks that are here follow it. */
export async function setWalksSwitch(
  tx: Db,
  turn: Turn,
  includeWalks: boolean | undefined,
): Promise<void> {
  if (includeWalks === undefined) return;
  const saved = await readImportSettings(tx, turn.userId);
  if (saved.includeWalks === includeWalks) return;
  await saveImportSettings(tx, turn.userId, { includeWalks });
  await addTask(tx, turn, { kind: 'walks' });
}

async function letSomeIn(tx: Db, turn: Turn): Promise<number> {
  const rows = await tx
    .select({ held: walks.held })
    .from(walks)
    .where(and(eq(walks.userId, turn.userId), isNotNull(walks.held)))
    .limit(WALKS_A_STEP);
  // Phones have been told that its old id is gone.
  const held = rows.map(row => ({
    ...row.held!,
    id: randomUUID(),
    duplicateOf: null,
  }));
  await markWalks(tx, turn, held, { held: false });
  await takeInActivities(tx, turn, held);
  return held.length;
}

async function holdSomeApart(tx: Db, turn: Turn): Promise<number> {
  const { userId } = turn;
  const rows = await tx
    .select({ externalId: walks.externalId })
    .from(walks)
    .innerJoin(
      activities,
      and(
        eq(activities.userId, userId),
        eq(activities.externalId, walks.externalId),
      ),
    )
    .where(and(eq(walks.userId, userId), isNull(activities.deletedAt)))
    .limit(WALKS_A_STEP);
  const ids = rows.map(row => row.externalId);
  await holdApart(tx, turn, await findImported(tx, userId, ids));
  return ids.length;
}

export const walksSource: Source = {
  kinds: ['walks'],
  slots: 2,
  lockOf: ({ id }) => `task ${id}`,
  // An import that is running follows the switch itself, and should be the one to report those walks.
  canStart: async ({ db }, { userId }) =>
    !(await db.$count(
      imports,
      and(
        eq(imports.userId, userId),
        isNull(imports.finishedAt),
        isNull(imports.waiting),
      ),
    )),
  async step(services, task) {
    let moved = 0;
    const next = await advance(services, task, {}, async (tx, turn) => {
      const { includeWalks } = await readImportSettings(tx, task.userId);
      const move = includeWalks ? letSomeIn : holdSomeApart;
      moved = await move(tx, { ...turn, bulk: true });
      if (!moved) await complete(tx, turn, task);
    });
    return moved ? next : undefined;
  },
};
