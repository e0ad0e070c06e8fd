import { useCallback } from 'react';
import type { StoreApi } from 'zustand';
import { playHaptic } from '../components/shared/haptics';
import { showErrorToast, showToast } from '../components/shared/toast';
import { logError } from '../lib/logError';
import type { CollectionState } from '../state/collectionStore';
import type { RowMetadata } from '../types/models';

/** Returns a function that deletes a row, offers Undo, and resolves with whether it deleted. */
export function useDeleteWithUndo<Fields extends { name: string }>(
  store: StoreApi<CollectionState<Fields>>,
) {
  return useCallback(
    async (row: Fields & RowMetadata) => {
      const { deleteRow, undoDeletion } = store.getState();

      function restoreRow() {
        undoDeletion().catch((error) => {
          logError(error);
          showErrorToast(`Couldn’t bring back “${row.name}”.`, {
            label: 'Retry',
            onPress: restoreRow,
          });
        });
      }

      try {
        await deleteRow(row);
      } catch (error) {
        logError(error);
        showErrorToast(`Couldn’t delete “${row.name}”. Please try again.`);
        return false;
      }
      playHaptic('deletion');
      showToast(`Deleted “${row.name}”`, { label: 'Undo', onPress: restoreRow });
      return true;
    },
    [store],
  );
}
