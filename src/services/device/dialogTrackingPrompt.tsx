import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { ConsentDialog } from '../../components/ads/ConsentDialog';
import { logError } from '../../lib/logError';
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
  /** Holds even if it cannot be stored, so that a refusal always takes effect. */
  let latestAnswer: TrackingStatus | null = null;

  return {
    async status() {
      const storedStatus = latestAnswer ?? (await AsyncStorage.getItem(STORAGE_KEY));
      return TRACKING_STATUSES.find((status) => status === storedStatus) ?? 'unasked';
    },

    async request() {
      const status = await new Promise<TrackingStatus>((resolve) => {
        dialogStore.setState({ onAnswer: resolve });
      });
      dialogStore.setState({ onAnswer: null });
      latestAnswer = status;
      await AsyncStorage.setItem(STORAGE_KEY, status).catch(logError);
      return status;
    },

    PromptView() {
      const { onAnswer } = useStore(dialogStore);
      return onAnswer && <ConsentDialog onAnswer={onAnswer} />;
    },
  };
}
