import type { ActivitySummary } from '@eqt/core/api/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../chip';

/** Strength sessions are always typed, so they need no mark. */
export function ByHandChip({
  activity,
}: {
  activity: ActivitySummary;
}): ReactElement | null {
  const { t } = useTranslation();
  if (activity.source !== 'manual' || activity.sport === 'strength')
    return null;
  return <Chip icon="pencil" color="muted" label={t('Added by hand')} />;
}
