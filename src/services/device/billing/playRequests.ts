import type { PlayBillingModule, PlayResult } from '../../../../modules/store-billing';
import { resolveWithTimeout } from '../../../lib/timeout';
import { REQUEST_TIMEOUT_MS } from './constants';
import {
  getProPurchases,
  isTransientCode,
  needsAcknowledgement,
  ResponseCode,
} from './playResults';

const ACKNOWLEDGEMENT_RETRY_DELAYS_MS = [2_000, 4_000];

export const TIMED_OUT: PlayResult = { responseCode: ResponseCode.SERVICE_TIMEOUT };
const REJECTED: PlayResult = { responseCode: ResponseCode.ERROR };

/** Reports a timeout or a rejection of `request` as a response code. */
export function waitForResult(request: Promise<PlayResult>): Promise<PlayResult> {
  return resolveWithTimeout(request, REQUEST_TIMEOUT_MS, TIMED_OUT).catch(() => REJECTED);
}

export function isOnline(nativeModule: PlayBillingModule): Promise<boolean> {
  const request = nativeModule.isNetworkValidated().catch(() => false);
  return resolveWithTimeout(request, REQUEST_TIMEOUT_MS, false);
}

async function acknowledgeWithRetries(nativeModule: PlayBillingModule, purchaseToken: string) {
  let result = await waitForResult(nativeModule.acknowledgePurchase(purchaseToken));
  for (const delayMs of ACKNOWLEDGEMENT_RETRY_DELAYS_MS) {
    if (!isTransientCode(result.responseCode)) return;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    result = await waitForResult(nativeModule.acknowledgePurchase(purchaseToken));
  }
}

/**
 * Play refunds a purchase that stays unacknowledged for three days, so every result that can hold
 * a purchase is passed here. Granting Pro does not wait for the acknowledgement.
 */
export function acknowledgePurchases(nativeModule: PlayBillingModule, result: PlayResult): void {
  for (const purchase of getProPurchases(result).filter(needsAcknowledgement)) {
    void acknowledgeWithRetries(nativeModule, purchase.purchaseToken);
  }
}
