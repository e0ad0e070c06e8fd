import type { BackupData } from '../lib/backup/backupFile';
import type { BackupMerge } from '../lib/backup/merge';
import type { Caps } from '../lib/limits';
import type { ChatMessage, SavedPlan, Settings, TrackedSip } from '../types/models';

export interface StoredData {
  settings: Settings;
  savedPlans: SavedPlan[];
  trackedSips: TrackedSip[];
  /** In insertion order. */
  chatMessages: ChatMessage[];
}

export type InsertResult = 'inserted' | 'capReached';

/** The database was written by a later release. */
export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number, maxSchemaVersion: number) {
    super(`Unsupported schema version ${schemaVersion}; expected at most ${maxSchemaVersion}`);
  }
}

/** Calls run one at a time, in order. A call that rejects has changed nothing. */
export interface Repository {
  /** Opens and migrates the database. Can be called again after a rejection. */
  open(): Promise<void>;
  /** Rejects if a row is invalid. */
  readAll(): Promise<StoredData>;

  updateSettings(changes: Partial<Settings>): Promise<void>;

  /** Inserts unless `maxCount` rows exist already. `Infinity` means no cap. */
  insertSavedPlan(plan: SavedPlan, maxCount: number): Promise<InsertResult>;
  updateSavedPlan(plan: SavedPlan): Promise<void>;
  deleteSavedPlan(id: string): Promise<void>;

  /** Inserts unless `maxCount` rows exist already. `Infinity` means no cap. */
  insertTrackedSip(sip: TrackedSip, maxCount: number): Promise<InsertResult>;
  updateTrackedSip(sip: TrackedSip): Promise<void>;
  deleteTrackedSip(id: string): Promise<void>;

  /** Also deletes all but the last `MAX_CHAT_MESSAGE_COUNT` messages. */
  insertChatMessages(messages: ChatMessage[]): Promise<void>;
  deleteChatMessages(): Promise<void>;

  /** Returns those of `keys` that were not stored yet. */
  insertSeenMilestones(keys: string[]): Promise<string[]>;
  deleteSeenMilestones(): Promise<void>;

  /** Applies the merge unless it exceeds `caps`. */
  mergeBackup(backup: BackupData, caps: Caps): Promise<BackupMerge>;
  /** Keeps `isPro`, `proCheckedAt` and `trackingStatus`, which mirror the store and the system. */
  deleteAllData(): Promise<void>;
  /** Deletes the database file, even one that cannot be opened. Call `open` afterwards. */
  deleteDatabase(): Promise<void>;
}
