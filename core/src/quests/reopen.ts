import type { Enrollment } from '../api/quests';
import { closesAt } from './contribution';

/** A finished quest as it would be without its finish, before it is counted again. A repeat keeps its own days. */
export function unfinished(
  enrollment: Enrollment,
  existing: readonly Enrollment[],
): Enrollment {
  const [repeatFrom] = existing
    .filter(
      ({ questId, startedAt }) =>
        questId === enrollment.questId && startedAt > enrollment.startedAt,
    )
    .map(({ startedAt }) => startedAt)
    .sort();
  const abandonedAt =
    repeatFrom && Date.parse(repeatFrom) < closesAt(enrollment)
      ? repeatFrom
      : enrollment.abandonedAt;
  return {
    ...enrollment,
    abandonedAt,
    state: abandonedAt ? 'abandoned' : 'active',
    completedAt: null,
    finish: null,
  };
}
