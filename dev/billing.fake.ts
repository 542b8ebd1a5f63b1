import type { Billing, Entitlement } from '@/types/billing';
import { createEmitter } from './emitter';
import type { FaultInjector } from './faultInjector';
import type { FakePlatform } from './platform';

/**
 * The first three set the account: `trial` has never subscribed and is offered the introductory
 * trial, `expired` is not. The others keep the account and change how the store answers.
 */
export const BILLING_STATES = [
  'trial',
  'active',
  'expired',
  'offline',
  'slow',
  'refusing',
  'cancelling',
  'pending',
] as const;

export type BillingState = (typeof BILLING_STATES)[number];

export const SLOW_RESPONSE_MS = 20_000;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const UNSUCCESSFUL_OUTCOMES = {
  refusing: 'refused',
  cancelling: 'cancelled',
  pending: 'pending',
} as const;

export function createFakeBilling(platform: FakePlatform, faults: FaultInjector) {
  const changes = createEmitter();
  const callCounts = {
    getOffer: 0,
    startTrialOrSubscribe: 0,
    restore: 0,
    getEntitlement: 0,
    openSubscriptionManagement: 0,
    openTerms: 0,
  };
  let state: BillingState = 'trial';
  let account: 'trial' | 'active' | 'expired' = 'trial';

  async function contactStore(method: keyof typeof callCounts) {
    callCounts[method] += 1;
    if (state === 'offline') {
      throw new Error(`${method}: the store is unreachable`);
    }
    if (state === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  function readEntitlement(): Entitlement {
    const active = account === 'active';
    const hasExpiry = active && platform === 'ios';
    return { active, expiresAt: hasExpiry ? new Date(Date.now() + YEAR_MS).toISOString() : null };
  }

  function setState(value: BillingState) {
    state = value;
    if (value === 'trial' || value === 'active' || value === 'expired') {
      account = value;
    }
  }

  const service: Billing = {
    async getOffer() {
      await contactStore('getOffer');
      return { priceText: '$19.99', hasIntroductoryTrial: account === 'trial' };
    },
    async startTrialOrSubscribe() {
      await contactStore('startTrialOrSubscribe');
      if (state === 'refusing' || state === 'cancelling' || state === 'pending') {
        return { active: false, expiresAt: null, outcome: UNSUCCESSFUL_OUTCOMES[state] };
      }
      setState('active');
      return { ...readEntitlement(), outcome: 'purchased' };
    },
    async restore() {
      await contactStore('restore');
      return readEntitlement();
    },
    async getEntitlement() {
      await contactStore('getEntitlement');
      return readEntitlement();
    },
    subscribeToChanges: changes.subscribe,
    async openSubscriptionManagement() {
      callCounts.openSubscriptionManagement += 1;
    },
    async openTerms() {
      callCounts.openTerms += 1;
    },
  };
  faults.subscribeToKill(changes.clear);

  return {
    ...service,
    callCounts,
    getState: () => state,
    /** Changes the store without telling the app. */
    setState,
    /** Changes the store and reports it: `active` approves a pending purchase, `expired` refunds. */
    emitChange(value: BillingState) {
      setState(value);
      changes.emit();
    },
  };
}
