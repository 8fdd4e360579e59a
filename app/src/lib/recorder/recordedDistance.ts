import type { DistanceSport } from '@eqt/core/api/common';
import { DAY_MS } from '@eqt/core/time';
import { keptFigures, keptPieces } from '@eqt/core/track/cut';
import type { Sql } from '../db/database';
import { marksOf } from './legs';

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
    cuts: string;
  }>(
    `SELECT key, ${CLOCK_SHIFT} AS shiftMs, cuts FROM recordings
     WHERE account_id = ?1 AND ended_at IS NULL AND sport = ?2
     UNION ALL
     SELECT key, ${CLOCK_SHIFT}, r.cuts FROM recordings r CROSS JOIN activities a USING (account_id, id)
     WHERE r.account_id = ?1 AND r.ended_at > ?3 AND r.started_at < ?4 AND a.sport = ?2`,
    accountId,
    sport,
    from - DAY_MS,
    to + DAY_MS,
  );
  let metres = 0;
  for (const { key, shiftMs, cuts } of recordings) {
    const shift = shiftMs ?? 0;
    const pieces = await keptPieces(
      marksOf(sql, key),
      [from + shift, to + shift],
      JSON.parse(cuts),
    );
    metres += keptFigures(pieces).distanceM;
  }
  return metres;
}
