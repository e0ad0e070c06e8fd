import { createPendingPromise } from '../../../../dev/scenario';
import {
  createResultWithPurchase,
  PlayCode,
  PurchaseState,
  setUpPlayBilling,
} from './nativeModuleMocks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Play acknowledgement', () => {
  it('acknowledges a purchase from the sheet', async () => {
    const { nativeModule, buyWithSheetResult } = setUpPlayBilling();

    await buyWithSheetResult(createResultWithPurchase());

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it('acknowledges a late payment', () => {
    const { nativeModule, emitUpdate } = setUpPlayBilling();

    emitUpdate(createResultWithPurchase());

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it('acknowledges a purchase completed while the app was closed', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryPurchases.mockResolvedValue(createResultWithPurchase());

    await billing.isProActive();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it.each([
    ['a pending purchase', { purchaseState: PurchaseState.PENDING }],
    ['an acknowledged purchase', { isAcknowledged: true }],
    ['another product', { productIds: ['other_product'] }],
  ])('skips %s', (_description, overrides) => {
    const { nativeModule, emitUpdate } = setUpPlayBilling();

    emitUpdate(createResultWithPurchase(overrides));

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('does not delay the purchase result', async () => {
    const { nativeModule, buyWithSheetResult } = setUpPlayBilling();
    nativeModule.acknowledgePurchase.mockReturnValue(createPendingPromise());

    expect(await buyWithSheetResult(createResultWithPurchase())).toEqual({ status: 'purchased' });
  });

  it.each([
    ['NETWORK_ERROR', 3],
    ['SERVICE_UNAVAILABLE', 3],
    ['SERVICE_DISCONNECTED', 3],
    ['SERVICE_TIMEOUT', 3],
    ['ERROR', 3],
    ['BILLING_UNAVAILABLE', 1],
    ['DEVELOPER_ERROR', 1],
    ['ITEM_NOT_OWNED', 1],
  ] as const)('limits attempts that fail with %s to %i', async (codeName, attemptCount) => {
    const { nativeModule, emitUpdate } = setUpPlayBilling();
    nativeModule.acknowledgePurchase.mockResolvedValue({ responseCode: PlayCode[codeName] });

    emitUpdate(createResultWithPurchase());
    await jest.runAllTimersAsync();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(attemptCount);
  });

  it('stops retrying after a success', async () => {
    const { nativeModule, emitUpdate } = setUpPlayBilling();
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(new Error('Native failure'));

    emitUpdate(createResultWithPurchase());
    await jest.runAllTimersAsync();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('tries again on the next query', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryPurchases.mockResolvedValue(createResultWithPurchase());
    nativeModule.acknowledgePurchase.mockResolvedValue({ responseCode: PlayCode.ITEM_NOT_OWNED });
    await billing.isProActive();

    await billing.isProActive();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});
