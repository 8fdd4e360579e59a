import type { Activity, ActivityEdit } from '../api/activities';
import { Refusal } from '../refusal';

type Editable = Pick<Activity, 'title' | 'sport' | 'choice' | 'deletedAt'>;

/** A delete beats an edit: a deleted activity comes back as it was. */
export function editActivity<T extends Editable>(
  activity: T,
  edit: ActivityEdit,
): T {
  if (activity.deletedAt) return activity;
  if (activity.sport === 'strength' && (edit.sport || edit.choice)) {
    throw new Refusal(
      400,
      'not_a_run_or_ride',
      'Only the title of a strength session can be changed.',
    );
  }
  return {
    ...activity,
    title: edit.title ?? activity.title,
    sport: edit.sport ?? activity.sport,
    choice: edit.choice === undefined ? activity.choice : edit.choice,
  };
}
