import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText, Caption } from '../shared/AppText';
import { Column, Row } from '../shared/Flex';
import { FieldNote } from './FieldNote';
import { useInputTheme } from './useInputTheme';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Says that the value was adjusted. */
  note?: string | null;
  error?: string | null;
}

/** A form control's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  note,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="xxs">
      <AppText aria-hidden variant="small" weight="semibold" color="secondaryText">
        {label}
      </AppText>
      {children}
      {note && <FieldNote message={note} color="milestoneText" />}
      {error ? <FieldNote message={error} color="error" /> : hint && <Caption>{hint}</Caption>}
    </Column>
  );
}

interface FieldBoxProps {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function FieldBox({ isFocused, hasError, children }: FieldBoxProps) {
  const styles = useStyles();
  return (
    <Row
      gap="xxs"
      style={[styles.box, isFocused && styles.focusedBox, hasError && styles.errorBox]}
    >
      {children}
    </Row>
  );
}

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** Not available inside a sheet. */
  ref?: Ref<TextInput>;
  isInSheet?: boolean;
  prefix?: string;
  suffix?: string;
  onBlur?(): void;
}

export function TextField(props: TextFieldProps) {
  const { ref, isInSheet, label, hint, note, error, prefix, suffix, onBlur, ...textInputProps } =
    props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputProps: TextInputProps = {
    ...useInputTheme(),
    returnKeyType: 'done',
    ...textInputProps,
    accessibilityLabel: label,
    style: styles.input,
    onFocus: () => setIsFocused(true),
    onBlur() {
      setIsFocused(false);
      onBlur?.();
    },
  };

  return (
    <FieldFrame label={label} hint={hint} note={note} error={error}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {prefix && <AppText color="captionText">{prefix}</AppText>}
        {isInSheet ? (
          <BottomSheetTextInput {...inputProps} />
        ) : (
          <TextInput ref={ref} {...inputProps} />
        )}
        {suffix && <AppText color="captionText">{suffix}</AppText>}
      </FieldBox>
    </FieldFrame>
  );
}

const FIELD_HEIGHT = 46;

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: FIELD_HEIGHT + 3,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  errorBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    padding: 0,
    color: colors.bodyText,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
}));
