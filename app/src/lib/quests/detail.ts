import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { ledgerOf, type Ledger } from '@eqt/core/quests/ledger';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { selectActivities } from '../data/activities';
import { getEnrollment, getQuest } from '../data/enrollments';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { localPagedQuery, type Page } from '../query/paged';
import { activitiesOfSport, ledgerSpan, type Span } from './queries';

/** An activity this close to a quest might be expected to count, so it gets a reason. */
export const NEARBY_MS = 7 * DAY_MS;
const PAGE = 30;

function nearbySpan(enrollment: Enrollment): Span {
  const { from, to } = ledgerSpan(enrollment);
  return { from: from - NEARBY_MS, to: to + NEARBY_MS };
}

export interface QuestDetail {
  enrollment: Enrollment;
  quest: Quest | null;
  /** Of every activity of the quest's sport from around its time. */
  ledger: Ledger<ActivitySummary>;
}

/** Reads all of a quest's activities. Its page needs only `questOverview`. */
export async function questDetail(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<QuestDetail | null> {
  const enrollment = await getEnrollment(sql, accountId, id);
  if (!enrollment) return null;
  const { sport, questId } = enrollment;
  const span = nearbySpan(enrollment);
  return {
    enrollment,
    quest: await getQuest(sql, accountId, questId),
    ledger: ledgerOf(
      enrollment,
      await activitiesOfSport(sql, accountId, sport, span),
    ),
  };
}

/** The other sports' activities from around a quest's time, newest first. */
async function otherSports(
  sql: Sql,
  accountId: string,
  after: number | null,
  id: string,
): Promise<Page<ActivitySummary, number>> {
  const enrollment = await getEnrollment(sql, accountId, id);
  if (!enrollment) return { items: [], next: null };
  const { from, to } = nearbySpan(enrollment);
  const skipped = after ?? 0;
  const items = await selectActivities(
    sql,
    accountId,
    `AND sport != ? AND duplicate_of IS NULL AND started_at BETWEEN ? AND ?
     ORDER BY started_at DESC, id DESC LIMIT ? OFFSET ?`,
    ...[enrollment.sport, toInstant(from), toInstant(to), PAGE + 1, skipped],
  );
  return {
    items: items.slice(0, PAGE),
    next: items.length > PAGE ? skipped + PAGE : null,
  };
}

export const useQuestDetail = localQuery(
  ['activity', 'enrollment', 'quest'],
  questDetail,
);

export const useOtherSports = localPagedQuery(
  ['activity', 'enrollment'],
  otherSports,
);
