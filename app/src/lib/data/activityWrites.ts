import {
  activityEditSchema,
  activityInputSchema,
  type Activity,
} from '@eqt/core/api/activities';
import { Refusal } from '@eqt/core/refusal';
import { MINUTE_MS } from '@eqt/core/time';
import { t } from 'i18next';
import type { z } from 'zod';
import { deviceNow, serverNow } from '../clock';
import type { Sql } from '../db/database';
import { duplicatesOf, getActivity } from './activities';
import { setNote } from './notes';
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

export const LAST_CORRECTION = 'lastCorrection';

/** Kept until the athlete has heard what it did to finished quests. */
export interface Correction {
  activityIds: string[];
  isDeletion: boolean;
}

async function noteCorrection(
  sql: Sql,
  accountId: string,
  id: string,
  isDeletion: boolean,
): Promise<void> {
  const setAside = await duplicatesOf(sql, accountId, id);
  const activityIds = [id, ...setAside.map(row => row.id)];
  const correction: Correction = { activityIds, isDeletion };
  await setNote(sql, accountId, LAST_CORRECTION, correction);
}

/** Says how far the phone's clock is off, where that could put a recording in the wrong challenge window. */
function withClock(detail: Activity['detail']): Activity['detail'] {
  const clockOffsetMs = Math.round(serverNow() - deviceNow());
  return detail && Math.abs(clockOffsetMs) > MINUTE_MS
    ? { ...detail, clockOffsetMs }
    : detail;
}

/** Saves a new activity. */
export async function storeActivity(
  sql: Sql,
  accountId: string,
  id: string,
  fields: z.input<typeof activityInputSchema>,
): Promise<void> {
  const input = activityInputSchema.parse(fields);
  const detail = withClock(input.detail);
  const change = { type: 'saveActivity', id, ...input, detail } as const;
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
  const { title, detail } = await requireActivity(sql, accountId, id);
  if (edit.track?.detail && detail?.clockOffsetMs)
    edit.track.detail.clockOffsetMs = detail.clockOffsetMs;
  const change = { type: 'editActivity', id, ...edit } as const;
  await perform(sql, accountId, change, edit.title ?? title);
  if (Object.keys(edit).some(field => field !== 'title'))
    await noteCorrection(sql, accountId, id, false);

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
  await noteCorrection(sql, accountId, id, true);
}
