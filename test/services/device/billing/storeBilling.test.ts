import { createStoreBilling } from '../../../../src/services/device/billing/storeBilling';
import { createAppStoreModuleMock, createPlayModuleMock } from './nativeModuleMocks';

jest.mock('../../../../modules/store-billing', () => ({}));

function setNativeModules(modules: object) {
  const defaults = { appStoreBillingModule: null, playBillingModule: null };
  Object.assign(jest.requireMock('../../../../modules/store-billing'), defaults, modules);
}

describe('createStoreBilling', () => {
  it('uses the App Store module when it is linked', async () => {
    const appStoreBillingModule = createAppStoreModuleMock();
    setNativeModules({ appStoreBillingModule });

    await createStoreBilling().getPrice();

    expect(appStoreBillingModule.queryProduct).toHaveBeenCalledWith('boond_pro');
  });

  it('uses the Play module when it is linked', async () => {
    const playBillingModule = createPlayModuleMock();
    setNativeModules({ playBillingModule });

    await createStoreBilling().getPrice();

    expect(playBillingModule.queryProduct).toHaveBeenCalledWith('boond_pro');
  });

  describe('without a native module', () => {
    beforeEach(() => setNativeModules({}));

    it.each(['getPrice', 'buyPro', 'restore'] as const)('fails %s', async (method) => {
      const result = await createStoreBilling()[method]();

      expect(result).toEqual({ status: 'failed', reason: 'storeUnavailable' });
    });

    it('reports the entitlement as unknown', async () => {
      expect(await createStoreBilling().isProActive()).toBe('unknown');
    });
  });
});
