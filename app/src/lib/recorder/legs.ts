import type { Mark, Marks } from '@eqt/core/track/cut';
import type { TalliedLeg } from '@eqt/core/track/track';
import type { Sql } from '../db/database';
import { FIXES_PER_CALL } from './fixes';

export async function replaceLegsAfter(
  sql: Sql,
  key: number,
  after: number,
  legs: readonly TalliedLeg[],
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM recording_legs WHERE recording = ? AND to_t > ?',
    key,
    after,
  );
  for (let first = 0; first < legs.length; first += FIXES_PER_CALL) {
    const rows = legs
      .slice(first, first + FIXES_PER_CALL)
      .map(({ fromT, toT, metres, tally }) => [
        fromT,
        toT,
        metres,
        tally.distanceM,
        tally.movingSec,
        tally.elevGainM,
        tally.elevLossM,
        tally.bridgedM,
        tally.noGpsSec,
      ]);
    await sql.runAsync(
      `INSERT OR REPLACE INTO recording_legs
       SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
         value ->> 5, value ->> 6, value ->> 7, value ->> 8 FROM json_each(?)`,
      key,
      JSON.stringify(rows),
    );
  }
}

/** The first leg that reaches `wanted`, the share of it that lies before, and the mark's time. */
const SEARCHES = {
  time: {
    leg: 'to_t >= wanted.value ORDER BY to_t',
    share: '1.0 * (wanted.value - leg.from_t) / (leg.to_t - leg.from_t)',
    t: 'wanted',
  },
  distance: {
    // A running total that went through text may be off in its last digit.
    leg: 'moving_sec IS NOT NULL AND total_m >= wanted.value - 1e-6 ORDER BY total_m',
    share: '1 - (leg.total_m - wanted.value) / leg.metres',
    t: 'round(leg.from_t + (leg.to_t - leg.from_t) * share)',
  },
};

const partWay = (column: string): string =>
  `coalesce(leg.${column} * share, 0) + coalesce(before.${column} * (1 - share), 0)`;

const findMarks = (
  sql: Sql,
  key: number,
  { leg, share, t }: (typeof SEARCHES)['time'],
  wanted: number[],
): Promise<Mark[]> =>
  sql.getAllAsync<Mark>(
    `WITH found AS MATERIALIZED (
       SELECT wanted.key AS place, wanted.value AS wanted, leg.to_t AS leg_t, max(0, min(1, ${share})) AS share
       FROM json_each(?2) wanted LEFT JOIN recording_legs leg ON leg.recording = ?1 AND leg.to_t = coalesce(
         (SELECT to_t FROM recording_legs WHERE recording = ?1 AND ${leg} LIMIT 1),
         (SELECT max(to_t) FROM recording_legs WHERE recording = ?1)))
     SELECT ${t} AS t, ${partWay('total_m')} AS distanceM, ${partWay('moving_sec')} AS movingSec,
       ${partWay('gain_m')} AS elevGainM, ${partWay('loss_m')} AS elevLossM,
       ${partWay('bridged_m')} AS bridgedM, ${partWay('no_gps_sec')} AS noGpsSec
     FROM found
     LEFT JOIN recording_legs leg ON leg.recording = ?1 AND leg.to_t = leg_t
     LEFT JOIN recording_legs before ON before.recording = ?1
       AND before.to_t = (SELECT max(to_t) FROM recording_legs WHERE recording = ?1 AND to_t < leg_t)
     ORDER BY place`,
    key,
    JSON.stringify(wanted),
  );

/** A leg that spans the wanted time or distance is shared out evenly. */
export const marksOf = (sql: Sql, key: number): Marks => ({
  atTimes: times => findMarks(sql, key, SEARCHES.time, times),
  atDistances: metres => findMarks(sql, key, SEARCHES.distance, metres),
});
