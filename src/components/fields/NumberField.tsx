import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { formatRupees } from '../../lib/format/rupees';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { estimateWidthInEm, FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../shared/AppText';
import { SpreadRow } from '../shared/Flex';
import { FieldNote } from './FieldNote';
import { useInputTheme } from './useInputTheme';
import { type NumberInputOptions, useNumberInput } from './useNumberInput';

const FONT_SIZE = 17;
const MIN_TEXT_WIDTH = { regular: 95, compact: 60 };
const MAX_TEXT_LENGTH = 24;

/** A label beside a `NumberInput`. The two are separate so that only the input renders in a drag. */
export function NumberField({ label, children }: { label: string; children: ReactNode }) {
  return (
    <SpreadRow style={useStyles().field}>
      <AppText aria-hidden color="secondaryText">
        {label}
      </AppText>
      {children}
    </SpreadRow>
  );
}

/** A number that clamps to `limit`, with the note that says so. */
export function NumberInput({ label, ...options }: NumberInputOptions & { label: string }) {
  const styles = useStyles();
  const inputTheme = useInputTheme();
  const { fontScale, isCompact, isStacked } = useLayout();
  const { inputProps, isEditing, note } = useNumberInput(options);
  const { unit, max } = options.limit;
  // Sized for the maximum, so that the row does not reflow during a drag.
  const textWidth = Math.max(
    MIN_TEXT_WIDTH[isCompact ? 'compact' : 'regular'],
    unit === 'rupees' ? estimateWidthInEm(formatRupees(max)) * FONT_SIZE : 0,
  );

  return (
    <>
      <TextInput
        {...inputTheme}
        {...inputProps}
        accessibilityLabel={label}
        keyboardType={unit === 'percent' ? 'decimal-pad' : 'number-pad'}
        // On iOS this adds a Done bar to the number pad, which has no return key.
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}

        style={[
          styles.input,
          isEditing && styles.focusedInput,
          { width: isStacked ? '100%' : textWidth * fontScale + 2 * SPACING.sm },
        ]}
      />
      {note && <FieldNote message={note} color="milestoneText" />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Above the slider that follows it, so that a low tap on the input does not move the slider.
  field: { columnGap: SPACING.xxs, zIndex: 1, pointerEvents: 'box-none' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 9,
    paddingVertical: 0,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primaryContainer,
    color: colors.amountText,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: FONT_SIZE,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  focusedInput: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
