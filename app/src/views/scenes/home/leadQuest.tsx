import type { Enrollment } from '@eqt/core/api/quests';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import { useMenu } from '~/hooks/useMenu';
import { useUnits } from '~/util/hooks/useProfile';
import { useTrail } from '~/hooks/useTrail';
import { commit } from '~/lib/data/commit';
import { chooseLead } from '~/lib/quests/home';
import { nextStopText } from '~/util/questWords';
import { SPACE, TAP_TARGET } from '~/util/theme';
import { whereText } from '~/util/trailWords';
import { QuestArt } from '~/views/components/badgeArt';
import { IconButton } from '~/views/components/button/iconButton';
import { Card } from '~/views/components/card';
import { Panorama } from '~/views/components/courseProfile/panorama';
import { Column, Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { QuestBar } from '~/views/components/questCard/bar';
import { QuestFigure } from '~/views/components/questCard/figure';
import { StateChip } from '~/views/components/questCard/stateChip';
import { AppText } from '~/views/components/text';
import { PaceChip } from './paceChip';

const COURSE_HEIGHT = 120;

interface Props {
  enrollment: Enrollment;
  /** The quests that could lead instead. */
  others: Enrollment[];
}

export function LeadQuest({ enrollment, others }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const menu = useMenu();
  const { id, questId, title, progress } = enrollment;
  const trail = useTrail(enrollment);
  const swap = useAction(async () => {
    const chosen = await menu({
      title: t('Which quest should lead Home?'),
      options: others.map(other => ({
        value: other.questId,
        label: other.title,
      })),
    });
    if (chosen) await commit(chooseLead, chosen);
  });

  return (
    <View>
      <Card
        flush
        onPress={() => navigation.navigate('Quest', { enrollmentId: id })}
      >
        <Panorama
          {...{ questId, progress }}
          trail={trail ?? null}
          height={COURSE_HEIGHT}
        >
          <AppText variant="large" color="onFill" style={styles.title}>
            {title}
          </AppText>
        </Panorama>
        {trail !== undefined && !trail?.relief && (
          <View style={styles.medalRow}>
            <View style={styles.medal}>
              <QuestArt id={questId} title={title} size={COURSE_HEIGHT - 16} />
            </View>
          </View>
        )}
        <Column gap="s" style={styles.words}>
          <QuestFigure enrollment={enrollment} />
          <QuestBar enrollment={enrollment} height={8} />
          <Inline justify="space-between" gap="xs" wrap>
            <AppText variant="small">
              {trail
                ? whereText(trail, enrollment, units)
                : nextStopText(enrollment, units)}
            </AppText>
            <StateChip enrollment={enrollment} />
            {!!enrollment.finishBy && <PaceChip enrollment={enrollment} />}
          </Inline>
        </Column>
      </Card>
      {others.length > 0 && (
        <IconButton
          icon="swap-vertical"
          color="onFill"
          label={t('Lead with another quest')}
          style={styles.swap}
          onPress={() => swap.run()}
        />
      )}
      <Notice tone="error" message={swap.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: SPACE.m,
    paddingBottom: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: TAP_TARGET + SPACE.xs,
  },
  swap: { position: 'absolute', top: 2, right: SPACE.xs },
  medalRow: { alignItems: 'center' },
  medal: { position: 'absolute', bottom: SPACE.m },
  words: { padding: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});
