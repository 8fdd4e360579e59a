import type { Enrollment, Quest } from '@eqt/core/api/quests';
import type { Effort } from '@eqt/core/quests/contribution';
import { relevantSpan } from '@eqt/core/quests/progress';
import { toInstant } from '@eqt/core/time';
import { deviceNow } from '../clock';
import { getEnrollment, getQuest, listEnrollments } from '../data/enrollments';
import { storeEnrollment } from '../data/enrollmentWrites';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { awaitBadges } from './celebrations';
import { changePlan } from './goals';
import { rateHistory } from './queries';

export interface Offer {
  quest: Quest;
  /** The athlete's tries at this quest. */
  existing: Enrollment[];
}

async function questOffer(
  sql: Sql,
  accountId: string,
  questId: string,
): Promise<Offer | null> {
  const quest = await getQuest(sql, accountId, questId);
  const enrollments = await listEnrollments(sql, accountId);
  return (
    quest && {
      quest,
      existing: enrollments.filter(other => other.questId === questId),
    }
  );
}

/** A try, and its quest as if it were on offer again on the same terms. */
async function ownOffer(
  sql: Sql,
  accountId: string,
  enrollmentId: string,
): Promise<(Offer & { enrollment: Enrollment }) | null> {
  const enrollment = await getEnrollment(sql, accountId, enrollmentId);
  const offer =
    enrollment && (await questOffer(sql, accountId, enrollment.questId));
  return (
    offer && {
      enrollment,
      quest: { ...offer.quest, target: enrollment.target },
      existing: offer.existing.filter(other => other.id !== enrollment.id),
    }
  );
}

/** The activities that a preview needs. A null start is now. */
function previewHistory(
  sql: Sql,
  accountId: string,
  sport: Quest['sport'],
  start: number | null,
): Promise<Effort[]> {
  const now = deviceNow();
  return rateHistory(
    sql,
    accountId,
    sport,
    now,
    relevantSpan({
      startedAt: toInstant(start ?? now),
      deadline: null,
      abandonedAt: null,
    }).from,
  );
}

/** An earlier start can complete the quest at once, so its badge is awaited from here. */
export async function acceptOffer(
  sql: Sql,
  accountId: string,
  request: Parameters<typeof storeEnrollment>[2],
  finishBy: string | null = null,
): Promise<void> {
  await awaitBadges(sql, accountId, [request.id]);
  await storeEnrollment(sql, accountId, request);
  const { id, quest } = request;
  if (finishBy)
    await changePlan(sql, accountId, { id, title: quest.title }, { finishBy });
}

export const useOffer = localQuery(['quest', 'enrollment'], questOffer);

export const useOwnOffer = localQuery(['quest', 'enrollment'], ownOffer);

export const usePreviewHistory = localQuery(['activity'], previewHistory);
