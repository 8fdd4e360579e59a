import type { Enrollment } from '@eqt/core/api/quests';
import type { Forecast } from '@eqt/core/quests/forecast';
import { formatAmount } from '@eqt/core/quests/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { formatDay } from '~/util/dates';
import { StatRow } from '../stat';
import { AppText } from '../text';

const WEEKLY_FROM_DAYS = 14;

interface Props {
  enrollment: Enrollment;
  ratePerDay: number;
  forecast: Forecast;
}

export function ForecastRows({
  enrollment: { kind, deadline },
  ratePerDay,
  forecast: { left, neededPerDay, finishAt, endAt },
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const late = endAt !== null && (finishAt ?? Infinity) > endAt;
  const byDeadline = !!deadline && endAt === Date.parse(deadline);
  // A long plan is trained by the week.
  const weekly =
    !byDeadline && !!neededPerDay && left / neededPerDay > WEEKLY_FROM_DAYS;
  const needed = (neededPerDay ?? 0) * (weekly ? 7 : 1);
  return (
    <>
      {neededPerDay !== null && (
        <StatRow
          icon="trending-up"
          label={weekly ? t('Needed each week') : t('Needed each day')}
          value={formatAmount(
            kind,
            kind === 'distance' ? needed : Math.ceil(needed),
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
          : !late
            ? t('The forecast follows your last eight weeks.')
            : byDeadline
              ? t(
                  'At the rate of your last eight weeks, you would miss the deadline.',
                )
              : t(
                  'At the rate of your last eight weeks, you would finish after your date.',
                )}
      </AppText>
    </>
  );
}
