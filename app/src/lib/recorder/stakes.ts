import { contribution } from '@eqt/core/quests/contribution';
import { toInstant } from '@eqt/core/time';
import { listEnrollments } from '../data/enrollments';
import type { Sql } from '../db/database';
import type { LiveRecording } from './live';

/** The title of a quest that the recording would finish if it were saved now. */
export async function questAtStake(
  sql: Sql,
  accountId: string,
  { id, sport, startedAt, figures }: LiveRecording,
): Promise<string | null> {
  const effort = {
    ...figures,
    id,
    sport,
    startedAt: toInstant(startedAt),
    endedAt: toInstant(figures.lastFixAt ?? startedAt),
    sets: [],
    hiddenStart: false,
    duplicateOf: null,
    deletedAt: null,
  };
  const quest = (await listEnrollments(sql, accountId)).find(
    one =>
      !one.completedAt &&
      one.progress + contribution(one, effort) >= one.target,
  );
  return quest?.title ?? null;
}
