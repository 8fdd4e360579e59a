import type { Activity } from '@eqt/core/api/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowsPassedBy } from '~/lib/challenges/passedBy';
import { Notice } from '~/views/components/notice';

export function PassedWindows({
  activity: { startedAt, endedAt },
}: {
  activity: Activity;
}): ReactElement | null {
  const { t } = useTranslation();
  const passed = useWindowsPassedBy({ startedAt, endedAt }).data;
  if (!passed?.length) return null;
  return (
    <Notice
      tone="good"
      message={t('Windows {{numbers}} passed', {
        count: passed.length,
        numbers: passed.join(', '),
        defaultValue_one: 'Window {{numbers}} passed',
      })}
    />
  );
}
