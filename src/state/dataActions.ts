import { type BackupData, serializeBackup } from '../lib/backup/backupFile';
import { type BackupMerge, calculateMerge, listChangedRows } from '../lib/backup/merge';
import { DEFAULT_PREFERENCES } from '../lib/defaults';
import { toCalendarDate } from '../lib/format/dates';
import { upsertById } from '../lib/rows';
import type { Services } from '../services/services';
import type { Stores } from './stores';

// The actions that span several stores.

function getLocalData({ settings, plans, sips }: Stores): BackupData {
  return {
    preferences: settings.getState().settings,
    savedPlans: plans.getState().rows,
    trackedSips: sips.getState().rows,
  };
}

export async function exportBackup(services: Services): Promise<void> {
  // Reading the repository includes writes that are still queued.
  const { settings, savedPlans, trackedSips } = await services.repository.readAll();
  const now = new Date();
  await services.files.shareText({
    fileName: `Boond-backup-${toCalendarDate(now)}.json`,
    mimeType: 'application/json',
    text: serializeBackup({ preferences: settings, savedPlans, trackedSips }, now.toISOString()),
  });
}

/** What `restoreBackup` would change. */
export function previewRestore(stores: Stores, backup: BackupData): BackupMerge {
  return calculateMerge(getLocalData(stores), backup, stores.settings.getState().getCaps());
}

export async function restoreBackup(services: Services, stores: Stores, backup: BackupData) {
  const merge = await services.repository.mergeBackup(backup, stores.settings.getState().getCaps());
  if (merge.exceedsCaps) return merge;

  const { savedPlans, trackedSips } = getLocalData(stores);
  stores.plans.getState().replaceRows(upsertById(savedPlans, listChangedRows(merge.savedPlans)));
  stores.sips.getState().replaceRows(upsertById(trackedSips, listChangedRows(merge.trackedSips)));
  stores.settings.getState().setStoredPreferences(merge.preferences);
  return merge;
}

/**
 * Rejects, with nothing deleted, if the database transaction fails. Otherwise resolves with whether
 * the flags and cached files were removed too.
 */
export async function deleteAllData(services: Services, stores: Stores): Promise<boolean> {
  stores.chat.getState().cancelAnswer();
  await services.repository.deleteAllData();

  stores.plans.getState().replaceRows([]);
  stores.sips.getState().replaceRows([]);
  stores.chat.setState({ messages: [], draftText: '' });
  stores.celebration.getState().clearCelebration();
  stores.settings.getState().setStoredPreferences(DEFAULT_PREFERENCES);
  stores.calculator.getState().resetInputs(DEFAULT_PREFERENCES);

  const results = await Promise.allSettled([
    stores.model.getState().setOptedIn(false),
    services.flags.clearFlags(),
    services.files.clearCachedFiles(),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}
