import type { Activity } from '@eqt/core/api/activities';
import type { Applied } from '@eqt/core/changes/apply';
import type { Effects } from '@eqt/core/changes/context';
import type { Db } from '../db/types';
import type { Turn } from '../turns';
import { applyInTurn } from './apply';

export type Intake = Effects & {
  /**
   * For each incoming activity, in order, the row that now holds it. If it was deleted here
   * that row has `deletedAt`, and if another counts in its place, `duplicateOf`.
   */
  rows: Applied<'importActivities'>['result'];
};

export async function takeInActivities(
  tx: Db,
  turn: Turn,
  activities: Activity[],
): Promise<Intake> {
  const { result: rows, ...effects } = await applyInTurn(tx, turn, {
    type: 'importActivities',
    activities,
  });
  return { ...effects, rows };
}

export const removeActivities = (
  tx: Db,
  turn: Turn,
  ids: string[],
): Promise<Effects> => applyInTurn(tx, turn, { type: 'withdrawImports', ids });
