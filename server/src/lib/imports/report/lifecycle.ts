import type { Import } from '@eqt/core/api/imports';
import { Refusal } from '@eqt/core/refusal';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { imports } from '../../db/schema/imports';
import { stravaTasks } from '../../db/schema/strava';
import type { Db } from '../../db/types';
import { takeTurn, type Turn } from '../../db/withAthlete';
import { notifyImportFinished } from '../../notifications/notify';
import type { Services } from '../../services';

const MAX_UNFINISHED = 20;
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
  kind: Import['kind'],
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
    );
  }
  const [row] = await tx
    .insert(imports)
    .values({ userId, kind, createdAt: toInstant(now) })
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
    .returning({ imported: imports.imported });
  if (!ended) return;
  await tx.delete(stravaTasks).where(eq(stravaTasks.importId, id));
  await notifyImportFinished(tx, {
    athleteId: userId,
    importId: id,
    now,
    ...ended,
  });
}

/** Runs `work` in the athlete's turn, unless the import has ended. Says whether it ran. */
export async function whileUnfinished(
  services: Services,
  id: string,
  work: (tx: Db, turn: Turn, report: StoredImport) => Promise<void>,
): Promise<boolean> {
  const found = await findUnfinished(services.db, id);
  if (!found) return false;
  return takeTurn(services, found.userId, async (tx, turn) => {
    const report = await findUnfinished(tx, id);
    if (report) await work(tx, turn, report);
    return report !== undefined;
  });
}

export const createImport = (
  services: Services,
  { athleteId, kind }: { athleteId: string; kind: Import['kind'] },
  alongside: (tx: Db, importId: string) => Promise<unknown>,
): Promise<string> =>
  takeTurn(services, athleteId, async (tx, turn) => {
    const id = await beginImport(tx, turn, kind);
    await alongside(tx, id);
    return id;
  });

export const isUnfinished = async (
  { db }: Services,
  id: string,
): Promise<boolean> => (await findUnfinished(db, id)) !== undefined;

export async function finishImport(
  services: Services,
  id: string,
  error?: Import['error'],
): Promise<void> {
  await whileUnfinished(services, id, (tx, turn) =>
    endImport(tx, turn, id, { error }),
  );
}

export async function forgetOldReports({ db, clock }: Services): Promise<void> {
  await db
    .delete(imports)
    .where(lt(imports.finishedAt, toInstant(clock.now() - REPORTS_KEPT_MS)));
}
