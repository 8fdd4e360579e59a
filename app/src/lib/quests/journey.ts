import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Enrollment, Quest } from '@eqt/core/api/quests';
import type { Step } from '@eqt/core/quests/steps';
import { stepReaching } from '@eqt/core/quests/stops';
import type { Place } from '@eqt/core/trail/trail';
import { getQuest } from '../data/enrollments';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { questDetail } from './detail';

/** A quest, with the athlete's way along it once they have joined. */
export interface Journey {
  quest: Quest;
  enrollment?: Enrollment;
  steps: Step<ActivitySummary>[];
}

async function journeyOf(
  sql: Sql,
  accountId: string,
  questId: string,
  enrollmentId: string | null,
): Promise<Journey | null> {
  const quest = await getQuest(sql, accountId, questId);
  const detail = enrollmentId
    ? await questDetail(sql, accountId, enrollmentId)
    : null;
  if (!quest) return null;
  return detail?.enrollment.questId === questId
    ? { quest, enrollment: detail.enrollment, steps: detail.ledger.steps }
    : { quest, steps: [] };
}

export const useJourney = localQuery(
  ['activity', 'enrollment', 'quest'],
  journeyOf,
);

export interface Visit {
  /** Unknown where a finished quest's activity has since been deleted. */
  at?: number;
  activity?: ActivitySummary;
}

/** When and how the athlete reached a place, or null while it lies ahead. */
export function visitTo(
  { amount }: Pick<Place, 'amount'>,
  { enrollment, steps }: Omit<Journey, 'quest'>,
): Visit | null {
  if (!enrollment || enrollment.progress < amount) return null;
  if (amount === 0) return { at: Date.parse(enrollment.startedAt) };
  const step = stepReaching(steps, amount);
  return { at: step?.at, activity: step?.activity };
}
