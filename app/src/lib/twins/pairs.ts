import type { Activity } from '@eqt/core/api/activities';
import type { Enrollment } from '@eqt/core/api/quests';
import type { Outline } from '@eqt/core/changes/store';
import {
  answersFor,
  partnersOf,
  type Answers,
} from '@eqt/core/duplicates/answers';
import { contribution } from '@eqt/core/quests/contribution';
import { Refusal } from '@eqt/core/refusal';
import { t } from 'i18next';
import { getActivity } from '../data/activities';
import { changeActivity } from '../data/activityWrites';
import { sqliteStore } from '../data/sqliteStore';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { activeEnrollments } from '../quests/queries';

export type PairIds = [string, string];

/** The id of the only copy to count, or another thing to say about the two. */
export type Answer = { only: string } | 'both' | 'same' | 'undo';

export interface Pair {
  /** In order of their starts, which no answer changes. */
  copies: [Activity, Activity];
  isAnswered: boolean;
  /** What counting both would add, and the quest that it would finish. */
  both: { addsM: number; finishes: string | undefined };
}

async function loadPair(
  sql: Sql,
  accountId: string,
  ids: PairIds,
): Promise<{ copies: Pair['copies']; answers: Answers<Outline> } | null> {
  const a = await getActivity(sql, accountId, ids[0]);
  const b = await getActivity(sql, accountId, ids[1]);
  if (!a || !b) return null;
  const copies: Pair['copies'] =
    a.startedAt + a.id < b.startedAt + b.id ? [a, b] : [b, a];
  const answers = await answersFor<Outline>(
    copies,
    sqliteStore(sql, accountId),
  );
  return { copies, answers };
}

async function readPair(
  sql: Sql,
  accountId: string,
  ids: PairIds,
): Promise<Pair | null> {
  const pair = await loadPair(sql, accountId, ids);
  if (!pair) return null;
  const { now, withBoth, undo } = pair.answers;
  const gain = (amount: (row: Outline) => number): number =>
    withBoth.reduce(
      (sum, row, index) => sum + amount(row) - amount(now[index]!),
      0,
    );
  const isFinished = (quest: Enrollment): boolean =>
    quest.progress + gain(row => contribution(quest, row)) >= quest.target;
  return {
    copies: pair.copies,
    isAnswered: undo.length > 0,
    both: {
      addsM: gain(row => (row.duplicateOf ? 0 : row.distanceM)),
      finishes: (await activeEnrollments(sql, accountId)).find(isFinished)
        ?.title,
    },
  };
}

/** Null once either copy is gone. */
export const usePair = localQuery(['activity', 'enrollment'], readPair);

/** The activities that one is paired with; null if it is not on this phone. */
export const usePartners = localQuery(
  ['activity'],
  async (sql, accountId, id: string) => {
    const own = await getActivity(sql, accountId, id);
    return (
      own &&
      (await partnersOf<Outline>(own, sqliteStore(sql, accountId))).sort()
    );
  },
);

/** Saying the same again changes nothing. */
export async function answerPair(
  sql: Sql,
  accountId: string,
  ids: PairIds,
  answer: Answer,
): Promise<void> {
  const pair = await loadPair(sql, accountId, ids);
  if (!pair)
    throw new Refusal(404, 'not_found', t('This activity has been deleted.'));
  const { copies, answers } = pair;
  const rulings =
    typeof answer === 'string'
      ? answers[answer]
      : answers.only[answer.only === copies[0].id ? 0 : 1];
  for (const { id, ...edit } of rulings)
    await changeActivity(sql, accountId, id, edit);
}
