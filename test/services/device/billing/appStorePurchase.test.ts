import { createPendingPromise } from '../../../../dev/scenario';
import {
  APP_STORE_FAILURE_CASES,
  createTransaction,
  setUpAppStoreBilling,
} from './nativeModuleMocks';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('App Store getPrice', () => {
  it("returns the store's price text", async () => {
    const { billing } = setUpAppStoreBilling();

    expect(await billing.getPrice()).toEqual({ status: 'loaded', displayPrice: '₹299' });
  });

  it('fails when the store omits the product', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryProduct.mockResolvedValue({ code: 'success' });

    expect(await billing.getPrice()).toEqual({ status: 'failed', reason: 'productUnavailable' });
  });

  it('fails when the native call rejects', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryProduct.mockRejectedValue(new Error('Native failure'));

    expect(await billing.getPrice()).toEqual({ status: 'failed', reason: 'storeError' });
  });

  it('times out after 15 seconds', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryProduct.mockReturnValue(createPendingPromise());

    const price = billing.getPrice();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await price).toEqual({ status: 'failed', reason: 'timeout' });
  });
});

describe('App Store buyPro', () => {
  it('reports a verified transaction as purchased', async () => {
    const { billing } = setUpAppStoreBilling();

    expect(await billing.buyPro()).toEqual({ status: 'purchased' });
  });

  it('finishes a verified transaction', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();

    await billing.buyPro();

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('1001');
  });

  it('reports the purchase even if finishing fails', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.finishTransaction.mockRejectedValue(new Error('Native failure'));

    expect(await billing.buyPro()).toEqual({ status: 'purchased' });
  });

  it.each([
    [{ isVerified: false }, 'unverified'],
    [{ isRevoked: true }, 'storeError'],
  ])('fails a transaction with %j as %s', async (overrides, reason) => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    const transaction = createTransaction(overrides);
    nativeModule.purchaseProduct.mockResolvedValue({ code: 'success', transaction });

    expect(await billing.buyPro()).toEqual({ status: 'failed', reason });
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ])('reports the result %s as %s', async (code, status) => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.purchaseProduct.mockResolvedValue({ code });

    expect(await billing.buyPro()).toEqual({ status });
  });

  it.each(APP_STORE_FAILURE_CASES)('reports the error %s as %s', async (code, reason) => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.purchaseProduct.mockResolvedValue({ code });

    expect(await billing.buyPro()).toEqual({ status: 'failed', reason });
  });

  it('fails when the native call rejects', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.purchaseProduct.mockRejectedValue(new Error('Native failure'));

    expect(await billing.buyPro()).toEqual({ status: 'failed', reason: 'storeError' });
  });

  it('fails as offline when the product query has no network', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryProduct.mockResolvedValue({ code: 'networkError' });

    expect(await billing.buyPro()).toEqual({ status: 'failed', reason: 'offline' });
  });

  it('reports an existing entitlement as already owned', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockResolvedValue([createTransaction()]);

    expect(await billing.buyPro()).toEqual({ status: 'alreadyOwned' });
  });

  it('shows one sheet for overlapping calls', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();

    await Promise.all([billing.buyPro(), billing.buyPro()]);

    expect(nativeModule.purchaseProduct.mock.calls).toEqual([['boond_pro']]);
  });

  it('times out after 10 minutes in the foreground without a result', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.purchaseProduct.mockReturnValue(createPendingPromise());

    const purchase = billing.buyPro();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(await purchase).toEqual({ status: 'failed', reason: 'timeout' });
  });

  it('notifies listeners of a purchase that completes after the timeout', async () => {
    const { billing, nativeModule, listener } = setUpAppStoreBilling();
    const lateResult = { code: 'success', transaction: createTransaction() };
    nativeModule.purchaseProduct.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve(lateResult), 11 * MINUTE_MS)),
    );

    void billing.buyPro();
    await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);

    expect(listener.mock.calls).toEqual([['active']]);
  });
});
