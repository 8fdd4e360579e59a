import {
  WINDOW_TOO_LATE,
  type Attempt,
  type WindowProof,
  type WindowResult,
} from '../api/challenges';
import { templateOf } from '../catalogue/challenges';
import { Refusal } from '../refusal';
import { DAY_MS, MINUTE_MS } from '../time';
import { isSuperseded } from './attempts';
import { judgeAttempt, passesInARow, verdictAt } from './judge';
import { isOpen, resultIn, windowOf } from './windows';

export const PROOF_GRACE_MS = DAY_MS;

/** The phone knows the server's time only to within a slow request. */
const CLOCK_SLACK_MS = MINUTE_MS;

const invalid = (message: string): Refusal =>
  new Refusal(400, 'invalid_proof', message);

function checkProof(attempt: Attempt, proof: WindowProof, now: number): void {
  const { totalWindows, requireLoop } = templateOf(attempt);
  if (proof.index > (totalWindows ?? Infinity)) {
    throw invalid(`This challenge has only ${totalWindows} windows.`);
  }
  if (proof.loopMarkedAt && !requireLoop) {
    throw invalid('This challenge is passed by distance, not by loops.');
  }
  const dated =
    proof.withdrawnAt ?? (requireLoop ? proof.loopMarkedAt : proof.measuredAt);
  if (!dated) {
    throw invalid(`${requireLoop ? 'loopMarkedAt' : 'measuredAt'} is missing.`);
  }
  const time = Date.parse(dated);
  const { from, to } = windowOf(attempt, proof.index);
  if (time > now + CLOCK_SLACK_MS) {
    throw new Refusal(
      400,
      'proof_in_future',
      'This result is dated in the future.',
    );
  }
  if (time < from || time >= to) {
    throw invalid(`This result is dated outside window ${proof.index}.`);
  }
  if (attempt.state === 'cancelled' && dated > (attempt.endedAt ?? dated)) {
    throw new Refusal(409, 'attempt_ended', 'This attempt was cancelled.');
  }
  if (now > to + PROOF_GRACE_MS) {
    throw new Refusal(
      409,
      WINDOW_TOO_LATE,
      `Window ${proof.index} closed more than 24 hours ago.`,
    );
  }
}

function resultOf(attempt: Attempt, proof: WindowProof): WindowResult {
  const { index, withdrawnAt } = proof;
  if (withdrawnAt) {
    const nothing = { doneM: 0, measuredAt: null, loopMarkedAt: null };
    return { index, ...nothing, withdrawnAt, passed: false };
  }
  const { requireLoop, requiredM } = templateOf(attempt);
  const passed = requireLoop
    ? proof.loopMarkedAt !== null
    : proof.doneM >= (requiredM ?? 0);
  return { ...proof, passed };
}

export const dateOf = (proof: WindowProof): string =>
  proof.withdrawnAt ?? proof.loopMarkedAt ?? proof.measuredAt ?? '';

/** A pass stands until it is withdrawn, and distance only grows, so proofs may repeat or arrive in any order. */
export function addsAnything(attempt: Attempt, proof: WindowProof): boolean {
  const known = resultIn(attempt, proof.index);
  if (!known) return true;
  if (known.withdrawnAt) return dateOf(proof) > known.withdrawnAt;
  if (proof.withdrawnAt) return proof.withdrawnAt >= dateOf(known);
  return !known.passed && proof.doneM > known.doneM;
}

/** Takes in what was done in one window. It reinstates a failed attempt unless one of `others` is newer. */
export function applyProof(
  attempt: Attempt,
  proof: WindowProof,
  others: Attempt[],
  now: number,
): Attempt {
  if (!addsAnything(attempt, proof)) return judgeAttempt(attempt, now);
  checkProof(attempt, proof, now);
  const proved = {
    ...attempt,
    results: attempt.results
      .filter(({ index }) => index !== proof.index)
      .concat(resultOf(attempt, proof))
      .sort((a, b) => a.index - b.index),
  };
  if (attempt.state === 'cancelled') {
    return { ...proved, windowsDone: passesInARow(proved) };
  }
  if (isOpen(attempt) || !isSuperseded(attempt, others))
    return verdictAt(proved, now);
  return attempt.state === 'finished' ? attempt : proved;
}
