import type { Badge } from '@eqt/core/api/quests';
import { formatAmount } from '@eqt/core/quests/format';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnits } from '~/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { navigationRef } from '~/lib/nav/ref';
import { useQuestDetail } from '~/lib/quests/detail';
import { formatDay } from '~/util/dates';
import { activitiesText, daysTakenText } from '~/util/questWords';
import { Button } from '../button';
import { Column } from '../layout';
import { AppText } from '../text';
import { Burst } from './burst';
import { Cover } from './cover';

/** "161.3 km · 14 activities · 23 days", or the date for a challenge. */
function Summary({ badge }: { badge: Badge }): ReactElement {
  const units = useUnits();
  const { data } = useQuestDetail(badge.sourceId);
  return (
    <AppText color="muted" center>
      {data
        ? [
            formatAmount(data.enrollment.kind, data.enrollment.target, units),
            activitiesText(data.ledger.steps.length),
            daysTakenText(data.enrollment.startedAt, badge.earnedAt),
          ].join(' · ')
        : formatDay(badge.earnedAt)}
    </AppText>
  );
}

interface Props {
  badge: Badge;
  onClose: () => void;
  /** Given while other badges wait behind this one. */
  onSkipRest?: () => void;
}

export function Celebration({
  badge,
  onClose,
  onSkipRest,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    // Some devices have no motor.
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  }, [badge.id]);

  function view(): void {
    onClose();
    navigationRef.navigate('Badge', { badgeId: badge.id });
  }

  return (
    <Cover label={t('Badge earned')} onClose={onClose}>
      <StatusBar style="auto" />
      <View
        style={[
          styles.page,
          {
            backgroundColor: colors.page,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.middle}>
            <Burst key={badge.id} badge={badge} />
            <Column gap="s" padded>
              <AppText variant="large" color="accent" center>
                {badge.sourceType === 'quest'
                  ? t('Quest complete')
                  : t('Challenge complete')}
              </AppText>
              <AppText variant="figure" role="heading" center>
                {badge.title}
              </AppText>
              <Summary badge={badge} />
            </Column>
          </View>
          <Column gap="s" padded>
            <Button
              label={onSkipRest ? t('Next badge') : t('Continue')}
              onPress={onClose}
            />
            <Button
              kind="link"
              label={onSkipRest ? t('Skip the rest') : t('View badge')}
              onPress={onSkipRest ?? view}
            />
          </Column>
        </ScrollView>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
