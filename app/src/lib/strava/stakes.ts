import type { Enrollment } from '@eqt/core/api/quests';
import { settleAll } from '@eqt/core/duplicates/settle';
import { evaluateEnrollment, relevantSpan } from '@eqt/core/quests/progress';
import { unfinished } from '@eqt/core/quests/reopen';
import { DAY_MS } from '@eqt/core/time';
import { serverNow } from '~/lib/clock';
import { activitiesStarting } from '~/lib/data/activities';
import { listEnrollments } from '~/lib/data/enrollments';
import { sqliteStore } from '~/lib/data/sqliteStore';
import type { Sql } from '~/lib/db/database';
import { countImported } from './imported';

/** Room for a twin that began before a quest did. */
const MARGIN_MS = 3 * DAY_MS;

export interface Stakes {
  imports: number;
  /** Rows that an archive brought too, which stay. */
  archived: number;
  /** Open and closed quests that would lose progress, and finished ones that would be left short. */
  losses: { enrollment: Enrollment; after: number }[];
}

/** What removing the API imports would do, given that their twins would then count. */
export async function stakesOfRemoval(
  sql: Sql,
  accountId: string,
): Promise<Stakes> {
  const all = await listEnrollments(sql, accountId);
  const now = serverNow();
  const starts = all.map(each => relevantSpan(each).from);
  const nearby = await activitiesStarting(sql, accountId, {
    from: Math.min(now, ...starts) - MARGIN_MS,
    to: now + MARGIN_MS,
  });
  const kept = nearby.filter(({ origin }) => origin !== 'api');
  const settled = await settleAll(kept, sqliteStore(sql, accountId).activities);
  const losses = all.flatMap(enrollment => {
    const open = enrollment.completedAt
      ? unfinished(enrollment, all)
      : enrollment;
    const before = evaluateEnrollment(open, nearby, now);
    const after = evaluateEnrollment(open, settled, now);
    return !after.completedAt && after.progress < before.progress
      ? { enrollment, after: after.progress }
      : [];
  });
  return {
    imports: await countImported(sql, accountId, 'api'),
    archived: await countImported(sql, accountId, 'archive'),
    losses,
  };
}
