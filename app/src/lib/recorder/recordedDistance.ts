import type { DistanceSport } from '@eqt/core/api/common';
import { DAY_MS } from '@eqt/core/time';
import type { Sql } from '../db/database';
import { distanceAt } from './legs';

const CLOCK_SHIFT = "memory ->> '$.timeline.clockShiftMs'";

interface Span {
  sport: DistanceSport;
  /** Epoch ms on the phone's clock, as it is now set. */
  from: number;
  to: number;
}

/** Metres recorded on this phone within a span, the open recording included. */
export async function recordedDistanceM(
  sql: Sql,
  accountId: string,
  { sport, from, to }: Span,
): Promise<number> {
  // A finished recording goes by its activity, whose sport can be changed.
  const recordings = await sql.getAllAsync<{
    key: number;
    shiftMs: number | null;
    endedAt: number | null;
  }>(
    `SELECT key, ${CLOCK_SHIFT} AS shiftMs, ended_at AS endedAt FROM recordings
     WHERE account_id = ?1 AND ended_at IS NULL AND sport = ?2
     UNION ALL
     SELECT key, ${CLOCK_SHIFT}, r.ended_at FROM recordings r CROSS JOIN activities a USING (account_id, id)
     WHERE r.account_id = ?1 AND r.ended_at > ?3 AND r.started_at < ?4 AND a.sport = ?2`,
    accountId,
    sport,
    from - DAY_MS,
    to + DAY_MS,
  );
  let metres = 0;
  for (const { key, shiftMs, endedAt } of recordings) {
    const at = (t: number): Promise<number> =>
      distanceAt(sql, key, Math.min(t + (shiftMs ?? 0), endedAt ?? Infinity));
    metres += (await at(to)) - (await at(from));
  }
  return metres;
}
