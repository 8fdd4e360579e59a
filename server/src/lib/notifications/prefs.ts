import { ALL_OFF, type NotificationPrefs } from '@eqt/core/api/notifications';
import type { Db } from '../db/types';

export const readPrefs = async (
  _db: Db,
  _athleteId: string,
): Promise<NotificationPrefs> => ALL_OFF;
