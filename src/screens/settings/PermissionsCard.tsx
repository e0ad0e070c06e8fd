import { useEffect } from 'react';
import { ListCard } from '../../components/shared/Card';
import { ActionRow } from '../../components/shared/ListRow';
import { showToast } from '../../components/shared/toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { logError } from '../../lib/logError';
import { useModel, useServices, useSetting, useStores } from '../../state/AppContext';
import type { TrackingStatus } from '../../types/models';

const TRACKING_LABELS: Record<TrackingStatus, string> = {
  unasked: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Declined',
};

export function PermissionsCard() {
  const { trackingPrompt } = useServices();
  const { requestConsent } = useStores().tracking.getState();
  const { isOptedIn, setOptedIn, refreshModel } = useModel();
  const trackingStatus = useSetting('trackingStatus');
  const openSystemSettings =
    trackingStatus === 'unasked' ? undefined : trackingPrompt.openSystemSettings;

  const [changeTracking] = useAsyncAction(
    openSystemSettings ?? requestConsent,
    'Couldn’t change that. Please try again.',
  );
  const [disableModel] = useAsyncAction(async () => {
    await setOptedIn(false);
    showToast('AI model turned off. You can turn it on again in Ask.');
  }, 'Couldn’t turn off the model. Please try again.');

  useEffect(() => {
    refreshModel().catch(logError);
  }, [refreshModel]);

  return (
    <ListCard title="Permissions">
      <ActionRow
        icon="megaphone-outline"
        title="Ad tracking"
        subtitle={`${TRACKING_LABELS[trackingStatus]}. ${openSystemSettings ? 'Change it in the Settings app.' : 'Tap to change.'}`}
        onPress={changeTracking}
      />
      {isOptedIn && (
        <ActionRow
          icon="hardware-chip-outline"
          title="This phone’s AI model"
          subtitle="On. Tap to turn off."
          onPress={disableModel}
        />
      )}
    </ListCard>
  );
}
