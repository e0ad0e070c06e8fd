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

  return createStore<PurchaseState>((set, get) => ({
    activeRequest: null,
    isPaymentPending: false,

    async applyEntitlement(entitlement) {
      if (entitlement === 'unknown') return;
      revision += 1;
      set({ isPaymentPending: entitlement === 'pending' });
      if (entitlement === 'pending') return;
      await settingsStore.getState().mirrorSettings({
        isPro: entitlement === 'active',
        proCheckedAt: new Date().toISOString(),
      });
    },

    async checkEntitlement() {
      const revisionAtStart = revision;
      const entitlement = await billing.isProActive();
      if (revision === revisionAtStart) await get().applyEntitlement(entitlement);
    },

    async runRequest(request) {
      if (get().activeRequest) return null;
      set({ activeRequest: request });
      try {
        const result = await (request === 'buy' ? billing.buyPro() : billing.restore());
        await get().applyEntitlement(ENTITLEMENT_BY_STATUS[result.status]);
        return result;
      } finally {
        set({ activeRequest: null });
      }
    },
  }));
}
