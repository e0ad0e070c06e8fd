import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useContentStyle } from './ScreenScrollView';

/** In screen heights. The default of 21 renders rows that a phone is slow to draw. */
const WINDOW_SIZE = 5;

/** The virtualized list of a tab screen. Rows are keyed by `id`. */
export function ScreenList<Item extends { id: string }>(props: FlatListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}
