import type { Leg } from '@eqt/core/track/stride';
import type { Sql } from '../db/database';
import { FIXES_PER_CALL } from './fixes';

/** A leg with the recording's distance at its end, so that any span takes two look-ups. */
export type TotalledLeg = Leg & { totalM: number };

export async function replaceLegsAfter(
  sql: Sql,
  key: number,
  after: number,
  legs: readonly TotalledLeg[],
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM recording_legs WHERE recording = ? AND to_t > ?',
    key,
    after,
  );
  for (let first = 0; first < legs.length; first += FIXES_PER_CALL) {
    const rows = legs
      .slice(first, first + FIXES_PER_CALL)
      .map(leg => [leg.fromT, leg.toT, leg.metres, leg.totalM]);
    await sql.runAsync(
      `INSERT OR REPLACE INTO recording_legs
       SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
      key,
      JSON.stringify(rows),
    );
  }
}

/** The recording's distance at an instant. A leg that spans it is split by time. */
export async function distanceAt(
  sql: Sql,
  key: number,
  t: number,
): Promise<number> {
  const row = await sql.getFirstAsync<{ metres: number | null }>(
    `SELECT coalesce(
       (SELECT total_m - metres * iif(?2 <= from_t, 1, 1.0 * (to_t - ?2) / (to_t - from_t))
        FROM recording_legs WHERE recording = ?1 AND to_t > ?2 ORDER BY to_t LIMIT 1),
       (SELECT total_m FROM recording_legs WHERE recording = ?1 ORDER BY to_t DESC LIMIT 1)
     ) AS metres`,
    key,
    t,
  );
  return row?.metres ?? 0;
}
