import { formatAmount } from '@eqt/core/quests/format';
import { milestonesPassed } from '@eqt/core/quests/milestones';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTrail } from '~/hooks/useTrail';
import { commit } from '~/lib/data/commit';
import { markSeen, type Arrival } from '~/lib/quests/arrivals';
import { courseFor } from '~/util/questWords';
import { SPACE } from '~/util/theme';
import { placeHeightText } from '~/util/trailWords';
import { QuestArt } from '../badgeArt';
import { Icon } from '../icon';
import { Column, Inline } from '../layout';
import { Postcard } from '../postcard';
import { Tappable } from '../tappable';
import { AppText } from '../text';

interface Props {
  arrival: Arrival;
  /** The postcard above the words, not beside them. */
  large?: boolean;
}

/** The furthest milestone of a move, for a flush card. It opens the checkpoint, or the quest where there is none. */
export function ArrivalView({
  arrival: { enrollment, before, after },
  large,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, questId, kind, title } = enrollment;
  const trail = useTrail(enrollment);
  const passed = milestonesPassed(courseFor(enrollment), before, after);
  const reached = passed.at(-1);
  if (!reached || trail === undefined) return null;

  const place = trail?.places.find(({ amount }) => amount === reached.amount);
  const postcard = trail && place && <Postcard {...{ trail, place }} reached />;
  const figures = [
    formatAmount(kind, reached.amount, units),
    trail && place && placeHeightText(trail, place, units),
    place &&
      passed.length > 1 &&
      t('after {{count}} other checkpoints', {
        count: passed.length - 1,
        defaultValue_one: 'after {{count}} other checkpoint',
      }),
  ];

  function open(): void {
    // If this fails, the arrival only waits on Home a little longer.
    commit(markSeen, [{ enrollment, before, after }]).catch(() => {});
    if (!place) return navigation.navigate('Quest', { enrollmentId: id });
    const { index } = place;
    navigation.navigate('Checkpoint', { questId, enrollmentId: id, index });
  }
  const beside = (): ReactElement =>
    postcard ? (
      <View style={styles.thumbnail}>{postcard}</View>
    ) : (
      <QuestArt id={questId} title={title} size={56} />
    );

  return (
    <Tappable onPress={open}>
      {large && postcard && <View style={styles.banner}>{postcard}</View>}
      <Inline gap="m" style={styles.words}>
        {!(large && postcard) && beside()}
        <Column gap="none" grow>
          <AppText variant={large ? 'large' : 'body'} bold>
            {t('You reached {{place}}', { place: reached.name })}
          </AppText>
          <AppText variant="small" color="accent" bold>
            {title}
          </AppText>
          <AppText variant="small" color="muted" italic>
            {figures.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Inline>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 1.7, overflow: 'hidden', justifyContent: 'center' },
  thumbnail: { width: 90, borderRadius: 2, overflow: 'hidden' },
  words: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
