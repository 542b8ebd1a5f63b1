import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { useSubscriptionSummary } from '@/hooks/useSubscriptionSummary';
import { isFailure, OUTCOME_MESSAGES } from '@/systems/subscription/purchaseOutcome';
import { useColors } from '@/theme/ThemeProvider';
import { SettingsGroup } from './SettingsGroup';
import { SettingsLink } from './SettingsLink';

export function SubscriptionGroup() {
  const { purchases, toasts } = useStores();
  const navigation = useNavigation();
  const colors = useColors();
  const { status, title, detail } = useSubscriptionSummary();
  const isRestoring = useValue(() => purchases.state$.activeRequest.get() === 'restore');

  async function restorePurchases(): Promise<void> {
    const outcome = await purchases.restore();
    if (outcome) {
      const isError = isFailure(outcome);
      const action = isError ? { label: 'Try again', run: restorePurchases } : undefined;
      toasts.showToast({ message: OUTCOME_MESSAGES[outcome], isError, action });
    }
  }

  return (
    <SettingsGroup title="Subscription">
      <SettingsLink
        detail={detail}
        icon={Sparkles}
        onPress={() => navigation.navigate('Paywall')}
        title={title}
      />
      {status === 'subscribed' && (
        <SettingsLink
          icon={CreditCard}
          onPress={purchases.openManagement}
          title="Manage subscription"
        />
      )}
      <SettingsLink icon={RotateCcw} onPress={restorePurchases} title="Restore purchases">
        {isRestoring && <ActivityIndicator aria-label="Restoring" color={colors.muted} />}
      </SettingsLink>
    </SettingsGroup>
  );
}
