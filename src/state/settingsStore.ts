import { createStore } from 'zustand';
import { type Caps, getCaps } from '../lib/limits';
import { logError } from '../lib/logError';
import type { Repository } from '../storage/repository';
import type { Preferences, Settings } from '../types/models';

type ExternalSettings = Omit<Settings, keyof Preferences>;

interface SettingsState {
  settings: Settings;
  getCaps(): Caps;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  /** Takes preferences that are already stored, after a restore or "Delete all data". */
  setStoredPreferences(changes: Partial<Preferences>): void;
  /**
   * Records what the store or the system reported. Unlike other writes it applies even if it
   * cannot be saved: a full disk must not withhold a purchase or ignore a withdrawn consent.
   */
  syncExternalSettings(changes: Partial<ExternalSettings>): Promise<void>;
}

export function createSettingsStore(repository: Repository, initialSettings: Settings) {
  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,

    getCaps: () => getCaps(get().settings.isPro),

    async updatePreferences(changes) {
      await repository.updateSettings(changes);
      get().setStoredPreferences(changes);
    },

    setStoredPreferences: (changes) => set({ settings: { ...get().settings, ...changes } }),

    async syncExternalSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      await repository.updateSettings(changes).catch(logError);
    },
  }));
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
