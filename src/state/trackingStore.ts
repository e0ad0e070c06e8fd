import { createStore } from 'zustand';
import type { TrackingPrompt } from '../services/trackingPrompt';
import type { TrackingStatus } from '../types/models';
import type { SettingsStore } from './settingsStore';

interface TrackingState {
  isRequesting: boolean;
  /** Copies the system's status to Settings. The user can change it outside the app. */
  refreshStatus(): Promise<void>;
  requestConsent(): Promise<void>;
}

export function createTrackingStore(trackingPrompt: TrackingPrompt, settingsStore: SettingsStore) {
  async function storeStatus(trackingStatus: TrackingStatus) {
    const { settings, syncExternalSettings } = settingsStore.getState();
    if (trackingStatus !== settings.trackingStatus) await syncExternalSettings({ trackingStatus });
  }

  return createStore<TrackingState>((set, get) => ({
    isRequesting: false,

    async refreshStatus() {
      if (!get().isRequesting) await storeStatus(await trackingPrompt.status());
    },

    async requestConsent() {
      if (get().isRequesting) return;
      set({ isRequesting: true });
      try {
        await storeStatus(await trackingPrompt.request());
      } finally {
        set({ isRequesting: false });
      }
    },
  }));
}
