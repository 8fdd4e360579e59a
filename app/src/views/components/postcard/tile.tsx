import { formatAmount, formatLeft } from '@eqt/core/quests/format';
import type { Place, Trail } from '@eqt/core/trail/trail';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { visitTo, type Journey } from '~/lib/quests/journey';
import { formatDay } from '~/util/dates';
import { SPACE } from '~/util/theme';
import { placeHeightText } from '~/util/trailWords';
import { Postcard } from '.';
import { Card } from '../card';
import { Icon } from '../icon';
import { Column } from '../layout';
import { AppText } from '../text';

interface Props extends Omit<Journey, 'quest'> {
  trail: Trail;
  place: Place;
  /** The picture beside the words, not above them. */
  wide?: boolean;
}

/** A checkpoint's picture, name and figures. It opens the checkpoint's page. */
export function PlaceTile({ trail, place, wide, ...way }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const units = useUnits();
  const { enrollment } = way;
  const visit = visitTo(place, way);
  const before = trail.places[place.index - 1];
  const active = enrollment?.state === 'active';
  const next =
    active && !visit && !!before && before.amount <= enrollment.progress;
  const amount = active && formatLeft(enrollment, place.amount, units);
  const status = visit
    ? visit.at === undefined
      ? t('Reached')
      : formatDay(visit.at)
    : next
      ? t('Next, in {{amount}}', { amount })
      : active && t('In {{amount}}', { amount });
  const figures = [
    place.index ? formatAmount('distance', place.amount, units) : t('Start'),
    placeHeightText(trail, place, units),
  ];
  return (
    <Card
      flush
      style={[
        wide ? styles.wide : styles.tall,
        next && { borderColor: colors.brand },
      ]}
      onPress={() =>
        navigation.navigate('Checkpoint', {
          questId: trail.quest.id,
          enrollmentId: enrollment?.id,
          index: place.index,
        })
      }
    >
      <View style={wide && styles.thumbnail}>
        <Postcard trail={trail} place={place} reached={!!visit} />
      </View>
      <Column gap="none" grow={wide} style={styles.words}>
        <AppText variant={wide ? 'body' : 'small'} bold>
          {place.name}
        </AppText>
        <AppText variant="caption" color="muted">
          {figures.filter(Boolean).join(' · ')}
        </AppText>
        {!!status && (
          <AppText
            variant="caption"
            color={visit || next ? 'accent' : 'muted'}
            bold={next}
            italic={!next}
          >
            {status}
          </AppText>
        )}
      </Column>
      {wide && <Icon name="chevron-forward" size={18} color="muted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tall: { flex: 1, justifyContent: 'flex-start' },
  wide: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.s },
  thumbnail: { width: '38%' },
  words: { padding: SPACE.s, paddingLeft: SPACE.m, rowGap: 1 },
});
