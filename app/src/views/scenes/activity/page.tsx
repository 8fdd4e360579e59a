import type { Activity } from '@eqt/core/api/activities';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localQuery } from '~/lib/query';
import { recordedHere } from '~/lib/recorder/cuts';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { DuplicateTwins } from '~/views/components/duplicateTwins';
import { QuestMoves } from '~/views/components/questMoves';
import { Screen } from '~/views/components/screen';
import { Shortfalls } from '~/views/components/shortfall';
import { Actions } from './actions';
import { Files } from './files';
import { Heading } from './heading';
import { PassedWindows } from './passedWindows';
import { Quality } from './quality';
import { Reached } from './reached';
import { Route } from './route';
import { Sets } from './sets';
import { Source } from './source';
import { SportCard } from './sportCard';
import { TooFastNotice } from './tooFastNotice';
import { Totals } from './totals';
import { TrackCards } from './trackCards';

const useRecordedHere = localQuery(['activity'], recordedHere);

interface Props {
  activity: Activity;
  justFinished?: boolean;
}

export function ActivityPage({ activity, justFinished }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sport, detail } = activity;
  const recording = useRecordedHere(id).data;
  const tooFastFrom = recording?.sport === sport ? recording.tooFastFrom : null;

  return (
    <Screen
      footer={
        justFinished && (
          <Button label={t('Done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      {justFinished && sport === 'run' && <PassedWindows activity={activity} />}
      {tooFastFrom !== null && <TooFastNotice id={id} from={tooFastFrom} />}
      <Reached activityId={id} justFinished={justFinished} />
      {sport !== 'strength' && <Route activity={activity} />}
      <Card>
        <Heading activity={activity} />
        <Totals activity={activity} />
      </Card>
      <SportCard activity={activity} />
      <DuplicateTwins activityId={id} />
      <Shortfalls id={id} />
      <QuestMoves activityId={id} />
      {sport === 'strength' && <Sets sets={activity.sets} />}
      {sport !== 'strength' && <TrackCards {...{ activity, sport }} />}
      {sport !== 'strength' && detail && (
        <Quality detail={detail} isFromPhone={activity.source === 'gps'} />
      )}
      <Source activity={activity} />
      <Files activity={activity} hasPoints={!!recording} />
      <Actions activity={activity} />
    </Screen>
  );
}
