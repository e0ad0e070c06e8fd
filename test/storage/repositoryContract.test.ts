import { DEFAULT_PREFERENCES } from '../../src/lib/defaults';
import { createSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import {
  createBackupData,
  createChatMessage,
  createPlanInputs,
  createSavedPlan,
  createTrackedSip,
} from '../support/factories';
import { createInMemoryRepository } from '../support/inMemoryRepository';
import { createSqlJsFile } from '../support/sqlJsFile';

describe.each([
  ['SQLite', async () => createSqliteRepository(await createSqlJsFile())],
  ['in-memory', async () => createInMemoryRepository()],
])('the %s repository', (_, createRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await createRepository();
    await repository.open();
  });

  async function readStored(key) {
    return (await repository.readAll())[key];
  }

  it('starts with the default settings', async () => {
    expect(await readStored('settings')).toEqual({
      defaultAmount: 5_000,
      defaultReturn: 12,
      defaultYears: 10,
      defaultInflation: 6,
      celebrationsOn: true,
      themePreference: 'system',
      isPro: false,
      proCheckedAt: null,
      trackingStatus: 'unasked',
    });
  });

  it('keeps both of two overlapping settings updates', async () => {
    await Promise.all([
      repository.updateSettings({ isPro: true }),
      repository.updateSettings({ defaultReturn: 10.55 }),
    ]);

    expect(await readStored('settings')).toMatchObject({ isPro: true, defaultReturn: 10.55 });
  });

  describe.each([
    ['SavedPlan', 'savedPlans', createSavedPlan],
    ['TrackedSip', 'trackedSips', createTrackedSip],
  ])('%s', (model, collection, createRow) => {
    const insertRow = (row, maxCount = Infinity) => repository[`insert${model}`](row, maxCount);
    const updateRow = (row) => repository[`update${model}`](row);
    const deleteRow = (id) => repository[`delete${model}`](id);

    it.each(['घर का सपना 🏠', `x'); DROP TABLE ${model};--`, '007', 'null', '{"a": "\\"}'])(
      'stores the name %s as text',
      async (name) => {
        const row = createRow({ name });

        await insertRow(row);

        expect(await readStored(collection)).toEqual([row]);
      },
    );

    it('updates a row', async () => {
      const row = createRow();
      await insertRow(row);

      await updateRow({ ...row, name: 'Renamed' });

      expect(await readStored(collection)).toEqual([{ ...row, name: 'Renamed' }]);
    });

    it('rejects an update of a missing row', async () => {
      await expect(updateRow(createRow({ id: 'missing' }))).rejects.toThrow('has id missing');
    });

    it('deletes only the given row', async () => {
      await insertRow(createRow({ id: 'first' }));
      await insertRow(createRow({ id: 'second' }));

      await deleteRow('first');

      expect(await readStored(collection)).toMatchObject([{ id: 'second' }]);
    });

    it('lets only one of two overlapping inserts reach the cap', async () => {
      const results = await Promise.all([insertRow(createRow(), 1), insertRow(createRow(), 1)]);

      expect(results).toEqual(['inserted', 'capReached']);
    });
  });

  it('stores the scenario of an answer', async () => {
    const answer = createChatMessage({ scenarioInputs: createPlanInputs({ inflationOn: true }) });

    await repository.insertChatMessages([answer]);

    expect(await readStored('chatMessages')).toEqual([answer]);
  });

  it('keeps the last 100 chat messages in order', async () => {
    const messages = Array.from({ length: 103 }, () => createChatMessage());

    await repository.insertChatMessages(messages.slice(0, 99));
    await repository.insertChatMessages(messages.slice(99));

    expect(await readStored('chatMessages')).toEqual(messages.slice(3));
  });

  it('deletes the chat', async () => {
    await repository.insertChatMessages([createChatMessage()]);

    await repository.deleteChatMessages();

    expect(await readStored('chatMessages')).toEqual([]);
  });

  it('reports only the milestones that were not seen before', async () => {
    await repository.insertSeenMilestones(['10l']);

    expect(await repository.insertSeenMilestones(['10l', '25l'])).toEqual(['25l']);
  });

  it('deletes the seen milestones', async () => {
    await repository.insertSeenMilestones(['10l']);

    await repository.deleteSeenMilestones();

    expect(await repository.insertSeenMilestones(['10l'])).toEqual(['10l']);
  });

  describe('mergeBackup', () => {
    const backup = createBackupData({
      preferences: { ...DEFAULT_PREFERENCES, defaultYears: 25 },
      savedPlans: [createSavedPlan()],
      trackedSips: [createTrackedSip(), createTrackedSip()],
    });

    it('stores the whole backup', async () => {
      await repository.mergeBackup(backup, { savedPlans: 1, trackedSips: 2 });

      const { preferences, ...rows } = backup;
      expect(await repository.readAll()).toMatchObject({ settings: preferences, ...rows });
    });

    it('changes nothing past a cap', async () => {
      const dataBefore = await repository.readAll();

      await repository.mergeBackup(backup, { savedPlans: 1, trackedSips: 1 });

      expect(await repository.readAll()).toEqual(dataBefore);
    });
  });

  describe('deleteAllData', () => {
    const externalSettings = {
      isPro: true,
      proCheckedAt: '2027-01-01T00:00:00.000Z',
      trackingStatus: 'denied',
    };

    beforeEach(async () => {
      await repository.insertSavedPlan(createSavedPlan(), Infinity);
      await repository.insertTrackedSip(createTrackedSip(), Infinity);
      await repository.insertChatMessages([createChatMessage()]);
      await repository.updateSettings({ ...externalSettings, defaultYears: 25 });
      await repository.deleteAllData();
    });

    it('removes everything that the user entered', async () => {
      expect(await repository.readAll()).toMatchObject({
        settings: { defaultYears: 10 },
        savedPlans: [],
        trackedSips: [],
        chatMessages: [],
      });
    });

    it('keeps the settings that mirror the store and the system', async () => {
      expect(await readStored('settings')).toMatchObject(externalSettings);
    });
  });

  it('is empty after deleteDatabase', async () => {
    await repository.insertSavedPlan(createSavedPlan(), Infinity);

    await repository.deleteDatabase();
    await repository.open();

    expect(await readStored('savedPlans')).toEqual([]);
  });
});
