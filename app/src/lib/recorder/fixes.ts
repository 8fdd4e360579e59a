import type { Fix } from '@eqt/core/track/fix';
import type { Sql } from '../db/database';

/** How many fixes go to or from SQLite in one call. */
export const FIXES_PER_CALL = 2000;

/** Returns the time of the earliest fix that was not stored already, or Infinity. */
export async function storeFixes(
  sql: Sql,
  key: number,
  fixes: readonly Fix[],
): Promise<number> {
  const added = await sql.getAllAsync<{ t: number }>(
    `INSERT OR IGNORE INTO recording_fixes
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)
     RETURNING t`,
    key,
    JSON.stringify(
      fixes.map(fix => [fix.t, fix.lat, fix.lon, fix.altM, fix.accuracyM]),
    ),
  );
  return Math.min(...added.map(({ t }) => t));
}

/** The next fixes after a time, in order. Fewer than `FIXES_PER_CALL` means that there are no more. */
export const loadFixesAfter = (
  sql: Sql,
  key: number,
  after: number,
  until = Number.MAX_SAFE_INTEGER,
): Promise<Fix[]> =>
  sql.getAllAsync<Fix>(
    `SELECT t, lat, lon, alt_m AS altM, accuracy_m AS accuracyM FROM recording_fixes
     WHERE recording = ? AND t > ? AND t <= ? ORDER BY t LIMIT ${FIXES_PER_CALL}`,
    key,
    after,
    until,
  );

export async function lastFixTime(
  sql: Sql,
  key: number,
): Promise<number | null> {
  const row = await sql.getFirstAsync<{ t: number | null }>(
    'SELECT max(t) AS t FROM recording_fixes WHERE recording = ?',
    key,
  );
  return row?.t ?? null;
}
