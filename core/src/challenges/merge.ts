import type { Attempt } from '../api/challenges';
import { Refusal } from '../refusal';
import { cancelAttempt, isSuperseded } from './attempts';
import { judgeAttempt, verdictAt } from './judge';
import { applyProof, dateOf } from './proof';
import { isOpen } from './windows';

/** The server's attempt, if it has one among `all`, with the results that a phone had from it before a restore. */
export function mergeAttempt(
  given: Attempt,
  all: Attempt[],
  { restoredAt, now }: { restoredAt: number; now: number },
): Attempt {
  let attempt =
    all.find(({ id }) => id === given.id) ??
    verdictAt({ ...given, results: [] }, now);
  for (const { passed: _, ...proof } of given.results) {
    const madeAt = Date.parse(dateOf(proof));
    try {
      // What the server had once accepted is not late.
      attempt = applyProof(
        attempt,
        proof,
        [],
        madeAt <= restoredAt ? madeAt : now,
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  if (given.state === 'cancelled' && given.endedAt)
    attempt = cancelAttempt(attempt, Math.min(now, Date.parse(given.endedAt)));
  attempt = judgeAttempt(attempt, now);
  // There is one slot, and the athlete has used it again since.
  return isOpen(attempt) && isSuperseded(attempt, all)
    ? cancelAttempt(attempt, now)
    : attempt;
}
