import type { ActivitySummary } from '@eqt/core/api/activities';
import { formatAmount } from '@eqt/core/quests/format';
import { formatHeight } from '@eqt/core/units/format';
import { formatTimeSpent } from '@eqt/core/units/timeSpent';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Column, Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

const BAR = { least: 3, most: 22 };

interface Props {
  activities: ActivitySummary[];
  monday: number;
}

const total = (
  activities: ActivitySummary[],
  figure: 'distanceM' | 'movingSec' | 'elevGainM',
): number => activities.reduce((sum, activity) => sum + activity[figure], 0);

/** Each day's time on the move. */
function Days({ activities, monday }: Props): ReactElement {
  const { colors } = useTheme();
  const days = Array.from({ length: 7 }, (_, day) =>
    total(
      activities.filter(({ startedAt }) => getISODay(startedAt) === day + 1),
      'movingSec',
    ),
  );
  const longest = Math.max(1, ...days);
  return (
    <Inline gap="xs" align="flex-end" aria-hidden>
      {days.map((seconds, day) => (
        <Column key={day} gap="none" align="center">
          <View
            style={[
              styles.bar,
              {
                height:
                  BAR.least + ((BAR.most - BAR.least) * seconds) / longest,
                backgroundColor: seconds ? colors.brand : colors.border,
              },
            ]}
          />
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            {format(addDays(monday, day), 'EEEEE')}
          </AppText>
        </Column>
      ))}
    </Inline>
  );
}

export function ThisWeek({ activities, monday }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [runM = 0, rideM = 0] = ['run', 'ride'].map(sport =>
    total(
      activities.filter(activity => activity.sport === sport),
      'distanceM',
    ),
  );
  const seconds = total(activities, 'movingSec');
  const figures = [
    (runM > 0 || rideM === 0) && [
      t('Run'),
      formatAmount('distance', runM, units),
    ],
    rideM > 0 && [t('Ride'), formatAmount('distance', rideM, units)],
    [t('Time'), seconds ? formatTimeSpent(seconds) : t('0 h')],
    [t('Climb'), formatHeight(total(activities, 'elevGainM'), units)],
  ].filter(figure => figure !== false);
  return (
    <Card style={styles.card}>
      <Inline justify="space-between">
        <AppText variant="heading">{t('This week')}</AppText>
        <Days activities={activities} monday={monday} />
      </Inline>
      <Inline justify="space-between" wrap>
        {figures.map(([label, value]) => (
          <Column key={label} gap="none" accessible>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText color="accent" bold>
              {value}
            </AppText>
          </Column>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.m, gap: SPACE.xs },
  bar: { width: 14, borderRadius: 2 },
});
