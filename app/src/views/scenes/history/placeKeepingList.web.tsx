import { useIsFocused } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

/** In the browser a covered screen has no size, so a list measures its rows as empty. This one leaves, and returns to its row. */
export function PlaceKeepingList<Item>(
  props: FlashListProps<Item>,
): ReactElement | null {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<{ index: number; viewOffset: number }>(null);
  if (!useIsFocused()) return null;

  function notePlace(offset: number): void {
    const index = list.current?.getFirstVisibleIndex() ?? 0;
    const top = list.current?.getLayout(index)?.y ?? 0;
    place.current = { index, viewOffset: offset - top };
  }

  return (
    <FlashList
      {...props}
      ref={list}
      onScroll={({ nativeEvent }) => notePlace(nativeEvent.contentOffset.y)}
      onLoad={() => {
        if (place.current) void list.current?.scrollToIndex(place.current);
      }}
    />
  );
}
