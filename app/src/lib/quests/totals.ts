import type { Sport } from '@eqt/core/api/common';
import { toInstant } from '@eqt/core/time';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { sumsByMonth } from '../db/migrations/monthTotals';

export interface Totals {
  activities: number;
  runM: number;
  rideM: number;
  movingSec: number;
  elevGainM: number;
  reps: number;
  volumeKg: number;
}

const distanceOf = (sport: Sport): string =>
  `total(distance_m) FILTER (WHERE sport = '${sport}')`;

/** Of the activities that start at or after `since`. */
export async function totalsSince(
  sql: Sql,
  accountId: string,
  since: number,
): Promise<Totals> {
  const from = toInstant(since);
  const month = from.slice(0, 7);
  const [totals] = await sql.getAllAsync<Totals>(
    `SELECT total(activities) AS activities, ${distanceOf('run')} AS runM, ${distanceOf('ride')} AS rideM,
       total(moving_sec) AS movingSec, total(elev_gain_m) AS elevGainM, total(reps) AS reps, total(volume_kg) AS volumeKg
     FROM (SELECT * FROM month_totals WHERE account_id = ? AND month > ? UNION ALL
       ${sumsByMonth(`account_id = ? AND sport IN ('run', 'ride', 'strength') AND started_at BETWEEN ? AND ?`)})`,
    ...[accountId, month],
    ...[accountId, from, `${month}~`],
  );
  // Aggregates give exactly one row.
  return totals!;
}

export const useTotalsSince = localQuery(['activity'], totalsSince);
