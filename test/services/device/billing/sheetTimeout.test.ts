import { AppState, type AppStateStatus } from 'react-native';

import {
  createResultWithPurchase,
  setUpAppStoreBilling,
  setUpPlayBilling,
} from './nativeModuleMocks';

const HOUR_MS = 3_600_000;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Changes the app state once pending promises have run, then advances time by `durationMs`. */
async function advanceTimeInAppState(state: AppStateStatus, durationMs: number) {
  await jest.advanceTimersByTimeAsync(0);
  for (const listener of appStateListeners) listener(state);
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

describe('waiting for a store sheet', () => {
  it('does not time out while the user is in a payment app', async () => {
    const { billing, emitUpdate } = setUpPlayBilling();

    const purchase = billing.buyPro();
    await advanceTimeInAppState('background', HOUR_MS);
    emitUpdate(createResultWithPurchase());

    expect(await purchase).toEqual({ status: 'purchased' });
  });

  it('does not time out while the App Store sign-in prompt is showing', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.syncTransactions.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve({ code: 'userCancelled' }), HOUR_MS)),
    );

    const restoration = billing.restore();
    await advanceTimeInAppState('inactive', HOUR_MS);

    expect(await restoration).toEqual({ status: 'cancelled' });
  });

  it('times out when the user returns without a result', async () => {
    const { billing } = setUpPlayBilling();

    const purchase = billing.buyPro();
    await advanceTimeInAppState('background', HOUR_MS);
    await advanceTimeInAppState('active', 15_000);

    expect(await purchase).toEqual({ status: 'failed', reason: 'timeout' });
  });

  it('finds a purchase whose result was never delivered', async () => {
    const { billing, nativeModule } = setUpPlayBilling();
    nativeModule.queryPurchases.mockResolvedValue(createResultWithPurchase());

    const purchase = billing.buyPro();
    await advanceTimeInAppState('active', 15_000);

    expect(await purchase).toEqual({ status: 'purchased' });
  });

  it('removes its app state listener after a result', async () => {
    const { buyWithSheetResult } = setUpPlayBilling();

    await buyWithSheetResult(createResultWithPurchase());

    expect(appStateListeners.size).toBe(0);
  });

  it('removes its app state listener after a timeout', async () => {
    const { billing } = setUpPlayBilling();

    void billing.buyPro();
    await advanceTimeInAppState('active', 15_000);

    expect(appStateListeners.size).toBe(0);
  });
});
