import type { ActivitySummary } from '@eqt/core/api/activities';
import { useState } from 'react';
import type { Loading } from '~/hooks/useLoading';
import { useLocal } from '~/hooks/useLocal';
import { recentActivities } from '~/lib/data/activities';

const FIRST_PAGE = 60;

/** The newest activities. Each page doubles the list, so reading it all costs twice its length at most. */
export function useHistory(): Loading<ActivitySummary[]> & {
  loadMore: () => void;
} {
  const [{ limit, shown }, setPage] = useState<{
    limit: number;
    shown?: ActivitySummary[];
  }>({ limit: FIRST_PAGE });
  const page = useLocal(recentActivities, limit);
  return {
    ...page,
    data: page.data ?? (page.error ? undefined : shown),
    loadMore() {
      if (page.data?.length === limit)
        setPage({ limit: 2 * limit, shown: page.data });
    },
  };
}
