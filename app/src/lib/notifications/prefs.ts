import {
  ALL_OFF,
  type NotificationKind,
  type NotificationPrefs,
} from '@eqt/core/api/notifications';
import { t } from 'i18next';
import { getSingle } from '../data/records';
import { applyWrite } from '../data/writes';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

export const getPrefs = async (
  sql: Sql,
  accountId: string,
): Promise<NotificationPrefs> =>
  (await getSingle(sql, accountId, 'notificationPrefs')) ?? ALL_OFF;

/** Sends the one toggle alone, so that it can't undo a change from another phone. */
export async function setPref(
  sql: Sql,
  accountId: string,
  kind: NotificationKind,
  on: boolean,
): Promise<void> {
  const body = { [kind]: on };
  const prefs = { ...(await getPrefs(sql, accountId)), ...body };
  await applyWrite(
    sql,
    accountId,
    {
      subject: 'notificationPrefs',
      label: t('Notification settings'),
      method: 'PATCH',
      path: '/notification-prefs',
      body,
    },
    editor => editor.put('notificationPrefs', prefs),
  );
}

export const usePrefs = localQuery(['notificationPrefs'], getPrefs);
