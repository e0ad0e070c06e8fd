import { calculateMerge, listChangedRows } from '../../src/lib/backup/merge';
import { DEFAULT_PREFERENCES, DEFAULT_SETTINGS } from '../../src/lib/defaults';
import { MAX_CHAT_MESSAGE_COUNT } from '../../src/lib/limits';
import { upsertById } from '../../src/lib/rows';
import type { Repository, StoredData } from '../../src/storage/repository';

const NO_ROWS = { savedPlans: [], trackedSips: [], chatMessages: [] };

/** Wrap it with `createFailingRepository` to make its calls fail on demand. */
export function createInMemoryRepository(initialData: Partial<StoredData> = {}): Repository {
  let data: StoredData = { settings: DEFAULT_SETTINGS, ...NO_ROWS, ...initialData };
  let seenMilestoneKeys = [];

  function upsertRows(collection, rows) {
    data = { ...data, [collection]: upsertById(data[collection], rows) };
  }

  async function insertRow(collection, row, maxCount) {
    if (data[collection].length >= maxCount) return 'capReached';
    upsertRows(collection, [row]);
    return 'inserted';
  }

  async function updateRow(collection, row) {
    if (!data[collection].some(({ id }) => id === row.id)) {
      throw new Error(`No ${collection} row has id ${row.id}`);
    }
    upsertRows(collection, [row]);
  }

  async function deleteRow(collection, id) {
    data = { ...data, [collection]: data[collection].filter((row) => row.id !== id) };
  }

  async function updateSettings(changes) {
    data = { ...data, settings: { ...data.settings, ...changes } };
  }

  async function resetData(settings) {
    data = { settings, ...NO_ROWS };
    seenMilestoneKeys = [];
  }

  return {
    open: async () => {},
    readAll: async () => data,
    updateSettings,
    insertSavedPlan: (plan, maxCount) => insertRow('savedPlans', plan, maxCount),
    updateSavedPlan: (plan) => updateRow('savedPlans', plan),
    deleteSavedPlan: (id) => deleteRow('savedPlans', id),
    insertTrackedSip: (sip, maxCount) => insertRow('trackedSips', sip, maxCount),
    updateTrackedSip: (sip) => updateRow('trackedSips', sip),
    deleteTrackedSip: (id) => deleteRow('trackedSips', id),
    async insertChatMessages(messages) {
      const chatMessages = [...data.chatMessages, ...messages].slice(-MAX_CHAT_MESSAGE_COUNT);
      data = { ...data, chatMessages };
    },
    async deleteChatMessages() {
      data = { ...data, chatMessages: [] };
    },
    async insertSeenMilestones(keys) {
      const newKeys = keys.filter((key) => !seenMilestoneKeys.includes(key));
      seenMilestoneKeys.push(...newKeys);
      return newKeys;
    },
    async deleteSeenMilestones() {
      seenMilestoneKeys = [];
    },
    async mergeBackup(backup, caps) {
      const merge = calculateMerge({ ...data, preferences: data.settings }, backup, caps);
      if (merge.exceedsCaps) return merge;
      upsertRows('savedPlans', listChangedRows(merge.savedPlans));
      upsertRows('trackedSips', listChangedRows(merge.trackedSips));
      await updateSettings(merge.preferences);
      return merge;
    },
    deleteAllData: () => resetData({ ...data.settings, ...DEFAULT_PREFERENCES }),
    deleteDatabase: () => resetData(DEFAULT_SETTINGS),
  };
}
