import type {
  AppStoreBillingModule,
  AppStoreTransaction,
  PlayBillingModule,
  PlayPurchase,
  PlayResult,
} from '../../../../modules/store-billing';
import { createAppStoreBilling } from '../../../../src/services/device/billing/appStoreBilling';
import { createPlayBilling } from '../../../../src/services/device/billing/playBilling';

/** The published values, declared apart from the adapter's so that a wrong one there fails a test. */
export const PlayCode = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  ITEM_NOT_OWNED: 8,
  NETWORK_ERROR: 12,
  UNRECOGNIZED: 99,
};

export const PurchaseState = { UNSPECIFIED_STATE: 0, PURCHASED: 1, PENDING: 2 };

export const PLAY_FAILURE_CASES: [codeName: keyof typeof PlayCode, expectedReason: string][] = [
  ['SERVICE_TIMEOUT', 'timeout'],
  ['FEATURE_NOT_SUPPORTED', 'storeUnavailable'],
  ['SERVICE_DISCONNECTED', 'storeUnavailable'],
  ['SERVICE_UNAVAILABLE', 'storeUnavailable'],
  ['BILLING_UNAVAILABLE', 'storeUnavailable'],
  ['ITEM_UNAVAILABLE', 'productUnavailable'],
  ['DEVELOPER_ERROR', 'storeError'],
  ['ERROR', 'storeError'],
  ['ITEM_ALREADY_OWNED', 'storeError'],
  ['ITEM_NOT_OWNED', 'storeError'],
  ['NETWORK_ERROR', 'offline'],
  ['UNRECOGNIZED', 'storeError'],
];

export const APP_STORE_FAILURE_CASES: [code: string, expectedReason: string][] = [
  ['networkError', 'offline'],
  ['notAvailableInStorefront', 'productUnavailable'],
  ['productUnavailable', 'productUnavailable'],
  ['purchaseNotAllowed', 'notAllowed'],
  ['systemError', 'storeError'],
  ['noForegroundScene', 'storeError'],
  ['unknown', 'storeError'],
];

export function createTransaction(overrides?: Partial<AppStoreTransaction>): AppStoreTransaction {
  return { id: '1001', productId: 'boond_pro', isVerified: true, isRevoked: false, ...overrides };
}

/** An `OK` result that holds one paid, unacknowledged purchase of Pro. */
export function createResultWithPurchase(overrides?: Partial<PlayPurchase>): PlayResult {
  const purchase = {
    productIds: ['boond_pro'],
    purchaseToken: 'token-1',
    purchaseState: PurchaseState.PURCHASED,
    isAcknowledged: false,
    ...overrides,
  };
  return { responseCode: PlayCode.OK, purchases: [purchase] };
}

/** An online App Store whose account owns nothing. */
export function createAppStoreModuleMock(): jest.Mocked<AppStoreBillingModule> {
  return {
    queryProduct: jest.fn().mockResolvedValue({ code: 'success', displayPrice: '₹299' }),
    purchaseProduct: jest
      .fn()
      .mockResolvedValue({ code: 'success', transaction: createTransaction() }),
    queryTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncTransactions: jest.fn().mockResolvedValue({ code: 'success' }),
    addListener: jest.fn(),
  };
}

/** An online Play Store whose account owns nothing. */
export function createPlayModuleMock(): jest.Mocked<PlayBillingModule> {
  const okResult = { responseCode: PlayCode.OK };
  return {
    queryProduct: jest.fn().mockResolvedValue({ ...okResult, formattedPrice: '₹299.00' }),
    launchBillingFlow: jest.fn().mockResolvedValue(okResult),
    queryPurchases: jest.fn().mockResolvedValue({ ...okResult, purchases: [] }),
    acknowledgePurchase: jest.fn().mockResolvedValue(okResult),
    isNetworkValidated: jest.fn().mockResolvedValue(true),
    addListener: jest.fn(),
  };
}

/** Requires fake timers. */
export function setUpAppStoreBilling() {
  const nativeModule = createAppStoreModuleMock();
  const billing = createAppStoreBilling(nativeModule);
  const listener = jest.fn();
  const removeListener = billing.addEntitlementListener(listener);

  async function emitUpdate(transaction: AppStoreTransaction) {
    for (const [, handleUpdate] of nativeModule.addListener.mock.calls) handleUpdate(transaction);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { nativeModule, billing, listener, removeListener, emitUpdate };
}

/** Requires fake timers. */
export function setUpPlayBilling() {
  const nativeModule = createPlayModuleMock();
  const billing = createPlayBilling(nativeModule);
  const listener = jest.fn();
  billing.addEntitlementListener(listener);

  function emitUpdate(result: PlayResult) {
    for (const [, handleUpdate] of nativeModule.addListener.mock.calls) handleUpdate(result);
  }

  async function buyWithSheetResult(sheetResult: PlayResult) {
    const purchase = billing.buyPro();
    await jest.advanceTimersByTimeAsync(0);
    emitUpdate(sheetResult);
    return purchase;
  }

  return { nativeModule, billing, listener, emitUpdate, buyWithSheetResult };
}
