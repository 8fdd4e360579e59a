import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Sport } from '@eqt/core/api/common';
import type { Enrollment } from '@eqt/core/api/quests';
import { RATE_WINDOW_MS } from '@eqt/core/quests/forecast';
import { relevantSpan } from '@eqt/core/quests/progress';
import { toInstant } from '@eqt/core/time';
import { selectActivities } from '../data/activities';
import { listEnrollments } from '../data/enrollments';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

export type Span = ReturnType<typeof relevantSpan>;

export const activeEnrollments = async (
  sql: Sql,
  accountId: string,
): Promise<Enrollment[]> =>
  (await listEnrollments(sql, accountId)).filter(
    ({ state }) => state === 'active',
  );

/** Where the starts of its activities lie. Nothing after a completion belongs to it. */
export function ledgerSpan(enrollment: Enrollment): Span {
  const span = relevantSpan(enrollment);
  const { completedAt, finish } = enrollment;
  if (!completedAt) return span;
  const lastStart = Date.parse(finish?.lastStartedAt ?? completedAt);
  return { ...span, to: Math.max(Date.parse(completedAt), lastStart) };
}

export const activitiesOfSport = (
  sql: Sql,
  accountId: string,
  sport: Sport,
  { from, to }: Span,
): Promise<ActivitySummary[]> =>
  selectActivities(
    sql,
    accountId,
    'AND sport = ? AND started_at BETWEEN ? AND ? ORDER BY started_at, id',
    sport,
    toInstant(from),
    toInstant(to),
  );

/** Adds up the counting runs or rides that start within the spans, from the index alone. */
export async function totalOfSport(
  sql: Sql,
  accountId: string,
  sport: Sport,
  figure: 'distance_m' | 'elev_gain_m',
  spans: Span[],
): Promise<number> {
  const row = await sql.getFirstAsync<{ total: number }>(
    `SELECT total(${figure}) AS total FROM json_each(?) CROSS JOIN activities INDEXED BY activities_counting
     WHERE account_id = ? AND sport = ? AND duplicate_of IS NULL AND distance_m > 0
       AND started_at BETWEEN value ->> 0 AND value ->> 1`,
    JSON.stringify(spans.map(({ from, to }) => [from, to].map(toInstant))),
    accountId,
    sport,
  );
  return row?.total ?? 0;
}

/** What `dailyRate` needs: the last eight weeks or more, and one activity from before. */
export async function rateHistory(
  sql: Sql,
  accountId: string,
  sport: Sport,
  now: number,
  since = now,
): Promise<ActivitySummary[]> {
  const from = Math.min(since, now - RATE_WINDOW_MS);
  const older = await selectActivities(
    sql,
    accountId,
    'AND sport = ? AND duplicate_of IS NULL AND started_at < ? ORDER BY started_at DESC LIMIT 1',
    sport,
    toInstant(from),
  );
  const recent = await selectActivities(
    sql,
    accountId,
    'AND sport = ? AND started_at >= ?',
    sport,
    toInstant(from),
  );
  return [...older, ...recent];
}

export const useActiveEnrollments = localQuery(
  ['enrollment'],
  activeEnrollments,
);
