import { editMade, stampAfter, takeLater } from '@eqt/core/edits';
import { eq } from 'drizzle-orm';
import { athletes } from './db/schema/athletes';
import type { Db } from './db/types';
import type { Turn } from './turns';

/** `current`, with those fields of the edit that nothing later has set. Their times are stored. */
export async function withLaterSettings<Fields extends object>(
  tx: Db,
  { userId, now }: Turn,
  current: Fields,
  { at, ...edit }: Partial<Fields> & { at?: string },
): Promise<Fields> {
  const own = eq(athletes.id, userId);
  const [stored] = await tx
    .select({ editedAt: athletes.editedAt })
    .from(athletes)
    .where(own);
  const { fields, editedAt } = takeLater(
    { fields: current, ...stored! },
    editMade(edit as Partial<Fields>, at ?? stampAfter(stored!.editedAt, now)),
  );
  await tx.update(athletes).set({ editedAt }).where(own);
  return fields;
}
