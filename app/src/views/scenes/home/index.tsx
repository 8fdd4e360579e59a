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
import { QuestCard } from '~/views/components/questCard';
import { Screen } from '~/views/components/screen';
import { QuestInvitation } from './invitation';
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
        {({ week, enrollments, activities }) => (
          <>
            <Column padded>
              <StravaNotice />
              {!empty && <ThisWeek {...week} />}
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
              {enrollments.length === 0 && <QuestInvitation />}
              {enrollments.map(enrollment => (
                <QuestCard key={enrollment.id} enrollment={enrollment} />
              ))}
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
