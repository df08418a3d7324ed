export type Ownership = 'owned' | 'pending' | 'notOwned';

export type BillingFailureReason =
  | 'cancelled'
  | 'offline'
  | 'timeout'
  | 'storeUnavailable'
  | 'productUnavailable'
  | 'notAllowed'
  | 'declined';

export interface BillingFailure {
  status: 'failed';
  reason: BillingFailureReason;
}

export type OwnershipResult = { status: Ownership } | BillingFailure;

/** The store's side of the one "Remove ads" product. No method rejects. */
export interface Billing {
  /**
   * Reports the outcome of each purchase, including one that completes after a restart.
   * The same outcome can arrive more than once. There is one subscriber, for the app's lifetime.
   */
  subscribe(listener: (result: OwnershipResult) => void): () => void;
  /** The store's localised price, or null when the store gives none. */
  getPrice(): Promise<string | null>;
  /** Opens the store's purchase sheet. The outcome goes to the subscriber. */
  requestPurchase(): void;
  /** Reads the store's record without a prompt. */
  queryOwnership(): Promise<OwnershipResult>;
  /** Synchronises with the store first, which can ask the user to sign in. */
  restorePurchase(): Promise<OwnershipResult>;
}
