import type { Attempt } from '@eqt/core/api/challenges';
import { PROOF_GRACE_MS } from '@eqt/core/challenges/proof';
import {
  hasPassed,
  isOpen,
  windowAt,
  windowOf,
  type ChallengeWindow,
} from '@eqt/core/challenges/windows';
import { DAY_MS, SECOND_MS } from '@eqt/core/time';
import { serverNow } from '../clock';
import { unsentResults } from '../data/writes';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { listStandings } from './attempts';
import { distanceInWindow } from './distance';
import { readNotes } from '../data/attemptNotes';

export interface OpenAttempt {
  attempt: Attempt;
  /** The open window, or before the start the first. */
  window: ChallengeWindow;
  passed: boolean;
  doneM: number;
  /** Until the start, or until this window closes and the next opens. */
  leftMs: number;
}

export interface Challenges {
  /** Newest first. */
  attempts: Attempt[];
  /** More than one only if another phone began one while this phone was offline. */
  open: OpenAttempt[];
  unreported: boolean;
  /** An attempt that has ended, of which the athlete may not know. */
  unseen: Attempt | null;
  /** By attempt, the window whose result reached the server too late. */
  late: Record<string, number>;
  /** When the oldest result that the server has not got becomes too late. */
  reconnectBy: number | null;
}

export const resultKey = ({ id, state, windowsDone }: Attempt): string =>
  [id, state, windowsDone].join();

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

  const { late = {}, seen } = await readNotes(sql, accountId);
  const [last] = attempts;
  const isNews =
    last?.state === 'failed' &&
    seen !== resultKey(last) &&
    (last.id in late || now - Date.parse(last.endedAt!) < DAY_MS);
  const deadlines = (last ? await unsentResults(sql, accountId) : []).flatMap(
    ({ id, index }) => {
      const attempt = attempts.find(each => each.id === id);
      return attempt && hasPassed(attempt, index)
        ? windowOf(attempt, index).to + PROOF_GRACE_MS
        : [];
    },
  );
  return {
    ...{ attempts, unreported, open, late },
    unseen: isNews ? last : null,
    reconnectBy: deadlines.length ? Math.min(...deadlines) : null,
  };
}

/** The athlete's attempts, read again every second while one is open. */
export const useChallenges = localQuery(
  ['attempt', 'activity', 'note', 'write'],
  readChallenges,
  {
    pollMs: ({ data }) =>
      data?.open.length || data?.unreported ? SECOND_MS : 0,
  },
);
