import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import {
  CAPPED_FONT_SCALE,
  estimateWidthInEm,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../theme/typography';
import { AppText } from './AppText';

interface FittedFigureProps {
  children: string;
  variant: TextVariant;
  color?: ColorName;
}

/** One line that shrinks to the width of its parent column and keeps its height. */
export function FittedFigure({ children, variant, color }: FittedFigureProps) {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const isCapped = variant === 'display' || variant === 'largeAmount';
  const appliedScale = isCapped ? Math.min(fontScale, CAPPED_FONT_SCALE) : fontScale;
  const fittedSize = Math.floor(width / estimateWidthInEm(children)) / appliedScale;

  return (
    // A screen in the background reports a width of 0.
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <AppText
        isFigure
        variant={variant}
        color={color}
        maxFontSizeMultiplier={isCapped ? CAPPED_FONT_SCALE : undefined}
        style={
          fittedSize < TEXT_VARIANTS[variant].fontSize && { fontSize: fittedSize, letterSpacing: 0 }
        }
      >
        {children}
      </AppText>
    </View>
  );
}
