import type { Activity } from '@eqt/core/api/activities';

/** The form that corrects an activity: the same one that makes its kind. */
export const editRouteOf = ({
  id,
  sport,
}: Pick<Activity, 'id' | 'sport'>):
  ['LogStrength', { id: string }] | ['ManualActivity', { id: string }] =>
  sport === 'strength' ? ['LogStrength', { id }] : ['ManualActivity', { id }];
