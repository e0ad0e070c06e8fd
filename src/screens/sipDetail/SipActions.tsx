import { useState } from 'react';
import { DateField } from '../../components/fields/DateField';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useGoBack } from '../../hooks/useGoBack';
import { getStopDateError } from '../../lib/sipForm';
import { useCurrentDate, useStores } from '../../state/AppContext';
import type { TrackedSip } from '../../types/models';
import { useUpdateSip } from './useUpdateSip';

function StopSipSheet({ sip }: { sip: TrackedSip }) {
  const [stopDate, setStopDate] = useState(useCurrentDate());
  const [updateSip, isSaving] = useUpdateSip(sip);
  const error = getStopDateError(stopDate, sip);

  return (
    // Dragging iOS's date wheels would otherwise drag the sheet.
    <Sheet title="When did it stop?" hasDraggableContent>
      <AppText variant="small" color="secondaryText">
        No instalment is counted on or after this date. What you have invested keeps growing.
      </AppText>
      <DateField label="Stop date" value={stopDate} error={error} onChange={setStopDate} />
      <Button
        label="Save stop date"
        isDisabled={error !== null}
        isBusy={isSaving}
        onPress={() => updateSip({ stopDate }, 'Marked as stopped')}
      />
    </Sheet>
  );
}

export function SipActions({ sip }: { sip: TrackedSip }) {
  const openSheet = useOpenSheet();
  const goBack = useGoBack();
  const deleteSip = useDeleteWithUndo(useStores().sips);
  const [updateSip] = useUpdateSip(sip);

  async function deleteAndGoBack() {
    if (await deleteSip(sip)) goBack();
  }

  return (
    <>
      {sip.stopDate ? (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label="Remove stop date"
          onPress={() => updateSip({ stopDate: null }, 'Stop date removed')}
        />
      ) : (
        <Button
          variant="secondary"
          icon="stop-circle-outline"
          label="Mark as stopped"
          onPress={() => openSheet(<StopSipSheet sip={sip} />)}
        />
      )}
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete SIP"
        onPress={deleteAndGoBack}
      />
    </>
  );
}
