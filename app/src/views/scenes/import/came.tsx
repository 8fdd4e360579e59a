import type { Import } from '@eqt/core/api/imports';
import { formatDistance, formatHeight } from '@eqt/core/units/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { formatDay } from '~/util/dates';
import { Column } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

type Props = NonNullable<Import['came']>;

function usePeriod({ firstAt, lastAt }: Props): string {
  const { t } = useTranslation();
  const days = differenceInCalendarDays(lastAt, firstAt);
  if (days === 0) return formatDay(firstAt);
  const years = Math.round(days / 365.25);
  const pattern = days < 365 ? 'd MMM yyyy' : 'MMM yyyy';
  const dates = t('{{first}} to {{last}}', {
    first: format(firstAt, pattern),
    last: format(lastAt, pattern),
  });
  return years < 2 ? dates : t('{{years}} years, {{dates}}', { years, dates });
}

/** What the imported activities add up to. */
export function Came(came: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const { distanceM, elevGainM } = came;
  return (
    <Column
      gap="none"
      padded
      accessible
      style={{ backgroundColor: colors.wash }}
    >
      <AppText variant="figure" color="accent" center>
        {formatDistance(distanceM, units, distanceM < 1e5 ? 1 : 0)}
      </AppText>
      <AppText bold center>
        {t('{{height}} climb', { height: formatHeight(elevGainM, units) })}
      </AppText>
      <AppText variant="small" color="muted" center>
        {usePeriod(came)}
      </AppText>
    </Column>
  );
}
