import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useRefresh } from '~/hooks/useRefresh';
import { SPACE } from '~/util/theme';
import { Column } from '~/views/components/layout';

interface Props<Item> {
  items: Item[];
  card: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement | null;
}

export function CardList<Item extends { id: string }>({
  items,
  card,
  header,
  empty,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => card(item)}
      ListHeaderComponent={header ? <Column gap="s">{header}</Column> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefresh()}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.l, paddingTop: SPACE.s, gap: SPACE.m },
});
