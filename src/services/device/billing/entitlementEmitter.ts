import type { Entitlement } from '../../billing';

type EntitlementListener = (entitlement: Entitlement) => void;

export function createEntitlementEmitter() {
  const listeners = new Set<EntitlementListener>();

  function addEntitlementListener(listener: EntitlementListener): () => void {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  /** Skips `unknown`, which is not a change. */
  function emitEntitlement(entitlement: Entitlement): void {
    if (entitlement === 'unknown') return;
    for (const listener of listeners) listener(entitlement);
  }

  return { addEntitlementListener, emitEntitlement };
}
