import { MINUTE_MS } from '@eqt/core/time';
import { useNavigation } from '@react-navigation/native';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { deviceNow } from '~/lib/clock';
import { useHome } from '~/lib/quests/home';
import { dayItemKey, withDayHeaders } from '~/util/daySections';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ChallengeBar } from '~/views/components/challengeBar';
import { DayRow } from '~/views/components/dayRow';
import { EmptyState } from '~/views/components/emptyState';
import { Column } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Loaded } from '~/views/components/loaded';
import { Screen } from '~/views/components/screen';
import { Arrivals } from './arrivals';
import { QuestInvitation } from './invitation';
import { LeadQuest } from './leadQuest';
import { OtherQuests } from './otherQuests';
import { Questions } from './questions';
import { RecountNotice } from './recountNotice';
import { Shortcuts } from './shortcuts';
import { StartButton } from './startButton';
import { StravaNotice } from './stravaNotice';
import { ThisWeek } from './week';

export function HomeScene(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const monday = startOfISOWeek(useNow(MINUTE_MS, deviceNow)).getTime();
  const home = useHome(monday);
  const empty = home.data?.activities.length === 0;
  return (
    <Screen
      flush
      refreshable
      header={<ChallengeBar />}
      footer={!empty && (home.data ?? home.error) && <StartButton />}
    >
      <Loaded from={home}>
        {({ week, enrollments: [lead, ...others], arrivals, activities }) => (
          <>
            <Column padded>
              <StravaNotice />
              <RecountNotice />
              <Questions />
              <Arrivals arrivals={arrivals} />
              {lead && <LeadQuest enrollment={lead} others={others} />}
              <OtherQuests enrollments={others} />
              {empty && (
                <Card flush>
                  <EmptyState
                    icon="footsteps"
                    title={t('No activities yet')}
                    message={t(
                      'Record a run or a ride, or bring in your history from Strava.',
                    )}
                  >
                    <StartButton />
                    <Button
                      kind="secondary"
                      icon="cloud-download-outline"
                      label={t('Import')}
                      onPress={() => navigation.navigate('Import')}
                    />
                  </EmptyState>
                </Card>
              )}
              {!lead && <QuestInvitation />}
              {!empty && <ThisWeek activities={week} monday={monday} />}
              <Shortcuts withImport={!empty} />
            </Column>
            {withDayHeaders(activities).map(item => (
              <DayRow key={dayItemKey(item)} item={item} />
            ))}
            {!empty && (
              <ListRow
                icon="list"
                color="accent"
                title={t('All activities')}
                aria-label={t('All activities')}
                onPress={() => navigation.navigate('History')}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
