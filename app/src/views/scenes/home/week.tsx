import { formatAmount } from '@eqt/core/quests/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/hooks/useProfile';
import type { Distances } from '~/lib/quests/totals';
import { Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

export function ThisWeek({ runM, rideM }: Distances): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const amount = (metres: number): string =>
    formatAmount('distance', metres, units);
  const figures = [
    runM > 0 && t('Run {{amount}}', { amount: amount(runM) }),
    rideM > 0 && t('Ride {{amount}}', { amount: amount(rideM) }),
  ].filter(Boolean);
  return (
    <Inline justify="space-between" gap="xs" wrap accessible>
      <AppText color="muted" bold>
        {t('This week')}
      </AppText>
      <AppText color="accent" bold>
        {figures.join(' · ') || amount(0)}
      </AppText>
    </Inline>
  );
}
