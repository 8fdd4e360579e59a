import { ALL_OFF, type NotificationPrefs } from '@eqt/core/api/notifications';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { notificationPrefs } from '../db/schema/notificationPrefs';
import type { Db } from '../db/types';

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
  athleteId: string,
  change: Partial<NotificationPrefs>,
): Promise<NotificationPrefs> {
  const prefs = { ...(await readPrefs(tx, athleteId)), ...change };
  await tx
    .insert(notificationPrefs)
    .values({ userId: athleteId, ...prefs })
    .onConflictDoUpdate({ target: userId, set: prefs });
  return prefs;
}
