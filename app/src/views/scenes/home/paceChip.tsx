import type { Enrollment } from '@eqt/core/api/quests';
import { forecast } from '@eqt/core/quests/forecast';
import { formatAmount } from '@eqt/core/quests/format';
import { MINUTE_MS } from '@eqt/core/time';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { useUnits } from '~/util/hooks/useProfile';
import { Chip } from '~/views/components/chip';

/** How the athlete stands against an even pace to their date. */
export function PaceChip({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { lead, endAt } = forecast(enrollment, 0, useNow(MINUTE_MS));
  if (lead === null || endAt === null) return null;
  const words = {
    amount: formatAmount(enrollment.kind, Math.abs(lead), units),
    day: format(endAt, 'd MMM'),
  };
  return (
    <Chip
      icon="calendar-outline"
      color={lead > 0 ? 'good' : 'muted'}
      label={
        enrollment.progress === 0
          ? t('By {{day}}', words)
          : lead > 0
            ? t('{{amount}} ahead of pace for {{day}}', words)
            : t('{{amount}} behind pace for {{day}}', words)
      }
    />
  );
}
