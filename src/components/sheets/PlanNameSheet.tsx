import { type ReactNode, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import { getLengthError, getNameError, normalizeName } from '../../lib/names';
import { TextField } from '../fields/TextField';
import { Button, Chip } from '../shared/Button';
import { Row } from '../shared/Flex';
import { Sheet } from './Sheet';

interface PlanNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  suggestedNames?: string[];
  /** If it rejects, the sheet stays open with the name in it. */
  onSubmit(name: string): Promise<void>;
  children?: ReactNode;
}

export function PlanNameSheet(props: PlanNameSheetProps) {
  const { title, submitLabel, initialName = '', suggestedNames, onSubmit, children } = props;
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveName, isSaving] = useAsyncAction(
    onSubmit,
    'Couldn’t save the plan. Please try again.',
  );
  const name = normalizeName(text);
  const error = hasSubmitted ? getNameError(name) : getLengthError(name, MAX_NAME_LENGTH);

  function submitName() {
    setHasSubmitted(true);
    if (!getNameError(name)) void saveName(name);
  }

  return (
    <Sheet title={title} hasUnsavedText={text !== initialName}>
      {children}
      <TextField
        isInSheet
        label="Plan name"
        placeholder="What is it for?"
        autoCapitalize="sentences"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      {suggestedNames && (
        <Row wrap gap="xs">
          {suggestedNames.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => setText(suggestion)} />
          ))}
        </Row>
      )}
      <Button label={submitLabel} isBusy={isSaving} onPress={submitName} />
    </Sheet>
  );
}
