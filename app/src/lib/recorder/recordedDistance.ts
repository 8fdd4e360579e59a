import type { DistanceSport } from '@eqt/core/api/common';
import type { Sql } from '../db/database';
import { distanceAt } from './legs';

interface Span {
  sport: DistanceSport;
  /** Epoch ms on the device's clock. */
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
  const recordings = await sql.getAllAsync<{ key: number; until: number }>(
    `SELECT key, ?4 AS until FROM recordings
     WHERE account_id = ?1 AND ended_at IS NULL AND sport = ?2
     UNION ALL
     SELECT key, min(r.ended_at, ?4) FROM recordings r CROSS JOIN activities a USING (account_id, id)
     WHERE r.account_id = ?1 AND r.ended_at > ?3 AND r.started_at < ?4 AND a.sport = ?2`,
    accountId,
    sport,
    from,
    to,
  );
  let metres = 0;
  for (const { key, until } of recordings)
    metres +=
      (await distanceAt(sql, key, until)) - (await distanceAt(sql, key, from));
  return metres;
}
