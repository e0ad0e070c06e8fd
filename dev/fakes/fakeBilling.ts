import type {
  Billing,
  BillingFailure,
  BillingFailureReason,
  Entitlement,
} from '../../src/services/billing';
import { createPendingPromise, type Scenario } from '../scenario';

interface FakeBilling extends Billing {
  /** Acts as the store reporting an approval or a refund. */
  emitEntitlement(entitlement: Entitlement): void;
}

async function createFailure(
  outcome: BillingFailureReason | 'neverResolves',
): Promise<BillingFailure> {
  return outcome === 'neverResolves'
    ? createPendingPromise()
    : { status: 'failed', reason: outcome };
}

export function createFakeBilling(scenario: Scenario): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  return {
    async getPrice() {
      const { price } = scenario;
      return price === 'loaded' ? { status: price, displayPrice: '₹299.00' } : createFailure(price);
    },

    async buyPro() {
      switch (scenario.purchase) {
        case 'purchased':
        case 'alreadyOwned':
        case 'pending':
        case 'cancelled':
          return { status: scenario.purchase };
        default:
          return createFailure(scenario.purchase);
      }
    },

    async restore() {
      switch (scenario.restore) {
        case 'restored':
        case 'nothingToRestore':
        case 'pending':
        case 'cancelled':
          return { status: scenario.restore };
        default:
          return createFailure(scenario.restore);
      }
    },

    async isProActive() {
      return scenario.entitlement === 'neverResolves'
        ? createPendingPromise()
        : scenario.entitlement;
    },

    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    emitEntitlement(entitlement) {
      for (const listener of listeners) listener(entitlement);
    },
  };
}
