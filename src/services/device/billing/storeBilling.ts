import { appStoreBillingModule, playBillingModule } from '../../../../modules/store-billing';
import type { Billing, BillingFailure } from '../../billing';
import { createAppStoreBilling } from './appStoreBilling';
import { createPlayBilling } from './playBilling';

const STORE_UNAVAILABLE: BillingFailure = { status: 'failed', reason: 'storeUnavailable' };

/** For a binary built without the native module, such as Expo Go. */
const BILLING_WITHOUT_MODULE: Billing = {
  getPrice: () => Promise.resolve(STORE_UNAVAILABLE),
  buyPro: () => Promise.resolve(STORE_UNAVAILABLE),
  restore: () => Promise.resolve(STORE_UNAVAILABLE),
  isProActive: () => Promise.resolve('unknown'),
  addEntitlementListener: () => () => {},
};

/** Call once: the adapter listens for store events for the life of the process. */
export function createStoreBilling(): Billing {
  if (appStoreBillingModule) return createAppStoreBilling(appStoreBillingModule);
  if (playBillingModule) return createPlayBilling(playBillingModule);
  return BILLING_WITHOUT_MODULE;
}
