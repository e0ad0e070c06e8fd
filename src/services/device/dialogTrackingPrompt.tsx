import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { ConsentDialog } from '../../components/ads/ConsentDialog';
import { TRACKING_STATUSES, type TrackingStatus } from '../../types/models';
import type { TrackingPrompt } from '../trackingPrompt';

/** Not one of `FLAG_KEYS`: like a system permission, the answer outlives "Delete all data". */
const STORAGE_KEY = 'trackingConsent';

interface DialogState {
  /** Set while the dialog is open. */
  onAnswer: ((status: TrackingStatus) => void) | null;
}

/** Asks with the app's own dialog, on platforms that have no system prompt. */
export function createDialogTrackingPrompt(): TrackingPrompt {
  const dialogStore = createStore<DialogState>(() => ({ onAnswer: null }));

  return {
    async status() {
      const storedStatus = await AsyncStorage.getItem(STORAGE_KEY);
      return TRACKING_STATUSES.find((status) => status === storedStatus) ?? 'unasked';
    },

    async request() {
      const status = await new Promise<TrackingStatus>((resolve) => {
        dialogStore.setState({ onAnswer: resolve });
      });
      dialogStore.setState({ onAnswer: null });
      await AsyncStorage.setItem(STORAGE_KEY, status);
      return status;
    },

    PromptView() {
      const { onAnswer } = useStore(dialogStore);
      return onAnswer && <ConsentDialog onAnswer={onAnswer} />;
    },
  };
}
