import {
  type Applied,
  applyChange,
  type ResultOf,
} from '@eqt/core/changes/apply';
import type { Change, Changes } from '@eqt/core/changes/change';
import type { Db } from '../db/types';
import { takeTurn, type Turn } from '../turns';
import { notify } from '../notifications/notify';
import type { Services } from '../services';
import { withinLimit } from './storageLimit';
import { postgresStore } from './store';

type Typed<Type extends keyof Changes> = Change<Type> & { type: Type };

/** Applies a change under the athlete's lock, and tells of what it brought about. */
export async function applyInTurn<Type extends keyof Changes>(
  tx: Db,
  turn: Turn,
  change: Typed<Type>,
): Promise<Applied<Type>> {
  const { userId, now, bulk } = turn;
  const store = withinLimit(postgresStore(tx, userId), tx, turn);
  const applied = await applyChange<Type>(
    { store, userId, now, checksDates: true },
    change,
  );
  // What is handed back was announced the first time.
  if (change.type !== 'handBack') {
    const { added: activities, progress, badges } = applied;
    const happenings = { activities, progress, badges, bulk };
    await notify(tx, { athleteId: userId, now, ...happenings });
  }
  return applied;
}

/** One change in a transaction of its own. */
export const commitChange = <Type extends keyof Changes>(
  services: Services,
  userId: string,
  change: Typed<Type>,
): Promise<ResultOf<Type>> =>
  takeTurn(services, userId, (tx, turn) =>
    applyInTurn<Type>(tx, turn, change),
  ).then(applied => applied.result);
