import type { ImportRequest } from '@eqt/core/api/imports';
import type { Span } from '@eqt/core/duplicates/spans';
import { DAY_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { eq, sql } from 'drizzle-orm';
import { stravaLinks, stravaTasks } from '../../db/schema/strava';
import type { Db } from '../../db/types';
import { takeTurn, type Turn } from '../../db/withAthlete';
import { beginImport, endImport } from '../report/lifecycle';
import type { Services } from '../../services';
import { requireStravaKeys } from './client';
import { findLink, workingLink } from './link';

export const TASK_QUEUE = 'strava-task';

const LOOK_BACK_MS = 14 * DAY_MS;
const BETWEEN_LOOKS_MS = MINUTE_MS;

/** The starts that a task lists, and how far it has got through them. */
export interface Listing extends Span {
  /** Whatever started at this time or later has been read. */
  before?: number;
  /** The replies are not newest first, or ignore `before`, so only page numbers are left. */
  byNumber?: boolean;
}

export type Task = typeof stravaTasks.$inferSelect & { range: Listing | null };

type NewTask = Pick<Task, 'kind' | 'includeWalks'> &
  Partial<Pick<Task, 'subject' | 'importId' | 'range' | 'page'>>;

/** A sweep finds the task anyway, so a job that is lost costs only a moment. */
export const wakeTask = ({ jobs }: Services, id: number): Promise<void> =>
  jobs.send(TASK_QUEUE, { id }, { singletonKey: String(id) });

export async function addTask(
  db: Db,
  { userId, now }: Turn,
  task: NewTask,
): Promise<number> {
  const [added] = await db
    .insert(stravaTasks)
    .values({
      ...task,
      userId,
      createdAt: toInstant(now),
      dueAt: toInstant(now),
    })
    .onConflictDoUpdate({
      target: [stravaTasks.userId, stravaTasks.kind, stravaTasks.subject],
      set: { repeats: sql`${stravaTasks.repeats} + 1` },
    })
    .returning({ id: stravaTasks.id });
  return added!.id;
}

export async function startImport(
  services: Services,
  userId: string,
  { from, to, includeWalks }: ImportRequest,
): Promise<string> {
  requireStravaKeys(services.settings);
  const [importId, taskId] = await takeTurn(
    services,
    userId,
    async (tx, turn) => {
      await workingLink(tx, userId);
      await tx
        .update(stravaLinks)
        .set({ includeWalks })
        .where(eq(stravaLinks.userId, userId));
      const id = await beginImport(tx, turn, 'strava');
      const range = {
        from: Date.parse(from),
        to: Math.min(Date.parse(to), turn.now + 2 * DAY_MS),
      };
      const task = { subject: id, importId: id, range, page: 1, includeWalks };
      return [
        id,
        await addTask(tx, turn, { kind: 'import', ...task }),
      ] as const;
    },
  );
  await wakeTask(services, taskId);
  return importId;
}

/** Looks for late uploads: from 14 days before the last look, so that a long absence loses nothing. */
export async function startLookBack(
  services: Services,
  userId: string,
): Promise<void> {
  const link = await findLink(services.db, userId);
  if (!link?.lastImportAt || link.reconnect) return;
  const now = services.clock.now();
  if (link.lookedAt && now - Date.parse(link.lookedAt) < BETWEEN_LOOKS_MS)
    return;
  const since = Math.min(now, Date.parse(link.lookedAt ?? link.lastImportAt));
  const id = await addTask(
    services.db,
    { userId, now },
    {
      kind: 'lookBack',
      range: { from: since - LOOK_BACK_MS, to: now + DAY_MS },
      page: 1,
      includeWalks: link.includeWalks,
    },
  );
  await wakeTask(services, id);
}

/** For when the link that they began under is gone. What they fetched stays. */
export async function dropTasks(tx: Db, turn: Turn): Promise<void> {
  const dropped = await tx
    .delete(stravaTasks)
    .where(eq(stravaTasks.userId, turn.userId))
    .returning({ importId: stravaTasks.importId });
  for (const { importId } of dropped) {
    if (importId) await endImport(tx, turn, importId, { cancelled: true });
  }
}
