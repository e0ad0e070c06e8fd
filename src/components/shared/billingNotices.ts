import type { BillingFailureReason } from '../../services/billing';
import type { BillingResult } from '../../state/purchaseStore';
import type { NoticeContent } from './Notice';

export const BILLING_FAILURE_MESSAGES: Record<BillingFailureReason, string> = {
  offline: 'You seem to be offline. Connect and try again.',
  timeout: 'The store took too long to answer. Please try again.',
  storeUnavailable: 'The store isn’t available. Check that you are signed in to it.',
  productUnavailable: 'The store isn’t offering Pro right now.',
  notAllowed: 'Purchases are turned off on this phone.',
  unverified: 'The store couldn’t verify the purchase.',
  storeError: 'The store reported a problem. Please try again.',
};

export const PENDING_NOTICE: NoticeContent = {
  tone: 'milestone',
  icon: 'time-outline',
  title: 'Payment pending',
  message: 'Once it is approved, open Boond within 3 days and Pro unlocks by itself.',
};

export function describeBillingResult(result: BillingResult): NoticeContent {
  const success = { tone: 'gain', icon: 'checkmark-circle' } as const;
  const neutral = { tone: 'neutral', icon: 'information-circle-outline' } as const;

  switch (result.status) {
    case 'purchased':
      return { ...success, title: 'Purchase complete', message: 'Thank you for backing Boond.' };
    case 'restored':
      return { ...success, title: 'Pro restored', message: 'Welcome back.' };
    case 'alreadyOwned':
      return { ...success, title: 'You already own Pro', message: 'You weren’t charged again.' };
    case 'pending':
      return PENDING_NOTICE;
    case 'cancelled':
      return { ...neutral, title: 'Cancelled', message: 'Nothing has changed.' };
    case 'nothingToRestore':
      return {
        ...neutral,
        title: 'Nothing to restore',
        message: 'This store account hasn’t bought Pro.',
      };
    case 'failed':
      return {
        tone: 'error',
        icon: result.reason === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline',
        title: 'That didn’t go through',
        message: BILLING_FAILURE_MESSAGES[result.reason],
      };
  }
}
