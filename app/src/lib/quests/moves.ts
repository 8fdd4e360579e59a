import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Enrollment } from '@eqt/core/api/quests';
import { ledgerOf, type Reason } from '@eqt/core/quests/ledger';
import type { Step } from '@eqt/core/quests/steps';
import { DAY_MS } from '@eqt/core/time';
import { selectActivities } from '../data/activities';
import { listEnrollments } from '../data/enrollments';
import type { Sql } from '../db/database';
import { NEARBY_MS } from './detail';
import { activitiesOfSport, ledgerSpan } from './queries';

export interface Moves {
  counted: { enrollment: Enrollment; step: Step<ActivitySummary> }[];
  skipped: { enrollment: Enrollment; reason: Reason }[];
}

/** Every active quest, and those of the activity's sport that were running at about its time. */
function concerns(enrollment: Enrollment, activity: ActivitySummary): boolean {
  if (enrollment.state === 'active') return true;
  const { from, to } = ledgerSpan(enrollment);
  const start = Date.parse(activity.startedAt);
  return (
    enrollment.state !== 'abandoned' &&
    enrollment.sport === activity.sport &&
    start >= from &&
    start <= to + NEARBY_MS
  );
}

/** What one activity did for each quest, or why it did nothing. */
export async function questMoves(
  sql: Sql,
  accountId: string,
  activityId: string,
): Promise<Moves> {
  const moves: Moves = { counted: [], skipped: [] };
  const [activity] = await selectActivities(
    sql,
    accountId,
    'AND id = ?',
    activityId,
  );
  if (!activity) return moves;
  const enrollments = (await listEnrollments(sql, accountId)).filter(
    enrollment => concerns(enrollment, activity),
  );
  const to = Date.parse(activity.endedAt) + DAY_MS;
  const from = Math.min(
    to,
    ...enrollments
      .filter(({ sport }) => sport === activity.sport)
      .map(enrollment => ledgerSpan(enrollment).from),
  );
  const others = await activitiesOfSport(sql, accountId, activity.sport, {
    from,
    to,
  });
  const activities = others.map(other =>
    other.id === activityId ? activity : other,
  );
  if (!activities.includes(activity)) activities.push(activity);

  for (const enrollment of enrollments) {
    const ledger = ledgerOf(enrollment, activities);
    const step = ledger.steps.find(entry => entry.activity === activity);
    const skip = ledger.skipped.find(entry => entry.activity === activity);
    if (step) moves.counted.push({ enrollment, step });
    if (skip) moves.skipped.push({ enrollment, reason: skip.reason });
  }
  return moves;
}
