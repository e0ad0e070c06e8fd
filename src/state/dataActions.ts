import { type BackupData, serializeBackup } from '../lib/backup/backupFile';
import { type BackupMerge, calculateMerge, listChangedRows } from '../lib/backup/merge';
import { DEFAULT_PREFERENCES } from '../lib/defaults';
import { toCalendarDate } from '../lib/format/dates';
import { getCaps } from '../lib/limits';
import { logError } from '../lib/logError';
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

function getCurrentCaps(stores: Stores) {
  return getCaps(stores.settings.getState().settings.isPro);
}

export async function exportBackup(services: Services, stores: Stores): Promise<void> {
  const now = new Date();
  await services.files.shareText({
    fileName: `Boond-backup-${toCalendarDate(now)}.json`,
    mimeType: 'application/json',
    text: serializeBackup(getLocalData(stores), now.toISOString()),
  });
}

/** What `restoreBackup` would change. */
export function previewRestore(stores: Stores, backup: BackupData): BackupMerge {
  return calculateMerge(getLocalData(stores), backup, getCurrentCaps(stores));
}

export async function restoreBackup(services: Services, stores: Stores, backup: BackupData) {
  const merge = await services.repository.mergeBackup(backup, getCurrentCaps(stores));
  if (merge.exceedsCaps) return merge;

  const { savedPlans, trackedSips } = getLocalData(stores);
  stores.plans.getState().replaceRows(upsertById(savedPlans, listChangedRows(merge.savedPlans)));
  stores.sips.getState().replaceRows(upsertById(trackedSips, listChangedRows(merge.trackedSips)));
  stores.settings.getState().adoptPreferences(merge.preferences);
  return merge;
}

/** Rejects, with nothing deleted, if the database transaction fails. */
export async function deleteAllData(services: Services, stores: Stores): Promise<void> {
  stores.chat.getState().cancelAnswer();
  await services.repository.deleteAllData();

  stores.plans.getState().replaceRows([]);
  stores.sips.getState().replaceRows([]);
  stores.chat.setState({ messages: [] });
  stores.celebration.getState().clearCelebration();
  stores.settings.getState().adoptPreferences(DEFAULT_PREFERENCES);
  stores.calculator.getState().resetInputs(DEFAULT_PREFERENCES);

  await services.flags.clearFlags().catch(logError);
  await services.files.clearCachedFiles().catch(logError);
  stores.model.getState().refreshModel().catch(logError);
}
