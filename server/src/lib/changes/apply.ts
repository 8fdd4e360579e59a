import {
  type Applied,
  applyChange,
  type ResultOf,
} from '@eqt/core/changes/apply';
import type { Change, Changes } from '@eqt/core/changes/change';
import type { Effects } from '@eqt/core/changes/context';
import type { Db } from '../db/types';
import { withRest } from '../pacing';
import { takeTurn, turnsTaken, type Turn } from '../turns';
import { notify } from '../notifications/notify';
import type { Services } from '../services';
import { draftOver } from './draft';
import { withinLimit } from './storageLimit';
import { postgresStore } from './store';

type Typed<Type extends keyof Changes> = Change<Type> & { type: Type };

/** These count a quest afresh, which can mean reading years of activities. */
const DRAFTED: (keyof Changes)[] = [
  'joinQuest',
  'saveGoal',
  'saveExpedition',
  'editEnrollment',
  'abandonQuest',
  'reopenQuest',
];

const announce = (
  tx: Db,
  { userId: athleteId, now, bulk }: Turn,
  { added: activities, progress, badges }: Effects,
): Promise<void> =>
  notify(tx, { athleteId, now, activities, progress, badges, bulk });

/** Applies a change under the athlete's lock, and tells of what it brought about. */
export async function applyInTurn<Type extends keyof Changes>(
  tx: Db,
  turn: Turn,
  change: Typed<Type>,
): Promise<Applied<Type>> {
  const { userId, now } = turn;
  const store = withinLimit(postgresStore(tx, userId), tx, turn);
  const applied = await applyChange<Type>(
    { store, userId, now, checksDates: true },
    change,
  );
  // What is handed back was announced the first time.
  if (change.type !== 'handBack') await announce(tx, turn, applied);
  return applied;
}

/** Works a change out before it takes the lock. If the athlete's data has changed by then, it is worked out again. */
async function commitDrafted<Type extends keyof Changes>(
  services: Services,
  userId: string,
  change: Typed<Type>,
): Promise<Applied<Type>> {
  const { db, clock } = services;
  const turnsBefore = await turnsTaken(db, userId);
  const draft = draftOver(postgresStore(db, userId));
  const setting = {
    store: draft.store,
    userId,
    now: clock.now(),
    checksDates: true,
  };
  const drafted = await withRest(() => applyChange<Type>(setting, change));
  return takeTurn(services, userId, async (tx, turn) => {
    if ((await turnsTaken(tx, userId)) !== turnsBefore + 1)
      return applyInTurn<Type>(tx, turn, change);
    await draft.writeTo(postgresStore(tx, userId));
    await announce(tx, turn, drafted);
    return drafted;
  });
}

/** One change in a transaction of its own. */
export async function commitChange<Type extends keyof Changes>(
  services: Services,
  userId: string,
  change: Typed<Type>,
): Promise<ResultOf<Type>> {
  const applied = await (DRAFTED.includes(change.type)
    ? commitDrafted<Type>(services, userId, change)
    : takeTurn(services, userId, (tx, turn) =>
        applyInTurn<Type>(tx, turn, change),
      ));
  return applied.result;
}
