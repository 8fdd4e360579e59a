import { fullAmount } from '@eqt/core/quests/contribution';
import {
  formatGain,
  formatProgress,
  percentDone,
  progressParts,
} from '@eqt/core/quests/format';
import { milestonesPassed } from '@eqt/core/quests/milestones';
import { trailOf } from '@eqt/core/trail/trail';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useQuest } from '~/hooks/useRows';
import { useTheme } from '~/hooks/useTheme';
import type { Moves } from '~/lib/quests/moves';
import { courseFor, exactAmount, nextStopText } from '~/util/questWords';
import { QuestArt } from '../badgeArt';
import { Chip } from '../chip';
import { Column, Inline } from '../layout';
import { Tappable } from '../tappable';
import { AppText } from '../text';
import { CoveredStretch } from './stretch';

/** What was done before in a quiet colour, and this activity's part in orange. */
function MoveBar({
  before,
  after,
}: {
  before: number;
  after: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <View
        style={{
          width: `${100 * before}%`,
          backgroundColor: colors.brand,
          opacity: 0.4,
        }}
      />
      <View
        style={{
          width: `${100 * (Math.min(1, after) - before)}%`,
          minWidth: 2,
          backgroundColor: colors.brand,
        }}
      />
    </View>
  );
}

export function Move({
  enrollment,
  step,
}: Moves['counted'][number]): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, questId, title, kind, target } = enrollment;
  const trail = trailOf(useQuest(questId).data, target);
  const after = { ...enrollment, progress: step.after };
  const passed = milestonesPassed(
    courseFor(enrollment),
    step.before,
    step.after,
  );
  const next = nextStopText(after, units);
  const gain = formatGain(after, step.before, units);
  const standing = {
    after: formatProgress(after, units),
    percent: percentDone(after),
  };
  return (
    <Tappable
      onPress={() => navigation.navigate('Quest', { enrollmentId: id })}
    >
      <Inline gap="m" align="flex-start">
        <QuestArt id={questId} title={title} size={48} />
        <Column gap="xs" grow>
          <Inline justify="space-between">
            <AppText bold>{title}</AppText>
            <AppText
              color="accent"
              bold
              style={styles.whole}
            >{`+${gain ?? exactAmount(kind, step.amount, units)}`}</AppText>
          </Inline>
          {trail?.relief ? (
            <CoveredStretch trail={trail} stretch={[step.before, step.after]} />
          ) : (
            <MoveBar
              before={step.before / target}
              after={step.after / target}
            />
          )}
          <AppText variant="small">
            {gain
              ? t('From {{before}} to {{after}} ({{percent}}%)', {
                  before: progressParts(
                    { ...enrollment, progress: step.before },
                    units,
                  ).value,
                  ...standing,
                })
              : t('Now at {{after}} ({{percent}}%)', standing)}
          </AppText>
          {step.amount < fullAmount(enrollment, step.activity) && (
            <AppText variant="small" color="muted" italic>
              {t('Only the part before the deadline counts.')}
            </AppText>
          )}
          <Inline gap="xs" wrap>
            {passed.map(({ name }) => (
              <Chip key={name} icon="location" label={name} />
            ))}
            {next ? (
              <AppText variant="small" color="muted" italic style={styles.next}>
                {next}
              </AppText>
            ) : (
              <Chip icon="ribbon" color="good" label={t('Quest completed')} />
            )}
          </Inline>
        </Column>
      </Inline>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 10,
    borderRadius: 2,
    overflow: 'hidden',
  },
  whole: { flexShrink: 0 },
  next: { width: '100%' },
});
