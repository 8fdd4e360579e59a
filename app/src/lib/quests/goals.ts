import { goalInputSchema, type GoalInput } from '@eqt/core/api/goals';
import type { Enrollment } from '@eqt/core/api/quests';
import type { Plan } from '@eqt/core/quests/plan';
import { perform } from '../data/perform';
import { selectRecords } from '../data/records';
import type { Sql } from '../db/database';
import { localQuery } from '../query';
import { awaitBadges } from './celebrations';

/** Stores the quest and its enrolment under one id. An earlier start can finish it at once, so its badge is awaited. */
export async function storeGoal(
  sql: Sql,
  accountId: string,
  id: string,
  fields: GoalInput,
): Promise<void> {
  const input = goalInputSchema.parse(fields);
  await awaitBadges(sql, accountId, [id]);
  await perform(
    sql,
    accountId,
    { type: 'saveGoal', id, ...input },
    input.title,
  );
}

/** Give only the dates that changed, so that another phone's edit of the other one stands. */
export const changePlan = (
  sql: Sql,
  accountId: string,
  { id, title }: Pick<Enrollment, 'id' | 'title'>,
  dates: Partial<Plan>,
): Promise<void> =>
  perform(sql, accountId, { type: 'editEnrollment', id, ...dates }, title);

/** Of the athlete's own quests, those that were drawn on the map. */
export const useExpeditionIds = localQuery(['quest'], async (sql, accountId) =>
  (
    await selectRecords(
      sql,
      accountId,
      'quest',
      `AND json ->> 'routeGeoJson' IS NOT NULL AND json ->> 'routeProfile' IS NULL`,
    )
  ).map(({ id }) => id),
);
