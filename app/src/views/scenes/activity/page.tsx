import type { Activity } from '@eqt/core/api/activities';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localQuery } from '~/lib/query';
import { recordedSpan } from '~/lib/recorder/trim';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { DuplicateTwins } from '~/views/components/duplicateTwins';
import { QuestMoves } from '~/views/components/questMoves';
import { Screen } from '~/views/components/screen';
import { Actions } from './actions';
import { Files } from './files';
import { Heading } from './heading';
import { PassedWindows } from './passedWindows';
import { Quality } from './quality';
import { Route } from './route';
import { Sets } from './sets';
import { Source } from './source';
import { SportCard } from './sportCard';
import { TooFastNotice } from './tooFastNotice';
import { Totals } from './totals';
import { TrackCards } from './trackCards';
import { TrimPanel } from './trimPanel';

const useRecordedSpan = localQuery(['activity'], recordedSpan);

interface Props {
  activity: Activity;
  justFinished?: boolean;
}

export function ActivityPage({ activity, justFinished }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sport, detail } = activity;
  const span = useRecordedSpan(id).data;
  /** The end that the trim panel opens on; null while it is closed. */
  const [trimAt, setTrimAt] = useState<number | null>(null);

  const isTrimming = trimAt !== null;

  const footer =
    span && isTrimming ? (
      <TrimPanel {...{ activity, span }} endMs={trimAt} onChange={setTrimAt} />
    ) : (
      justFinished && (
        <Button label={t('Done')} onPress={() => navigation.goBack()} />
      )
    );

  return (
    // The key takes the page back to its top, where the map is, when the trim panel opens or closes.
    <Screen key={String(isTrimming)} footer={footer}>
      {justFinished && span && sport === 'run' && (
        <PassedWindows activity={activity} />
      )}
      {span && !isTrimming && (
        <TooFastNotice {...{ activity, span }} onTrim={setTrimAt} />
      )}
      {sport !== 'strength' && <Route activity={activity} />}
      <Card>
        <Heading activity={activity} />
        <Totals activity={activity} />
      </Card>
      <SportCard activity={activity} />
      <DuplicateTwins activityId={id} />
      <QuestMoves activityId={id} />
      {sport === 'strength' && <Sets sets={activity.sets} />}
      {sport !== 'strength' && <TrackCards {...{ activity, sport }} />}
      {sport !== 'strength' && detail && (
        <Quality detail={detail} isFromPhone={activity.source === 'gps'} />
      )}
      <Source activity={activity} />
      <Files activity={activity} hasPoints={!!span} />
      <Actions
        activity={activity}
        onTrim={
          span ? () => setTrimAt(Date.parse(activity.endedAt)) : undefined
        }
      />
    </Screen>
  );
}
