import { fullAmount } from '@eqt/core/quests/contribution';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveEnrollments } from '~/lib/quests/queries';
import { AppText } from '~/views/components/text';

/** Says before Save whether an exercise counts toward a quest. */
export function QuestsMoved({
  exercise,
  isLoaded,
}: {
  exercise: string;
  isLoaded: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: quests } = useActiveEnrollments();
  if (!quests || !exercise.trim()) return null;
  const sets = [{ exercise, reps: 1, loadKg: isLoaded ? 1 : 0 }];
  const titles = quests
    .filter(quest =>
      fullAmount(quest, { sport: 'strength', distanceM: 0, sets }),
    )
    .map(quest => `“${quest.title}”`);
  return (
    <AppText
      variant="small"
      color={titles.length ? 'good' : 'muted'}
      role="status"
    >
      {titles.length
        ? t('Counts toward {{titles}}.', { titles: titles.join(', ') })
        : t('Counts toward none of the quests that you are on.')}
    </AppText>
  );
}
