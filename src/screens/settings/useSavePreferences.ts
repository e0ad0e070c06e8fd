import { showErrorToast } from '../../components/shared/toast';
import { logError } from '../../lib/logError';
import { useStores } from '../../state/AppContext';
import type { Preferences } from '../../types/models';

export function useSavePreferences() {
  const { settings } = useStores();
  return async function savePreferences(changes: Partial<Preferences>) {
    try {
      await settings.getState().updatePreferences(changes);
    } catch (error) {
      logError(error);
      showErrorToast('Couldn’t save that setting. Please try again.');
    }
  };
}
