import type { Sport } from '@eqt/core/api/common';
import { toInstant } from '@eqt/core/time';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

export interface Totals {
  activities: number;
  runM: number;
  rideM: number;
  movingSec: number;
  elevGainM: number;
  reps: number;
  volumeKg: number;
}

const COUNTING = 'account_id = ? AND duplicate_of IS NULL';
const distanceOf = (sport: Sport): string =>
  `total(distance_m) FILTER (WHERE sport = '${sport}')`;

/** Of the activities that start at or after `since`. */
async function totalsSince(
  sql: Sql,
  accountId: string,
  since: number,
): Promise<Totals> {
  const [totals] = await sql.getAllAsync<Totals>(
    `SELECT * FROM
       (SELECT count(*) AS activities, ${distanceOf('run')} AS runM, ${distanceOf('ride')} AS rideM,
          total(moving_sec) AS movingSec, total(elev_gain_m) AS elevGainM
        FROM activities INDEXED BY activities_counting
        WHERE ${COUNTING} AND sport IN ('run', 'ride', 'strength') AND started_at >= ?),
       (SELECT total(value ->> 'reps') AS reps, total((value ->> 'reps') * (value ->> 'loadKg')) AS volumeKg
        FROM activities INDEXED BY activities_counting, json_each(summary, '$.sets')
        WHERE ${COUNTING} AND sport = 'strength' AND started_at >= ?)`,
    ...[accountId, toInstant(since)],
    ...[accountId, toInstant(since)],
  );
  // Aggregates give exactly one row.
  return totals!;
}

export const useTotalsSince = localQuery(['activity'], totalsSince);
