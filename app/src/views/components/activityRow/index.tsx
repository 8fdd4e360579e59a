import type { ActivitySummary } from '@eqt/core/api/activities';
import { totalReps } from '@eqt/core/strength/totals';
import {
  formatDistance,
  formatDuration,
  formatRate,
} from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/hooks/useProfile';
import { formatClock, formatDay } from '~/util/dates';
import { SPORT_ICONS } from '~/util/sports';
import { ListRow } from '../list/row';
import { SyncChip } from '../sync/chip';
import { AppText } from '../text';
import { ByHandChip } from './byHandChip';

interface Props {
  activity: ActivitySummary;
  /** For a list with no date headers. */
  dated?: boolean;
  /** In place of the usual second line and figure. */
  subtitle?: string;
  figure?: string;
}

export function ActivityRow({
  activity,
  dated,
  subtitle,
  figure,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, sport, startedAt, distanceM, movingSec, sets } = activity;

  const reps = totalReps(sets);
  const facts = [
    dated
      ? formatDay(startedAt)
      : !activity.hiddenStart && formatClock(startedAt),
    ...(sport === 'strength'
      ? [
          t('{{count}} sets', {
            count: sets.length,
            defaultValue_one: '{{count}} set',
          }),
        ]
      : [
          formatDuration(movingSec),
          formatRate(sport, distanceM, movingSec, units),
        ]),
  ];
  const total =
    sport === 'strength'
      ? t('{{count}} reps', { count: reps, defaultValue_one: '{{count}} rep' })
      : formatDistance(distanceM, units);

  return (
    <ListRow
      icon={SPORT_ICONS[sport]}
      title={activity.title}
      subtitle={subtitle ?? facts.filter(Boolean).join(' · ')}
      right={
        <AppText color="accent" bold>
          {figure ?? total}
        </AppText>
      }
      onPress={() => navigation.navigate('Activity', { id })}
    >
      <ByHandChip activity={activity} />
      <SyncChip subject={id} />
    </ListRow>
  );
}
