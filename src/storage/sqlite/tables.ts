import * as v from 'valibot';
import {
  chatMessageSchema,
  savedPlanSchema,
  settingsSchema,
  trackedSipSchema,
} from '../../lib/schemas';
import type { ChatMessage, SavedPlan, Settings, TrackedSip } from '../../types/models';
import type { Database, SqlRow } from './database';

export interface Table<Row> {
  name: string;
  /** Its keys are the table's column names. */
  schema: v.GenericSchema<Row> & { entries: object };
  /** Converts the columns whose type SQLite lacks: booleans and JSON. */
  decodeColumns?(row: SqlRow): SqlRow;
}

export const SAVED_PLAN_TABLE: Table<SavedPlan> = {
  name: 'SavedPlan',
  schema: savedPlanSchema,
  decodeColumns: (row) => ({ inflationOn: row.inflationOn === 1 }),
};

export const TRACKED_SIP_TABLE: Table<TrackedSip> = {
  name: 'TrackedSip',
  schema: trackedSipSchema,
};

export const CHAT_MESSAGE_TABLE: Table<ChatMessage> = {
  name: 'ChatMessage',
  schema: chatMessageSchema,
  decodeColumns: ({ scenarioInputs }) => ({
    scenarioInputs: typeof scenarioInputs === 'string' ? JSON.parse(scenarioInputs) : null,
  }),
};

export const SETTINGS_TABLE: Table<Settings> = {
  name: 'Settings',
  schema: settingsSchema,
  decodeColumns: (row) => ({ celebrationsOn: row.celebrationsOn === 1, isPro: row.isPro === 1 }),
};

function validateRow<Row>(table: Table<Row>, row: unknown): Row {
  const result = v.safeParse(table.schema, row);
  if (result.success) return result.output;
  throw new Error(`Invalid value in ${table.name}.${v.getDotPath(result.issues[0])}`);
}

export async function selectRows<Row>(database: Database, table: Table<Row>): Promise<Row[]> {
  const rows = await database.getAllAsync(`SELECT * FROM ${table.name} ORDER BY rowid`, []);
  return rows.map((row) => validateRow(table, { ...row, ...table.decodeColumns?.(row) }));
}

/**
 * Validates first, so that nothing is stored that `selectRows` would reject. The rows are bound as
 * one JSON parameter, which makes a restore of any size a single statement.
 */
export async function upsertRows<Row>(database: Database, table: Table<Row>, rows: Row[]) {
  const columns = Object.keys(table.schema.entries);
  const values = columns.map((column) => `value ->> '${column}'`);
  await database.runAsync(
    `INSERT OR REPLACE INTO ${table.name} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => validateRow(table, row)))],
  );
}
