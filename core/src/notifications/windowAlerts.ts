import type { Attempt } from '../api/challenges';
import { templateOf } from '../catalogue/challenges';
import { hasPassed, isOpen, windowSchedule } from '../challenges/windows';
import { MINUTE_MS } from '../time';

/** Two alerts each, plus a week of reminders, stay well under the 64 that iOS keeps. */
const WINDOWS_AHEAD = 12;

export type WindowAlert = {
  type: 'windowOpens' | 'windowCloses';
  at: number;
  attemptId: string;
  title: string;
  index: number;
  closesAt: number;
};

/** An alert as each coming window opens, and a warning near the end of each that has no pass yet. */
export function planWindowAlerts(attempt: Attempt, now: number): WindowAlert[] {
  if (!isOpen(attempt)) return [];
  const { title, requireLoop, windowMin } = templateOf(attempt);
  // A loop is marked with one tap, but a distance still has to be covered.
  const warningMs = (requireLoop ? 10 : windowMin / 4) * MINUTE_MS;

  return windowSchedule(attempt, now, WINDOWS_AHEAD)
    .filter(({ index }) => !hasPassed(attempt, index))
    .flatMap(({ index, from, to }): WindowAlert[] => {
      const window = { attemptId: attempt.id, title, index, closesAt: to };
      return [
        { type: 'windowOpens', at: from, ...window },
        { type: 'windowCloses', at: to - warningMs, ...window },
      ];
    })
    .filter(({ at }) => at > now);
}
