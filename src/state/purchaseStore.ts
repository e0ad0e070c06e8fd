import { createStore } from 'zustand';
import type { Billing, Entitlement, PurchaseResult, RestoreResult } from '../services/billing';
import type { SettingsStore } from './settingsStore';

export type BillingRequest = 'buy' | 'restore';
export type BillingResult = PurchaseResult | RestoreResult;

interface PurchaseState {
  activeRequest: BillingRequest | null;
  isPaymentPending: boolean;
  applyEntitlement(entitlement: Entitlement): Promise<void>;
  checkEntitlement(): Promise<void>;
  /** Resolves with null if another request is still under way. */
  runRequest(request: BillingRequest): Promise<BillingResult | null>;
}

const ENTITLEMENT_BY_STATUS: Record<BillingResult['status'], Entitlement> = {
  purchased: 'active',
  alreadyOwned: 'active',
  restored: 'active',
  nothingToRestore: 'inactive',
  pending: 'pending',
  cancelled: 'unknown',
  failed: 'unknown',
};

export function createPurchaseStore(billing: Billing, settingsStore: SettingsStore) {
  /** Rises with every applied entitlement, so that a slow check can tell that it is outdated. */
  let revision = 0;

  return createStore<PurchaseState>((set, get) => {
    /** Only `active` may follow an entitlement that was applied while the request was under way. */
    async function applyUnlessOutdated(entitlement: Entitlement, revisionAtStart: number) {
      if (entitlement === 'active' || revision === revisionAtStart) {
        await get().applyEntitlement(entitlement);
      }
    }

    return {
      activeRequest: null,
      isPaymentPending: false,

      async applyEntitlement(entitlement) {
        if (entitlement === 'unknown') return;
        revision += 1;
        set({ isPaymentPending: entitlement === 'pending' });
        if (entitlement === 'pending') return;
        await settingsStore.getState().syncExternalSettings({
          isPro: entitlement === 'active',
          proCheckedAt: new Date().toISOString(),
        });
      },

      async checkEntitlement() {
        const revisionAtStart = revision;
        await applyUnlessOutdated(await billing.isProActive(), revisionAtStart);
      },

      async runRequest(request) {
        if (get().activeRequest) return null;
        set({ activeRequest: request });
        const revisionAtStart = revision;
        try {
          const result = await (request === 'buy' ? billing.buyPro() : billing.restore());
          await applyUnlessOutdated(ENTITLEMENT_BY_STATUS[result.status], revisionAtStart);
          return result;
        } finally {
          set({ activeRequest: null });
        }
      },
    };
  });
}
