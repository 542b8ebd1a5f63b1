import { useValue } from '@legendapp/state/react';
import { formatCount } from '@/utils/format';
import { useStores } from './useStores';

const DATE_OPTIONS = { day: 'numeric', month: 'long', year: 'numeric' } as const;

/** The subscription status, with a title and a line of detail that describe it. */
export function useSubscriptionSummary() {
  const { appState, settings, subscription } = useStores();
  // Days pass while the app is in the background, and no observable reports that.
  useValue(appState.isForeground$);
  const status = useValue(() => subscription.getStatus());
  const expiresAt = useValue(settings.values$.entitlementExpiresAt);

  if (status === 'trial') {
    const detail = `${formatCount(subscription.getDaysLeft(), 'day')} left`;
    return { status, title: 'Free trial', detail };
  }
  if (status === 'expired') {
    return { status, title: 'Free trial ended', detail: 'Subscribe to create, edit and play' };
  }
  const expiryDate = expiresAt === null ? null : new Date(expiresAt);
  const detail =
    expiryDate && expiryDate > new Date()
      ? `Active until ${expiryDate.toLocaleDateString(undefined, DATE_OPTIONS)}`
      : 'Your subscription is active';
  return { status, title: 'Stillroom Yearly', detail };
}
