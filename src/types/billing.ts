import type { Unsubscribe } from './device';

export interface Offer {
  /** The yearly price, formatted by the store. */
  priceText: string;
  hasIntroductoryTrial: boolean;
}

export interface Entitlement {
  active: boolean;
  /** An ISO date-time. Null if inactive, and always on Google Play. */
  expiresAt: string | null;
}

/** Only the outcome `purchased` says anything about the entitlement. */
export interface PurchaseResult extends Entitlement {
  outcome: 'purchased' | 'pending' | 'cancelled' | 'refused';
}

/** The App Store or Google Play. A query rejects if the store is unreachable. */
export interface Billing {
  getOffer(): Promise<Offer>;
  startTrialOrSubscribe(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** Resolves inactive only after reaching the store: an empty offline cache proves nothing. */
  getEntitlement(): Promise<Entitlement>;
  /** Reports that the entitlement may have changed: a renewal, a refund, an approved purchase. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
  openTerms(): Promise<void>;
}
