import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FieldNote } from '../../components/fields/FieldNote';
import { Button } from '../../components/shared/Button';
import { SummaryCard } from '../../components/shared/Card';
import { StackHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { StatRow } from '../../components/shared/Stat';
import { showSuccessToast } from '../../components/shared/toast';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLayout } from '../../hooks/useLayout';
import { summarizeTrackedSip } from '../../lib/calculations/trackedSip';
import { NO_VALUE } from '../../lib/format/quantities';
import { formatRupees, formatRupeesShort } from '../../lib/format/rupees';
import type { StackScreenProps } from '../../navigation/routes';
import { useCurrentDate, useSips, useStores } from '../../state/AppContext';
import { SPACING } from '../../theme/metrics';
import type { SipDetails } from '../../types/models';
import { SipFields, type SipFieldsHandle } from './SipFields';
import { useSipForm } from './useSipForm';

function SipPreview({ details }: { details: SipDetails | null }) {
  const currentDate = useCurrentDate();
  const summary = details && summarizeTrackedSip(details, currentDate);
  return (
    <SummaryCard style={{ paddingVertical: SPACING.sm, marginBottom: SPACING.xxs }}>
      <StatRow
        stats={[
          {
            label: 'Invested so far',
            value: summary ? formatRupees(summary.investedAmount) : NO_VALUE,
          },
          {
            label: 'Could grow to',
            value: summary ? formatRupeesShort(summary.projectedValue) : NO_VALUE,
            color: 'gain',
          },
        ]}
      />
    </SummaryCard>
  );
}

export function SipFormScreen({ navigation, route }: StackScreenProps<'SipForm'>) {
  const { sips } = useStores();
  const openSheet = useOpenSheet();
  const { isCompact } = useLayout();
  const original = useSips((state) => state.rows.find(({ id }) => id === route.params?.sipId));
  const form = useSipForm(original);
  const fieldsRef = useRef<SipFieldsHandle>(null);
  const [isSaved, setIsSaved] = useState(false);

  const [saveSip, isSaving] = useAsyncAction(async (details: SipDetails) => {
    if (original) {
      await sips.getState().updateRow(original, details);
    } else if ((await sips.getState().addRow(details)) === 'capReached') {
      navigation.navigate('Paywall', { reason: 'trackedSips' });
      return;
    }
    showSuccessToast(`Saved “${details.name}”`);
    setIsSaved(true);
  }, 'Couldn’t save the SIP. Please try again.');

  usePreventRemove(form.isDirty && !isSaved, ({ data }) => {
    if (isSaving) return;
    openSheet(
      <ConfirmSheet
        title="Discard your changes?"
        message="What you typed here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(data.action)}
      />,
    );
  });

  // Leaving in an effect lets usePreventRemove see isSaved first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function submitForm() {
    form.revealErrors();
    if (form.isValid && form.details) void saveSip(form.details);
    else fieldsRef.current?.focusFirstError();
  }

  // The preview stays in view while typing, where the screen has room for it beside the keyboard.
  const preview = <SipPreview details={form.details} />;
  return (
    <Screen
      header={
        <>
          <StackHeader title={original ? 'Edit SIP' : 'Add a SIP'} />
          {!isCompact && preview}
        </>
      }
      footer={
        <>
          {form.hasSubmitted && !form.isValid && (
            <FieldNote message="Check the marked fields." color="error" />
          )}
          <Button label="Save SIP" isBusy={isSaving || isSaved} onPress={submitForm} />
        </>
      }
    >
      <ScreenScrollView>
        {isCompact && preview}
        <SipFields ref={fieldsRef} form={form} />
      </ScreenScrollView>
    </Screen>
  );
}
