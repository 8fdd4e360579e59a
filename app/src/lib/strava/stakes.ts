import type { Enrollment } from '@eqt/core/api/quests';
import { settleAll } from '@eqt/core/duplicates/settle';
import { evaluateEnrollment, relevantSpan } from '@eqt/core/quests/progress';
import { DAY_MS } from '@eqt/core/time';
import { serverNow } from '~/lib/clock';
import { activitiesStarting } from '~/lib/data/activities';
import { listEnrollments } from '~/lib/data/enrollments';
import { sqliteStore } from '~/lib/data/sqliteStore';
import type { Sql } from '~/lib/db/database';

/** Room for a twin that began before a quest did. */
const MARGIN_MS = 3 * DAY_MS;

export interface Stakes {
  imports: number;
  losses: { enrollment: Enrollment; after: number }[];
}

/** What removing the API imports would do, given that their twins would then count. */
export async function stakesOfRemoval(
  sql: Sql,
  accountId: string,
): Promise<Stakes> {
  const counted = await sql.getFirstAsync<{ imports: number }>(
    "SELECT count(*) AS imports FROM activities WHERE account_id = ? AND json_extract(summary, '$.origin') = 'api'",
    accountId,
  );
  const active = (await listEnrollments(sql, accountId)).filter(
    ({ state }) => state === 'active',
  );
  const now = serverNow();
  const from =
    Math.min(now, ...active.map(each => relevantSpan(each).from)) - MARGIN_MS;
  const nearby = await activitiesStarting(sql, accountId, {
    from,
    to: now + MARGIN_MS,
  });
  const kept = nearby.filter(({ origin }) => origin !== 'api');
  const settled = await settleAll(kept, sqliteStore(sql, accountId).activities);
  return {
    imports: counted?.imports ?? 0,
    losses: active
      .map(enrollment => ({
        enrollment,
        after: evaluateEnrollment(enrollment, settled, now).progress,
      }))
      .filter(({ enrollment, after }) => after < enrollment.progress),
  };
}
