import type { Attempt } from '../api/challenges';
import type { Badge } from '../api/quests';
import { templateOf } from '../catalogue/challenges';
import { toInstant } from '../time';
import { isOpen, windowOf } from './windows';

/** Results are kept in order, so the streak ends at the first gap or miss. */
export function passesInARow({ results }: Attempt): number {
  const miss = results.findIndex(
    (result, position) => !result.passed || result.index !== position + 1,
  );
  return miss < 0 ? results.length : miss;
}

/** The state that the results and the clock give, whatever the attempt's state was. */
export function verdictAt(attempt: Attempt, now: number): Attempt {
  const windowsDone = passesInARow(attempt);
  const last = attempt.results[windowsDone - 1];
  if (last && windowsDone === templateOf(attempt).totalWindows) {
    const endedAt = last.loopMarkedAt ?? last.measuredAt;
    return { ...attempt, windowsDone, state: 'finished', endedAt };
  }
  const due = windowOf(attempt, windowsDone + 1).to;
  if (now >= due) {
    return {
      ...attempt,
      windowsDone,
      state: 'failed',
      endedAt: toInstant(due),
    };
  }
  const state = now < Date.parse(attempt.startAt) ? 'scheduled' : 'live';
  return { ...attempt, windowsDone, state, endedAt: null };
}

/** Time starts or fails an open attempt. Only proof can change one that has ended. */
export const judgeAttempt = (attempt: Attempt, now: number): Attempt =>
  isOpen(attempt) ? verdictAt(attempt, now) : attempt;

/** When the clock alone will next change the attempt, if ever. */
export function nextVerdictAt(attempt: Attempt): number | null {
  if (!isOpen(attempt)) return null;
  const window = windowOf(attempt, attempt.windowsDone + 1);
  return attempt.state === 'scheduled' ? window.from : window.to;
}

export const challengeBadge = (attempt: Attempt): Badge | null =>
  attempt.state === 'finished' && attempt.endedAt
    ? {
        id: attempt.id,
        userId: attempt.userId,
        sourceType: 'challenge',
        sourceId: attempt.id,
        designId: attempt.templateId,
        title: templateOf(attempt).title,
        earnedAt: attempt.endedAt,
        deletedAt: null,
      }
    : null;
