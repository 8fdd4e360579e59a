import type { Import } from '@eqt/core/api/imports';
import { formatNumber } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import type { Walks } from './useWalks';

/** The two kinds of duplicate, as "12 already here · 3 recorded twice". */
export function useDuplicateKinds({
  known,
  twice,
}: Import): string | undefined {
  const { t } = useTranslation();
  return (
    [
      known > 0 &&
        t('{{number}} already here', { number: formatNumber(known) }),
      twice > 0 &&
        t('{{number}} recorded twice', { number: formatNumber(twice) }),
    ]
      .filter(Boolean)
      .join(' · ') || undefined
  );
}

export function ReportNotes({
  report: { walks: count, removed },
  walks,
}: {
  report: Import;
  walks: Walks;
}): ReactElement | null {
  const { t } = useTranslation();
  if (count + removed === 0) return null;
  return (
    <Column padded>
      {count > 0 && walks.counted && (
        <Notice
          tone="good"
          message={t(
            '{{count}} walks or hikes were left out then, and count now.',
            {
              count,
              defaultValue_one:
                '{{count}} walk or hike was left out then, and counts now.',
            },
          )}
        />
      )}
      {count > 0 && !walks.counted && (
        <Notice
          message={t('{{count}} walks or hikes were left out.', {
            count,
            defaultValue_one: '{{count}} walk or hike was left out.',
          })}
          action={{
            label: t('Count walks and hikes'),
            onPress: () => walks.setCounted(true),
          }}
        />
      )}
      {removed > 0 && (
        <Notice
          message={t(
            '{{count}} earlier imports were removed, since Strava has deleted them or changed their sport.',
            {
              count: removed,
              defaultValue_one:
                '{{count}} earlier import was removed, since Strava has deleted it or changed its sport.',
            },
          )}
        />
      )}
    </Column>
  );
}
