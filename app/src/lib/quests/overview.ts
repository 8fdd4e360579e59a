import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Enrollment, Quest } from '@eqt/core/api/quests';
import {
  curveOf,
  LATEST_STEPS,
  readingFor,
  stepsAmong,
  type Level,
  type Reading,
} from '@eqt/core/quests/excerpt';
import { dailyRate } from '@eqt/core/quests/forecast';
import { courseOf, type Course } from '@eqt/core/quests/milestones';
import { isOpen } from '@eqt/core/quests/progress';
import { tidyTotal, type Step } from '@eqt/core/quests/steps';
import { stopsOf } from '@eqt/core/quests/stops';
import { toInstant } from '@eqt/core/time';
import { ownClimbM } from '@eqt/core/trail/ownClimb';
import { serverNow } from '../clock';
import { selectActivities } from '../data/activities';
import { getEnrollment, getQuest } from '../data/enrollments';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { activitiesOfSport, rateHistory } from './queries';

/** What a quest's page opens with. It costs about the same however many activities the quest holds. */
export interface QuestOverview {
  enrollment: Enrollment;
  quest: Quest | null;
  course: Course;
  /** The last few steps, in order. */
  latest: Step<ActivitySummary>[];
  /** Each step that reached a checkpoint or milestone, in order. */
  reaching: Step<ActivitySummary>[];
  curve: Level[];
  climbM: number;
  /** Progress that a closed quest keeps although its activities have since been deleted. */
  untraced: number;
  ratePerDay: number;
}

async function read(
  sql: Sql,
  accountId: string,
  { sport }: Enrollment,
  { spans, ids }: Reading,
): Promise<ActivitySummary[]> {
  if (ids.length)
    return selectActivities(
      sql,
      accountId,
      'AND id IN (SELECT value FROM json_each(?))',
      JSON.stringify(ids),
    );
  const lists = spans.map(span =>
    activitiesOfSport(sql, accountId, sport, span),
  );
  return (await Promise.all(lists)).flat();
}

async function total(
  sql: Sql,
  query: string,
  ...params: string[]
): Promise<number> {
  const row = await sql.getFirstAsync<{ total: number }>(query, ...params);
  return row?.total ?? 0;
}

/** The climb of the activities that start between the spans. */
const climbBetween = (
  sql: Sql,
  accountId: string,
  { sport }: Enrollment,
  { spans }: Reading,
): Promise<number> =>
  total(
    sql,
    `SELECT total(elev_gain_m) AS total FROM json_each(?) CROSS JOIN activities INDEXED BY activities_counting
     WHERE account_id = ? AND sport = ? AND duplicate_of IS NULL AND distance_m > 0
       AND started_at > value ->> 0 AND started_at < value ->> 1`,
    JSON.stringify(
      spans
        .slice(1)
        .map((next, index) => [spans[index]!.to, next.from].map(toInstant)),
    ),
    accountId,
    sport,
  );

/** What the finish's record owes to activities that are still here. */
const recordedAmount = (
  sql: Sql,
  accountId: string,
  id: string,
): Promise<number> =>
  total(
    sql,
    `SELECT total(value ->> 'amount') AS total FROM records, json_each(records.json, '$.finish.steps')
     WHERE account_id = ? AND kind = 'enrollment' AND records.id = ? AND EXISTS
       (SELECT 1 FROM activities WHERE account_id = records.account_id AND id = value ->> 'activityId')`,
    accountId,
    id,
  );

export async function questOverview(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<QuestOverview | null> {
  const enrollment = await getEnrollment(sql, accountId, id);
  if (!enrollment) return null;
  const { sport, state, finish, target } = enrollment;
  const quest = await getQuest(sql, accountId, enrollment.questId);
  const course = courseOf(enrollment, quest ?? undefined);
  const marks = stopsOf(course).map(({ amount }) => amount);
  const reading = readingFor(enrollment, marks);
  const steps = stepsAmong(
    enrollment,
    await read(sql, accountId, enrollment, reading),
  );
  const progress = Math.min(enrollment.progress, target);

  const traced = isOpen(enrollment)
    ? progress
    : finish
      ? await recordedAmount(sql, accountId, enrollment.id)
      : (steps.at(-1)?.after ?? 0);
  const now = serverNow();
  return {
    enrollment,
    quest,
    course,
    latest: steps.slice(-LATEST_STEPS),
    reaching: [
      ...new Set(
        marks.flatMap(
          mark =>
            steps.find(({ before, after }) => before < mark && mark <= after) ??
            [],
        ),
      ),
    ],
    curve: curveOf(enrollment, steps),
    climbM:
      finish?.elevGainM ??
      ownClimbM(steps, progress) +
        (await climbBetween(sql, accountId, enrollment, reading)),
    untraced: tidyTotal(Math.max(0, progress - traced)),
    ratePerDay:
      state === 'active'
        ? dailyRate(
            enrollment,
            await rateHistory(sql, accountId, sport, now),
            now,
          )
        : 0,
  };
}

export const useQuestOverview = localQuery(
  ['activity', 'enrollment', 'quest'],
  questOverview,
);
