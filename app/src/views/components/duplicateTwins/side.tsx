import type { ActivitySummary } from '@eqt/core/api/activities';
import { formatDistance, formatDuration } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import type { StackParams } from '~/lib/routes/params';
import { sourceName } from '~/lib/twins/wording';
import { formatClock, formatDay } from '~/util/dates';
import { RADIUS, SPACE } from '~/util/theme';
import { Chip } from '~/views/components/chip';
import { Column } from '~/views/components/layout';
import { Tappable } from '~/views/components/tappable';
import { AppText } from '~/views/components/text';
import { RouteSketch, type Sketch } from './sketch';

interface Props {
  activity: ActivitySummary;
  sketch: Sketch | undefined;
  /** It is the one on screen, so there is nowhere to go. */
  open: boolean;
}

export function Side({ activity, sketch, open }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const { id, startedAt, endedAt, deviceName, duplicateOf } = activity;
  const look = [
    styles.side,
    { borderColor: duplicateOf ? colors.border : colors.good },
  ];
  const content = (
    <>
      {duplicateOf ? (
        <Chip label={t('Not counted')} icon="copy-outline" color="muted" />
      ) : (
        <Chip label={t('Counts')} icon="checkmark" color="good" />
      )}
      {sketch && <RouteSketch {...sketch} />}
      <AppText variant="large" color={duplicateOf ? 'muted' : 'accent'}>
        {formatDistance(activity.distanceM, units)}
      </AppText>
      <AppText variant="small" bold numberOfLines={1}>
        {activity.title}
      </AppText>
      <AppText variant="small">{formatDay(startedAt)}</AppText>
      <AppText variant="small">
        {activity.hiddenStart
          ? t('Start hidden')
          : `${formatClock(startedAt)}–${formatClock(endedAt)}`}
      </AppText>
      <AppText variant="small">
        {t('{{time}} moving', { time: formatDuration(activity.movingSec) })}
      </AppText>
      <AppText variant="caption" color="muted" italic>
        {[sourceName(activity), deviceName].filter(Boolean).join(' · ')}
      </AppText>
    </>
  );
  return open ? (
    <Column style={look}>{content}</Column>
  ) : (
    <Tappable style={look} onPress={() => navigation.push('Activity', { id })}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  side: {
    flex: 1,
    gap: 2,
    justifyContent: 'flex-start',
    padding: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
