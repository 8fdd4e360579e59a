import { formatAmount } from '@eqt/core/quests/format';
import {
  formatDuration,
  formatHeight,
  formatNumber,
} from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/hooks/useProfile';
import { useLifetimeTotals } from '~/lib/quests/totals';
import { SPORT_ICONS } from '~/util/sports';
import { Card } from '~/views/components/card';
import { Loaded } from '~/views/components/loaded';
import { StatRow } from '~/views/components/stat';

export function LifetimeTotals(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const loading = useLifetimeTotals();
  return (
    <Card title={t('Lifetime totals')}>
      <Loaded from={loading}>
        {totals => (
          <>
            <StatRow
              icon="list"
              label={t('Activities')}
              value={formatNumber(totals.activities)}
            />
            <StatRow
              icon={SPORT_ICONS.run}
              label={t('Running')}
              value={formatAmount('distance', totals.runM, units)}
            />
            <StatRow
              icon={SPORT_ICONS.ride}
              label={t('Riding')}
              value={formatAmount('distance', totals.rideM, units)}
            />
            <StatRow
              icon="trending-up"
              label={t('Climb')}
              value={formatHeight(totals.elevGainM, units)}
            />
            <StatRow
              icon="time-outline"
              label={t('Moving time')}
              value={formatDuration(totals.movingSec)}
            />
            {totals.reps > 0 && (
              <StatRow
                icon="repeat"
                label={t('Reps')}
                value={formatNumber(totals.reps)}
              />
            )}
            {totals.volumeKg > 0 && (
              <StatRow
                icon={SPORT_ICONS.strength}
                label={t('Lifted')}
                value={formatAmount('volume', totals.volumeKg, units)}
              />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
