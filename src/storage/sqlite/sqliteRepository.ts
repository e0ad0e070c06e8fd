import { createTaskQueue } from '../../lib/taskQueue';
import type { Repository } from '../repository';
import { type Database, type DatabaseFile, runTransaction } from './database';
import { migrateDatabase } from './migrations';
import * as queries from './queries';
import { SAVED_PLAN_TABLE, TRACKED_SIP_TABLE } from './tables';

export function createSqliteRepository(file: DatabaseFile): Repository {
  let openDatabase: Database | null = null;
  // expo-sqlite's transactions are not isolated from other calls, so tasks run one at a time.
  const enqueueTask = createTaskQueue();

  function runQuery<T>(query: (database: Database) => Promise<T>): Promise<T> {
    return enqueueTask(() => {
      const database = openDatabase;
      if (!database) throw new Error('The database is not open; call open() first');
      return runTransaction(database, () => query(database));
    });
  }

  async function openAndMigrate() {
    openDatabase ??= await file.open();
    // Without secure_delete, deleted rows stay readable in the file's free pages.
    await openDatabase.execAsync('PRAGMA secure_delete = ON');
    await migrateDatabase(openDatabase);
  }

  async function closeAndDelete() {
    await openDatabase?.closeAsync();
    openDatabase = null;
    await file.delete();
  }

  return {
    open: () => enqueueTask(openAndMigrate),
    readAll: () => runQuery(queries.readAll),
    updateSettings: (changes) => runQuery((db) => queries.updateSettings(db, changes)),

    insertSavedPlan: (plan, maxCount) =>
      runQuery((db) => queries.insertRow(db, SAVED_PLAN_TABLE, plan, maxCount)),
    updateSavedPlan: (plan) => runQuery((db) => queries.updateRow(db, SAVED_PLAN_TABLE, plan)),
    deleteSavedPlan: (id) => runQuery((db) => queries.deleteRow(db, SAVED_PLAN_TABLE, id)),

    insertTrackedSip: (sip, maxCount) =>
      runQuery((db) => queries.insertRow(db, TRACKED_SIP_TABLE, sip, maxCount)),
    updateTrackedSip: (sip) => runQuery((db) => queries.updateRow(db, TRACKED_SIP_TABLE, sip)),
    deleteTrackedSip: (id) => runQuery((db) => queries.deleteRow(db, TRACKED_SIP_TABLE, id)),

    insertChatMessages: (messages) => runQuery((db) => queries.insertChatMessages(db, messages)),
    deleteChatMessages: () => runQuery(queries.deleteChatMessages),

    insertSeenMilestones: (keys) => runQuery((db) => queries.insertSeenMilestones(db, keys)),
    deleteSeenMilestones: () => runQuery(queries.deleteSeenMilestones),

    mergeBackup: (backup, caps) => runQuery((db) => queries.mergeBackup(db, backup, caps)),
    deleteAllData: () => runQuery(queries.deleteAllData),
    deleteDatabase: () => enqueueTask(closeAndDelete),
  };
}
