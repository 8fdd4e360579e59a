import {
  ALL_OFF,
  type NotificationKind,
  type NotificationPrefs,
} from '@eqt/core/api/notifications';
import { t } from 'i18next';
import { perform } from '../data/perform';
import { getSingle } from '../data/records';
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
  await perform(
    sql,
    accountId,
    { type: 'editNotificationPrefs', [kind]: on },
    t('Notification settings'),
  );
}

export const usePrefs = localQuery(['notificationPrefs'], getPrefs);
