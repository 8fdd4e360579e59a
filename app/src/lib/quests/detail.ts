import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { dailyRate } from '@eqt/core/quests/forecast';
import { ledgerOf, type Ledger } from '@eqt/core/quests/ledger';
import { courseOf, type Course } from '@eqt/core/quests/milestones';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { serverNow } from '../clock';
import { selectActivities } from '../data/activities';
import { getEnrollment, getQuest } from '../data/enrollments';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { activitiesOfSport, ledgerSpan, rateHistory } from './queries';

/** An activity this close to a quest might be expected to count, so it gets a reason. */
export const NEARBY_MS = 7 * DAY_MS;
const NEARBY_LIMIT = 30;

export interface QuestDetail {
  enrollment: Enrollment;
  quest: Quest | null;
  course: Course;
  ledger: Ledger<ActivitySummary>;
  ratePerDay: number;
}

export async function questDetail(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<QuestDetail | null> {
  const enrollment = await getEnrollment(sql, accountId, id);
  if (!enrollment) return null;
  const { sport, state } = enrollment;
  const quest = await getQuest(sql, accountId, enrollment.questId);
  const span = ledgerSpan(enrollment);
  const own = await activitiesOfSport(sql, accountId, sport, span);
  const nearby = await selectActivities(
    sql,
    accountId,
    'AND started_at BETWEEN ? AND ? ORDER BY started_at DESC LIMIT ?',
    toInstant(span.from - NEARBY_MS),
    toInstant(span.to + NEARBY_MS),
    NEARBY_LIMIT,
  );
  const activities = [
    ...new Map(
      [...own, ...nearby].map(activity => [activity.id, activity]),
    ).values(),
  ];
  const now = serverNow();
  return {
    enrollment,
    quest,
    course: courseOf(enrollment, quest ?? undefined),
    ledger: ledgerOf(enrollment, activities),
    ratePerDay:
      state === 'active'
        ? dailyRate(
            enrollment,
            await rateHistory(sql, accountId, sport, now),
            now,
          )
        : 0,
  };
}

export const useQuestDetail = localQuery(
  ['activity', 'enrollment', 'quest'],
  questDetail,
);
