import type { Enrollment, Quest } from '../api/quests';
import { catalogueQuests } from './quests';

type Tried = Pick<Enrollment, 'questId' | 'state'>;

/** The next step up in the same sport that the athlete is not on and has not finished, or else the nearest step down. */
export function suggestAfter(
  finished: Pick<Enrollment, 'sport' | 'kind' | 'target'>,
  enrollments: readonly Tried[],
): Quest | undefined {
  const taken = new Set(
    enrollments
      .filter(({ state }) => state === 'active' || state === 'completed')
      .map(({ questId }) => questId),
  );
  const open = catalogueQuests
    .filter(({ id, sport }) => sport === finished.sport && !taken.has(id))
    .filter(({ kind, inspiredBy }) => kind !== 'distance' || inspiredBy)
    .sort((a, b) => a.target - b.target);
  const alike = open.filter(({ kind }) => kind === finished.kind);
  return (
    alike.find(({ target }) => target > finished.target) ??
    alike.at(-1) ??
    open[0]
  );
}
