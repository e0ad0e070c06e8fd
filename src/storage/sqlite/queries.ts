import type { BackupData } from '../../lib/backup/backupFile';
import { calculateMerge, listChangedRows } from '../../lib/backup/merge';
import { DEFAULT_PREFERENCES, DEFAULT_SETTINGS } from '../../lib/defaults';
import { type Caps, MAX_CHAT_MESSAGE_COUNT } from '../../lib/limits';
import type { ChatMessage, Settings } from '../../types/models';
import type { InsertResult, StoredData } from '../repository';
import type { Database } from './database';
import {
  CHAT_MESSAGE_TABLE,
  SAVED_PLAN_TABLE,
  selectRows,
  SETTINGS_TABLE,
  type Table,
  TRACKED_SIP_TABLE,
  upsertRows,
} from './tables';

async function readSettings(database: Database): Promise<Settings> {
  const [settings] = await selectRows(database, SETTINGS_TABLE);
  return settings ?? DEFAULT_SETTINGS;
}

export async function readAll(database: Database): Promise<StoredData> {
  return {
    settings: await readSettings(database),
    savedPlans: await selectRows(database, SAVED_PLAN_TABLE),
    trackedSips: await selectRows(database, TRACKED_SIP_TABLE),
    chatMessages: await selectRows(database, CHAT_MESSAGE_TABLE),
  };
}

export async function updateSettings(database: Database, changes: Partial<Settings>) {
  await upsertRows(database, SETTINGS_TABLE, [{ ...(await readSettings(database)), ...changes }]);
}

export async function insertRow<Row>(
  database: Database,
  table: Table<Row>,
  row: Row,
  maxCount: number,
): Promise<InsertResult> {
  const [result] = await database.getAllAsync(`SELECT COUNT(*) AS rowCount FROM ${table.name}`, []);
  if (Number(result?.rowCount) >= maxCount) return 'capReached';
  await upsertRows(database, table, [row]);
  return 'inserted';
}

export async function updateRow<Row extends { id: string }>(
  database: Database,
  table: Table<Row>,
  row: Row,
) {
  const matches = await database.getAllAsync(`SELECT id FROM ${table.name} WHERE id = ?`, [row.id]);
  if (matches.length === 0) throw new Error(`No ${table.name} row has id ${row.id}`);
  await upsertRows(database, table, [row]);
}

export async function deleteRow<Row>(database: Database, table: Table<Row>, id: string) {
  await database.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}

export async function insertChatMessages(database: Database, messages: ChatMessage[]) {
  await upsertRows(database, CHAT_MESSAGE_TABLE, messages);
  await database.runAsync(
    'DELETE FROM ChatMessage WHERE sequence <= (SELECT MAX(sequence) FROM ChatMessage) - ?',
    [MAX_CHAT_MESSAGE_COUNT],
  );
}

export function deleteChatMessages(database: Database) {
  return database.execAsync('DELETE FROM ChatMessage');
}

export async function insertSeenMilestones(database: Database, keys: string[]) {
  const insertedRows = await database.getAllAsync(
    'INSERT OR IGNORE INTO MilestoneSeen (key) SELECT value FROM json_each(?) RETURNING key',
    [JSON.stringify(keys)],
  );
  return insertedRows.map((row) => String(row.key));
}

export function deleteSeenMilestones(database: Database) {
  return database.execAsync('DELETE FROM MilestoneSeen');
}

export async function mergeBackup(database: Database, backup: BackupData, caps: Caps) {
  const { settings, savedPlans, trackedSips } = await readAll(database);
  const merge = calculateMerge({ preferences: settings, savedPlans, trackedSips }, backup, caps);
  if (merge.exceedsCaps) return merge;

  await upsertRows(database, SAVED_PLAN_TABLE, listChangedRows(merge.savedPlans));
  await upsertRows(database, TRACKED_SIP_TABLE, listChangedRows(merge.trackedSips));
  await updateSettings(database, merge.preferences);
  return merge;
}

export async function deleteAllData(database: Database) {
  await database.execAsync('DELETE FROM SavedPlan; DELETE FROM TrackedSip');
  await deleteChatMessages(database);
  await deleteSeenMilestones(database);
  await updateSettings(database, DEFAULT_PREFERENCES);
}
