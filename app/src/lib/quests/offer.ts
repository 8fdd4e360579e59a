import type { Enrollment, Quest } from '@eqt/core/api/quests';
import type { Effort } from '@eqt/core/quests/contribution';
import { relevantSpan } from '@eqt/core/quests/progress';
import { toInstant } from '@eqt/core/time';
import { deviceNow } from '../clock';
import { getQuest, listEnrollments } from '../data/enrollments';
import { storeEnrollment } from '../data/enrollmentWrites';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { awaitBadges } from './celebrations';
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
): Promise<void> {
  await awaitBadges(sql, accountId, [request.id]);
  await storeEnrollment(sql, accountId, request);
}

export const useOffer = localQuery(['quest', 'enrollment'], questOffer);

export const usePreviewHistory = localQuery(['activity'], previewHistory);
