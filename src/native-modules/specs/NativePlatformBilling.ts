import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type Offer = { priceText: string; hasIntroductoryTrial: boolean };

type Entitlement = { active: boolean; expiresAtMs?: number };

type PurchaseResult = {
  outcome: 'purchased' | 'pending' | 'cancelled' | 'refused';
  expiresAtMs?: number;
};

export interface Spec extends TurboModule {
  readonly onChange: CodegenTypes.EventEmitter<void>;
  /** Starts `onChange`. Later calls have no effect. */
  startObserving(): void;
  getOffer(productId: string): Promise<Offer>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Reads the store's cache on the device, so it also resolves offline. */
  getCachedEntitlement(productId: string): Promise<Entitlement>;
  /** Refreshes that cache. The App Store asks the user to sign in. */
  synchronizePurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PlatformBilling');
