import type { ActivitySummary } from '@eqt/core/api/activities';
import { windowOf } from '@eqt/core/challenges/windows';
import { deviceNow, serverNow } from '../clock';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { listStandings } from './attempts';

/** The numbers of the distance windows that a recorded run passed. One that was passed before it began is not among them. */
export async function windowsPassedBy(
  sql: Sql,
  accountId: string,
  run: Pick<ActivitySummary, 'startedAt' | 'endedAt'>,
): Promise<number[]> {
  const offset = serverNow() - deviceNow();
  const from = Date.parse(run.startedAt) + offset;
  const to = Date.parse(run.endedAt) + offset;
  const standings = await listStandings(sql, accountId, serverNow());
  return standings.flatMap(({ attempt }) =>
    attempt.results
      .filter(
        ({ index, passed, measuredAt, loopMarkedAt }) =>
          passed &&
          !loopMarkedAt &&
          measuredAt !== null &&
          Date.parse(measuredAt) > from &&
          windowOf(attempt, index).from < to,
      )
      .map(({ index }) => index),
  );
}

export const useWindowsPassedBy = localQuery(
  ['attempt', 'activity'],
  windowsPassedBy,
);
