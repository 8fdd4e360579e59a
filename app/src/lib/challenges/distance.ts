import { distanceWithin } from '@eqt/core/challenges/distance';
import type { ChallengeWindow } from '@eqt/core/challenges/windows';
import { runsAround } from '@eqt/core/changes/windows';
import { deviceNow, serverNow } from '../clock';
import { sqliteStore } from '../data/sqliteStore';
import type { Sql } from '../db/database';
import { recordedDistanceM } from '../recorder/recordedDistance';

/** This phone's recordings by their points, the one under way included, and every other run by its times. */
export async function distanceInWindow(
  sql: Sql,
  accountId: string,
  window: ChallengeWindow,
): Promise<number> {
  // Windows are on the server's clock, and recordings on the phone's.
  const now = serverNow();
  const offset = now - deviceNow();
  const recordedM = await recordedDistanceM(sql, accountId, {
    sport: 'run',
    from: window.from - offset,
    to: window.to - offset,
  });

  const runs = await runsAround(sqliteStore(sql, accountId), window);
  if (!runs.length) return recordedM;
  const own = await sql.getAllAsync<{
    id: string | null;
    openFrom: number | null;
  }>(
    `SELECT coalesce(a.duplicate_of, a.id) AS id, iif(r.ended_at IS NULL, r.started_at, NULL) AS openFrom
     FROM recordings r LEFT JOIN activities a USING (account_id, id)
     WHERE r.account_id = ? AND (r.ended_at IS NULL OR r.ended_at > ?)`,
    accountId,
    Math.min(...runs.map(run => Date.parse(run.startedAt))),
  );
  const span = { from: window.from, to: Math.min(window.to, now) };
  // A watch may have saved the very run that this phone is still recording.
  const untilOwn = Math.min(
    span.to,
    ...own.flatMap(({ openFrom }) =>
      openFrom === null ? [] : openFrom + offset,
    ),
  );
  const others = runs.filter(run => !own.some(({ id }) => id === run.id));
  return Math.max(
    recordedM + distanceWithin(others, { ...span, to: untilOwn }),
    distanceWithin(runs, span),
  );
}
