import { newActivity } from '@eqt/core/activities/create';
import { takenByDeletion } from '@eqt/core/activities/delete';
import { editActivity } from '@eqt/core/activities/edit';
import {
  activityEditSchema,
  activityInputSchema,
  type Activity,
  type ActivityEdit,
  type ActivityInput,
} from '@eqt/core/api/activities';
import { Refusal } from '@eqt/core/refusal';
import { t } from 'i18next';
import type { z } from 'zod';
import { deviceNow } from '../clock';
import type { Sql } from '../db/database';
import { duplicatesOf, getActivity } from './activities';
import { storeRows } from './storage';
import { storeChoice } from './twins';
import { applyWrite, discardParked, type Write } from './writes';

export const uploadOf = (id: string, input: ActivityInput): Write => ({
  subject: id,
  label: input.title,
  method: 'PUT',
  path: `/activities/${id}`,
  body: input,
});

export const deletionOf = (
  { id, keep }: { id: string; keep?: string },
  label: string,
): Write => ({
  subject: id,
  label,
  method: 'DELETE',
  path: `/activities/${id}`,
  query: { keep },
});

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

/** Saves a new activity, or new figures for one that was made in the app. */
export async function storeActivity(
  sql: Sql,
  accountId: string,
  id: string,
  fields: z.input<typeof activityInputSchema>,
): Promise<void> {
  const input = activityInputSchema.parse(fields);
  const known = await getActivity(sql, accountId, id);
  const activity = newActivity({
    id,
    userId: accountId,
    input,
    now: deviceNow(),
  });
  await applyWrite(sql, accountId, uploadOf(id, input), editor =>
    editor.put('activity', { ...activity, choice: known?.choice ?? null }),
  );
}

export async function changeActivity(
  sql: Sql,
  accountId: string,
  id: string,
  fields: ActivityEdit,
): Promise<void> {
  const edit = activityEditSchema.parse(fields);
  const activity = editActivity(
    await requireActivity(sql, accountId, id),
    edit,
  );
  const write: Write = {
    subject: id,
    label: activity.title,
    method: 'PATCH',
    path: `/activities/${id}`,
    body: edit,
  };
  await applyWrite(sql, accountId, write, async editor => {
    await editor.put('activity', activity);
    if (edit.choice) await storeChoice(editor, activity);
  });
}

/** Its duplicates go too, but for the one to `keep`. */
export async function deleteActivity(
  sql: Sql,
  accountId: string,
  id: string,
  keep?: string,
): Promise<void> {
  const activity = await requireActivity(sql, accountId, id);
  const taken = takenByDeletion(
    [activity, ...(await duplicatesOf(sql, accountId, id))],
    { id, keep },
  );
  await discardParked(sql, accountId, id);
  await storeRows(sql, accountId, 'deletion', [{ id, keep }]);
  await applyWrite(
    sql,
    accountId,
    deletionOf({ id, keep }, activity.title),
    async editor => {
      for (const row of taken) await editor.remove('activity', row.id);
    },
  );
}
