import { createPendingPromise } from '../../../../dev/scenario';
import {
  createResultWithPurchase,
  PLAY_FAILURE_CASES,
  PlayCode,
  PurchaseState,
  setUpPlayBilling,
} from './nativeModuleMocks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Play isProActive', () => {
  it.each([
    ['active', 'PURCHASED'],
    ['pending', 'PENDING'],
    ['unknown', 'UNSPECIFIED_STATE'],
  ] as const)('is %s for the purchase state %s', async (expected, stateName) => {
    const { billing, nativeModule } = setUpPlayBilling();
    const purchaseState = PurchaseState[stateName];
    nativeModule.queryPurchases.mockResolvedValue(createResultWithPurchase({ purchaseState }));

    expect(await billing.isProActive()).toBe(expected);
  });

  it('is active for a cached purchase without a network', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryPurchases.mockResolvedValue(createResultWithPurchase());
    nativeModule.isNetworkValidated.mockResolvedValue(false);

    expect(await billing.isProActive()).toBe('active');
  });

  it('is inactive for an empty list while Play is reachable', async () => {
    const { billing } = setUpPlayBilling();

    expect(await billing.isProActive()).toBe('inactive');
  });

  it('is inactive when only another product is owned', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    const productIds = ['other_product'];
    nativeModule.queryPurchases.mockResolvedValue(createResultWithPurchase({ productIds }));

    expect(await billing.isProActive()).toBe('inactive');
  });

  it('is unknown for an empty list without a validated network', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.isNetworkValidated.mockResolvedValue(false);

    expect(await billing.isProActive()).toBe('unknown');
  });

  it.each(PLAY_FAILURE_CASES)('is unknown after %s', async (codeName) => {
    const { billing, nativeModule } = setUpPlayBilling();
    const responseCode = PlayCode[codeName];
    nativeModule.queryPurchases.mockResolvedValue({ responseCode, purchases: [] });

    expect(await billing.isProActive()).toBe('unknown');
  });

  describe.each(['queryPurchases', 'isNetworkValidated', 'queryProduct'] as const)(
    '%s',
    (method) => {
      it('is unknown when the call rejects', async () => {
        const { billing, nativeModule } = setUpPlayBilling();
        nativeModule[method].mockRejectedValue(new Error('Native failure'));

        expect(await billing.isProActive()).toBe('unknown');
      });

      it('is unknown when the call times out', async () => {
        const { billing, nativeModule } = setUpPlayBilling();
        nativeModule[method].mockReturnValue(createPendingPromise());

        const entitlement = billing.isProActive();
        await jest.advanceTimersByTimeAsync(15_000);

        expect(await entitlement).toBe('unknown');
      });
    },
  );
});

describe('Play restore', () => {
  it.each([
    ['PURCHASED', 'restored'],
    ['PENDING', 'pending'],
  ] as const)('reports the purchase state %s as %s', async (stateName, status) => {
    const { billing, nativeModule } = setUpPlayBilling();
    const purchaseState = PurchaseState[stateName];
    nativeModule.queryPurchases.mockResolvedValue(createResultWithPurchase({ purchaseState }));

    expect(await billing.restore()).toEqual({ status });
  });

  it('finds nothing to restore in an empty list while Play is reachable', async () => {
    const { billing } = setUpPlayBilling();

    expect(await billing.restore()).toEqual({ status: 'nothingToRestore' });
  });

  it('restores a purchase that arrives during the product query', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryProduct.mockImplementation(async () => {
      nativeModule.queryPurchases.mockResolvedValue(createResultWithPurchase());
      return { responseCode: PlayCode.OK, formattedPrice: '₹299.00' };
    });

    expect(await billing.restore()).toEqual({ status: 'restored' });
  });

  it('fails as offline for an empty list without a network', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.isNetworkValidated.mockResolvedValue(false);

    expect(await billing.restore()).toEqual({ status: 'failed', reason: 'offline' });
  });

  it.each(PLAY_FAILURE_CASES)('reports %s as %s', async (codeName, reason) => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryPurchases.mockResolvedValue({ responseCode: PlayCode[codeName] });

    expect(await billing.restore()).toEqual({ status: 'failed', reason });
  });
});

describe('Play purchase updates', () => {
  it('reports a pending payment that completes', async () => {
    const { listener, emitUpdate, buyWithSheetResult } = setUpPlayBilling();
    await buyWithSheetResult(createResultWithPurchase({ purchaseState: PurchaseState.PENDING }));

    emitUpdate(createResultWithPurchase());

    expect(listener.mock.calls).toEqual([['active']]);
  });

  it.each(['OK', 'USER_CANCELED', 'ERROR'] as const)(
    'ignores %s without a purchase',
    (codeName) => {
      const { listener, emitUpdate } = setUpPlayBilling();

      emitUpdate({ responseCode: PlayCode[codeName], purchases: [] });

      expect(listener).not.toHaveBeenCalled();
    },
  );
});
