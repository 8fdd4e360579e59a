import { recentActivities } from '../data/activities';
import { localQuery } from '../query';
import { activeEnrollments } from './queries';
import { distancesSince } from './totals';

const RECENT_COUNT = 8;

export const useHome = localQuery(
  ['activity', 'enrollment'],
  async (sql, accountId, monday: number) => ({
    week: await distancesSince(sql, accountId, monday),
    enrollments: await activeEnrollments(sql, accountId),
    activities: await recentActivities(sql, accountId, RECENT_COUNT),
  }),
);
