import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { racesWithinReach, type Reach } from '@eqt/core/quests/withinReach';
import { DAY_MS } from '@eqt/core/time';
import { startOfYear } from 'date-fns/startOfYear';
import { deviceNow } from '../clock';
import { activitiesStarting } from '../data/activities';
import { listEnrollments } from '../data/enrollments';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

/** By this year's training, or last year's while this one has none. */
async function withinReach(sql: Sql, accountId: string): Promise<Reach[]> {
  const now = deviceNow();
  const enrollments = await listEnrollments(sql, accountId);
  const thisYear = startOfYear(now).getTime();
  for (const from of [thisYear, startOfYear(thisYear - 1).getTime()]) {
    // A hidden start may lie before the day's first moment.
    const span = { from: from - DAY_MS, to: now };
    const activities = await activitiesStarting(sql, accountId, span);
    const races = racesWithinReach(catalogueQuests, enrollments, activities, {
      from,
      now,
    });
    if (races.length > 0) return races;
  }
  return [];
}

export const useRacesWithinReach = localQuery(
  ['activity', 'enrollment'],
  withinReach,
);
