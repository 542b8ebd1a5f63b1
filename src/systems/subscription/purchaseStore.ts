import { observable } from '@legendapp/state';
import type { ToastStore } from '@/systems/app/toastStore';
import type { Billing, Offer } from '@/types/billing';
import type { PurchaseOutcome } from './purchaseOutcome';
import type { SubscriptionStore } from './subscriptionStore';

export const PURCHASE_TIMEOUT_MS = 15_000;

export type PurchaseRequest = 'purchase' | 'restore';

interface PurchaseState {
  offer: Offer | null;
  hasOfferFailed: boolean;
  activeRequest: PurchaseRequest | null;
  lastRequest: PurchaseRequest | null;
  outcome: PurchaseOutcome | null;
}

/** Requests to the App Store or Google Play. One that outlasts its timeout still takes effect. */
export function createPurchaseStore(
  billing: Billing,
  subscription: SubscriptionStore,
  toasts: ToastStore,
) {
  const state$ = observable<PurchaseState>({
    offer: null,
    hasOfferFailed: false,
    activeRequest: null,
    lastRequest: null,
    outcome: null,
  });
  let offerTimer: ReturnType<typeof setTimeout> | undefined;
  let requestTimer: ReturnType<typeof setTimeout> | undefined;
  let requestCount = 0;

  async function loadOffer(): Promise<void> {
    clearTimeout(offerTimer);
    state$.hasOfferFailed.set(false);
    const timer = setTimeout(() => state$.hasOfferFailed.set(true), PURCHASE_TIMEOUT_MS);
    offerTimer = timer;
    const offer = await billing.getOffer().catch(() => null);
    clearTimeout(timer);
    state$.assign(offer ? { offer, hasOfferFailed: false } : { hasOfferFailed: true });
  }

  /** Resolves with the outcome, or with `timedOut` if that takes too long. */
  function runRequest(
    request: PurchaseRequest,
    send: () => Promise<PurchaseOutcome>,
  ): Promise<PurchaseOutcome | null> {
    if (state$.activeRequest.peek()) {
      return Promise.resolve(null);
    }
    requestCount += 1;
    const requestNumber = requestCount;
    state$.assign({ activeRequest: request, lastRequest: request, outcome: null });

    return new Promise((resolve) => {
      function finishRequest(outcome: PurchaseOutcome): void {
        if (requestNumber === requestCount) {
          clearTimeout(requestTimer);
          state$.assign({ activeRequest: null, outcome });
        }
        resolve(outcome);
      }
      requestTimer = setTimeout(() => finishRequest('timedOut'), PURCHASE_TIMEOUT_MS);
      send().then(finishRequest, () => finishRequest('unreachable'));
    });
  }

  function purchase(): Promise<PurchaseOutcome | null> {
    return runRequest('purchase', async () => {
      const result = await billing.startTrialOrSubscribe();
      if (result.outcome === 'purchased') {
        await subscription.applyEntitlement(result);
      }
      return result.outcome;
    });
  }

  function restore(): Promise<PurchaseOutcome | null> {
    return runRequest('restore', async () => {
      const entitlement = await billing.restore();
      if (!entitlement.active) {
        // Only the regular check revokes, because a late answer can predate a purchase.
        void subscription.refreshEntitlement();
        return 'nothingToRestore';
      }
      await subscription.applyEntitlement(entitlement);
      return 'restored';
    });
  }

  function dispose(): void {
    clearTimeout(offerTimer);
    clearTimeout(requestTimer);
  }

  return {
    state$,
    loadOffer,
    purchase,
    restore,
    openManagement: () =>
      toasts.runOrShowError("Couldn't open the store", () => billing.openSubscriptionManagement()),
    openTerms: () => toasts.runOrShowError("Couldn't open the terms", () => billing.openTerms()),
    clearOutcome: (): void => state$.outcome.set(null),
    dispose,
  };
}
