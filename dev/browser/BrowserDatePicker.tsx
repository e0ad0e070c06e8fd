import type { DatePickerProps } from '../../src/services/datePicker';
import { RADII, SPACING } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/ThemeContext';
import { FONT_FAMILIES } from '../../src/theme/typography';

export function BrowserDatePicker({ value, onChange }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label="Date picker"
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: SPACING.sm,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADII.control,
        background: colors.surface,
        color: colors.bodyText,
        colorScheme: isDark ? 'dark' : 'light',
        font: `16px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}
