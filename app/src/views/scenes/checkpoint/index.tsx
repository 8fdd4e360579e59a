import { formatAmount, formatLeft } from '@eqt/core/quests/format';
import { climbAlong } from '@eqt/core/trail/along';
import { effortTo } from '@eqt/core/trail/ownClimb';
import { trailOf, type Place, type Trail } from '@eqt/core/trail/trail';
import { formatHeight } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import type { SceneProps } from '~/lib/routes/params';
import { useJourney, visitTo, type Journey } from '~/lib/quests/journey';
import { formatDay } from '~/util/dates';
import { SPORT_ICONS } from '~/util/sports';
import { climbText, placeHeightText, placeRankText } from '~/util/trailWords';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Column } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Loaded } from '~/views/components/loaded';
import { Postcard } from '~/views/components/postcard';
import { Stepper } from '~/views/components/postcard/stepper';
import { QuestNotFound } from '~/views/components/questFacts/notes';
import { Screen } from '~/views/components/screen';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';
import { NextLeg } from './nextLeg';

type Props = Journey & { trail: Trail; place: Place };

function Figures({ trail, place, ...journey }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { enrollment, steps } = journey;
  const { amount } = place;
  const height = placeHeightText(trail, place, units);
  const climb = climbAlong(trail, [0, amount]);
  const reached = !!visitTo(place, journey);
  return (
    <>
      {!!height && (
        <StatRow icon="triangle-outline" label={t('Height')} value={height} />
      )}
      {amount > 0 && (
        <StatRow
          icon="flag-outline"
          label={t('From the start')}
          value={formatAmount('distance', amount, units)}
        />
      )}
      {amount > 0 && climb && (
        <StatRow
          icon="trending-up"
          label={t('Course climb to here')}
          value={climbText(climb.upM, units)}
        />
      )}
      {amount > 0 && reached && enrollment && (
        <StatRow
          icon="person-outline"
          label={t('Your climb to here')}
          value={formatHeight(
            effortTo(enrollment, steps, amount).climbM,
            units,
          )}
        />
      )}
      {!reached && enrollment?.state === 'active' && (
        <StatRow
          icon="location-outline"
          label={t('Ahead of you')}
          value={formatLeft(enrollment, amount, units)}
        />
      )}
    </>
  );
}

function PlacePage(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trail, place, quest, enrollment } = props;
  const visit = visitTo(place, props);
  const activity = visit?.activity;
  return (
    <Column padded>
      <Card flush>
        <Postcard
          trail={trail}
          place={place}
          reached={!!visit}
          stampedAt={place.index ? visit?.at : undefined}
        />
        <Column padded>
          <Column gap="none">
            <AppText variant="title">{place.name}</AppText>
            <AppText variant="small" color="muted" italic>
              {`${placeRankText(trail, place)} · ${quest.title}`}
            </AppText>
          </Column>
          {!!place.about && <AppText>{place.about}</AppText>}
          {visit && enrollment ? (
            <Button
              kind="secondary"
              icon="share-outline"
              label={t('Share this card')}
              onPress={() =>
                navigation.navigate('Share', {
                  id: enrollment.id,
                  checkpoint: place.index,
                })
              }
            />
          ) : (
            <AppText variant="small" color="muted" italic>
              {t('The card takes its colours when you get here.')}
            </AppText>
          )}
        </Column>
      </Card>
      {activity && visit.at !== undefined && (
        <Card flush>
          <ListRow
            icon={SPORT_ICONS[activity.sport]}
            title={activity.title}
            subtitle={t('Reached {{day}}', { day: formatDay(visit.at) })}
            onPress={() => navigation.navigate('Activity', { id: activity.id })}
          />
        </Card>
      )}
      <Card>
        <Figures {...props} />
      </Card>
      <NextLeg trail={trail} from={place} progress={enrollment?.progress} />
    </Column>
  );
}

export function CheckpointScene({
  route: { params },
  navigation,
}: SceneProps<'Checkpoint'>): ReactElement {
  const loading = useJourney(params.questId, params.enrollmentId ?? null);
  const journey = loading.data;
  const trail = trailOf(journey?.quest, journey?.enrollment?.target);
  const place = trail?.places[params.index];
  if (!journey || !trail || !place)
    return (
      <Screen>
        <Loaded from={loading}>{() => <QuestNotFound />}</Loaded>
      </Screen>
    );
  return (
    <Screen
      flush
      footer={
        <Stepper
          {...{ trail, place }}
          onStep={index => navigation.setParams({ index })}
        />
      }
    >
      <PlacePage {...{ ...journey, trail, place }} />
    </Screen>
  );
}
