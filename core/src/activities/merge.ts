import type { Activity } from '../api/activities';
import { deleteActivity } from './delete';
import { withEditsOf } from './edit';

const isLater = (stamp: string, a: Activity, b: Activity): boolean =>
  (a.editedAt[stamp] ?? '') > (b.editedAt[stamp] ?? '');

/** One row from two copies of it that have been apart. Nothing older replaces something newer. */
export function mergeActivity(own: Activity, other: Activity): Activity {
  const { id, duplicateOf, twins } = own;
  if (own.editedAt.withdrawn) return own;
  if (other.editedAt.withdrawn) return { ...other, id };
  if (other.deletedAt) return deleteActivity(own, other.deletedAt);
  const { restored = '' } = other.editedAt;
  if (own.deletedAt && own.deletedAt > restored) return own;

  const [newer, older] = isLater('saved', other, own)
    ? [other, own]
    : [own, other];
  const merged = withEditsOf(newer, older);
  const editedAt = {
    ...merged.editedAt,
    ...(isLater('restored', older, newer) && {
      restored: older.editedAt.restored!,
    }),
  };
  return { ...merged, id, duplicateOf, twins, deletedAt: null, editedAt };
}
