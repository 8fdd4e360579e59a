import type { Enrollment } from '@eqt/core/api/quests';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExpeditionIds } from '~/lib/quests/goals';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/emptyState';
import { QuestCard } from '~/views/components/questCard';
import { CardList } from './cardList';

type Props = { enrollments: Enrollment[] };

const STATE_ORDER: Enrollment['state'][] = [
  'active',
  'completed',
  'failed',
  'abandoned',
];

const byState = (enrollments: Enrollment[]): Enrollment[] =>
  [...enrollments].sort(
    (a, b) => STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state),
  );

const card = (enrollment: Enrollment): ReactElement => (
  <QuestCard enrollment={enrollment} />
);

export function MyQuests({ enrollments }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const makeOwn = (
    <Button
      kind="secondary"
      icon="flag-outline"
      label={t('My own goal')}
      onPress={() => navigation.navigate('OwnGoal')}
    />
  );
  return (
    <CardList
      items={byState(enrollments)}
      card={card}
      header={enrollments.length > 0 && makeOwn}
      empty={
        <EmptyState
          icon="flag"
          title={t('No quests yet')}
          message={t(
            'Join as many as you like. Every activity counts toward all that match it.',
          )}
        >
          <Button
            label={t('Browse the catalogue')}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Quests',
                params: { segment: 'catalogue' },
              })
            }
          />
          {makeOwn}
        </EmptyState>
      }
    />
  );
}

export function Expeditions({ enrollments }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: drawn } = useExpeditionIds();
  if (!drawn) return null;
  const expeditions = byState(
    enrollments.filter(({ questId }) => drawn.includes(questId)),
  );
  const draw = (
    <Button
      icon="add"
      label={t('Draw an expedition')}
      onPress={() => navigation.navigate('ExpeditionBuilder')}
    />
  );
  return (
    <CardList
      items={expeditions}
      card={card}
      header={expeditions.length > 0 && draw}
      empty={
        <EmptyState
          icon="compass"
          title={t('No expeditions yet')}
          message={t(
            'Draw any route in the world, and your training moves you along it.',
          )}
        >
          {draw}
        </EmptyState>
      }
    />
  );
}
