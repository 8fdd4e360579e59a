import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { importSettings } from '../../db/schema/imports';
import type { Db } from '../../db/types';

export type StoredSettings = Omit<typeof importSettings.$inferSelect, 'userId'>;

const DEFAULTS = { includeWalks: false, lastImportAt: null, lookedAt: null };

const ofAthlete = prepared(db =>
  db
    .select()
    .from(importSettings)
    .where(eq(importSettings.userId, sql.placeholder('userId')))
    .prepare('import_settings'),
);

export const readImportSettings = async (
  db: Db,
  userId: string,
): Promise<StoredSettings> =>
  (await ofAthlete(db).execute({ userId }))[0] ?? DEFAULTS;

export async function saveImportSettings(
  tx: Db,
  userId: string,
  set: Partial<StoredSettings>,
): Promise<void> {
  await tx
    .insert(importSettings)
    .values({ userId, ...set })
    .onConflictDoUpdate({ target: importSettings.userId, set });
}
