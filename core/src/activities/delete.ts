import type { Activity } from '../api/activities';
import { stampAfter } from '../edits';
import { Refusal } from '../refusal';
import { toInstant } from '../time';
import { newActivity } from './create';

/** An import keeps its route, for Restore. What was made in the app does not. */
export function deleteActivity(activity: Activity, at: string): Activity {
  if (activity.deletedAt || at < (activity.editedAt.restored ?? ''))
    return activity;
  return {
    ...activity,
    ...(activity.origin ? {} : { polyline: null, detail: null }),
    duplicateOf: null,
    twins: null,
    choice: null,
    sameAs: null,
    deletedAt: at,
  };
}

/** Holds nothing but the id: for a deletion that overtook its upload, or a row taken back. */
export function blankTombstone(
  { id, userId }: Pick<Activity, 'id' | 'userId'>,
  deletedAt: string,
): Activity {
  const blank = newActivity({
    id,
    userId,
    input: {
      sport: 'run',
      source: 'manual',
      externalId: null,
      title: 'Deleted activity',
      startedAt: toInstant(0),
      endedAt: toInstant(0),
      movingSec: 0,
      distanceM: 0,
      elevGainM: 0,
      polyline: null,
      detail: null,
      pauses: [],
      sets: [],
    },
  });
  return { ...blank, deletedAt };
}

/** An import that its source withdrew. Nothing of it is kept, so it can be imported again. */
export const withdrawActivity = (activity: Activity, at: string): Activity => ({
  ...blankTombstone(activity, at),
  editedAt: { withdrawn: at },
});

export function restoreActivity(activity: Activity, now: number): Activity {
  const { deletedAt, origin, editedAt } = activity;
  if (!deletedAt) return activity;
  if (!origin) {
    throw new Refusal(
      409,
      'not_restorable',
      'Only an imported activity can be restored.',
    );
  }
  const restored = stampAfter({ deletedAt }, now);
  return { ...activity, deletedAt: null, editedAt: { ...editedAt, restored } };
}
