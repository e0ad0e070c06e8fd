import { useCallback, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** How far the summary card scrolls out of view before its figure is cut off. */
const HEADLINE_OFFSET = 24;

/** Tracks which of Calculate's cards are in view. */
export function useScrollPosition() {
  const metrics = useRef({ offset: 0, viewportHeight: Infinity, summaryTop: 0 });
  const [isSummaryScrolledOut, setIsSummaryScrolledOut] = useState(false);

  const getViewportBottom = useCallback(
    () => metrics.current.offset + metrics.current.viewportHeight,
    [],
  );

  return {
    isSummaryScrolledOut,
    getViewportBottom,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      metrics.current.offset = nativeEvent.contentOffset.y;
      setIsSummaryScrolledOut(
        metrics.current.offset > metrics.current.summaryTop + HEADLINE_OFFSET,
      );
    },
    onViewportLayout({ nativeEvent }: LayoutChangeEvent) {
      metrics.current.viewportHeight = nativeEvent.layout.height;
    },
    onSummaryLayout({ nativeEvent }: LayoutChangeEvent) {
      metrics.current.summaryTop = nativeEvent.layout.y;
    },
  };
}
