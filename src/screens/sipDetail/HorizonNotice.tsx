import { Button } from '../../components/shared/Button';
import { Notice } from '../../components/shared/Notice';
import { getExtendedHorizon } from '../../lib/calculations/trackedSip';
import { formatMonthYear } from '../../lib/format/dates';
import { formatYears } from '../../lib/format/quantities';
import { useCurrentDate } from '../../state/AppContext';
import type { SipCardProps } from './sipCardProps';
import { useUpdateSip } from './useUpdateSip';

export function HorizonNotice({ sip, summary }: SipCardProps) {
  const [updateSip, isSaving] = useUpdateSip(sip);
  const horizonYears = getExtendedHorizon(sip, useCurrentDate());

  return (
    <Notice
      tone="milestone"
      icon="flag"
      title="You reached your horizon"
      message={`The ${formatYears(sip.horizonYears)} you planned ended in ${formatMonthYear(summary.horizonDate)}.`}
    >
      {horizonYears && (
        <Button
          variant="secondary"
          label={`Extend to ${formatYears(horizonYears)}`}
          isBusy={isSaving}
          onPress={() => updateSip({ horizonYears }, 'Horizon extended')}
        />
      )}
    </Notice>
  );
}
