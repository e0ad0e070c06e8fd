import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Sheet } from './Sheet';
import { useSheetControls } from './SheetHost';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Runs after the sheet has closed. */
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: ConfirmSheetProps) {
  const { closeSheet } = useSheetControls();
  return (
    <Sheet title={title}>
      <AppText color="secondaryText">{message}</AppText>
      <Button
        variant="destructivePrimary"
        label={confirmLabel}
        onPress={() => closeSheet(onConfirm)}
      />
      <Button variant="secondary" label={cancelLabel} onPress={() => closeSheet()} />
    </Sheet>
  );
}
