import { Refusal } from '@eqt/core/refusal';
import { eq, sql } from 'drizzle-orm';
import type { Services } from './services';
import { prepared } from './db/prepared';
import { athletes } from './db/schema/athletes';
import type { Db } from './db/types';

export const ATHLETE_GONE = 'athlete_not_found';

// An UPDATE leaves the row's key unlocked, so that friends' rows can still refer to it.
const lockAthlete = prepared(db =>
  db
    .update(athletes)
    .set({ changes: sql`${athletes.changes} + 1` })
    .where(eq(athletes.id, sql.placeholder('id')))
    .returning({ id: athletes.id })
    .prepare('lock_athlete'),
);

const gone = (): Refusal =>
  new Refusal(404, ATHLETE_GONE, 'There is no such athlete.');

async function lock(tx: Db, id: string): Promise<void> {
  const [locked] = await lockAthlete(tx).execute({ id });
  if (!locked) throw gone();
}

/** Within a turn, that turn is counted too. */
export async function turnsTaken(db: Db, id: string): Promise<number> {
  const [row] = await db
    .select({ changes: athletes.changes })
    .from(athletes)
    .where(eq(athletes.id, id));
  if (!row) throw gone();
  return row.changes;
}

/**
 * One athlete's writes take turns. Revisions are drawn only under this lock, so they commit
 * in order for that athlete, and a cursor can't pass over a change that is still under way.
 */
export async function withAthlete<T>(
  { transaction, live }: Pick<Services, 'transaction' | 'live'>,
  athleteIds: string | string[],
  work: (tx: Db) => Promise<T>,
): Promise<T> {
  const ids = [athleteIds].flat().sort();
  const result = await transaction(async tx => {
    for (const id of ids) await lock(tx, id);
    return work(tx);
  });
  live.wake(ids);
  return result;
}

/** Whose data a write changes, and when. A `bulk` write is part of an import, which sends one summary. */
export type Turn = {
  userId: string;
  now: number;
  storageMb: number;
  bulk?: boolean;
};

export const takeTurn = <T>(
  services: Services,
  userId: string,
  work: (tx: Db, turn: Turn) => Promise<T>,
): Promise<T> =>
  withAthlete(services, userId, tx =>
    work(tx, {
      userId,
      now: services.clock.now(),
      storageMb: services.settings.STORAGE_LIMIT_MB,
    }),
  );
