import type {
  Attempt,
  AttemptInput,
  WindowProof,
} from '@eqt/core/api/challenges';
import { cancelAttempt, startAttempt } from '@eqt/core/challenges/attempts';
import { applyProof } from '@eqt/core/challenges/proof';
import { Refusal } from '@eqt/core/refusal';
import { DAY_MS } from '@eqt/core/time';
import { ownRow } from '../db/ownership';
import type { Db } from '../db/types';
import type { Turn } from '../db/withAthlete';
import { findAttempt, judgeAttempts, storeAttempt } from './store';

/** A repeat gives back the attempt as it now stands. */
export async function start(
  tx: Db,
  turn: Turn,
  request: AttemptInput & { id: string },
): Promise<Attempt> {
  const others = await judgeAttempts(tx, turn);
  const known = await findAttempt(tx, request.id);
  if (!known) {
    return storeAttempt(
      tx,
      turn,
      startAttempt({ ...request, userId: turn.userId, now: turn.now, others }),
    );
  }
  const { templateId, startAt } = ownRow(known, turn.userId, 'attempt');
  if (templateId !== request.templateId || startAt !== request.startAt) {
    throw new Refusal(409, 'id_taken', 'That id belongs to another attempt.');
  }
  return known;
}

async function change(
  tx: Db,
  turn: Turn,
  id: string,
  rule: (attempt: Attempt, all: Attempt[]) => Attempt,
): Promise<Attempt> {
  const all = await judgeAttempts(tx, turn);
  const before = ownRow(await findAttempt(tx, id), turn.userId, 'attempt');
  return storeAttempt(tx, turn, rule(before, all), before);
}

export const prove = (
  tx: Db,
  turn: Turn,
  { id, ...proof }: WindowProof & { id: string },
): Promise<Attempt> =>
  change(tx, turn, id, (attempt, all) =>
    applyProof(attempt, proof, all, turn.now),
  );

export const cancel = (
  tx: Db,
  turn: Turn,
  { id, endedAt }: { id: string; endedAt?: string },
): Promise<Attempt> =>
  change(tx, turn, id, attempt =>
    cancelAttempt(
      attempt,
      // Like proof, a cancellation is believed for a day.
      Math.max(
        turn.now - DAY_MS,
        Math.min(turn.now, endedAt ? Date.parse(endedAt) : Infinity),
      ),
    ),
  );
