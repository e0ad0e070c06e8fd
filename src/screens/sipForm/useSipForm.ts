import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { resolveFieldText } from '../../lib/fieldInput';
import { parseNumericInput } from '../../lib/format/numericInput';
import {
  createBlankSipForm,
  createSipForm,
  parseSipForm,
  SIP_FIELD_LIMITS,
  type SipField,
  type SipFormMessages,
  type SipNumberField,
} from '../../lib/sipForm';
import { useCurrentDate, useStores } from '../../state/AppContext';
import type { TrackedSip } from '../../types/models';

function isNumberField(field: SipField): field is SipNumberField {
  return field in SIP_FIELD_LIMITS;
}

export function useSipForm(original: TrackedSip | undefined) {
  const { settings } = useStores();
  const currentDate = useCurrentDate();
  const [initialValues] = useState(() =>
    original
      ? createSipForm(original)
      : createBlankSipForm(settings.getState().settings, currentDate),
  );
  const [values, setValues] = useState(initialValues);
  const lastValidValues = useRef({ ...initialValues });
  const [notes, setNotes] = useState<SipFormMessages>({});
  const [visitedFields, setVisitedFields] = useState<SipField[]>(['startDate']);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { details, errors, isValid } = parseSipForm(values, original, currentDate);

  function changeField(field: SipField, text: string, note: string | null = null) {
    setValues((current) => ({ ...current, [field]: text }));
    setNotes((current) => ({ ...current, [field]: note }));
  }

  /** Applies the calculator's rules: clamp with a note, or go back to the last valid value. */
  function resolveNumberField(field: SipNumberField) {
    const fallback =
      parseNumericInput(lastValidValues.current[field]) ?? parseNumericInput(values[field]);
    if (fallback === null) return;
    const { value, note } = resolveFieldText(values[field], SIP_FIELD_LIMITS[field], fallback);
    lastValidValues.current[field] = String(value);
    changeField(field, String(value), note);
  }

  function handleFieldBlur(field: SipField) {
    setVisitedFields((fields) => [...fields, field]);
    if (isNumberField(field)) resolveNumberField(field);
  }

  return {
    values,
    details,
    errors,
    notes,
    isValid,
    hasSubmitted,
    isDirty: !shallow(values, initialValues),
    getVisibleError: (field: SipField) =>
      hasSubmitted || visitedFields.includes(field) ? errors[field] : null,
    changeField,
    handleFieldBlur,
    revealErrors: () => setHasSubmitted(true),
  };
}

export type SipForm = ReturnType<typeof useSipForm>;
