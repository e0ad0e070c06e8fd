import type {
  AppStoreBillingModule,
  AppStoreResult,
  AppStoreTransaction,
} from '../../../../modules/store-billing';
import { resolveWithTimeout } from '../../../lib/timeout';
import type {
  Billing,
  Entitlement,
  PriceResult,
  PurchaseResult,
  RestoreResult,
} from '../../billing';
import { createFailure, getEntitlement } from './appStoreResults';
import { PRO_PRODUCT_ID, REQUEST_TIMEOUT_MS } from './constants';
import { createEntitlementEmitter } from './entitlementEmitter';
import { resolveWithTimeoutForegroundTime } from './foregroundTimeout';
import { createSingleFlight } from './singleFlight';

/** Long, because iOS does not guarantee that a StoreKit sheet deactivates the app. */
const SHEET_FOREGROUND_TIMEOUT_MS = 10 * 60_000;

const TIMED_OUT: AppStoreResult = { code: 'timeout' };
const REJECTED: AppStoreResult = { code: 'rejected' };

interface TransactionsResult {
  code: string;
  transactions?: AppStoreTransaction[];
}

function waitForSheet(request: Promise<AppStoreResult>): Promise<AppStoreResult> {
  return resolveWithTimeoutForegroundTime(request, SHEET_FOREGROUND_TIMEOUT_MS, TIMED_OUT);
}

export function createAppStoreBilling(nativeModule: AppStoreBillingModule): Billing {
  const { addEntitlementListener, emitEntitlement } = createEntitlementEmitter();

  function finishIfVerified({ id, isVerified }: AppStoreTransaction): void {
    if (!isVerified) return;
    nativeModule.finishTransaction(id).catch(() => {
      // The next queryTransactions call retries.
    });
  }

  async function queryTransactions(): Promise<TransactionsResult> {
    const request = nativeModule.queryTransactions(PRO_PRODUCT_ID).then(
      (transactions) => ({ code: 'success', transactions }),
      () => REJECTED,
    );
    const result = await resolveWithTimeout<TransactionsResult>(
      request,
      REQUEST_TIMEOUT_MS,
      TIMED_OUT,
    );
    result.transactions?.forEach(finishIfVerified);
    return result;
  }

  async function handleTransactionUpdate(update: AppStoreTransaction | undefined): Promise<void> {
    if (update?.productId !== PRO_PRODUCT_ID) return;
    finishIfVerified(update);
    if (!update.isRevoked) {
      emitEntitlement(getEntitlement([update]));
      return;
    }
    // Another transaction can still grant Pro: a repurchase, or Family Sharing.
    const { code, transactions = [] } = await queryTransactions();
    if (code !== 'success') return;
    const otherTransactions = transactions.filter(({ id }) => id !== update.id);
    emitEntitlement(getEntitlement([update, ...otherTransactions]));
  }

  async function getPrice(): Promise<PriceResult> {
    const request = nativeModule.queryProduct(PRO_PRODUCT_ID).catch(() => REJECTED);
    const { code, displayPrice } = await resolveWithTimeout(request, REQUEST_TIMEOUT_MS, TIMED_OUT);
    if (code !== 'success') return createFailure(code);
    if (!displayPrice) return { status: 'failed', reason: 'productUnavailable' };
    return { status: 'loaded', displayPrice };
  }

  async function isProActive(): Promise<Entitlement> {
    const { transactions = [] } = await queryTransactions();
    return getEntitlement(transactions);
  }

  async function buyPro(): Promise<PurchaseResult> {
    // StoreKit reports a repeated purchase of a non-consumable as an ordinary success.
    if ((await isProActive()) === 'active') return { status: 'alreadyOwned' };
    const price = await getPrice();
    if (price.status === 'failed') return price;

    const request = nativeModule.purchaseProduct(PRO_PRODUCT_ID).catch(() => REJECTED);
    const { code, transaction } = await waitForSheet(request);
    if (code === TIMED_OUT.code) {
      // Transaction.updates does not repeat the result of a direct purchase.
      void request.then((lateResult) => handleTransactionUpdate(lateResult.transaction));
    }
    if (code === 'pending') return { status: 'pending' };
    if (code === 'userCancelled') return { status: 'cancelled' };
    if (code !== 'success' || !transaction) return createFailure(code);

    finishIfVerified(transaction);
    if (!transaction.isVerified) return { status: 'failed', reason: 'unverified' };
    if (transaction.isRevoked) return { status: 'failed', reason: 'storeError' };
    return { status: 'purchased' };
  }

  async function restore(): Promise<RestoreResult> {
    const sync = await waitForSheet(nativeModule.syncTransactions().catch(() => REJECTED));
    if (sync.code === 'userCancelled') return { status: 'cancelled' };

    const { code, transactions = [] } = await queryTransactions();
    // A verified transaction is proof even after a failed sync; an empty list is not.
    if (getEntitlement(transactions) === 'active') return { status: 'restored' };
    if (sync.code !== 'success') return createFailure(sync.code);
    if (code !== 'success') return createFailure(code);
    if (transactions.every(({ isVerified }) => isVerified)) return { status: 'nothingToRestore' };
    return { status: 'failed', reason: 'unverified' };
  }

  nativeModule.addListener('onTransactionUpdated', handleTransactionUpdate);

  return {
    getPrice,
    buyPro: createSingleFlight(buyPro),
    restore: createSingleFlight(restore),
    isProActive,
    addEntitlementListener,
  };
}
