import { createPendingPromise } from '../../../../dev/scenario';
import { createTransaction, setUpAppStoreBilling } from './nativeModuleMocks';

const VERIFIED = createTransaction({ id: '1' });
const REVOKED = createTransaction({ id: '2', isRevoked: true });
const UNVERIFIED = createTransaction({ id: '3', isVerified: false });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('App Store isProActive', () => {
  it.each([
    ['active', 'a verified transaction', [VERIFIED]],
    ['active', 'a verified transaction beside a revoked one', [VERIFIED, REVOKED]],
    ['inactive', 'a revoked transaction', [REVOKED]],
    ['unknown', 'an unverified transaction', [UNVERIFIED]],
    ['unknown', 'an unverified transaction beside a revoked one', [UNVERIFIED, REVOKED]],
    ['unknown', 'an unverified revocation', [{ ...REVOKED, isVerified: false }]],
    ['unknown', 'an empty list', []],
  ])('is %s for %s', async (expected, _description, transactions) => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockResolvedValue(transactions);

    expect(await billing.isProActive()).toBe(expected);
  });

  it('is unknown when the native call rejects', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockRejectedValue(new Error('Native failure'));

    expect(await billing.isProActive()).toBe('unknown');
  });

  it('is unknown after a timeout', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockReturnValue(createPendingPromise());

    const entitlement = billing.isProActive();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await entitlement).toBe('unknown');
  });

  it('finishes only the verified transactions that arrived while the app was closed', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockResolvedValue([VERIFIED, UNVERIFIED]);

    await billing.isProActive();

    expect(nativeModule.finishTransaction.mock.calls).toEqual([['1']]);
  });

  it('shows no sign-in prompt', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();

    await billing.isProActive();

    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('App Store restore', () => {
  it.each([
    ['a verified transaction', { status: 'restored' }, [VERIFIED]],
    ['an empty list', { status: 'nothingToRestore' }, []],
    ['a revoked transaction', { status: 'nothingToRestore' }, [REVOKED]],
    ['an unverified transaction', { status: 'failed', reason: 'unverified' }, [UNVERIFIED]],
  ])('reports %s after a sync as %j', async (_description, expected, transactions) => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockResolvedValue(transactions);

    expect(await billing.restore()).toEqual(expected);
  });

  it.each([
    ['userCancelled', { status: 'cancelled' }],
    ['networkError', { status: 'failed', reason: 'offline' }],
    ['systemError', { status: 'failed', reason: 'storeError' }],
  ])('reports the sync error %s as %j', async (code, expected) => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.syncTransactions.mockResolvedValue({ code });

    expect(await billing.restore()).toEqual(expected);
  });

  it('restores a cached transaction when the sync fails', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.syncTransactions.mockRejectedValue(new Error('Native failure'));
    nativeModule.queryTransactions.mockResolvedValue([VERIFIED]);

    expect(await billing.restore()).toEqual({ status: 'restored' });
  });

  it('does not treat a failed query as an empty list', async () => {
    const { billing, nativeModule } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockRejectedValue(new Error('Native failure'));

    expect(await billing.restore()).toEqual({ status: 'failed', reason: 'storeError' });
  });
});

describe('App Store transaction updates', () => {
  it.each([
    ['an approval', 'active', VERIFIED],
    ['a refund', 'inactive', REVOKED],
  ])('reports %s as %s', async (_description, expected, transaction) => {
    const { listener, emitUpdate } = setUpAppStoreBilling();

    await emitUpdate(transaction);

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  it('finishes an approved transaction', async () => {
    const { nativeModule, emitUpdate } = setUpAppStoreBilling();

    await emitUpdate(VERIFIED);

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('1');
  });

  it('reports a refund while the cache still lists the same transaction as valid', async () => {
    const { nativeModule, listener, emitUpdate } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockResolvedValue([VERIFIED]);

    await emitUpdate({ ...VERIFIED, isRevoked: true });

    expect(listener.mock.calls).toEqual([['inactive']]);
  });

  it('keeps Pro after a refund if another transaction grants it', async () => {
    const { nativeModule, listener, emitUpdate } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockResolvedValue([VERIFIED]);

    await emitUpdate(REVOKED);

    expect(listener.mock.calls).toEqual([['active']]);
  });

  it('does not report a refund when the query for other transactions fails', async () => {
    const { nativeModule, listener, emitUpdate } = setUpAppStoreBilling();
    nativeModule.queryTransactions.mockRejectedValue(new Error('Native failure'));

    await emitUpdate(REVOKED);

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['an unverified transaction', UNVERIFIED],
    ['another product', createTransaction({ productId: 'other_product' })],
  ])('ignores %s', async (_description, transaction) => {
    const { listener, emitUpdate } = setUpAppStoreBilling();

    await emitUpdate(transaction);

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call a removed listener', async () => {
    const { listener, removeListener, emitUpdate } = setUpAppStoreBilling();
    removeListener();

    await emitUpdate(VERIFIED);

    expect(listener).not.toHaveBeenCalled();
  });
});
