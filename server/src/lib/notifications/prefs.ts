import { ALL_OFF, type NotificationPrefs } from '@eqt/core/api/notifications';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { withLaterSettings } from '../laterSettings';
import { prepared } from '../db/prepared';
import { notificationPrefs } from '../db/schema/notificationPrefs';
import type { Db } from '../db/types';
import type { Turn } from '../turns';

const { userId, ...toggles } = getTableColumns(notificationPrefs);

const selectPrefs = prepared(db =>
  db
    .select(toggles)
    .from(notificationPrefs)
    .where(eq(userId, sql.placeholder('athleteId')))
    .prepare('read_prefs'),
);

export async function readPrefs(
  db: Db,
  athleteId: string,
): Promise<NotificationPrefs> {
  const [prefs] = await selectPrefs(db).execute({ athleteId });
  return prefs ?? ALL_OFF;
}

export async function changePrefs(
  tx: Db,
  turn: Turn,
  edit: Partial<NotificationPrefs> & { at?: string },
): Promise<NotificationPrefs> {
  const current = await readPrefs(tx, turn.userId);
  const prefs = await withLaterSettings(tx, turn, current, edit);
  await tx
    .insert(notificationPrefs)
    .values({ userId: turn.userId, ...prefs })
    .onConflictDoUpdate({ target: userId, set: prefs });
  return prefs;
}
