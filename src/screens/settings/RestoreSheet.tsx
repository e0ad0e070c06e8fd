import { useState } from 'react';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { ListCard } from '../../components/shared/Card';
import { InfoRow } from '../../components/shared/ListRow';
import { Notice } from '../../components/shared/Notice';
import { showSuccessToast } from '../../components/shared/toast';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/SheetHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { BackupData } from '../../lib/backup/backupFile';
import type { RowChanges } from '../../lib/backup/merge';
import { formatCount } from '../../lib/format/quantities';
import { FREE_CAPS } from '../../lib/limits';
import { useServices, useStores } from '../../state/AppContext';
import { previewRestore, restoreBackup } from '../../state/dataActions';

function describeChanges({ addedRows, updatedRows }: RowChanges<unknown>): string {
  const parts = [];
  if (addedRows.length > 0) parts.push(`${addedRows.length} to add`);
  if (updatedRows.length > 0) parts.push(`${updatedRows.length} to update`);
  return parts.join(', ') || 'Nothing new';
}

interface RestoreSheetProps {
  backup: BackupData;
  /** Runs after the sheet has closed. */
  onCapExceeded(): void;
}

export function RestoreSheet({ backup, onCapExceeded }: RestoreSheetProps) {
  const services = useServices();
  const stores = useStores();
  const { closeSheet } = useSheetControls();
  const [preview] = useState(() => previewRestore(stores, backup));

  const [startRestore, isRestoring] = useAsyncAction(async () => {
    const { exceedsCaps } = await restoreBackup(services, stores, backup);
    if (exceedsCaps) {
      closeSheet(onCapExceeded);
      return;
    }
    closeSheet();
    showSuccessToast('Backup restored');
  }, 'Couldn’t restore the backup. Nothing has changed.');

  return (
    <Sheet title="Restore this backup?">
      <ListCard>
        <InfoRow
          icon="bookmark-outline"
          title={formatCount(backup.savedPlans.length, 'saved plan')}
          subtitle={describeChanges(preview.savedPlans)}
        />
        <InfoRow
          icon="wallet-outline"
          title={formatCount(backup.trackedSips.length, 'tracked SIP')}
          subtitle={describeChanges(preview.trackedSips)}
        />
        <InfoRow
          icon="options-outline"
          title="Preferences"
          subtitle="Except those you changed on this phone"
        />
      </ListCard>
      {preview.exceedsCaps ? (
        <Notice
          tone="milestone"
          icon="star"
          title="This needs Pro"
          message={`It would take you past the free ${FREE_CAPS.savedPlans} plans or ${FREE_CAPS.trackedSips} SIPs.`}
        />
      ) : (
        <AppText variant="small" color="secondaryText">
          Nothing here is deleted, and anything you edited more recently is kept.
        </AppText>
      )}
      <Button
        label={preview.exceedsCaps ? 'Get Pro to restore' : 'Restore'}
        isBusy={isRestoring}
        onPress={startRestore}
      />
    </Sheet>
  );
}

export function InvalidBackupSheet({ message }: { message: string }) {
  const { closeSheet } = useSheetControls();
  return (
    <Sheet title="Couldn’t use that file">
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={message}
        message="Nothing on this phone has changed."
      />
      <Button variant="secondary" label="OK" onPress={() => closeSheet()} />
    </Sheet>
  );
}
