import { randomUUID } from 'node:crypto';
import { checkDates } from '@eqt/core/activities/create';
import type { Activity } from '@eqt/core/api/activities';
import { Refusal } from '@eqt/core/refusal';
import { findActivities, findImported } from '../../changes/activityRows';
import type { Db } from '../../db/types';
import type { Turn } from '../../turns';
import { admit, type Admitted, tidy } from './admit';
import type { CopyEntry, UploadEntry } from './entry';

/** A copy of a row that is here already, and stays as it is. */
export type Known = Omit<CopyEntry, 'copy'> & { known: Activity };

/** The places of a UUID's dashes, version and variant. */
const FIXED = new Set([8, 13, 14, 18, 19, 23]);

/**
 * A row's id in another account. It is the same each time and, since XOR undoes itself, a row that
 * passes through several accounts has one id in each. So nothing comes in twice.
 */
function idIn(userId: string, id: string, ownerId: string): string {
  const digits = (text: string, at: number): number => parseInt(text[at]!, 16);
  return id.replace(/./g, (kept, at: number) =>
    FIXED.has(at)
      ? kept
      : (digits(id, at) ^ digits(ownerId, at) ^ digits(userId, at)).toString(
          16,
        ),
  );
}

const ownedBy = (userId: string, copy: Activity): Activity => ({
  ...copy,
  id: idIn(userId, copy.id, copy.userId),
  sameAs: copy.sameAs && idIn(userId, copy.sameAs, copy.userId),
  userId,
  // What the athlete's own file holds is theirs, whatever becomes of the link to Strava.
  origin: copy.origin === 'api' ? 'archive' : copy.origin,
  deviceName: tidy(copy.deviceName ?? '') || null,
  deletedAt: null,
});

function admitNew(
  source: Omit<CopyEntry, 'copy'>,
  activity: Activity,
  { now }: Turn,
): Admitted {
  try {
    checkDates(activity, now);
    return { ...source, activity };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { title } = activity;
    return { ...source, outcome: 'unreadable', title, reason: error.message };
  }
}

/** As `admit`, where some entries may be rows of the app's own export. */
export async function admitAll(
  tx: Db,
  turn: Turn,
  entries: UploadEntry[],
): Promise<(Admitted | Known)[]> {
  const { userId } = turn;
  const copies = entries.flatMap(entry =>
    'copy' in entry ? ownedBy(userId, entry.copy) : [],
  );
  const [sameId, sameSource] = copies.length
    ? [
        await findActivities(
          tx,
          copies.map(({ id }) => id),
        ),
        await findImported(
          tx,
          userId,
          copies.flatMap(({ externalId }) => externalId ?? []),
        ),
      ]
    : [];
  const byId = new Map(sameId?.map(row => [row.id, row]));
  const bySource = new Map(sameSource?.map(row => [row.externalId, row]));

  return entries.map(entry => {
    if (!('copy' in entry)) return admit(entry, turn);
    const { copy, ...source } = entry;
    const activity = ownedBy(userId, copy);
    const row = bySource.get(activity.externalId) ?? byId.get(activity.id);
    if (row?.userId === userId && !row.editedAt.withdrawn)
      return { ...source, known: row };
    const id = row ? randomUUID() : activity.id;
    return admitNew(source, { ...activity, id }, turn);
  });
}
