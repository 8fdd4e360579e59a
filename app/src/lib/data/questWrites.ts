import {
  expeditionInputSchema,
  type ExpeditionInput,
} from '@eqt/core/api/expeditions';
import type { Quest, QuestEdit } from '@eqt/core/api/quests';
import { toInstant } from '@eqt/core/time';
import { deviceNow } from '../clock';
import { perform } from './perform';
import type { Sql } from '../db/database';

/** Stores the quest and its enrolment under one id. */
export async function storeExpedition(
  sql: Sql,
  accountId: string,
  id: string,
  fields: ExpeditionInput,
): Promise<void> {
  const input = expeditionInputSchema.parse({
    ...fields,
    startedAt: toInstant(deviceNow()),
  });
  const change = { type: 'saveExpedition', id, ...input } as const;
  await perform(sql, accountId, change, input.title);
}

export const changeQuest = (
  sql: Sql,
  accountId: string,
  { id, title }: Pick<Quest, 'id' | 'title'>,
  edit: QuestEdit,
): Promise<void> =>
  perform(sql, accountId, { type: 'editQuest', id, ...edit }, title);
