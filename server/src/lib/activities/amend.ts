import { isDeepStrictEqual } from 'node:util';
import {
  blankTombstone,
  restoreActivity,
  takenByDeletion,
  tombstone,
} from '@eqt/core/activities/delete';
import { editActivity } from '@eqt/core/activities/edit';
import {
  rememberEdits,
  type StoredActivity,
} from '@eqt/core/activities/revise';
import type { Activity, ActivityEdit } from '@eqt/core/api/activities';
import { applyChoice } from '@eqt/core/duplicates/choice';
import { ownRow } from '../db/ownership';
import type { Db } from '../db/types';
import type { Turn } from '../db/withAthlete';
import { type Applied, applyChanges, type Change } from './apply';
import { findActivities, findDuplicatesOf, loadOutlines } from './store';

const blank = (id: string, { userId, now }: Turn): StoredActivity => ({
  ...blankTombstone({ id, userId, now }),
  beforeEdits: {},
});

async function findOwn(
  tx: Db,
  { userId }: Turn,
  id: string,
): Promise<StoredActivity> {
  const [row] = await findActivities(tx, [id]);
  return ownRow(row, userId, 'activity');
}

/** Applies the changes that change anything, and gives the first one's row as it then stands. */
async function amend(
  tx: Db,
  turn: Turn,
  ...changes: [Change, ...Change[]]
): Promise<Activity> {
  const { stored } = await applyChanges(
    tx,
    turn,
    changes.filter(({ before, after }) => !isDeepStrictEqual(before, after)),
  );
  const [{ after }] = changes;
  return stored.get(after.id) ?? after;
}

/** The earlier rulings that a new one withdraws. */
async function overruledBy(
  tx: Db,
  { userId }: Turn,
  ruled: StoredActivity,
): Promise<Change[]> {
  const rows = await applyChoice(ruled, ruled.choice, span =>
    loadOutlines(tx, userId, span),
  );
  const ids = rows.map(row => row.id).filter(id => id !== ruled.id);
  return (await findActivities(tx, ids)).map(before => ({
    before,
    after: { ...before, choice: null },
  }));
}

export async function applyEdit(
  tx: Db,
  turn: Turn,
  id: string,
  edit: ActivityEdit,
): Promise<Activity> {
  const before = await findOwn(tx, turn, id);
  const after = rememberEdits(before, editActivity(before, edit));
  const overruled = edit.choice ? await overruledBy(tx, turn, after) : [];
  return amend(tx, turn, { before, after }, ...overruled);
}

/** An unknown id gets a tombstone too, since its upload may still be on the way. */
export async function applyDeletion(
  tx: Db,
  turn: Turn,
  deletion: { id: string; keep?: string },
): Promise<Activity> {
  const [found] = await findActivities(tx, [deletion.id]);
  if (!found) return amend(tx, turn, { after: blank(deletion.id, turn) });
  const row = ownRow(found, turn.userId, 'activity');
  const [first, ...rest] = takenByDeletion(
    [row, ...(await findDuplicatesOf(tx, row.id))],
    deletion,
  ).map(before => ({ before, after: tombstone(before, turn.now) }));
  return first ? amend(tx, turn, first, ...rest) : row;
}

export async function applyRestore(
  tx: Db,
  turn: Turn,
  id: string,
): Promise<Activity> {
  const before = await findOwn(tx, turn, id);
  return amend(tx, turn, { before, after: restoreActivity(before) });
}

/** Takes back imports whose source withdrew them. Nothing of them is kept, so they can be imported again; their twins stay. */
export async function removeActivities(
  tx: Db,
  turn: Turn,
  ids: string[],
): Promise<Applied> {
  const rows = await findActivities(tx, ids);
  return applyChanges(
    tx,
    turn,
    rows.map(before => ({ before, after: blank(before.id, turn) })),
  );
}
