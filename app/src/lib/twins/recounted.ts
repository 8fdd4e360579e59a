import type { ActivitySummary } from '@eqt/core/api/activities';
import { selectActivities } from '../data/activities';
import { getNote } from '../data/notes';
import type { Recounted } from '../data/recount';
import { localQuery } from '../query';

/** What new rules changed, until the athlete has read it. */
export const useRecounted = localQuery(
  ['note', 'activity'],
  async (
    sql,
    accountId,
  ): Promise<(Recounted & { activities: ActivitySummary[] }) | null> => {
    const recounted = await getNote<Recounted>(sql, accountId, 'recounted');
    if (!recounted) return null;
    const activities = await selectActivities(
      sql,
      accountId,
      'AND id IN (SELECT value FROM json_each(?)) ORDER BY started_at DESC',
      JSON.stringify(recounted.ids),
    );
    return { ...recounted, activities };
  },
);
