import type { Units } from '@eqt/core/api/common';
import type { Badge } from '@eqt/core/api/quests';
import { formatAmount } from '@eqt/core/quests/format';
import { isFromHistory } from '@eqt/core/quests/history';
import { effortTo } from '@eqt/core/trail/ownClimb';
import { trailOf } from '@eqt/core/trail/trail';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { navigationRef } from '~/lib/routes/ref';
import { useQuestDetail, type QuestDetail } from '~/lib/quests/detail';
import { formatDay } from '~/util/dates';
import { activitiesText, daysTakenText } from '~/util/questWords';
import { SPACE } from '~/util/theme';
import { fromHistoryNote } from '~/util/trailWords';
import { Button } from '../button';
import { Panorama } from '../courseProfile/panorama';
import { Column, Inline } from '../layout';
import { sceneryFor } from '../scenery/sceneries';
import { AppText } from '../text';
import { Burst } from './burst';
import { Cover } from './cover';
import { NextQuest } from './nextQuest';

/** "161.3 km · 14 activities · 23 days". */
const summaryOf = (
  { enrollment, ledger }: QuestDetail,
  badge: Badge,
  units: Units,
): string =>
  [
    formatAmount(enrollment.kind, enrollment.target, units),
    activitiesText(effortTo(enrollment, ledger.steps, enrollment.target).count),
    daysTakenText(enrollment.startedAt, badge.earnedAt),
  ].join(' · ');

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
  const { displayName, units } = useProfile();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    // Some devices have no motor.
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  }, [badge.id]);

  const detail = useQuestDetail(badge.sourceId).data;
  const enrollment = detail?.enrollment;
  const trail = trailOf(detail?.quest, enrollment?.target);
  const fromHistory = !!enrollment && isFromHistory(enrollment);
  const { ink } = sceneryFor(badge.designId);

  function view(): void {
    onClose();
    navigationRef.navigate('Badge', { badgeId: badge.id });
  }

  return (
    <Cover label={t('Badge earned')} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.page, { backgroundColor: ink }]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Panorama
            questId={badge.designId}
            trail={trail}
            progress={trail?.lengthM}
            height={110}
            stage
          >
            <Column
              gap="xs"
              padded
              style={{ paddingTop: insets.top + SPACE.xl, paddingBottom: 0 }}
            >
              <AppText
                variant="small"
                color="onFill"
                bold
                center
                style={styles.headline}
              >
                {badge.sourceType === 'quest'
                  ? t('Quest complete')
                  : t('Challenge complete')}
              </AppText>
              <AppText
                variant="figure"
                color="onFill"
                role="heading"
                center
                balanced
              >
                {badge.title}
              </AppText>
            </Column>
            <Burst
              key={badge.id}
              badge={badge}
              confetti={detail !== undefined && !fromHistory}
            />
          </Panorama>
          <Column gap="xs" padded>
            <AppText variant="title" color="onFill" center>
              {displayName}
            </AppText>
            <AppText color="onFill" center>
              {formatDay(badge.earnedAt)}
            </AppText>
            {detail && (
              <AppText variant="small" color="onFill" center>
                {summaryOf(detail, badge, units)}
              </AppText>
            )}
            {fromHistory && (
              <AppText variant="small" color="onFill" italic center>
                {fromHistoryNote()}
              </AppText>
            )}
          </Column>
          {enrollment && !onSkipRest && (
            <NextQuest after={enrollment} onLeave={onClose} />
          )}
        </ScrollView>
        <Column
          gap="none"
          padded
          style={{
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom + SPACE.xs,
          }}
        >
          <Inline align="stretch">
            <Button
              kind="secondary"
              grow
              icon="share-outline"
              label={t('Share')}
              onPress={() => navigationRef.navigate('Share', { id: badge.id })}
            />
            <Button
              grow
              label={onSkipRest ? t('Next badge') : t('Continue')}
              onPress={onClose}
            />
          </Inline>
          <Button
            kind="link"
            label={onSkipRest ? t('Skip the rest') : t('View badge')}
            onPress={onSkipRest ?? view}
          />
        </Column>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  headline: { textTransform: 'uppercase', letterSpacing: 2 },
});
