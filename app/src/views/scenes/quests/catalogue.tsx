import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { searchCatalogue, searchChallenges } from '@eqt/core/catalogue/search';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/util/hooks/useProfile';
import { ruleOf } from '~/lib/challenges/wording';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/emptyState';
import { Inline } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { CardList } from './cardList';
import { CatalogueCard } from './catalogueCard';
import { SearchBar, type Search } from './searchBar';

export function Catalogue({
  enrollments,
}: {
  enrollments: Enrollment[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sports, units } = useProfile();
  const [search, setSearch] = useState<Search>({ text: '', sport: null });
  const { text, sport } = search;
  const quests = searchCatalogue(text, sports).filter(
    quest => !sport || quest.sport === sport,
  );
  const challenges = !sport || sport === 'run' ? searchChallenges(text) : [];
  const tryAt = (
    quest: Quest,
    state: Enrollment['state'],
  ): Enrollment | undefined =>
    enrollments.find(each => each.questId === quest.id && each.state === state);
  const openChallenges = (): void => navigation.navigate('Challenges');
  const makeOwn = (): void => navigation.navigate('OwnGoal');

  return (
    <CardList
      items={quests}
      card={quest => (
        <CatalogueCard
          quest={quest}
          enrollmentId={tryAt(quest, 'active')?.id}
          finished={!!tryAt(quest, 'completed')}
        />
      )}
      header={
        <>
          <SearchBar search={search} onChange={setSearch} />
          {!text.trim() && (
            <Inline align="stretch">
              <Button
                kind="secondary"
                small
                grow
                icon="stopwatch-outline"
                label={t('Challenges')}
                onPress={openChallenges}
              />
              <Button
                kind="secondary"
                small
                grow
                icon="flag-outline"
                label={t('My own goal')}
                onPress={makeOwn}
              />
            </Inline>
          )}
          {challenges.length > 0 && (
            <Card flush title={t('Challenges')}>
              {challenges.map(template => (
                <ListRow
                  key={template.id}
                  icon="stopwatch"
                  title={template.title}
                  subtitle={ruleOf(template, units)}
                  onPress={openChallenges}
                />
              ))}
            </Card>
          )}
        </>
      }
      empty={
        challenges.length ? null : (
          <EmptyState
            icon="search"
            title={t('No quest matches')}
            message={t(
              'Try another word or sport, or make a quest of your race from its GPX file.',
            )}
          >
            <Button
              kind="secondary"
              label={t('My own goal')}
              onPress={makeOwn}
            />
          </EmptyState>
        )
      }
    />
  );
}
