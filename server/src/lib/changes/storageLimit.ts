import type { Activity } from '@eqt/core/api/activities';
import type { Store } from '@eqt/core/changes/store';
import { Refusal } from '@eqt/core/refusal';
import { eq, sql, sum } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { activities } from '../db/schema/activities';
import { athletes } from '../db/schema/athletes';
import type { Db } from '../db/types';
import type { Turn } from '../turns';

const addWritten = prepared(db =>
  db
    .update(athletes)
    .set({
      writtenBytes: sql`${athletes.writtenBytes} + ${sql.placeholder('bytes')}`,
    })
    .where(eq(athletes.id, sql.placeholder('userId')))
    .returning({ bytes: athletes.writtenBytes })
    .prepare('add_written_bytes'),
);

const sizeOf = ({ polyline, detail, pauses, sets }: Activity): number =>
  700 + (polyline?.length ?? 0) + JSON.stringify([detail, pauses, sets]).length;

async function storedBytes(tx: Db, userId: string): Promise<number> {
  const [row] = await tx
    .select({ bytes: sum(activities.bytes).mapWith(Number) })
    .from(activities)
    .where(eq(activities.userId, userId));
  return row?.bytes ?? 0;
}

/** A store that refuses to grow past the athlete's limit. Whatever takes no more room is still allowed. */
export const withinLimit = (
  store: Store,
  tx: Db,
  { userId, storageMb }: Turn,
): Store => ({
  ...store,
  async putActivities(rows) {
    if (!rows.length) return;
    const limit = storageMb * 1e6;
    const bytes = rows.reduce((total, row) => total + sizeOf(row), 0);
    const [written] = await addWritten(tx).execute({ userId, bytes });
    if (written!.bytes <= limit) return store.putActivities(rows);

    const before = await storedBytes(tx, userId);
    await store.putActivities(rows);
    const after = await storedBytes(tx, userId);
    if (after > limit && after > before) {
      throw new Refusal(
        413,
        'storage_full',
        `This account has reached its ${storageMb} MB of activities. Delete some, or ask whoever runs the server for more.`,
      );
    }
    await tx
      .update(athletes)
      .set({ writtenBytes: after })
      .where(eq(athletes.id, userId));
  },
});
