import { commitFocusedField } from '../../components/fields/focusedField';
import { ListCard } from '../../components/shared/Card';
import { playHaptic } from '../../components/shared/haptics';
import { ActionRow } from '../../components/shared/ListRow';
import { showErrorToast, showToast } from '../../components/shared/toast';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePaywall } from '../../hooks/usePaywall';
import { type BackupData, readBackup } from '../../lib/backup/backupFile';
import { useServices, useStores } from '../../state/AppContext';
import { deleteAllData, exportBackup } from '../../state/dataActions';
import { InvalidBackupSheet, RestoreSheet } from './RestoreSheet';

export function DataCard() {
  const services = useServices();
  const stores = useStores();
  const openSheet = useOpenSheet();
  const openPaywall = usePaywall();

  const [shareBackup] = useAsyncAction(() => {
    commitFocusedField();
    return exportBackup(services);
  }, 'Couldn’t create the backup. Please try again.');

  function openRestoreSheet(backup: BackupData) {
    const offerPro = () => openPaywall('restore', () => openRestoreSheet(backup));
    openSheet(<RestoreSheet backup={backup} onCapExceeded={offerPro} />);
  }

  const [pickBackup] = useAsyncAction(async () => {
    const file = await services.files.pickTextFile();
    if (!file) return;
    const result = await readBackup(file);
    if (result.status === 'valid') openRestoreSheet(result.backup);
    else openSheet(<InvalidBackupSheet message={result.message} />);
  }, 'Couldn’t read that file. Nothing has changed.');

  const [deleteEverything] = useAsyncAction(async () => {
    const isComplete = await deleteAllData(services, stores);
    playHaptic('deletion');
    if (isComplete) showToast('All data deleted');
    else showErrorToast('Your data is deleted, but some temporary files remain. Please try again.');
  }, 'Couldn’t delete your data. Nothing has changed.');

  const deleteConfirmation = (
    <ConfirmSheet
      title="Delete all data?"
      message="Your plans, SIPs, chat and preferences will be removed from this phone. This can’t be undone. A Pro purchase stays."
      confirmLabel="Delete everything"
      cancelLabel="Keep my data"
      onConfirm={deleteEverything}
    />
  );

  return (
    <ListCard title="Your data">
      <ActionRow
        icon="share-outline"
        title="Back up"
        subtitle="One file to take to a new phone"
        onPress={shareBackup}
      />
      <ActionRow
        icon="folder-open-outline"
        title="Restore a backup"
        subtitle="Adds to what is on this phone"
        onPress={pickBackup}
      />
      <ActionRow
        icon="trash-outline"
        tone="error"
        title="Delete all data"
        onPress={() => openSheet(deleteConfirmation)}
      />
    </ListCard>
  );
}
