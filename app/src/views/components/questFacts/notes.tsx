import type { Quest } from '@eqt/core/api/quests';
import { creditOf } from '@eqt/core/catalogue/courses';
import { raceFactsOf } from '@eqt/core/catalogue/quests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { affiliationNote } from '~/util/questWords';
import { EmptyState } from '../emptyState';
import { AppText } from '../text';

export function RouteNote({
  quest,
}: {
  quest: Quest | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!quest?.inspiredBy) return null;
  const credit = creditOf(quest);
  const notes = [
    credit
      ? t(
          'The course is simplified, and not for navigation. From {{source}}.',
          { source: [credit.source, ...credit.notices].join('; ') },
        )
      : t('The route is schematic, and not for navigation.'),
    !raceFactsOf(quest.id)?.climbM &&
      t('Its profile is sketched from rough checkpoint heights.'),
    affiliationNote(),
  ];
  return (
    <AppText variant="caption" color="muted" italic>
      {notes.filter(Boolean).join(' ')}
    </AppText>
  );
}

export function QuestNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-circle"
      title={t('Not on this phone')}
      message={t(
        'If it is from another phone, it will appear after the next sync.',
      )}
    />
  );
}
