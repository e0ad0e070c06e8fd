import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ColorName } from '../../theme/colors';
import {
  CAPPED_FONT_SCALE,
  estimateWidthInEm,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../theme/typography';
import { AppText } from './AppText';

export interface FittedFigureProps {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** One line that shrinks to the width of its parent column and keeps its height. */
export function FittedFigure({ children, variant = 'cardTitle', color }: FittedFigureProps) {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const isCapped = variant === 'display' || variant === 'largeAmount';
  const appliedScale = isCapped ? Math.min(fontScale, CAPPED_FONT_SCALE) : fontScale;
  const fontSize = Math.floor(width / estimateWidthInEm(children)) / appliedScale;

  return (
    <AppText
      isFigure
      variant={variant}
      color={color}
      maxFontSizeMultiplier={isCapped ? CAPPED_FONT_SCALE : undefined}
      // A screen in the background reports a width of 0.
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
      style={fontSize < TEXT_VARIANTS[variant].fontSize && { fontSize, letterSpacing: 0 }}
    >
      {children}
    </AppText>
  );
}
