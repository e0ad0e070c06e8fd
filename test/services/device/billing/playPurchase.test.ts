import { createPendingPromise } from '../../../../dev/scenario';
import {
  createResultWithPurchase,
  PLAY_FAILURE_CASES,
  PlayCode,
  PurchaseState,
  setUpPlayBilling,
} from './nativeModuleMocks';

const PURCHASED_RESULT = createResultWithPurchase();
const PENDING_RESULT = createResultWithPurchase({ purchaseState: PurchaseState.PENDING });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Play getPrice', () => {
  it("returns the store's price text", async () => {
    const { billing } = setUpPlayBilling();

    expect(await billing.getPrice()).toEqual({ status: 'loaded', displayPrice: '₹299.00' });
  });

  it('fails when OK comes without the product', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryProduct.mockResolvedValue({
      responseCode: PlayCode.OK,
      formattedPrice: null,
    });

    expect(await billing.getPrice()).toEqual({ status: 'failed', reason: 'productUnavailable' });
  });

  it.each([
    ['SERVICE_TIMEOUT', 'offline'],
    ['SERVICE_DISCONNECTED', 'offline'],
    ['SERVICE_UNAVAILABLE', 'offline'],
    ['ERROR', 'offline'],
    ['BILLING_UNAVAILABLE', 'storeUnavailable'],
  ] as const)('reports %s without a network as %s', async (codeName, reason) => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryProduct.mockResolvedValue({ responseCode: PlayCode[codeName] });
    nativeModule.isNetworkValidated.mockResolvedValue(false);

    expect(await billing.getPrice()).toEqual({ status: 'failed', reason });
  });

  it('times out after 15 seconds', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryProduct.mockReturnValue(createPendingPromise());

    const price = billing.getPrice();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await price).toEqual({ status: 'failed', reason: 'timeout' });
  });
});

describe('Play buyPro', () => {
  it.each([
    ['a PURCHASED purchase', 'purchased', PURCHASED_RESULT],
    ['a PENDING purchase', 'pending', PENDING_RESULT],
    ['USER_CANCELED', 'cancelled', { responseCode: PlayCode.USER_CANCELED }],
  ])('reports %s as %s', async (_description, status, sheetResult) => {
    const { buyWithSheetResult } = setUpPlayBilling();

    expect(await buyWithSheetResult(sheetResult)).toEqual({ status });
  });

  it.each(PLAY_FAILURE_CASES)('reports %s from the sheet as %s', async (codeName, reason) => {
    const { buyWithSheetResult } = setUpPlayBilling();

    const result = await buyWithSheetResult({ responseCode: PlayCode[codeName] });

    expect(result).toEqual({ status: 'failed', reason });
  });

  it('fails when OK comes without a purchase', async () => {
    const { buyWithSheetResult } = setUpPlayBilling();

    const result = await buyWithSheetResult({ responseCode: PlayCode.OK, purchases: [] });

    expect(result).toEqual({ status: 'failed', reason: 'storeError' });
  });

  it.each([
    ['ITEM_ALREADY_OWNED', 'alreadyOwned', PURCHASED_RESULT],
    ['ITEM_ALREADY_OWNED', 'pending', PENDING_RESULT],
    ['ITEM_NOT_OWNED', 'purchased', PURCHASED_RESULT],
    ['USER_CANCELED', 'purchased', PURCHASED_RESULT],
    ['USER_CANCELED', 'pending', PENDING_RESULT],
    ['NETWORK_ERROR', 'purchased', PURCHASED_RESULT],
  ] as const)('corrects %s to %s from a new query', async (codeName, status, queryResult) => {
    const { nativeModule, buyWithSheetResult } = setUpPlayBilling();
    nativeModule.queryPurchases.mockResolvedValue(queryResult);

    expect(await buyWithSheetResult({ responseCode: PlayCode[codeName] })).toEqual({ status });
  });

  it.each(['queryProduct', 'launchBillingFlow'] as const)('fails when %s fails', async (method) => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule[method].mockResolvedValue({ responseCode: PlayCode.BILLING_UNAVAILABLE });

    expect(await billing.buyPro()).toEqual({ status: 'failed', reason: 'storeUnavailable' });
  });

  it('fails when there is no activity to launch from', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.launchBillingFlow.mockRejectedValue(new Error('Missing activity'));

    expect(await billing.buyPro()).toEqual({ status: 'failed', reason: 'storeError' });
  });

  it('shows one sheet for overlapping calls', async () => {
    const { billing, nativeModule, buyWithSheetResult } = setUpPlayBilling();

    await Promise.all([billing.buyPro(), buyWithSheetResult(PURCHASED_RESULT)]);

    expect(nativeModule.launchBillingFlow.mock.calls).toEqual([['boond_pro']]);
  });

  it('allows another attempt after a cancelled one', async () => {
    const { buyWithSheetResult } = setUpPlayBilling();
    await buyWithSheetResult({ responseCode: PlayCode.USER_CANCELED });

    expect(await buyWithSheetResult(PURCHASED_RESULT)).toEqual({ status: 'purchased' });
  });

  it('does not repeat its own result to listeners', async () => {
    const { listener, buyWithSheetResult } = setUpPlayBilling();

    await buyWithSheetResult(PURCHASED_RESULT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('times out after 15 seconds in the foreground without a result', async () => {
    const { billing } = setUpPlayBilling();

    const purchase = billing.buyPro();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await purchase).toEqual({ status: 'failed', reason: 'timeout' });
  });

  it('notifies listeners of a purchase that completes after the timeout', async () => {
    const { billing, listener, emitUpdate } = setUpPlayBilling();
    void billing.buyPro();
    await jest.advanceTimersByTimeAsync(15_000);

    emitUpdate(PURCHASED_RESULT);

    expect(listener.mock.calls).toEqual([['active']]);
  });
});
