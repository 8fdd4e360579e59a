import { formatAmount } from '@eqt/core/quests/format';
import { formatHeight, formatNumber } from '@eqt/core/units/format';
import { formatTimeSpent } from '@eqt/core/units/timeSpent';
import { HOUR_MS } from '@eqt/core/time';
import { startOfYear } from 'date-fns/startOfYear';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { useUnits } from '~/util/hooks/useProfile';
import { useTotalsSince } from '~/lib/quests/totals';
import { SPORT_ICONS } from '~/util/sports';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { Loaded } from '~/views/components/loaded';
import { Skeleton } from '~/views/components/skeleton';
import { StatRow } from '~/views/components/stat';

export function Totals(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const now = useNow(HOUR_MS);
  const [period, setPeriod] = useState<'all' | 'year'>('all');
  const loading = useTotalsSince(
    period === 'year' ? startOfYear(now).getTime() : 0,
  );
  return (
    <Card
      title={period === 'all' ? t('Lifetime totals') : t('Totals this year')}
    >
      <Choices
        segmented
        label={t('Period')}
        value={period}
        onSelect={setPeriod}
        options={[
          { value: 'all', label: t('All time') },
          { value: 'year', label: t('This year') },
        ]}
      />
      <Loaded from={loading} skeleton={<Skeleton rows={5} />}>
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
              value={formatTimeSpent(totals.movingSec)}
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
