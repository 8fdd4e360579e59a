import type { Attempt, AttemptInput } from '../api/challenges';
import { Refusal } from '../refusal';
import { DAY_MS, toInstant } from '../time';
import { judgeAttempt, verdictAt } from './judge';
import { isOpen } from './windows';

export const MAX_DAYS_AHEAD = 30;

interface Start extends AttemptInput {
  id: string;
  userId: string;
  /** The athlete's other attempts. */
  others: Attempt[];
  now: number;
}

/** A start may lie in the past, since a phone that was offline sends it late. */
export function startAttempt({ others, now, ...fields }: Start): Attempt {
  const attempt = verdictAt(
    { ...fields, windowsDone: 0, state: 'live', endedAt: null, results: [] },
    now,
  );
  if (Date.parse(attempt.startAt) > now + MAX_DAYS_AHEAD * DAY_MS) {
    throw new Refusal(
      400,
      'start_too_far',
      `A challenge must start within ${MAX_DAYS_AHEAD} days.`,
    );
  }
  const judged = others.map(other => judgeAttempt(other, now));
  if (judged.some(isOpen)) {
    throw new Refusal(
      409,
      'attempt_live',
      'You already have a challenge under way. Finish or cancel it first.',
    );
  }
  // Otherwise the same kilometres could pass the windows of two attempts.
  const overlaps = ({ windowsDone, endedAt }: Attempt): boolean =>
    windowsDone > 0 && endedAt !== null && endedAt > attempt.startAt;
  if (judged.some(overlaps)) {
    throw new Refusal(
      409,
      'attempt_overlaps',
      'A challenge cannot start before your last one ended.',
    );
  }
  return attempt;
}

/** Judged as of `at`, so a cancellation that was made offline is not turned into a failure. */
export function cancelAttempt(attempt: Attempt, at: number): Attempt {
  if (attempt.state === 'cancelled') return attempt;
  const then = verdictAt(attempt, at);
  return isOpen(then)
    ? { ...then, state: 'cancelled', endedAt: toInstant(at) }
    : attempt;
}

/** A newer attempt has begun or holds the slot, so this one can't come back. */
export const isSuperseded = (attempt: Attempt, others: Attempt[]): boolean =>
  others.some(
    other =>
      other.id !== attempt.id &&
      (other.endedAt === null ||
        (other.startAt >= attempt.startAt && other.endedAt > other.startAt)),
  );

/** Time starts or fails an attempt. A failure that lies ahead came from a wrong clock, and is undone. */
export const attemptAsOf = (
  attempt: Attempt,
  others: Attempt[],
  now: number,
): Attempt =>
  attempt.state === 'failed' &&
  Date.parse(attempt.endedAt ?? '') > now &&
  !isSuperseded(attempt, others)
    ? verdictAt(attempt, now)
    : judgeAttempt(attempt, now);
