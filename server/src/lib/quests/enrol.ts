import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { abandon, closeEarlierTries, joinQuest } from '@eqt/core/quests/join';
import { ownRow } from '../db/ownership';
import type { Db } from '../db/types';
import type { Turn } from '../db/withAthlete';
import { evaluateAfresh, storeMoves } from './progress';
import { allEnrollments, findEnrollment, writeEnrollments } from './store';

/** Joins a quest and counts what has been done since `startedAt`. A repeat gives back what it made. */
export async function enrol(
  tx: Db,
  turn: Turn,
  request: { id: string; quest: Quest; startedAt: string },
): Promise<Enrollment> {
  const existing = await allEnrollments(tx, turn.userId);
  const joined = joinQuest({ ...request, ...turn, existing });
  const stored = new Map(existing.map(row => [row.id, row]));
  if (stored.has(joined.id)) return joined;

  await writeEnrollments(
    tx,
    closeEarlierTries(joined, existing).map(closed => ({
      ...stored.get(closed.id)!,
      ...closed,
    })),
  );
  const after = await evaluateAfresh(tx, turn, joined);
  await storeMoves(tx, turn, [{ before: { ...joined, tally: {} }, after }]);
  return after;
}

export async function giveUp(
  tx: Db,
  { userId }: Turn,
  id: string,
): Promise<Enrollment> {
  const before = ownRow(await findEnrollment(tx, id), userId, 'enrolment');
  const after = abandon(before);
  if (after !== before) await writeEnrollments(tx, [{ ...after, tally: {} }]);
  return after;
}
