import {
  expeditionInputSchema,
  type ExpeditionInput,
} from '@eqt/core/api/expeditions';
import { planExpedition } from '@eqt/core/expeditions/plan';
import { toInstant } from '@eqt/core/time';
import { deviceNow } from '../clock';
import { applyWrite } from '../data/writes';
import type { Sql } from '../db/database';

/** Stores the quest and its enrolment under one id. */
export async function storeExpedition(
  sql: Sql,
  accountId: string,
  id: string,
  fields: ExpeditionInput,
): Promise<void> {
  const now = deviceNow();
  const body = expeditionInputSchema.parse({
    ...fields,
    startedAt: toInstant(now),
  });
  const { quest, enrollment } = planExpedition(id, accountId, body, now);
  await applyWrite(
    sql,
    accountId,
    {
      subject: id,
      label: quest.title,
      method: 'PUT',
      path: `/expeditions/${id}`,
      body,
    },
    async editor => {
      await editor.put('quest', quest);
      await editor.put('enrollment', enrollment);
    },
  );
}
