import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Enrollment, Finish, Quest } from '@eqt/core/api/quests';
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
import { stepReaching, stopsOf } from '@eqt/core/quests/stops';
import { toInstant } from '@eqt/core/time';
import { ownClimbM } from '@eqt/core/trail/ownClimb';
import { serverNow } from '../clock';
import { selectActivities } from '../data/activities';
import { getEnrollment, getQuest } from '../data/enrollments';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { rateHistory, totalOfSport } from './queries';

/** What a quest's page opens with. It costs about the same however many activities the quest holds. */
export interface QuestOverview {
  enrollment: Enrollment;
  quest: Quest | null;
  course: Course;
  /** The last few steps, in order. */
  latest: Step<ActivitySummary>[];
  /** Whether any step comes before those. */
  hasEarlier: boolean;
  /** Each step that reached a checkpoint or milestone, in order. */
  reaching: Step<ActivitySummary>[];
  curve: Level[];
  climbM: number;
  /** Progress that a closed quest keeps although its activities have since been deleted. */
  untraced: number;
  ratePerDay: number;
}

/** In one statement, since each costs a crossing to SQLite. */
const read = (
  sql: Sql,
  accountId: string,
  { sport }: Enrollment,
  { spans, ids }: Reading,
): Promise<ActivitySummary[]> =>
  selectActivities(
    sql,
    accountId,
    `AND id IN (SELECT value FROM json_each(?))
     UNION ALL SELECT summary FROM json_each(?) CROSS JOIN activities INDEXED BY activities_counting
     WHERE account_id = ? AND sport = ? AND duplicate_of IS NULL AND started_at BETWEEN value ->> 0 AND value ->> 1`,
    JSON.stringify(ids),
    JSON.stringify(spans.map(({ from, to }) => [from, to].map(toInstant))),
    accountId,
    sport,
  );

/** The climb of the activities that start between the spans. */
const climbBetween = (
  sql: Sql,
  accountId: string,
  { sport }: Enrollment,
  { spans }: Reading,
): Promise<number> =>
  totalOfSport(
    sql,
    accountId,
    sport,
    'elev_gain_m',
    spans.slice(1).map((next, index) => ({
      from: spans[index]!.to + 1,
      to: next.from - 1,
    })),
  );

/** What a finish owes to the activities that have not been deleted. */
async function tracedOf(
  sql: Sql,
  accountId: string,
  { steps }: Finish,
): Promise<number> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM records WHERE account_id = ? AND kind = 'deletion'`,
    accountId,
  );
  const deleted = new Set(rows.map(({ id }) => id));
  return steps.reduce(
    (sum, { activityId, amount }) =>
      deleted.has(activityId) ? sum : sum + amount,
    0,
  );
}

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
    ? enrollment.progress
    : finish
      ? await tracedOf(sql, accountId, finish)
      : (steps.at(-1)?.after ?? 0);
  const latest = steps.slice(-LATEST_STEPS);
  const inLatest = latest.reduce((sum, { amount }) => sum + amount, 0);
  const now = serverNow();
  return {
    enrollment,
    quest,
    course,
    latest,
    hasEarlier: tidyTotal(traced - inLatest) > 0,
    reaching: [
      ...new Set(marks.flatMap(mark => stepReaching(steps, mark) ?? [])),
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
