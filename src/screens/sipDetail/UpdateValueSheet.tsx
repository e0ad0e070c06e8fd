import { useState } from 'react';
import { TextField } from '../../components/fields/TextField';
import { Button } from '../../components/shared/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { formatDate } from '../../lib/format/dates';
import { parseNumericInput } from '../../lib/format/numericInput';
import { formatRupees } from '../../lib/format/rupees';
import { getCurrentValueError } from '../../lib/sipForm';
import { useCurrentDate } from '../../state/AppContext';
import type { TrackedSip } from '../../types/models';
import { useUpdateSip } from './useUpdateSip';

export function UpdateValueSheet({ sip }: { sip: TrackedSip }) {
  const currentDate = useCurrentDate();
  const [updateSip, isSaving] = useUpdateSip(sip);
  const initialText = String(sip.currentValue ?? '');
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const currentValue = parseNumericInput(text);
  const error = getCurrentValueError(text, sip, currentDate);

  function submitValue() {
    setHasSubmitted(true);
    if (!error) void updateSip({ currentValue, currentValueAt: currentDate }, 'Value updated');
  }

  return (
    <Sheet title="What is it worth today?" hasUnsavedText={text !== initialText}>
      <TextField
        isInSheet
        selectTextOnFocus
        label="Current value"
        prefix="₹"
        keyboardType="decimal-pad"
        hint={
          currentValue === null
            ? 'Copy it from your statement or fund app.'
            : `${formatRupees(currentValue)} on ${formatDate(currentDate)}`
        }
        value={text}
        error={hasSubmitted ? error : null}
        onChangeText={setText}
        onSubmitEditing={submitValue}
      />
      <Button label="Save value" isBusy={isSaving} onPress={submitValue} />
    </Sheet>
  );
}
