import type { Enrollment } from '@eqt/core/api/quests';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { courseFor } from '~/util/questWords';
import { recentActivities, selectActivities } from '../data/activities';
import { getNote, setNote } from '../data/notes';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { unseenArrivals } from './arrivals';
import { activeEnrollments } from './queries';

const RECENT_COUNT = 8;
const LEAD_NOTE = 'leadQuest';

export const chooseLead = (
  sql: Sql,
  accountId: string,
  questId: string,
): Promise<void> => setNote(sql, accountId, LEAD_NOTE, questId);

/** The chosen quest first. Until the athlete chooses, it is the newest that has checkpoints. */
function leadFirst(active: Enrollment[], chosen: string | null): Enrollment[] {
  const lead =
    active.find(({ questId }) => questId === chosen) ??
    active.find(enrollment => courseFor(enrollment).checkpoints.length);
  return lead ? [lead, ...active.filter(other => other !== lead)] : active;
}

export const useHome = localQuery(
  ['activity', 'enrollment', 'note'],
  async (sql, accountId, monday: number) => {
    const enrollments = leadFirst(
      await activeEnrollments(sql, accountId),
      await getNote<string>(sql, accountId, LEAD_NOTE),
    );
    return {
      enrollments,
      arrivals: await unseenArrivals(sql, accountId, enrollments),
      activities: await recentActivities(sql, accountId, RECENT_COUNT),
      week: await selectActivities(
        sql,
        accountId,
        'AND duplicate_of IS NULL AND started_at BETWEEN ? AND ?',
        toInstant(monday),
        toInstant(monday + 7 * DAY_MS),
      ),
    };
  },
);
