import type { PlayPurchase, PlayResult } from '../../../../modules/store-billing';
import type { BillingFailureReason, Entitlement } from '../../billing';
import { PRO_PRODUCT_ID } from './constants';

/** `BillingClient.BillingResponseCode` values that the adapter distinguishes. */
export const ResponseCode = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
} as const;

const PURCHASED_STATE = 1;
const PENDING_STATE = 2;

const TRANSIENT_CODES: number[] = [
  ResponseCode.SERVICE_TIMEOUT,
  ResponseCode.SERVICE_DISCONNECTED,
  ResponseCode.SERVICE_UNAVAILABLE,
  ResponseCode.ERROR,
  ResponseCode.NETWORK_ERROR,
];

export function isTransientCode(responseCode: number): boolean {
  return TRANSIENT_CODES.includes(responseCode);
}

export function getFailureReason(responseCode: number): BillingFailureReason {
  switch (responseCode) {
    case ResponseCode.NETWORK_ERROR:
      return 'offline';
    case ResponseCode.SERVICE_TIMEOUT:
      return 'timeout';
    case ResponseCode.FEATURE_NOT_SUPPORTED:
    case ResponseCode.SERVICE_DISCONNECTED:
    case ResponseCode.SERVICE_UNAVAILABLE:
    case ResponseCode.BILLING_UNAVAILABLE:
      return 'storeUnavailable';
    case ResponseCode.ITEM_UNAVAILABLE:
      return 'productUnavailable';
    default:
      return 'storeError';
  }
}

export function getProPurchases({ responseCode, purchases = [] }: PlayResult): PlayPurchase[] {
  if (responseCode !== ResponseCode.OK) return [];
  return purchases.filter(({ productIds }) => productIds.includes(PRO_PRODUCT_ID));
}

export function needsAcknowledgement(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === PURCHASED_STATE && !purchase.isAcknowledged;
}

/** Never `inactive`: one result cannot distinguish a refund from an expired Play Store cache. */
export function getEntitlement(result: PlayResult): Entitlement {
  const states = getProPurchases(result).map(({ purchaseState }) => purchaseState);
  if (states.includes(PURCHASED_STATE)) return 'active';
  if (states.includes(PENDING_STATE)) return 'pending';
  return 'unknown';
}
