import type { TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

/** The props that make a text input and its keyboard follow the theme. */
export function useInputTheme() {
  const { colors, isDark } = useTheme();
  return {
    keyboardAppearance: isDark ? 'dark' : 'light',
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    placeholderTextColor: colors.captionText,
  } as const satisfies TextInputProps;
}
