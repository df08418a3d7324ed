import { create } from 'zustand';

import type { Ownership, OwnershipResult } from '@/services/billing';

/** A tap on "Remove ads" or "Restore purchase". */
export interface BillingRequest {
  operation: 'purchase' | 'restore';
  /** null while the store has not answered. */
  result: OwnershipResult | null;
}

interface PurchaseState {
  /** null until the cached entitlement has been read. */
  ownership: Ownership | null;
  /** The store has answered, failed or timed out at least once since launch. */
  hasQueriedStore: boolean;
  price: string | null;
  lastRequest: BillingRequest | null;
}

export const usePurchaseStore = create<PurchaseState>(() => ({
  ownership: null,
  hasQueriedStore: false,
  price: null,
  lastRequest: null,
}));
