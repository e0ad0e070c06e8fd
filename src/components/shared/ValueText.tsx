import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { estimateWidthInEm, TEXT_VARIANTS } from '../../theme/typography';
import { AppText, type AppTextProps } from './AppText';

/** The value at the end of a card's row. It stops scaling before an amount would break in two. */
export function ValueText({
  children,
  variant = 'small',
  style,
  ...textProps
}: AppTextProps & { children: string }) {
  const availableWidth = useLayout().cardContentWidth - SPACING.lg;
  const wordWidthInEm = Math.max(...children.split(' ').map(estimateWidthInEm));
  const maxFontScale = availableWidth / (wordWidthInEm * TEXT_VARIANTS[variant].fontSize);

  return (
    <AppText
      isFigure
      variant={variant}
      maxFontSizeMultiplier={Math.max(1, maxFontScale)}
      style={[{ marginLeft: 'auto' }, style]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}
