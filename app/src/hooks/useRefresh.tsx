import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { syncNow } from '~/lib/sync/scheduler';
import { useTheme } from './useTheme';

/** The `refreshControl` of a list: pulling down syncs, unless other work is given. */
export function useRefresh(
  work: () => unknown = syncNow,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  async function refresh(): Promise<void> {
    setRefreshing(true);
    await work();
    setRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
