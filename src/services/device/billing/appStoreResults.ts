import type { AppStoreTransaction } from '../../../../modules/store-billing';
import type { BillingFailure, BillingFailureReason, Entitlement } from '../../billing';

function getFailureReason(code: string): BillingFailureReason {
  switch (code) {
    case 'networkError':
      return 'offline';
    case 'timeout':
      return 'timeout';
    case 'productUnavailable':
    case 'notAvailableInStorefront':
      return 'productUnavailable';
    case 'purchaseNotAllowed':
      return 'notAllowed';
    default:
      return 'storeError';
  }
}

export function createFailure(code: string): BillingFailure {
  return { status: 'failed', reason: getFailureReason(code) };
}

/** An empty list is `unknown`: an unsynchronized StoreKit cache is empty too. */
export function getEntitlement(transactions: AppStoreTransaction[]): Entitlement {
  if (transactions.length === 0) return 'unknown';
  if (transactions.some(({ isVerified, isRevoked }) => isVerified && !isRevoked)) return 'active';
  if (transactions.every(({ isVerified, isRevoked }) => isVerified && isRevoked)) return 'inactive';
  return 'unknown';
}
