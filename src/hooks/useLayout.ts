import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';

const SMALL_PHONE_WIDTH = 360;
const COMPACT_TEXT_WIDTH = 310;
const STACKED_TEXT_WIDTH = 260;

/** Layouts reflow on the content width divided by the system's font scale. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const minMargin = width <= SMALL_PHONE_WIDTH ? SPACING.md : SPACING.lg;
  const contentWidth = Math.min(MAX_CONTENT_WIDTH, width - 2 * minMargin);
  const textWidth = contentWidth / fontScale;

  return {
    fontScale,
    contentWidth,
    /** The width inside a card's border and padding. */
    cardContentWidth: contentWidth - 2 * (SPACING.md + 1),
    sideMargin: (width - contentWidth) / 2,
    /** Rows drop their decoration. */
    isCompact: textWidth < COMPACT_TEXT_WIDTH,
    /** Rows become columns. */
    isStacked: textWidth < STACKED_TEXT_WIDTH,
  };
}
