import type { Activity } from '../api/activities';
import { Refusal } from '../refusal';
import { toInstant } from '../time';
import { newActivity } from './create';

type Deletable = Pick<Activity, 'id' | 'duplicateOf' | 'deletedAt'>;

/** The rows that deleting `id` takes: itself and its duplicates, but for the one to `keep`. */
export function takenByDeletion<T extends Deletable>(
  activities: T[],
  { id, keep }: { id: string; keep?: string },
): T[] {
  return activities.filter(
    activity =>
      !activity.deletedAt &&
      (activity.id === id ||
        (activity.duplicateOf === id && activity.id !== keep)),
  );
}

/** An import keeps its route, for Restore. What was made in the app does not. */
export function tombstone<T extends Activity>(activity: T, now: number): T {
  return {
    ...activity,
    ...(activity.origin ? {} : { polyline: null, detail: null }),
    duplicateOf: null,
    choice: null,
    deletedAt: toInstant(now),
  };
}

/** Holds nothing but the id: for a deletion that overtook its upload, or a row taken back. */
export function blankTombstone({
  id,
  userId,
  now,
}: {
  id: string;
  userId: string;
  now: number;
}): Activity {
  const input = {
    sport: 'run',
    source: 'manual',
    externalId: null,
    title: 'Deleted activity',
    startedAt: toInstant(now),
    endedAt: toInstant(now),
    movingSec: 0,
    distanceM: 0,
    elevGainM: 0,
    polyline: null,
    detail: null,
  } as const;
  return tombstone(
    newActivity({ id, userId, now, input: { ...input, pauses: [], sets: [] } }),
    now,
  );
}

export function restoreActivity<
  T extends Pick<Activity, 'origin' | 'deletedAt'>,
>(activity: T): T {
  if (activity.deletedAt && !activity.origin) {
    throw new Refusal(
      409,
      'not_restorable',
      'Only an imported activity can be restored.',
    );
  }
  return { ...activity, deletedAt: null };
}
