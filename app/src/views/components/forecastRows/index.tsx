import type { Enrollment } from '@eqt/core/api/quests';
import type { Forecast } from '@eqt/core/quests/forecast';
import { formatAmount } from '@eqt/core/quests/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/hooks/useProfile';
import { formatDay } from '~/util/dates';
import { StatRow } from '../stat';
import { AppText } from '../text';

interface Props {
  enrollment: Enrollment;
  ratePerDay: number;
  forecast: Forecast;
}

export function ForecastRows({
  enrollment: { kind, deadline },
  ratePerDay,
  forecast: { neededPerDay, finishAt },
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const late =
    deadline !== null && (finishAt ?? Infinity) > Date.parse(deadline);
  return (
    <>
      {neededPerDay !== null && (
        <StatRow
          icon="trending-up"
          label={t('Needed each day')}
          value={formatAmount(
            kind,
            kind === 'distance' ? neededPerDay : Math.ceil(neededPerDay),
            units,
          )}
        />
      )}
      {ratePerDay > 0 && (
        <>
          <StatRow
            icon="pulse"
            label={t('Your weekly rate')}
            value={formatAmount(kind, 7 * ratePerDay, units)}
          />
          <StatRow
            icon="flag-outline"
            label={t('Forecast finish')}
            value={
              finishAt === null ? t('Over ten years away') : formatDay(finishAt)
            }
          />
        </>
      )}
      <AppText variant="small" color="muted" italic>
        {ratePerDay === 0
          ? t(
              'A forecast appears once you have matching activities in the last eight weeks.',
            )
          : late
            ? t(
                'At the rate of your last eight weeks, you would miss the deadline.',
              )
            : t('The forecast follows your last eight weeks.')}
      </AppText>
    </>
  );
}
