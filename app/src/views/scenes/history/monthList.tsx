import { formatDistance, formatHeight } from '@eqt/core/units/format';
import { formatTimeSpent } from '@eqt/core/units/timeSpent';
import { format } from 'date-fns/format';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { useRefresh } from '~/hooks/useRefresh';
import { useTheme } from '~/hooks/useTheme';
import {
  isHeader,
  type HistoryItem,
  type MonthHeader,
} from '~/lib/history/list';
import { SPACE } from '~/util/theme';
import { ActivityRow } from '~/views/components/activityRow';
import { Button } from '~/views/components/button';
import { Column } from '~/views/components/layout';
import { AppText } from '~/views/components/text';
import { PlaceKeepingList } from './placeKeepingList';

function Header({ month, totals }: MonthHeader): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const figures =
    totals &&
    [
      totals.distanceM > 0 &&
        formatDistance(totals.distanceM, units, totals.distanceM < 1e5 ? 1 : 0),
      totals.movingSec > 0 && formatTimeSpent(totals.movingSec),
      totals.elevGainM >= 1 &&
        t('{{height}} climb', {
          height: formatHeight(totals.elevGainM, units),
        }),
    ].filter(Boolean);
  return (
    <Column
      gap="none"
      style={{
        paddingHorizontal: SPACE.l,
        paddingVertical: SPACE.s,
        backgroundColor: colors.page,
      }}
    >
      <AppText role="heading" bold>
        {format(month, 'MMMM yyyy')}
      </AppText>
      {!!figures?.length && (
        <AppText variant="small" color="muted">
          {figures.join(' · ')}
        </AppText>
      )}
    </Column>
  );
}

const Item = memo(function Item({ item }: { item: HistoryItem }): ReactElement {
  return isHeader(item) ? (
    <Header {...item} />
  ) : (
    <ActivityRow activity={item} when={format(item.startedAt, 'EEE d')} />
  );
});

interface Props {
  items: HistoryItem[];
  empty: ReactElement;
  onEndReached?: () => void;
  /** Given when the list begins with an earlier month. */
  onLatest?: () => void;
}

export function MonthList({
  items,
  empty,
  onEndReached,
  onLatest,
}: Props): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefresh();
  const headers = useMemo(
    () => items.flatMap((item, index) => (isHeader(item) ? index : [])),
    [items],
  );
  return (
    <>
      {onLatest && (
        <Button
          kind="link"
          small
          icon="arrow-up"
          label={t('Back to the latest')}
          onPress={onLatest}
        />
      )}
      <PlaceKeepingList
        testID="history"
        data={items}
        keyExtractor={item => (isHeader(item) ? String(item.month) : item.id)}
        getItemType={item => (isHeader(item) ? 'month' : 'activity')}
        renderItem={({ item }) => <Item item={item} />}
        stickyHeaderIndices={headers}
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
      />
    </>
  );
}
