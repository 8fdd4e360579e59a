import type { Attempt } from '@eqt/core/api/challenges';
import {
  hasPassed,
  isOpen,
  windowAt,
  type ChallengeWindow,
} from '@eqt/core/challenges/windows';
import { SECOND_MS } from '@eqt/core/time';
import { serverNow } from '../clock';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { distanceInWindow, listStandings } from './attempts';

export interface OpenAttempt {
  attempt: Attempt;
  /** The open window, or before the start the first. */
  window: ChallengeWindow;
  passed: boolean;
  doneM: number;
  /** Until the start, or until this window closes and the next opens. */
  leftMs: number;
}

interface Challenges {
  /** Newest first. */
  attempts: Attempt[];
  /** More than one only if another phone began one while this phone was offline. */
  open: OpenAttempt[];
  unreported: boolean;
}

async function readChallenges(
  sql: Sql,
  accountId: string,
): Promise<Challenges> {
  const now = serverNow();
  const standings = await listStandings(sql, accountId, now);
  const attempts = standings.map(({ attempt }) => attempt);
  const unreported = standings.some(standing => standing.unreported.length > 0);
  const open: OpenAttempt[] = [];
  for (const attempt of attempts.filter(isOpen)) {
    const window = windowAt(attempt, now);
    open.push({
      attempt,
      window,
      passed: hasPassed(attempt, window.index),
      doneM: await distanceInWindow(sql, accountId, window),
      leftMs: (attempt.state === 'scheduled' ? window.from : window.to) - now,
    });
  }
  return { attempts, unreported, open };
}

/** The athlete's attempts, read again every second while one is open. */
export const useChallenges = localQuery(
  ['attempt', 'activity'],
  readChallenges,
  {
    pollMs: ({ data }) =>
      data?.open.length || data?.unreported ? SECOND_MS : 0,
  },
);
