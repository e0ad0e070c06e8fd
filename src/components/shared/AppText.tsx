import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import {
  FONT_FAMILIES,
  type FontWeightName,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../theme/typography';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'center' | 'right';
  /** Tabular digits, for figures that change or line up. */
  isFigure?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'bodyText',
  weight,
  align,
  isFigure,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && styles[align],
        isFigure && styles.figure,
        style,
      ]}
    />
  );
}

export function Heading(props: AppTextProps) {
  return <AppText role="heading" variant="cardTitle" color="headingText" {...props} />;
}

export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="captionText" {...props} />;
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  // Lets text in a row wrap instead of pushing its siblings off the screen.
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figure: { fontVariant: ['tabular-nums'] },
});
