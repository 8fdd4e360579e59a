import type { Enrollment } from '@eqt/core/api/quests';
import { findCatalogueQuest } from '@eqt/core/catalogue/quests';
import { trailOf, type Trail } from '@eqt/core/trail/trail';
import { skipToken } from '~/lib/query';
import { useQuest } from './useRows';

/** Null with no route, and undefined while one of the athlete's own quests is read. */
export function useTrail({
  questId,
  target,
}: Pick<Enrollment, 'questId' | 'target'>): Trail | null | undefined {
  const bundled = findCatalogueQuest(questId);
  const { data: quest = bundled } = useQuest(bundled ? skipToken : questId);
  return quest === undefined ? undefined : trailOf(quest, target);
}
