import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '@/hooks/useStores';

/** Opens the paywall whenever `requireEntitlement` asks for it. */
export function usePaywallPresentation(): void {
  const { subscription } = useStores();
  const navigation = useNavigation();
  const isRequired = useValue(subscription.isPaywallRequired$);

  useEffect(() => {
    // A paywall that unmounted in this same commit has already withdrawn the request.
    if (isRequired && subscription.isPaywallRequired$.peek()) {
      navigation.navigate('Paywall');
    }
  }, [isRequired, navigation, subscription]);
}
