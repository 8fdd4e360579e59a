import type { ActivitySummary } from '@eqt/core/api/activities';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '~/hooks/useRefresh';
import { useHistory } from '~/lib/activities/history';
import { dayItemKey, withDayHeaders } from '~/util/daySections';
import { Button } from '~/views/components/button';
import { DayRow } from '~/views/components/dayRow';
import { EmptyState } from '~/views/components/emptyState';
import { Loaded } from '~/views/components/loaded';
import { Screen } from '~/views/components/screen';
import { Skeleton } from '~/views/components/skeleton';

function DayList({
  activities,
  onEndReached,
}: {
  activities: ActivitySummary[];
  onEndReached?: () => void;
}): ReactElement {
  const refreshControl = useRefresh();
  const items = useMemo(() => withDayHeaders(activities), [activities]);
  const headers = useMemo(
    () =>
      items.flatMap((item, index) => (typeof item === 'string' ? [index] : [])),
    [items],
  );
  return (
    <FlashList
      testID="history"
      data={items}
      keyExtractor={dayItemKey}
      getItemType={item => typeof item}
      renderItem={({ item }) => <DayRow item={item} />}
      stickyHeaderIndices={headers}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
    />
  );
}

export function HistoryScene(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useHistory();
  return (
    <Screen fixed>
      <Loaded from={history} skeleton={<Skeleton rows={8} />}>
        {activities =>
          activities.length ? (
            <DayList activities={activities} onEndReached={history.more?.run} />
          ) : (
            <EmptyState
              icon="footsteps"
              title={t('No activities yet')}
              message={t(
                'Everything that you record, log or import is listed here.',
              )}
            >
              <Button
                kind="secondary"
                label={t('Import')}
                onPress={() => navigation.navigate('Import')}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
