import { useContext, useRef } from 'react';
import { ScrollLockContext } from '../shared/ScreenScrollView';

/** A chart's `interaction`. The screen keeps scrolling until the finger has moved sideways. */
export function useScrubbing(onSelect: ((index: number) => void) | undefined) {
  const setIsScrollLocked = useContext(ScrollLockContext);
  const firstIndex = useRef<number | null>(null);
  if (!onSelect) return 'none';

  return {
    mode: 'scrub',
    selectionPersistence: 'none',
    onSelect({ index }: { index: number }) {
      firstIndex.current ??= index;
      // At 40 years one point is a few pixels wide, which a vertical swipe can drift.
      if (Math.abs(index - firstIndex.current) > 1) setIsScrollLocked(true);
      onSelect(index);
    },
    onGestureEnd() {
      firstIndex.current = null;
      setIsScrollLocked(false);
    },
  } as const;
}
