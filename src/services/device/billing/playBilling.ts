import type { PlayBillingModule, PlayResult } from '../../../../modules/store-billing';
import type {
  Billing,
  BillingFailure,
  Entitlement,
  PriceResult,
  PurchaseResult,
  RestoreResult,
} from '../../billing';
import { PRO_PRODUCT_ID } from './constants';
import { createEntitlementEmitter } from './entitlementEmitter';
import { resolveWithTimeoutForegroundTime } from './foregroundTimeout';
import { acknowledgePurchases, isOnline, TIMED_OUT, waitForResult } from './playRequests';
import {
  getEntitlement,
  getFailureReason,
  getProPurchases,
  isTransientCode,
  ResponseCode,
} from './playResults';
import { createSingleFlight } from './singleFlight';

/** The sheet is a separate activity, so it is not showing while the app is active. */
const SHEET_FOREGROUND_TIMEOUT_MS = 15_000;

export function createPlayBilling(nativeModule: PlayBillingModule): Billing {
  const { addEntitlementListener, emitEntitlement } = createEntitlementEmitter();
  /** Set while `buyPro` waits for the purchase sheet. */
  let resolveSheetResult: ((result: PlayResult) => void) | null = null;

  async function createFailure(responseCode: number): Promise<BillingFailure> {
    // Without a network, Play can answer with any of the transient codes.
    const isOffline = isTransientCode(responseCode) && !(await isOnline(nativeModule));
    return { status: 'failed', reason: isOffline ? 'offline' : getFailureReason(responseCode) };
  }

  async function queryPurchases(): Promise<PlayResult> {
    const result = await waitForResult(nativeModule.queryPurchases());
    acknowledgePurchases(nativeModule, result);
    return result;
  }

  function handlePurchasesUpdate(result: PlayResult): void {
    acknowledgePurchases(nativeModule, result);
    if (resolveSheetResult) {
      resolveSheetResult(result);
      resolveSheetResult = null;
    } else {
      emitEntitlement(getEntitlement(result));
    }
  }

  async function showPurchaseSheet(): Promise<PlayResult> {
    const sheetResult = new Promise<PlayResult>((resolve) => {
      resolveSheetResult = resolve;
    });
    try {
      const launchResult = await waitForResult(nativeModule.launchBillingFlow(PRO_PRODUCT_ID));
      if (launchResult.responseCode !== ResponseCode.OK) return launchResult;
      return await resolveWithTimeoutForegroundTime(
        sheetResult,
        SHEET_FOREGROUND_TIMEOUT_MS,
        TIMED_OUT,
      );
    } finally {
      resolveSheetResult = null;
    }
  }

  async function getPrice(): Promise<PriceResult> {
    const result = await waitForResult(nativeModule.queryProduct(PRO_PRODUCT_ID));
    if (result.responseCode !== ResponseCode.OK) return createFailure(result.responseCode);
    if (!result.formattedPrice) return { status: 'failed', reason: 'productUnavailable' };
    return { status: 'loaded', displayPrice: result.formattedPrice };
  }

  async function buyPro(): Promise<PurchaseResult> {
    // Also reloads the product details; launchBillingFlow can fail on stale ones.
    const price = await getPrice();
    if (price.status === 'failed') return price;

    const result = await showPurchaseSheet();
    let entitlement = getEntitlement(result);
    // ITEM_ALREADY_OWNED holds no purchase, and USER_CANCELED can follow a payment in another app.
    if (entitlement === 'unknown') entitlement = getEntitlement(await queryPurchases());

    if (entitlement === 'active') {
      const wasOwned = result.responseCode === ResponseCode.ITEM_ALREADY_OWNED;
      return { status: wasOwned ? 'alreadyOwned' : 'purchased' };
    }
    if (entitlement === 'pending') return { status: 'pending' };
    if (result.responseCode === ResponseCode.USER_CANCELED) return { status: 'cancelled' };
    return createFailure(result.responseCode);
  }

  async function restoreFromCache(): Promise<RestoreResult> {
    const result = await queryPurchases();
    if (result.responseCode !== ResponseCode.OK) return createFailure(result.responseCode);
    const entitlement = getEntitlement(result);
    if (entitlement === 'active') return { status: 'restored' };
    if (entitlement === 'pending') return { status: 'pending' };
    if (getProPurchases(result).length > 0) return { status: 'failed', reason: 'storeError' };
    return { status: 'nothingToRestore' };
  }

  async function restore(): Promise<RestoreResult> {
    const result = await restoreFromCache();
    if (result.status !== 'nothingToRestore') return result;

    // The Play Store cache expires offline, so an empty list is proof only if Play is reachable.
    if (!(await isOnline(nativeModule))) return { status: 'failed', reason: 'offline' };
    const price = await getPrice();
    if (price.status === 'failed') return price;
    // A payment can complete, or the cache can refill, during the product query.
    return restoreFromCache();
  }

  // On Play a restore shows no UI, so it doubles as the entitlement check.
  async function isProActive(): Promise<Entitlement> {
    const { status } = await restore();
    switch (status) {
      case 'restored':
        return 'active';
      case 'nothingToRestore':
        return 'inactive';
      case 'pending':
        return 'pending';
      default:
        return 'unknown';
    }
  }

  nativeModule.addListener('onPurchasesUpdated', handlePurchasesUpdate);

  return {
    getPrice,
    buyPro: createSingleFlight(buyPro),
    restore,
    isProActive,
    addEntitlementListener,
  };
}
