import { TextInput } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { estimateWidthInEm, FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../shared/AppText';
import { Column, ReflowRow } from '../shared/Flex';
import { FieldNote } from './FieldNote';
import { useInputTheme } from './useInputTheme';
import { type NumberInputOptions, useNumberInput } from './useNumberInput';

const FONT_SIZE = 17;
const MIN_TEXT_WIDTH = 72;
const MAX_TEXT_LENGTH = 24;

export interface NumberFieldProps extends NumberInputOptions {
  label: string;
}

/** A label beside a number that clamps to `limit`. */
export function NumberField({ label, ...options }: NumberFieldProps) {
  const styles = useStyles();
  const inputTheme = useInputTheme();
  const { fontScale, isStacked } = useLayout();
  const { inputProps, isEditing, note } = useNumberInput(options);
  const textWidth = Math.max(MIN_TEXT_WIDTH, estimateWidthInEm(inputProps.value) * FONT_SIZE);

  return (
    <Column gap="xxs">
      <ReflowRow gap="xxs">
        <AppText aria-hidden color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        <TextInput
          {...inputTheme}
          {...inputProps}
          accessibilityLabel={label}
          keyboardType={options.limit.unit === 'percent' ? 'decimal-pad' : 'number-pad'}
          // On iOS this adds a Done bar to the number pad, which has no return key.
          returnKeyType="done"
          maxLength={MAX_TEXT_LENGTH}
          style={[
            styles.input,
            isEditing && styles.focusedInput,
            !isStacked && { width: textWidth * fontScale + 2 * SPACING.md, maxWidth: '66%' },
          ]}
        />
      </ReflowRow>
      {note && <FieldNote message={note} color="milestoneText" />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { flexGrow: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
    color: colors.amountText,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: FONT_SIZE,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  focusedInput: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
