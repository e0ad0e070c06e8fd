import { useState } from 'react';
import { Caption } from '../../components/shared/AppText';
import {
  BILLING_FAILURE_MESSAGES,
  describeBillingResult,
  PENDING_NOTICE,
} from '../../components/shared/billingNotices';
import { Button } from '../../components/shared/Button';
import { Column } from '../../components/shared/Flex';
import { playHaptic } from '../../components/shared/haptics';
import { Notice, type NoticeContent } from '../../components/shared/Notice';
import { Touchable } from '../../components/shared/Touchable';
import { PrivacySheet } from '../../components/sheets/PrivacySheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useGoBack } from '../../hooks/useGoBack';
import { usePurchase, useSetting } from '../../state/AppContext';
import type { BillingRequest, BillingResult } from '../../state/purchaseStore';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { usePrice } from './usePrice';

export function PurchaseActions() {
  const goBack = useGoBack();
  const openSheet = useOpenSheet();
  const isPro = useSetting('isPro');
  const { activeRequest, isPaymentPending, runRequest } = usePurchase();
  const { price, reloadPrice } = usePrice();
  const [result, setResult] = useState<BillingResult | null>(null);

  async function startRequest(request: BillingRequest) {
    setResult(null);
    const nextResult = await runRequest(request);
    if (nextResult?.status === 'failed') playHaptic('failure');
    if (nextResult?.status === 'purchased') playHaptic('success');
    setResult(nextResult);
  }

  function getNotice(): NoticeContent | null {
    if (result && result.status !== 'pending') return describeBillingResult(result);
    if (isPaymentPending) return PENDING_NOTICE;
    if (price?.status !== 'failed') return null;
    const message = BILLING_FAILURE_MESSAGES[price.reason];
    return { tone: 'neutral', icon: 'cloud-offline-outline', title: 'Price unavailable', message };
  }

  const notice = getNotice();
  if (isPro) {
    return (
      <Column gap="sm">
        {notice?.tone === 'gain' && <Notice isAnnounced {...notice} />}
        <Button label="Continue" onPress={goBack} />
      </Column>
    );
  }

  return (
    <Column gap="sm">
      {notice && <Notice isAnnounced {...notice} />}
      <Column>
        {price?.status === 'failed' ? (
          <Button label="Retry" icon="refresh" onPress={reloadPrice} />
        ) : (
          <Button
            label={price ? `Get Pro for ${price.displayPrice}` : 'Getting the price…'}
            isBusy={price === null || activeRequest === 'buy'}
            isDisabled={activeRequest !== null}
            onPress={() => startRequest('buy')}
          />
        )}
        <Button
          variant="plain"
          label="Restore purchases"
          isBusy={activeRequest === 'restore'}
          isDisabled={activeRequest !== null}
          onPress={() => startRequest('restore')}
        />
        <Touchable
          accessibilityLabel="One-time purchase. Privacy"
          onPress={() => openSheet(<PrivacySheet />)}
          style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
        >
          <Caption align="center">
            One-time purchase · <Caption color="primary">Privacy</Caption>
          </Caption>
        </Touchable>
      </Column>
    </Column>
  );
}
