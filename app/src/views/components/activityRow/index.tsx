import type { ActivitySummary } from '@eqt/core/api/activities';
import { titleOf } from '@eqt/core/duplicates/borrow';
import { totalReps } from '@eqt/core/strength/totals';
import {
  formatDistance,
  formatHeight,
  formatRate,
} from '@eqt/core/units/format';
import { formatTimeSpent } from '@eqt/core/units/timeSpent';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { formatClock } from '~/util/dates';
import { SPORT_ICONS } from '~/util/sports';
import { SPACE } from '~/util/theme';
import { TwinChip } from '../duplicateTwins/chip';
import { Icon } from '../icon';
import { Column, Inline } from '../layout';
import { SyncChip } from '../sync/chip';
import { Tappable } from '../tappable';
import { AppText } from '../text';
import { ByHandChip } from './byHandChip';

interface Props {
  activity: ActivitySummary;
  /** Begins the second line. By default the time of day, for a list with a header for each day. */
  when?: string;
  /** In place of the usual second line and figure. */
  subtitle?: string;
  figure?: string;
}

export function ActivityRow({
  activity,
  when,
  subtitle,
  figure,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { colors } = useTheme();
  const { id, sport, startedAt, distanceM, movingSec, elevGainM, sets } =
    activity;

  const reps = totalReps(sets);
  const facts = [
    when ?? (!activity.hiddenStart && formatClock(startedAt)),
    ...(sport === 'strength'
      ? [
          t('{{count}} sets', {
            count: sets.length,
            defaultValue_one: '{{count}} set',
          }),
        ]
      : [
          formatTimeSpent(movingSec),
          distanceM > 0 && formatRate(sport, distanceM, movingSec, units),
          elevGainM >= 1 &&
            t('{{height}} climb', { height: formatHeight(elevGainM, units) }),
        ]),
  ];
  const total =
    sport === 'strength'
      ? t('{{count}} reps', { count: reps, defaultValue_one: '{{count}} rep' })
      : formatDistance(distanceM, units);

  // Unlike a ListRow's, its second line runs under the figure, which it needs to stay on one line.
  return (
    <Tappable
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
      onPress={() => navigation.navigate('Activity', { id })}
    >
      <Icon name={SPORT_ICONS[sport]} />
      <Column gap="none" grow style={styles.lines}>
        <Inline align="flex-start">
          <AppText numberOfLines={2} grow>
            {titleOf(activity)}
          </AppText>
          <AppText color="accent" bold>
            {figure ?? total}
          </AppText>
        </Inline>
        <AppText variant="small" color="muted" italic>
          {subtitle ?? facts.filter(Boolean).join(' · ')}
        </AppText>
        <ByHandChip activity={activity} />
        <TwinChip activity={activity} />
        <SyncChip subject={id} />
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
  },
  lines: { rowGap: 2 },
});
