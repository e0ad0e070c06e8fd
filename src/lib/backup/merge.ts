import type { Preferences, SavedPlan, Timestamp, TrackedSip } from '../../types/models';
import { DEFAULT_PREFERENCES } from '../defaults';
import type { Caps } from '../limits';
import type { BackupData } from './backupFile';

interface VersionedRow {
  id: string;
  updatedAt: Timestamp;
}

export interface RowChanges<Row> {
  addedRows: Row[];
  updatedRows: Row[];
}

export interface BackupMerge {
  savedPlans: RowChanges<SavedPlan>;
  trackedSips: RowChanges<TrackedSip>;
  preferences: Preferences;
  /** Whether the added rows would take a collection past its cap. Such a merge is not applied. */
  exceedsCaps: boolean;
}

function findRowChanges<Row extends VersionedRow>(localRows: Row[], backupRows: Row[]) {
  const localRowsById = new Map(localRows.map((row) => [row.id, row]));
  const changes: RowChanges<Row> = { addedRows: [], updatedRows: [] };
  for (const row of backupRows) {
    const localRow = localRowsById.get(row.id);
    if (!localRow) changes.addedRows.push(row);
    else if (row.updatedAt > localRow.updatedAt) changes.updatedRows.push(row);
  }
  return changes;
}

/** Preferences have no timestamp, so one that the user changed on this phone counts as newer. */
function mergePreferences(local: Preferences, backup: Preferences): Preferences {
  function selectValue<Key extends keyof Preferences>(key: Key): Preferences[Key] {
    return local[key] === DEFAULT_PREFERENCES[key] ? backup[key] : local[key];
  }
  return {
    defaultAmount: selectValue('defaultAmount'),
    defaultReturn: selectValue('defaultReturn'),
    defaultYears: selectValue('defaultYears'),
    defaultInflation: selectValue('defaultInflation'),
    celebrationsOn: selectValue('celebrationsOn'),
    themePreference: selectValue('themePreference'),
  };
}

function isOverCap(localCount: number, addedCount: number, cap: number): boolean {
  return addedCount > 0 && localCount + addedCount > cap;
}

export function calculateMerge(local: BackupData, backup: BackupData, caps: Caps): BackupMerge {
  const savedPlans = findRowChanges(local.savedPlans, backup.savedPlans);
  const trackedSips = findRowChanges(local.trackedSips, backup.trackedSips);
  return {
    savedPlans,
    trackedSips,
    preferences: mergePreferences(local.preferences, backup.preferences),
    exceedsCaps:
      isOverCap(local.savedPlans.length, savedPlans.addedRows.length, caps.savedPlans) ||
      isOverCap(local.trackedSips.length, trackedSips.addedRows.length, caps.trackedSips),
  };
}

export function listChangedRows<Row>({ addedRows, updatedRows }: RowChanges<Row>): Row[] {
  return [...addedRows, ...updatedRows];
}
