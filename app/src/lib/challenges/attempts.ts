import type { Attempt, WindowProof } from '@eqt/core/api/challenges';
import { templateOf } from '@eqt/core/catalogue/challenges';
import { judgeAttempt } from '@eqt/core/challenges/judge';
import {
  addsAnything,
  applyProof,
  PROOF_GRACE_MS,
} from '@eqt/core/challenges/proof';
import { hasPassed, isOpen, windowOf } from '@eqt/core/challenges/windows';
import { toInstant } from '@eqt/core/time';
import { serverNow } from '../clock';
import { listRecords } from '../data/records';
import type { Sql } from '../db/database';
import { distanceInWindow } from './distance';
import { readNotes, type AttemptNotes } from '../data/attemptNotes';

export const NOTHING = { doneM: 0, measuredAt: null, loopMarkedAt: null };

export interface Standing {
  attempt: Attempt;
  /** What the recordings prove and the server has not been told: passes, and the totals of missed windows. */
  unreported: WindowProof[];
}

/** Recordings are read before the clock judges, so that a pass made offline never shows as a failure. */
async function standingOf(
  sql: Sql,
  accountId: string,
  stored: Attempt,
  all: Attempt[],
  now: number,
  own: AttemptNotes['proved'],
): Promise<Standing> {
  let attempt = judgeAttempt(stored, now);
  const unreported: WindowProof[] = [];
  const { requireLoop, requiredM, totalWindows } = templateOf(stored);
  const last =
    requireLoop || stored.state === 'cancelled'
      ? 0
      : (totalWindows ?? Infinity);

  if (own?.id === stored.id && hasPassed(attempt, own.index)) {
    // A cut, a change of sport or a discarded recording has left the open window short.
    const window = windowOf(attempt, own.index);
    if (
      now < window.to &&
      (await distanceInWindow(sql, accountId, window)) < requiredM!
    ) {
      const withdrawal = {
        ...NOTHING,
        index: own.index,
        withdrawnAt: toInstant(now),
      };
      const reopened = applyProof(attempt, withdrawal, all, now);
      if (!hasPassed(reopened, own.index))
        return { attempt: reopened, unreported: [withdrawal] };
    }
  }

  for (let index = stored.windowsDone + 1; index <= last; index++) {
    if (hasPassed(attempt, index)) continue;
    const window = windowOf(attempt, index);
    if (now < window.from || now > window.to + PROOF_GRACE_MS) break;
    const proof = {
      index,
      doneM:
        Math.floor(10 * (await distanceInWindow(sql, accountId, window))) / 10,
      measuredAt: toInstant(Math.min(now, window.to - 1)),
      loopMarkedAt: null,
    };
    if (proof.doneM === 0 || !addsAnything(attempt, proof)) break;
    const proved = applyProof(attempt, proof, all, now);
    if (!hasPassed(proved, index) && now < window.to) break;
    attempt = proved;
    unreported.push(proof);
    if (!hasPassed(attempt, index)) break;
  }
  return { attempt, unreported };
}

/** Every attempt as it stands at `now`, newest first. */
export async function listStandings(
  sql: Sql,
  accountId: string,
  now: number,
): Promise<Standing[]> {
  const stored = await listRecords(sql, accountId, 'attempt');
  const { proved } = await readNotes(sql, accountId);
  const standings: Standing[] = [];
  for (const attempt of stored)
    standings.push(
      await standingOf(sql, accountId, attempt, stored, now, proved),
    );
  return standings.sort((a, b) =>
    b.attempt.startAt.localeCompare(a.attempt.startAt),
  );
}

export async function getOpenAttempt(
  sql: Sql,
  accountId: string,
): Promise<Attempt | null> {
  const standings = await listStandings(sql, accountId, serverNow());
  return standings.map(({ attempt }) => attempt).find(isOpen) ?? null;
}
