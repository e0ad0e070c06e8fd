import { showSuccessToast } from '../../components/shared/toast';
import { useSheetControls } from '../../components/sheets/SheetHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSips } from '../../state/AppContext';
import type { SipDetails, TrackedSip } from '../../types/models';

/** Saves changes to `sip`, then closes the sheet that the caller is in, if any. */
export function useUpdateSip(sip: TrackedSip) {
  const updateRow = useSips((state) => state.updateRow);
  const { closeSheet } = useSheetControls();

  return useAsyncAction(async (changes: Partial<SipDetails>, successMessage: string) => {
    await updateRow(sip, changes);
    closeSheet();
    showSuccessToast(successMessage);
  }, 'Couldn’t save the change. Please try again.');
}
