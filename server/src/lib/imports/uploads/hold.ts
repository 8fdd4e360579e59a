import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import { type UploadRow, uploads } from '../../db/schema/uploads';
import type { Db } from '../../db/types';

// The database's clock is the only one that every process shares.
const fromNow = (seconds: number): SQL =>
  sql`now() + make_interval(secs => ${seconds})`;

export const FRESH_HOLD = fromNow(15);

export async function renewHold(db: Db, id: string): Promise<void> {
  await db
    .update(uploads)
    .set({ heldUntil: FRESH_HOLD })
    .where(eq(uploads.id, id));
}

/** At a clean stop, so that the next start goes on at once and doesn't count a crash. */
export async function releaseHold(db: Db, id: string): Promise<void> {
  await db
    .update(uploads)
    .set({ heldUntil: fromNow(0), attempts: sql`${uploads.attempts} - 1` })
    .where(eq(uploads.id, id));
}

/** Of several processes that share a folder, one gets the row. */
export async function claimIfLapsed(
  db: Db,
  id: string,
): Promise<UploadRow | undefined> {
  const [claimed] = await db
    .update(uploads)
    .set({ heldUntil: FRESH_HOLD, attempts: sql`${uploads.attempts} + 1` })
    .where(and(eq(uploads.id, id), lte(uploads.heldUntil, fromNow(0))))
    .returning();
  return claimed;
}

export const unheldFor = (db: Db, seconds: number): Promise<UploadRow[]> =>
  db
    .select()
    .from(uploads)
    .where(lte(uploads.heldUntil, fromNow(-seconds)));
