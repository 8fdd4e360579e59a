import type { ActivitySummary } from '@eqt/core/api/activities';
import { recentActivities, selectActivities } from '../data/activities';
import type { Sql } from '../db/database';
import { localPagedQuery, type Page } from '../query/paged';

const PAGE_SIZE = 100;

type Place = [startedAt: string, id: string];

async function historyPage(
  sql: Sql,
  accountId: string,
  after: Place | null,
): Promise<Page<ActivitySummary, Place>> {
  const items = after
    ? await selectActivities(
        sql,
        accountId,
        'AND duplicate_of IS NULL AND (started_at, id) < (?, ?) ORDER BY started_at DESC, id DESC LIMIT ?',
        ...after,
        PAGE_SIZE,
      )
    : await recentActivities(sql, accountId, PAGE_SIZE);
  const last = items[PAGE_SIZE - 1];
  return { items, next: last ? [last.startedAt, last.id] : null };
}

/** The activities that count, newest first. */
export const useHistory = localPagedQuery(['activity'], historyPage);
