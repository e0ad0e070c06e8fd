import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from '../../storage/sqlite/database';

const DATABASE_NAME = 'boond.db';

export const deviceDatabaseFile: DatabaseFile = {
  open: () => openDatabaseAsync(DATABASE_NAME),
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
