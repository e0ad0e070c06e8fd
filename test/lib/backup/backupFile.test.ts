import { parseBackup, readBackup, serializeBackup } from '../../../src/lib/backup/backupFile';
import { DEFAULT_SETTINGS } from '../../../src/lib/defaults';
import backupV1 from '../../fixtures/backup-v1.json';
import { createBackupData, createSavedPlan, createTrackedSip } from '../../support/factories';

const { preferences, savedPlans, trackedSips } = backupV1;
const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);

function createBackupText(overrides) {
  return JSON.stringify({ ...backupV1, ...overrides });
}

it('writes neither Pro nor tracking status', () => {
  const data = createBackupData({ preferences: { ...DEFAULT_SETTINGS, isPro: true } });

  expect(serializeBackup(data, backupV1.exportedAt)).not.toMatch(/isPro|proChecked|tracking/);
});

it.each([
  ['as exported', BACKUP_TEXT],
  ['with a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['with CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  [
    'with timestamps in another time zone',
    BACKUP_TEXT.replaceAll('12:00:00.000Z', '17:30:00+05:30'),
  ],
  ['with reordered keys', JSON.stringify(Object.fromEntries(Object.entries(backupV1).reverse()))],
])('reads a version 1 backup %s', (_, text) => {
  expect(parseBackup(text).backup).toEqual({ preferences, savedPlans, trackedSips });
});

it('ignores a Pro status added to the file', () => {
  const text = createBackupText({ preferences: { ...preferences, isPro: true } });

  expect(parseBackup(text).backup.preferences).not.toHaveProperty('isPro');
});

it('recalculates the final value of an edited plan', () => {
  const text = createBackupText({ savedPlans: [createSavedPlan({ years: 15, finalValue: 1 })] });

  expect(parseBackup(text).backup.savedPlans[0].finalValue).toBe(25_22_880);
});

it.each([
  ['an empty file', '', 'isn’t a Boond backup'],
  ['a CSV file', 'Year,Value\n1,64047', 'isn’t a Boond backup'],
  ['other JSON', '{"version":1}', 'isn’t a Boond backup'],
  ['a truncated backup', BACKUP_TEXT.slice(0, 400), 'cut short'],
  ['a newer version', createBackupText({ version: 2 }), 'newer Boond'],
  ['a missing section', createBackupText({ trackedSips: undefined }), 'invalid “trackedSips”'],
  ['a duplicate id', createBackupText({ savedPlans: [savedPlans[0], savedPlans[0]] }), 'same “id”'],
])('refuses %s by naming the cause', (_, text, expectedCause) => {
  expect(parseBackup(text).message).toContain(expectedCause);
});

it.each([
  ['amount', 499],
  ['years', 2.5],
  ['name', '  '],
  ['updatedAt', 'yesterday'],
])('names a plan whose %s is %j', (field, value) => {
  const plans = [createSavedPlan(), createSavedPlan({ [field]: value })];

  expect(parseBackup(createBackupText({ savedPlans: plans })).message).toBe(
    `Plan 2 in this backup has a missing or invalid “${field}”.`,
  );
});

it.each([
  ['startDate', '2026-02-30'],
  ['startDate', '08/07/2026'],
  ['startDate', '1989-12-31'],
  ['stopDate', '2020-01-01'],
  ['currentValue', -1],
  ['currentValueAt', '2027-01-01'],
])('names a SIP whose %s is %j', (field, value) => {
  const sips = [createTrackedSip({ [field]: value })];

  expect(parseBackup(createBackupText({ trackedSips: sips })).message).toBe(
    `SIP 1 in this backup has a missing or invalid “${field}”.`,
  );
});

it('refuses a file over 5 MB without reading it', async () => {
  const readText = () => Promise.reject(new Error('readText must not be called'));

  const result = await readBackup({ byteCount: 5 * 1024 * 1024 + 1, readText });

  expect(result.message).toContain('over the 5 MB limit');
});
