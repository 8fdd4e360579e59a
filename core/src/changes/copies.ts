import { deleteActivity } from '../activities/delete';
import type { Activity } from '../api/activities';
import { bearingOf, SAME_AS_REACH_MS, spanOf } from '../duplicates/copy';
import { isCopyOfDeleted } from '../duplicates/deleted';
import { resettle } from '../duplicates/settle';
import { spansMeet, widen } from '../duplicates/spans';
import { Refusal } from '../refusal';
import { DAY_MS, toInstant } from '../time';
import type { Context } from './context';
import { withPending } from './settle';

/** A deleted tour may have begun this long before the file of one of its days. */
const TOUR_MS = 30 * DAY_MS;

/** A new file that would bring back a deleted import comes in deleted, so that it can be restored. */
export async function withDeletedCopies(
  { store, now }: Context,
  arriving: Activity[],
  isNew: (row: Activity) => boolean,
): Promise<Activity[]> {
  const files = arriving.filter(row => row.source === 'file' && isNew(row));
  if (files.length === 0) return arriving;
  const spans = files.map(spanOf);
  const deleted = await store.deletedImports({
    from: Math.max(0, Math.min(...spans.map(span => span.from)) - TOUR_MS),
    to: Math.max(...spans.map(span => span.to)),
  });
  const gone = new Set<Activity>();
  for (const file of deleted.length ? files : []) {
    if (!isCopyOfDeleted(file, deleted)) continue;
    const history = withPending(store, new Map([[file.id, file]]));
    const verdicts = await resettle(bearingOf(file), history);
    if (!verdicts.some(row => row.id === file.id && row.duplicateOf))
      gone.add(file);
  }
  return arriving.map(row =>
    gone.has(row) ? deleteActivity(row, toInstant(now)) : row,
  );
}

/** An id that is not known yet passes, since its upload may be on the way. */
export async function checkSameAs(
  { store }: Context,
  own: Activity,
  id: string,
): Promise<void> {
  const [other] = await store.activities([id]);
  if (!other || other.deletedAt || own.deletedAt) return;
  const isNear = spansMeet(widen(spanOf(own), SAME_AS_REACH_MS), spanOf(other));
  if (other.id === own.id || other.sport === 'strength' || !isNear) {
    throw new Refusal(
      400,
      'not_one_outing',
      'Only another run or ride within two days can be the same outing.',
    );
  }
}
