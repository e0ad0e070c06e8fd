import { createStore } from 'zustand';
import type { Assistant, AssistantAvailability } from '../services/assistant';

/** The state of the phone's language model. */
interface ModelState {
  /** Null until the first check has answered. */
  availability: AssistantAvailability | null;
  isOptedIn: boolean;
  refreshModel(): Promise<void>;
  setOptedIn(isOptedIn: boolean): Promise<void>;
  /** Rejects if the download fails. */
  downloadModel(): Promise<void>;
}

export function createModelStore(assistant: Assistant) {
  return createStore<ModelState>((set, get) => ({
    availability: null,
    isOptedIn: false,

    async refreshModel() {
      set({ isOptedIn: await assistant.isOptedIn() });
      set({ availability: await assistant.getAvailability() });
    },

    async setOptedIn(isOptedIn) {
      await assistant.setOptedIn(isOptedIn);
      await get().refreshModel();
    },

    async downloadModel() {
      set({ availability: 'downloading' });
      const result = await assistant.downloadModel();
      await get().refreshModel();
      if (result === 'failed') throw new Error('Assistant.downloadModel returned "failed"');
    },
  }));
}
