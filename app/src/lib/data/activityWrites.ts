import {
  activityEditSchema,
  activityInputSchema,
  type Activity,
} from '@eqt/core/api/activities';
import { Refusal } from '@eqt/core/refusal';
import { t } from 'i18next';
import type { z } from 'zod';
import type { Sql } from '../db/database';
import { getActivity } from './activities';
import { discardParked, perform } from './perform';
import { dropWritesAbout, listParked } from './writes';

async function requireActivity(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Activity> {
  const activity = await getActivity(sql, accountId, id);
  if (!activity)
    throw new Refusal(404, 'not_found', t('This activity has been deleted.'));
  return activity;
}

/** Saves a new activity. */
export async function storeActivity(
  sql: Sql,
  accountId: string,
  id: string,
  fields: z.input<typeof activityInputSchema>,
): Promise<void> {
  const input = activityInputSchema.parse(fields);
  const change = { type: 'saveActivity', id, ...input } as const;
  await perform(sql, accountId, change, input.title);
}

/** Give only the fields that the athlete changed, so that another phone's edits of the others stand. */
export async function changeActivity(
  sql: Sql,
  accountId: string,
  id: string,
  fields: z.input<typeof activityEditSchema>,
): Promise<void> {
  const edit = activityEditSchema.parse(fields);
  const { title } = await requireActivity(sql, accountId, id);
  const change = { type: 'editActivity', id, ...edit } as const;
  await perform(sql, accountId, change, edit.title ?? title);

  // The server has no such activity if it refused the first save, so it gets the corrected one whole.
  const refused = (await listParked(sql, accountId)).some(
    ({ type, subject }) => subject === id && type === 'saveActivity',
  );
  if (!refused) return;
  await dropWritesAbout(sql, accountId, id);
  await storeActivity(
    sql,
    accountId,
    id,
    await requireActivity(sql, accountId, id),
  );
}

/** Its duplicates go too, but for the one to `keep`. */
export async function deleteActivity(
  sql: Sql,
  accountId: string,
  id: string,
  keep?: string,
): Promise<void> {
  const { title } = await requireActivity(sql, accountId, id);
  await discardParked(sql, accountId, id);
  await perform(sql, accountId, { type: 'deleteActivity', id, keep }, title);
}
