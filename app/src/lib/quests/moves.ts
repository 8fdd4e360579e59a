import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Enrollment } from '@eqt/core/api/quests';
import { spanAround, stepsAmong } from '@eqt/core/quests/excerpt';
import { earliestStart } from '@eqt/core/quests/join';
import { reasonFor, type Reason } from '@eqt/core/quests/ledger';
import type { Step } from '@eqt/core/quests/steps';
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
  // Most quests ask for the same span: the activity's own period.
  const read = new Map<string, ActivitySummary[]>();
  for (const enrollment of all.filter(each => concerns(each, activity))) {
    const span = spanAround(enrollment, activity);
    const key = JSON.stringify(span);
    if (span && !read.has(key))
      read.set(
        key,
        await activitiesOfSport(sql, accountId, activity.sport, span),
      );
    const step = stepsAmong(enrollment, read.get(key) ?? [activity]).find(
      entry => entry.activity.id === activityId,
    );
    if (step) moves.counted.push({ enrollment, step });
    else
      moves.skipped.push({
        enrollment,
        reason: reasonFor(enrollment, activity),
      });
  }
  return {
    ...moves,
    skipped: moves.skipped.filter(skip => isWorthTelling(skip, activity, all)),
  };
}

export const useQuestMoves = localQuery(['activity', 'enrollment'], questMoves);
