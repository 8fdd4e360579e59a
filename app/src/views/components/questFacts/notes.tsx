import type { Quest } from '@eqt/core/api/quests';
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
  return (
    <AppText variant="caption" color="muted" italic>
      {t('The route is schematic, and not for navigation.')} {affiliationNote()}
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
