import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { checkStart, findTry } from '@eqt/core/quests/join';
import { toInstant } from '@eqt/core/time';
import { deviceNow } from '../clock';
import type { Sql } from '../db/database';
import { perform } from './perform';
import { listRecords } from './records';

/** For "now", take `startedAt` from `deviceNow`, the clock that a recording starts by. */
export async function storeEnrollment(
  sql: Sql,
  accountId: string,
  request: { id: string; quest: Quest; startedAt: string },
): Promise<void> {
  const { id, quest, startedAt } = request;
  const existing = await listRecords(sql, accountId, 'enrollment');
  if (findTry(existing, id)) return;
  checkStart({ ...request, existing, now: deviceNow() });
  await perform(
    sql,
    accountId,
    { type: 'joinQuest', id, questId: quest.id, startedAt },
    quest.title,
  );
}

export const abandonEnrollment = (
  sql: Sql,
  accountId: string,
  { id, title }: Enrollment,
): Promise<void> =>
  perform(
    sql,
    accountId,
    { type: 'abandonQuest', id, abandonedAt: toInstant(deviceNow()) },
    title,
  );
