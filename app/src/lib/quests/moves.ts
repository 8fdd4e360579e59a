import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Enrollment } from '@eqt/core/api/quests';
import { earliestStart } from '@eqt/core/quests/join';
import { ledgerOf, type Reason } from '@eqt/core/quests/ledger';
import type { Step } from '@eqt/core/quests/steps';
import { DAY_MS } from '@eqt/core/time';
import { selectActivities } from '../data/activities';
import { listEnrollments } from '../data/enrollments';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { NEARBY_MS } from './detail';
import { activitiesOfSport, ledgerSpan } from './queries';

export interface Moves {
  counted: { enrollment: Enrollment; step: Step<ActivitySummary> }[];
  skipped: { enrollment: Enrollment; reason: Reason }[];
  /** Whether the athlete is on a quest of another sport. */
  otherSports: boolean;
}

/** The quests of the activity's sport that are active, or were running at about its time. */
function concerns(enrollment: Enrollment, activity: ActivitySummary): boolean {
  if (enrollment.sport !== activity.sport) return false;
  if (enrollment.state === 'active') return true;
  const { from, to } = ledgerSpan(enrollment);
  const start = Date.parse(activity.startedAt);
  return (
    enrollment.state !== 'abandoned' &&
    start >= from &&
    start <= to + (enrollment.completedAt ? 0 : NEARBY_MS)
  );
}

/** A finished quest is left out unless the activity's twin counted or it came too late, and a repeat says nothing of the tries before it. */
function isWorthTelling(
  { enrollment, reason }: Moves['skipped'][number],
  activity: ActivitySummary,
  all: Enrollment[],
): boolean {
  if (enrollment.completedAt)
    return reason === 'duplicate' || reason === 'arrivedAfterFinish';
  return (
    reason !== 'beforeStart' ||
    Date.parse(activity.startedAt) >=
      (earliestStart(enrollment.questId, all) ?? 0)
  );
}

/** What one activity did for each quest, or why it did nothing. */
export async function questMoves(
  sql: Sql,
  accountId: string,
  activityId: string,
): Promise<Moves> {
  const moves: Moves = { counted: [], skipped: [], otherSports: false };
  const [activity] = await selectActivities(
    sql,
    accountId,
    'AND id = ?',
    activityId,
  );
  if (!activity) return moves;
  const all = await listEnrollments(sql, accountId);
  moves.otherSports = all.some(
    ({ state, sport }) => state === 'active' && sport !== activity.sport,
  );
  const enrollments = all.filter(enrollment => concerns(enrollment, activity));
  const to = Date.parse(activity.endedAt) + DAY_MS;
  const from = Math.min(
    to,
    ...enrollments.map(enrollment => ledgerSpan(enrollment).from),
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
  return {
    ...moves,
    skipped: moves.skipped.filter(skip => isWorthTelling(skip, activity, all)),
  };
}

export const useQuestMoves = localQuery(['activity', 'enrollment'], questMoves);
