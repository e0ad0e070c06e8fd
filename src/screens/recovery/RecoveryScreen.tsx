import { useState } from 'react';
import { Button } from '../../components/shared/Button';
import { UnsupportedSchemaError } from '../../storage/repository';
import { ErrorScreen } from './ErrorScreen';

interface RecoveryScreenProps {
  error: unknown;
  attemptCount: number;
  onRetry(): void;
  onErase(): void;
}

/** Shown when the database cannot be opened or read. */
export function RecoveryScreen({ error, attemptCount, onRetry, onErase }: RecoveryScreenProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <ErrorScreen
        title="Erase everything?"
        message="Your plans, SIPs, chat and preferences on this phone will be gone for good. You can restore a backup afterwards in Settings."
      >
        <Button
          variant="destructivePrimary"
          label="Erase everything"
          onPress={() => {
            setIsConfirming(false);
            onErase();
          }}
        />
        <Button variant="plain" label="Keep my data" onPress={() => setIsConfirming(false)} />
      </ErrorScreen>
    );
  }

  return (
    <ErrorScreen
      title={attemptCount > 1 ? 'Your data still won’t open' : 'Couldn’t open your data'}
      message={
        error instanceof UnsupportedSchemaError
          ? 'It was saved by a newer version of Boond. Update the app to open it. Nothing has been changed.'
          : 'Nothing has been changed or deleted. If this phone is low on storage, free some up and retry.'
      }
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
      <Button
        variant="plain"
        label="Erase and start afresh"
        onPress={() => setIsConfirming(true)}
      />
    </ErrorScreen>
  );
}
