import * as v from 'valibot';
import type { Preferences, SavedPlan, Timestamp, TrackedSip } from '../../types/models';
import { calculateProjection } from '../calculations/projection';
import { preferencesSchema, savedPlanSchema, trackedSipSchema } from '../schemas';

const BACKUP_FORMAT = 'boond-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_MEGABYTES = 5;

export interface BackupData {
  preferences: Preferences;
  savedPlans: SavedPlan[];
  trackedSips: TrackedSip[];
}

export interface TextFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** `message` is shown to the user. */
type BackupReadResult =
  { status: 'valid'; backup: BackupData } | { status: 'invalid'; message: string };

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const dataSchema = v.object({
  preferences: preferencesSchema,
  savedPlans: v.array(savedPlanSchema),
  trackedSips: v.array(trackedSipSchema),
});

export function serializeBackup(data: BackupData, exportedAt: Timestamp): string {
  // Parsing drops every key outside the schema, such as isPro and trackingStatus.
  const content = v.parse(dataSchema, data);
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt };
  return JSON.stringify({ ...header, ...content }, null, 2);
}

function createInvalidResult(message: string): BackupReadResult {
  return { status: 'invalid', message };
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const [section, rowIndex, field] = issue.path?.map(({ key }) => key) ?? [];
  if (typeof rowIndex !== 'number') {
    return `This backup has a missing or invalid “${v.getDotPath(issue)}”.`;
  }
  const rowLabel = `${section === 'savedPlans' ? 'Plan' : 'SIP'} ${rowIndex + 1}`;
  return `${rowLabel} in this backup has a missing or invalid “${field ?? 'id'}”.`;
}

function hasDuplicateIds(rows: { id: string }[]): boolean {
  return new Set(rows.map(({ id }) => id)).size < rows.length;
}

export function parseBackup(text: string): BackupReadResult {
  let json: unknown;
  try {
    // trim also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    if (text.includes(BACKUP_FORMAT)) {
      return createInvalidResult('This backup is cut short or damaged. Try exporting it again.');
    }
  }

  const header = v.safeParse(headerSchema, json);
  if (!header.success) return createInvalidResult('This file isn’t a Boond backup.');
  if (header.output.version > BACKUP_VERSION) {
    return createInvalidResult('This backup is from a newer Boond. Update the app to restore it.');
  }

  const data = v.safeParse(dataSchema, json, { abortEarly: true });
  if (!data.success) return createInvalidResult(describeIssue(data.issues[0]));
  if (hasDuplicateIds(data.output.savedPlans) || hasDuplicateIds(data.output.trackedSips)) {
    return createInvalidResult('Two entries in this backup have the same “id”.');
  }

  // finalValue is derived, so an edited file cannot show a figure that its inputs do not give.
  const savedPlans = data.output.savedPlans.map((plan) => ({
    ...plan,
    finalValue: calculateProjection(plan).finalValue,
  }));
  return { status: 'valid', backup: { ...data.output, savedPlans } };
}

export async function readBackup(file: TextFile): Promise<BackupReadResult> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    return createInvalidResult(
      `This file is over the ${MAX_BACKUP_MEGABYTES} MB limit for a backup.`,
    );
  }
  return parseBackup(await file.readText());
}
