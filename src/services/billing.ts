export type BillingFailureReason =
  | 'offline'
  | 'timeout'
  | 'storeUnavailable'
  | 'productUnavailable'
  | 'notAllowed'
  | 'unverified'
  | 'storeError';

export interface BillingFailure {
  status: 'failed';
  reason: BillingFailureReason;
}

/** `displayPrice` is the store's own text, in the currency of the user's store account. */
export type PriceResult = { status: 'loaded'; displayPrice: string } | BillingFailure;

export type PurchaseResult =
  { status: 'purchased' | 'alreadyOwned' | 'pending' | 'cancelled' } | BillingFailure;

/** `nothingToRestore` is proof that the account does not own Pro. */
export type RestoreResult =
  { status: 'restored' | 'nothingToRestore' | 'pending' | 'cancelled' } | BillingFailure;

/** Only `active` and `inactive` are proof. Both stores answer from a cache that can be empty. */
export type Entitlement = 'active' | 'inactive' | 'pending' | 'unknown';

/** Sells Pro, one non-consumable product. No method rejects: a failure is a result. */
export interface Billing {
  getPrice(): Promise<PriceResult>;
  buyPro(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  isProActive(): Promise<Entitlement>;
  /** Reports approvals, late payments and refunds. Returns a function that removes `listener`. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): () => void;
}
