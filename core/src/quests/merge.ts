import type { Enrollment } from '../api/quests';
import { abandon, replace } from './join';
import { planOf, replanned } from './plan';
import { unfinished } from './reopen';

const reopenedAt = ({ editedAt }: Enrollment): string =>
  editedAt.reopened ?? '';

/**
 * One try from the server's copy, if it has one, and a phone's. A finish from before the restore was the
 * server's own word, so it stands unless the athlete has taken it back. Any other is left to be counted.
 */
function mergeOutcome(
  own: Enrollment | undefined,
  given: Enrollment,
  existing: readonly Enrollment[],
  restoredAt: number,
): Enrollment {
  const believed =
    given.completedAt !== null && Date.parse(given.completedAt) <= restoredAt;
  const other =
    given.completedAt && !believed ? unfinished(given, existing) : given;
  if (!own) return other;

  if (reopenedAt(other) < reopenedAt(own)) return own;
  const takenBack = reopenedAt(other) > reopenedAt(own);
  const finishedFirst =
    other.completedAt &&
    (!own.completedAt || other.completedAt < own.completedAt);
  if (takenBack || finishedFirst)
    return { ...other, id: own.id, aliases: own.aliases };
  if (own.completedAt || other.state !== 'abandoned') return own;
  return other.abandonedAt
    ? abandon(own, other.abandonedAt)
    : replace({ ...own, progress: other.progress });
}

/** How the try ended, and the later of each of its dates. */
export function mergeEnrollment(
  own: Enrollment | undefined,
  given: Enrollment,
  existing: readonly Enrollment[],
  restoredAt: number,
): Enrollment {
  return [own ?? given, given].reduce(
    (merged, copy) => replanned(merged, planOf(copy), existing),
    mergeOutcome(own, given, existing, restoredAt),
  );
}
