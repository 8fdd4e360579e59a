import type { ActivitySummary } from '@eqt/core/api/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/views/components/chip';

/** Marks an activity that other copies are set aside for. */
export function TwinChip({
  activity: { twins },
}: {
  activity: ActivitySummary;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!twins?.copies) return null;
  return (
    <Chip
      icon="copy-outline"
      color="muted"
      label={
        twins.copies === 1
          ? t('Recorded twice')
          : t('{{count}} copies', { count: twins.copies + 1 })
      }
    />
  );
}
