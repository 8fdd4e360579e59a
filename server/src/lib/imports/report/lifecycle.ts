import { Refusal } from '@eqt/core/refusal';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { and, eq, isNull, lt, notExists, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { imports, importTasks } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import type { Turn } from '../../turns';
import { notifyImportEnded } from '../../notifications/notify';
import type { Services } from '../../services';

const MAX_UNFINISHED = 20;
const RETRY_AFTER_SEC = 5;
const REPORTS_KEPT_MS = 30 * DAY_MS;

export type StoredImport = typeof imports.$inferSelect;

const unfinished = isNull(imports.finishedAt);

const unfinishedById = prepared(db =>
  db
    .select()
    .from(imports)
    .where(and(eq(imports.id, sql.placeholder('id')), unfinished))
    .prepare('unfinished_import'),
);

export const findUnfinished = async (
  db: Db,
  id: string,
): Promise<StoredImport | undefined> =>
  (await unfinishedById(db).execute({ id }))[0];

export async function beginImport(
  tx: Db,
  { userId, now }: Turn,
  about: Pick<typeof imports.$inferInsert, 'kind' | 'name'>,
): Promise<string> {
  const running = await tx.$count(
    imports,
    and(eq(imports.userId, userId), unfinished),
  );
  if (running >= MAX_UNFINISHED) {
    throw new Refusal(
      429,
      'too_many_imports',
      `${MAX_UNFINISHED} imports are under way. Wait for one to finish, or cancel it.`,
      RETRY_AFTER_SEC,
    );
  }
  const [row] = await tx
    .insert(imports)
    .values({ ...about, userId, createdAt: toInstant(now) })
    .returning({ id: imports.id });
  return row!.id;
}

export async function endImport(
  tx: Db,
  { userId, now }: Turn,
  id: string,
  ending: Partial<Pick<StoredImport, 'error' | 'cancelled'>>,
): Promise<void> {
  const [ended] = await tx
    .update(imports)
    .set({ ...ending, waiting: null, finishedAt: toInstant(now) })
    .where(and(eq(imports.id, id), unfinished))
    .returning({ id: imports.id, imported: imports.imported });
  if (!ended || ending.cancelled) return;
  const stopped = Boolean(ending.error);
  await notifyImportEnded(tx, userId, { ...ended, stopped }, now);
}

/** A stopped import that can still carry on keeps its report. */
export async function forgetOldReports({ db, clock }: Services): Promise<void> {
  await db
    .delete(imports)
    .where(
      and(
        lt(imports.finishedAt, toInstant(clock.now() - REPORTS_KEPT_MS)),
        notExists(
          db
            .select()
            .from(importTasks)
            .where(eq(importTasks.importId, imports.id)),
        ),
      ),
    );
}
