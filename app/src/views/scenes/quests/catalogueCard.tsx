import type { Quest } from '@eqt/core/api/quests';
import { raceFactsOf } from '@eqt/core/catalogue/quests';
import { formatAmount } from '@eqt/core/quests/format';
import { trailOf } from '@eqt/core/trail/trail';
import { formatHeight } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { affiliationNote } from '~/util/questWords';
import { SPACE } from '~/util/theme';
import { QuestArt } from '~/views/components/badgeArt';
import { Card } from '~/views/components/card';
import { Chip } from '~/views/components/chip';
import { TermChips } from '~/views/components/questFacts';
import { Panorama } from '~/views/components/courseProfile/panorama';
import { Column, Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

interface Props {
  quest: Quest;
  /** Of the athlete's try that is under way. */
  enrollmentId?: string;
  finished: boolean;
}

export const CatalogueCard = memo(function CatalogueCard({
  quest,
  enrollmentId,
  finished,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, title, kind, target } = quest;
  const race = raceFactsOf(id);
  return (
    <Card
      flush
      onPress={() =>
        enrollmentId
          ? navigation.navigate('Quest', { enrollmentId })
          : navigation.navigate('Join', { questId: id })
      }
    >
      <Panorama questId={id} trail={trailOf(quest)} height={race ? 84 : 44}>
        <Inline align="flex-start" style={styles.sky}>
          <Column gap="none" grow>
            <AppText variant="large" color="onFill">
              {title}
            </AppText>
            {race && (
              <AppText variant="small" color="onFill">
                {race.countries.join(' · ')}
              </AppText>
            )}
          </Column>
          <QuestArt id={id} title={title} size={60} />
        </Inline>
      </Panorama>
      <Column gap="s" style={styles.words}>
        <Inline align="baseline" wrap>
          <AppText variant="large" color="accent">
            {formatAmount(kind, target, units)}
          </AppText>
          {race?.climbM === null && (
            <AppText variant="small" color="muted" italic>
              {t('Schematic profile')}
            </AppText>
          )}
          {!!race?.climbM && (
            <AppText variant="small" bold>
              {t('{{height}} of climb', {
                height: formatHeight(race.climbM, units),
              })}
            </AppText>
          )}
        </Inline>
        <AppText variant="small">{quest.description}</AppText>
        <Inline gap="xs" wrap>
          <TermChips quest={quest} joined={!!enrollmentId} />
          {finished && (
            <Chip color="good" icon="ribbon" label={t('Finished')} />
          )}
        </Inline>
        {race && (
          <AppText variant="caption" color="muted" italic>
            {affiliationNote()}
          </AppText>
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  sky: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  words: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
