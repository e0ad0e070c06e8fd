import { UnsupportedSchemaError } from '../repository';
import type { Database } from './database';

/** Entry n upgrades `user_version` n to n + 1. Append only: never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE SavedPlan (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    amount REAL NOT NULL,
    returnPct REAL NOT NULL,
    years INTEGER NOT NULL,
    stepUpPct REAL NOT NULL,
    inflationOn INTEGER NOT NULL,
    inflationPct REAL NOT NULL,
    existingSavings REAL NOT NULL,
    finalValue REAL NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE TABLE TrackedSip (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    fundName TEXT,
    monthlyAmount REAL NOT NULL,
    startDate TEXT NOT NULL,
    stopDate TEXT,
    stepUpPct REAL NOT NULL,
    returnPct REAL NOT NULL,
    horizonYears INTEGER NOT NULL,
    currentValue REAL,
    currentValueAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE TABLE ChatMessage (
    sequence INTEGER PRIMARY KEY,
    id TEXT UNIQUE NOT NULL,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    scenarioInputs TEXT,
    answerSource TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE TABLE Settings (
    id INTEGER UNIQUE NOT NULL DEFAULT 1 CHECK (id = 1),
    defaultAmount REAL NOT NULL,
    defaultReturn REAL NOT NULL,
    defaultYears INTEGER NOT NULL,
    defaultInflation REAL NOT NULL,
    celebrationsOn INTEGER NOT NULL,
    themePreference TEXT NOT NULL,
    isPro INTEGER NOT NULL,
    proCheckedAt TEXT,
    trackingStatus TEXT NOT NULL
  );
  CREATE TABLE MilestoneSeen (key TEXT PRIMARY KEY NOT NULL);`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.getAllAsync('PRAGMA user_version', []);
  const storedVersion = Number(row?.user_version);
  if (storedVersion > SCHEMA_VERSION)
    throw new UnsupportedSchemaError(storedVersion, SCHEMA_VERSION);

  for (const [fromVersion, sql] of MIGRATIONS.entries()) {
    if (fromVersion < storedVersion) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(sql);
      await database.execAsync(`PRAGMA user_version = ${fromVersion + 1}`);
    });
  }
}
