import type { Attempt } from '../api/challenges';
import { templateOf } from '../catalogue/challenges';
import { isOpen, windowOf, type ChallengeWindow } from '../challenges/windows';
import { MINUTE_MS } from '../time';

export type WindowAlert = {
  type: 'windowOpens' | 'windowCloses' | 'windowMayOpen';
  at: number;
  attemptId: string;
  title: string;
  index: number;
  closesAt: number;
};

/**
 * An alert as the next window to pass opens, and a warning near its end. Later windows get theirs once
 * it is passed, so that nothing rings after the attempt has ended.
 */
export function planWindowAlerts(attempt: Attempt, now: number): WindowAlert[] {
  if (!isOpen(attempt)) return [];
  const { title, requireLoop, windowMin, totalWindows } = templateOf(attempt);
  // A loop is marked with one tap, but a distance still has to be covered.
  const warningMs = (requireLoop ? 10 : windowMin / 4) * MINUTE_MS;
  const about = ({ index, to }: ChallengeWindow) => ({
    attemptId: attempt.id,
    title,
    index,
    closesAt: to,
  });

  const due = windowOf(attempt, attempt.windowsDone + 1);
  const alerts: WindowAlert[] = [
    { type: 'windowOpens', at: due.from, ...about(due) },
    { type: 'windowCloses', at: due.to - warningMs, ...about(due) },
  ];
  // A watch can pass a window while this app sleeps, and its owner must still be woken.
  if (!requireLoop && due.index !== totalWindows) {
    const next = windowOf(attempt, due.index + 1);
    alerts.push({ type: 'windowMayOpen', at: next.from, ...about(next) });
  }
  return alerts.filter(({ at }) => at > now);
}
