import { isDeepStrictEqual } from 'node:util';
import {
  reviseByImport,
  reviseByUpload,
  type StoredActivity,
} from '@eqt/core/activities/revise';
import type { Activity } from '@eqt/core/api/activities';
import { notYours } from '../db/ownership';
import type { Db } from '../db/types';
import type { Turn } from '../db/withAthlete';
import { type Applied, applyChanges } from './apply';
import { findActivities, findImported } from './store';

export type Intake = Omit<Applied, 'stored'> & {
  /**
   * For each incoming activity, in order, the row that now holds it. If it was deleted here
   * that row has `deletedAt`, and if another counts in its place, `duplicateOf`.
   */
  rows: { activity: StoredActivity; isNew: boolean }[];
};

/** The one way in, for every source. A known `id` or `externalId` revises its row and adds none. */
export async function takeInActivities(
  tx: Db,
  turn: Turn,
  incoming: Activity[],
): Promise<Intake> {
  const known = [
    // An import makes up its ids.
    ...(await findActivities(
      tx,
      turn.bulk ? [] : incoming.map(({ id }) => id),
    )),
    ...(await findImported(
      tx,
      turn.userId,
      incoming.flatMap(({ externalId }) => externalId ?? []),
    )),
  ];
  if (known.some(row => row.userId !== turn.userId)) throw notYours();

  const before = new Map(known.map(row => [row.id, row]));
  const after = new Map(before);
  const idOfExternal = new Map(known.map(row => [row.externalId, row.id]));

  const placed = incoming.map(activity => {
    const sameId = after.get(activity.id);
    const sameSource =
      activity.externalId && after.get(idOfExternal.get(activity.externalId)!);
    let row: StoredActivity = { ...activity, beforeEdits: {} };
    if (sameId) row = reviseByUpload(sameId, activity);
    else if (sameSource) row = reviseByImport(sameSource, activity);
    after.set(row.id, row);
    idOfExternal.set(row.externalId, row.id);
    return { id: row.id, isNew: !sameId && !sameSource };
  });

  const { stored, ...applied } = await applyChanges(
    tx,
    turn,
    [...after.values()]
      .map(row => ({ before: before.get(row.id), after: row }))
      .filter(change => !isDeepStrictEqual(change.before, change.after)),
  );
  for (const { id, duplicateOf } of applied.resettled) {
    const row = after.get(id);
    if (row) after.set(id, { ...row, duplicateOf });
  }
  return {
    ...applied,
    rows: placed.map(({ id, isNew }) => ({
      activity: stored.get(id) ?? after.get(id)!,
      isNew,
    })),
  };
}
