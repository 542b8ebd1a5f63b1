import { Linking, Platform } from 'react-native';
import type { Billing, Entitlement } from '@/types/billing';
import NativePlatformBilling from './specs/NativePlatformBilling';

/** The yearly subscription's identifier in both stores. */
const PRODUCT_ID = 'app.stillroom.yearly';

const APP_STORE_URLS = {
  subscriptions: 'https://apps.apple.com/account/subscriptions',
  terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const GOOGLE_PLAY_URLS = {
  subscriptions: 'https://play.google.com/store/account/subscriptions',
  terms: 'https://play.google.com/about/play-terms/',
};

function toEntitlement(active: boolean, expiresAtMs: number | undefined): Entitlement {
  const expiresAt = expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
  return { active, expiresAt };
}

async function getEntitlement(): Promise<Entitlement> {
  const { active, expiresAtMs } = await NativePlatformBilling.getCachedEntitlement(PRODUCT_ID);
  // The cache also answers offline. Loading the offer rejects if the store is unreachable.
  if (!active) await NativePlatformBilling.getOffer(PRODUCT_ID);
  return toEntitlement(active, expiresAtMs);
}

export function createBilling(): Billing {
  const urls = Platform.OS === 'ios' ? APP_STORE_URLS : GOOGLE_PLAY_URLS;

  return {
    getOffer: () => NativePlatformBilling.getOffer(PRODUCT_ID),
    async startTrialOrSubscribe() {
      const { outcome, expiresAtMs } = await NativePlatformBilling.purchase(PRODUCT_ID);
      return { outcome, ...toEntitlement(outcome === 'purchased', expiresAtMs) };
    },
    async restore() {
      await NativePlatformBilling.synchronizePurchases();
      return getEntitlement();
    },
    getEntitlement,
    subscribeToChanges(listener) {
      const subscription = NativePlatformBilling.onChange(() => listener());
      NativePlatformBilling.startObserving();
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => Linking.openURL(urls.subscriptions),
    openTerms: () => Linking.openURL(urls.terms),
  };
}
