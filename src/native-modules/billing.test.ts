import { Linking, DeviceEventEmitter as mockEmitter, Platform } from 'react-native';
import { createBilling } from './billing';
import NativePlatformBilling from './specs/NativePlatformBilling';

jest.mock('./specs/NativePlatformBilling', () => ({
  onChange: (listener: () => void) => mockEmitter.addListener('onChange', listener),
  startObserving: jest.fn(),
  getOffer: jest.fn(),
  purchase: jest.fn(),
  getCachedEntitlement: jest.fn(),
  synchronizePurchases: jest.fn(),
}));

const EXPIRES_AT = '2030-01-31T12:00:00.000Z';
const nativeBilling = jest.mocked(NativePlatformBilling);

beforeEach(() => {
  jest.clearAllMocks();
  nativeBilling.getOffer.mockResolvedValue({ priceText: '€19.99', hasIntroductoryTrial: false });
  nativeBilling.getCachedEntitlement.mockResolvedValue({ active: false });
});

afterEach(() => jest.restoreAllMocks());

test('loads the offer of the yearly product', async () => {
  await createBilling().getOffer();

  expect(nativeBilling.getOffer).toHaveBeenCalledWith('app.stillroom.yearly');
});

test('reports a purchase as an active entitlement', async () => {
  const expiresAtMs = Date.parse(EXPIRES_AT);
  nativeBilling.purchase.mockResolvedValue({ outcome: 'purchased', expiresAtMs });

  const result = await createBilling().startTrialOrSubscribe();

  expect(result).toEqual({ outcome: 'purchased', active: true, expiresAt: EXPIRES_AT });
});

test.each(['pending', 'cancelled', 'refused'] as const)('%s grants nothing', async (outcome) => {
  nativeBilling.purchase.mockResolvedValue({ outcome });

  const result = await createBilling().startTrialOrSubscribe();

  expect(result).toEqual({ outcome, active: false, expiresAt: null });
});

test('accepts an active cached entitlement while the store is unreachable', async () => {
  nativeBilling.getCachedEntitlement.mockResolvedValue({ active: true });
  nativeBilling.getOffer.mockRejectedValue(new Error('offline'));

  expect(await createBilling().getEntitlement()).toEqual({ active: true, expiresAt: null });
});

test('rejects an empty cache while the store is unreachable', async () => {
  nativeBilling.getOffer.mockRejectedValue(new Error('offline'));

  await expect(createBilling().getEntitlement()).rejects.toThrow('offline');
});

test('reports an empty cache as inactive once the store answers', async () => {
  expect(await createBilling().getEntitlement()).toEqual({ active: false, expiresAt: null });
});

test('a routine check does not synchronize, which would ask the user to sign in', async () => {
  await createBilling().getEntitlement();

  expect(nativeBilling.synchronizePurchases).not.toHaveBeenCalled();
});

test('restore reads the entitlement after synchronizing', async () => {
  nativeBilling.synchronizePurchases.mockImplementationOnce(async () => {
    nativeBilling.getCachedEntitlement.mockResolvedValue({ active: true });
  });

  expect(await createBilling().restore()).toEqual({ active: true, expiresAt: null });
});

test('starts the native observer on subscription', () => {
  createBilling().subscribeToChanges(jest.fn());

  expect(nativeBilling.startObserving).toHaveBeenCalledTimes(1);
});

test('reports changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createBilling().subscribeToChanges(listener);

  mockEmitter.emit('onChange');
  unsubscribe();
  mockEmitter.emit('onChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'openSubscriptionManagement', 'apps.apple.com/account/subscriptions'],
  ['ios', 'openTerms', 'apple.com/legal'],
  ['android', 'openSubscriptionManagement', 'play.google.com/store/account/subscriptions'],
  ['android', 'openTerms', 'play.google.com/about/play-terms'],
] as const)('on %s, %s opens %s', async (platform, method, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createBilling()[method]();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expected));
});
