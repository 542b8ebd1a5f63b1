import { observable } from '@legendapp/state';
import type { SettingsStore } from '@/systems/settings/settingsStore';
import type { Billing, Entitlement } from '@/types/billing';
import { getTrialDaysLeft } from './trial';

export type SubscriptionStatus = 'subscribed' | 'trial' | 'expired';
export type SubscriptionStore = ReturnType<typeof createSubscriptionStore>;

/** The trial, the cached entitlement, and the one check that guards creating, editing and playing. */
export function createSubscriptionStore(billing: Billing, settings: SettingsStore) {
  /** Whether an action is waiting behind the paywall. */
  const isPaywallRequired$ = observable(false);
  let resolveLatestRequest: ((isEntitled: boolean) => void) | null = null;
  let revision = 0;

  function getDaysLeft(): number {
    const now = new Date();
    const trialStartedAt = settings.values$.trialStartedAt.get();
    return getTrialDaysLeft(trialStartedAt ? new Date(trialStartedAt) : now, now);
  }

  function getStatus(): SubscriptionStatus {
    if (settings.values$.entitlementActive.get()) {
      return 'subscribed';
    }
    return getDaysLeft() > 0 ? 'trial' : 'expired';
  }

  function isEntitled(): boolean {
    return getStatus() !== 'expired';
  }

  async function startTrialOnce(): Promise<void> {
    if (settings.values$.trialStartedAt.peek() === null) {
      await settings.cacheSettings({ trialStartedAt: new Date().toISOString() });
    }
  }

  function applyEntitlement({ active, expiresAt }: Entitlement): Promise<void> {
    revision += 1;
    return settings.cacheSettings({
      entitlementActive: active,
      entitlementExpiresAt: expiresAt,
      lastEntitlementCheck: new Date().toISOString(),
    });
  }

  async function refreshEntitlement(): Promise<void> {
    revision += 1;
    const requestRevision = revision;
    // An unreachable store never revokes the cached entitlement.
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A slow answer must not overwrite a purchase that completed in the meantime.
    if (entitlement && requestRevision === revision) {
      await applyEntitlement(entitlement);
    }
  }

  /**
   * Resolves true at once if the user is entitled. Otherwise it shows the paywall and resolves when
   * that closes, so that the caller continues after a purchase.
   */
  function requireEntitlement(): Promise<boolean> {
    if (isEntitled()) {
      return Promise.resolve(true);
    }
    // Only the latest action continues, so that one requested twice runs once.
    resolveLatestRequest?.(false);
    isPaywallRequired$.set(true);
    return new Promise((resolve) => {
      resolveLatestRequest = resolve;
    });
  }

  function handlePaywallClosed(canContinue: boolean): void {
    isPaywallRequired$.set(false);
    resolveLatestRequest?.(canContinue && isEntitled());
    resolveLatestRequest = null;
  }

  return {
    isPaywallRequired$,
    getStatus,
    getDaysLeft,
    isEntitled,
    startTrialOnce,
    applyEntitlement,
    refreshEntitlement,
    requireEntitlement,
    handlePaywallClosed,
    dispose: billing.subscribeToChanges(refreshEntitlement),
  };
}
