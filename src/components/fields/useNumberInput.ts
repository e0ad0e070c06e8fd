import { useEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { type FieldResolution, resolveFieldText } from '../../lib/fieldInput';
import { parseNumericInput } from '../../lib/format/numericInput';
import { formatQuantity } from '../../lib/format/quantities';
import type { InputLimit } from '../../lib/limits';
import { registerFocusedField } from './focusedField';

export interface NumberInputOptions {
  value: number;
  limit: InputLimit;
  /** Called with each valid value as it is typed. */
  onChange?(value: number): void;
  /** Called once, when the user leaves the field. */
  onCommit(value: number): void;
}

interface Draft {
  text: string;
  valueAtFocus: number;
  isClamped?: boolean;
  selection?: TextInputProps['selection'];
}

/** The typing rules of a clamped numeric field. */
export function useNumberInput({ value, limit, onChange, onCommit }: NumberInputOptions) {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [resolution, setResolution] = useState<FieldResolution | null>(null);

  function startEditing() {
    // Plain digits, because deleting a digit of "5,000" would leave the ambiguous "5,00".
    const text = String(value);
    setDraft({ text, valueAtFocus: value, selection: { start: 0, end: text.length } });
  }

  /** Hands the selection back to the user once the initial select-all has been applied. */
  function releaseSelection() {
    setDraft((current) => current && { ...current, selection: undefined });
  }

  function changeText(text: string) {
    // The rest of "50 lakh" arrives after "50 l" has been clamped.
    if (draft?.isClamped && text.startsWith(draft.text)) return;

    const valueAtFocus = draft?.valueAtFocus ?? value;
    const typedValue = parseNumericInput(text);
    const resolved = resolveFieldText(text, limit, valueAtFocus);
    const isAboveMaximum = typedValue !== null && typedValue > limit.max;

    setDraft({
      text: isAboveMaximum ? String(limit.max) : text,
      valueAtFocus,
      isClamped: isAboveMaximum,
    });
    setResolution(isAboveMaximum ? resolved : null);
    // A value below the minimum may be the start of a longer number.
    if (typedValue !== null && typedValue >= limit.min) onChange?.(resolved.value);
  }

  function commitDraft() {
    if (!draft) return;
    const resolved = resolveFieldText(draft.text, limit, draft.valueAtFocus);
    setDraft(null);
    if (resolved.note) setResolution(resolved);
    onCommit(resolved.value);
  }

  useEffect(() => {
    if (draft) return registerFocusedField(commitDraft);
  });

  const displayText = limit.unit === 'years' ? String(value) : formatQuantity(value, limit.unit);
  const inputProps = {
    value: draft?.text ?? displayText,
    selection: draft?.selection,
    onFocus: startEditing,
    onPressIn: releaseSelection,
    onSelectionChange({ nativeEvent: { selection } }) {
      if (selection.start === 0 && selection.end === draft?.text.length) releaseSelection();
    },
    onChangeText: changeText,
    onBlur: commitDraft,
  } satisfies TextInputProps;
  const isNoteCurrent = draft !== null || resolution?.value === value;

  return { inputProps, isEditing: draft !== null, note: isNoteCurrent ? resolution?.note : null };
}
