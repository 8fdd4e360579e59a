import { sportSchema, type Sport } from '@eqt/core/api/common';
import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { searchCatalogue } from '@eqt/core/catalogue/search';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/hooks/useProfile';
import { affiliationNote } from '~/util/questWords';
import { sportName } from '~/util/sports';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { EmptyState } from '~/views/components/emptyState';
import { Field } from '~/views/components/field';
import { ListRow } from '~/views/components/list/row';
import { QuestFacts } from '~/views/components/questFacts';
import { AppText } from '~/views/components/text';
import { CardList } from './cardList';

const CatalogueCard = memo(function CatalogueCard({
  quest,
  enrollmentId,
}: {
  quest: Quest;
  enrollmentId?: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        enrollmentId
          ? navigation.navigate('Quest', { enrollmentId })
          : navigation.navigate('Join', { questId: quest.id })
      }
    >
      <QuestFacts quest={quest} joined={!!enrollmentId} />
      <AppText variant="caption" color="muted" italic>
        {quest.inspiredBy ? affiliationNote() : quest.description}
      </AppText>
    </Card>
  );
});

export function Catalogue({
  enrollments,
}: {
  enrollments: Enrollment[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sports } = useProfile();
  const [text, setText] = useState('');
  const [sport, setSport] = useState<Sport | 'all'>('all');

  const rank = (quest: Quest): number =>
    sportSchema.options.indexOf(quest.sport) +
    (sports.includes(quest.sport) ? 0 : sportSchema.options.length);
  // The athlete's own sports first, each from its shortest quest.
  const quests = searchCatalogue(text, sport === 'all' ? null : sport).sort(
    (a, b) => rank(a) - rank(b) || a.target - b.target,
  );
  const activeId = (quest: Quest): string | undefined =>
    enrollments.find(
      ({ questId, state }) => questId === quest.id && state === 'active',
    )?.id;

  return (
    <CardList
      items={quests}
      card={quest => (
        <CatalogueCard quest={quest} enrollmentId={activeId(quest)} />
      )}
      header={
        <>
          <Card flush>
            <ListRow
              icon="stopwatch"
              title={t('Challenges')}
              subtitle={t('Beat the clock, window by window')}
              aria-label={t('Challenges')}
              onPress={() => navigation.navigate('Challenges')}
            />
          </Card>
          <Field
            label={t('Search quests')}
            placeholder={t('A race, a place or an exercise')}
            value={text}
            onChangeText={setText}
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
            maxLength={100}
          />
          <Choices
            label={t('Sport')}
            value={sport}
            onSelect={setSport}
            options={[
              { value: 'all', label: t('All') },
              ...sportSchema.options.map(value => ({
                value,
                label: sportName(value),
              })),
            ]}
          />
        </>
      }
      empty={
        <EmptyState
          icon="search"
          title={t('No quest matches')}
          message={t('Try another word or sport, or draw the route yourself.')}
        >
          <Button
            kind="secondary"
            label={t('Draw an expedition')}
            onPress={() => navigation.navigate('ExpeditionBuilder')}
          />
        </EmptyState>
      }
    />
  );
}
