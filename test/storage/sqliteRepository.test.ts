import { readFileSync } from 'node:fs';
import { UnsupportedSchemaError } from '../../src/storage/repository';
import { SCHEMA_VERSION } from '../../src/storage/sqlite/migrations';
import { createSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import backupV1 from '../fixtures/backup-v1.json';
import { createSavedPlan } from '../support/factories';
import { createSqlJsFile } from '../support/sqlJsFile';

const FAIL_SETTINGS_WRITES = `CREATE TRIGGER failWrite BEFORE INSERT ON Settings
  BEGIN SELECT RAISE(ABORT, 'disk full'); END`;

async function openRepository(initialBytes?) {
  const file = await createSqlJsFile(initialBytes);
  const repository = createSqliteRepository(file);
  await repository.open();
  return { file, repository };
}

const schemaVersions = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

it.each(schemaVersions)('opens a database of schema version %d whole', async (version) => {
  const bytes = readFileSync(`${__dirname}/../fixtures/database-v${version}.sqlite`);

  const { repository } = await openRepository(bytes);

  expect(await repository.readAll()).toMatchObject({
    settings: { ...backupV1.preferences, isPro: true, trackingStatus: 'denied' },
    savedPlans: backupV1.savedPlans,
    trackedSips: backupV1.trackedSips,
    chatMessages: [{ text: '10k for 20 years?' }, { scenarioInputs: { amount: 10_000 } }],
  });
});

it('refuses a newer schema version', async () => {
  const { file, repository } = await openRepository();
  await file.connection.execAsync('PRAGMA user_version = 99');

  await expect(repository.open()).rejects.toThrow(UnsupportedSchemaError);
});

it('leaves a database of a newer version untouched', async () => {
  const { file, repository } = await openRepository();
  await file.connection.execAsync('PRAGMA user_version = 99');
  const bytesBefore = file.exportBytes();

  await Promise.allSettled([repository.open()]);

  expect(file.exportBytes().equals(bytesBefore)).toBe(true);
});

it('refuses a file that is not a database', async () => {
  const file = await createSqlJsFile(Buffer.from('plain text '.repeat(100)));

  await expect(createSqliteRepository(file).open()).rejects.toThrow('not a database');
});

it('rolls back a migration that fails part-way', async () => {
  const file = await createSqlJsFile();
  await file.connection.execAsync('CREATE TABLE Settings (other)');

  await expect(createSqliteRepository(file).open()).rejects.toThrow('already exists');

  const tables = await file.connection.getAllAsync('SELECT name FROM sqlite_schema', []);
  expect(tables).toEqual([{ name: 'Settings' }]);
});

it('names the invalid column of a stored row', async () => {
  const { file, repository } = await openRepository();
  await repository.insertSavedPlan(createSavedPlan(), Infinity);
  await file.connection.execAsync("UPDATE SavedPlan SET mode = 'unknown'");

  await expect(repository.readAll()).rejects.toThrow('Invalid value in SavedPlan.mode');
});

it('refuses to store a row that it could not read back', async () => {
  const { repository } = await openRepository();

  const insertion = repository.insertSavedPlan(createSavedPlan({ years: 41 }), Infinity);

  await expect(insertion).rejects.toThrow('Invalid value in SavedPlan.years');
});

it.each([
  ['deleteAllData', []],
  ['mergeBackup', [backupV1, { savedPlans: 10, trackedSips: 3 }]],
])('rolls back %s when its last statement fails', async (method, parameters) => {
  const { file, repository } = await openRepository();
  const plan = createSavedPlan();
  await repository.insertSavedPlan(plan, Infinity);
  await file.connection.execAsync(FAIL_SETTINGS_WRITES);

  await expect(repository[method](...parameters)).rejects.toThrow('disk full');

  expect((await repository.readAll()).savedPlans).toEqual([plan]);
});

it('commits a write that overlaps a failing one', async () => {
  const { file, repository } = await openRepository();
  await file.connection.execAsync(FAIL_SETTINGS_WRITES);

  await Promise.allSettled([
    repository.updateSettings({ isPro: true }),
    repository.insertSavedPlan(createSavedPlan(), Infinity),
  ]);

  expect((await repository.readAll()).savedPlans).toHaveLength(1);
});

it('leaves no deleted text in the file', async () => {
  const { file, repository } = await openRepository();
  await repository.insertSavedPlan(createSavedPlan({ name: 'Private plan' }), Infinity);

  await repository.deleteAllData();

  expect(file.exportBytes().includes('Private plan')).toBe(false);
});
