export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** The part of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<Database>;
  delete(): Promise<void>;
}

/** Resolves with the result of `task` once the transaction has committed. */
export function runTransaction<T>(database: Database, task: () => Promise<T>): Promise<T> {
  let result: T;
  return database
    .withTransactionAsync(async () => {
      result = await task();
    })
    .then(() => result);
}
