import { sportSchema, type Sport } from '@eqt/core/api/common';
import { toInstant } from '@eqt/core/time';
import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

export interface MonthTotals {
  distanceM: number;
  movingSec: number;
  elevGainM: number;
}

/** Months are the phone's own, and known by their first moment. */
export const monthEnd = (month: number): number =>
  addMonths(month, 1).getTime();

const spansOf = (months: number[]): string =>
  JSON.stringify(
    months.map(month => [toInstant(month), toInstant(monthEnd(month))]),
  );

/** The counting activities of the account (?) that start within a `span`, read from the index alone. */
const inSpan = (sport: Sport | null): string => {
  const sports = sportSchema.options.filter(each => !sport || each === sport);
  return `FROM activities INDEXED BY activities_counting
    WHERE account_id = ? AND duplicate_of IS NULL AND sport IN ('${sports.join("', '")}')
      AND started_at >= span.value ->> 0 AND started_at < span.value ->> 1`;
};

export async function monthTotals(
  sql: Sql,
  accountId: string,
  sport: Sport | null,
  months: number[],
): Promise<MonthTotals[]> {
  const result = await sql.getFirstAsync<{ list: string | null }>(
    `SELECT group_concat((
       SELECT json_object('distanceM', total(distance_m), 'movingSec', total(moving_sec), 'elevGainM', total(elev_gain_m))
       ${inSpan(sport)})) AS list
     FROM json_each(?) AS span`,
    accountId,
    spansOf(months),
  );
  return JSON.parse(`[${result?.list ?? ''}]`);
}

/** The months that have an activity, oldest first. */
async function activeMonths(
  sql: Sql,
  accountId: string,
  sport: Sport | null,
): Promise<number[]> {
  const ends = await sql.getFirstAsync<{ start: string | null; end: string }>(
    `SELECT (SELECT min(started_at) FROM activities WHERE account_id = ?) AS start,
            (SELECT max(started_at) FROM activities WHERE account_id = ?) AS "end"`,
    accountId,
    accountId,
  );
  if (!ends?.start) return [];
  const months = eachMonthOfInterval({ start: ends.start, end: ends.end }).map(
    Number,
  );
  const active = await sql.getAllAsync<{ key: number }>(
    `SELECT span.key FROM json_each(?) AS span WHERE EXISTS (SELECT 1 ${inSpan(sport)})`,
    spansOf(months),
    accountId,
  );
  return active.map(({ key }) => months[key]!);
}

export const useActiveMonths = localQuery(['activity'], activeMonths);
