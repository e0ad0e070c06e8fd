import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { describeBillingResult, PENDING_NOTICE } from '../../components/shared/billingNotices';
import { Divider, SummaryCard } from '../../components/shared/Card';
import { ActionRow } from '../../components/shared/ListRow';
import { showErrorToast, showToast } from '../../components/shared/toast';
import { usePurchase, useSetting } from '../../state/AppContext';
import { SPACING } from '../../theme/metrics';

export function ProCard() {
  const navigation = useNavigation();
  const isPro = useSetting('isPro');
  const { activeRequest, isPaymentPending, runRequest } = usePurchase();

  async function restorePurchases() {
    const result = await runRequest('restore');
    if (!result) return;
    const { title, message } = describeBillingResult(result);
    if (result.status === 'failed') showErrorToast(message);
    else showToast(`${title}. ${message}`);
  }

  return (
    <SummaryCard style={styles.card}>
      <ActionRow
        icon="star"
        tone="milestone"
        title={isPro ? 'You have Boond Pro' : 'Upgrade to Pro'}
        subtitle={
          isPaymentPending && !isPro ? PENDING_NOTICE.title : 'No ads, no limits, and Compare'
        }
        onPress={() => navigation.navigate('Paywall')}
      />
      <Divider />
      <ActionRow
        icon="refresh"
        title="Restore purchases"
        subtitle={activeRequest === 'restore' ? 'Checking with the store…' : undefined}
        onPress={restorePurchases}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xxs },
});
