import { useValue } from '@legendapp/state/react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Glow } from '@/components/Glow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useStores } from '@/hooks/useStores';
import { useSubscriptionSummary } from '@/hooks/useSubscriptionSummary';
import { Benefits } from './Benefits';
import { LegalLinks } from './LegalLinks';
import { PaywallHeader } from './PaywallHeader';
import { PurchasePanel } from './PurchasePanel';

/** In a taller window, the offer stays near its description and not at the bottom. */
const MAX_FILLED_HEIGHT = 1000;

export function PaywallScreen() {
  const { appState, lock, purchases, subscription } = useStores();
  const navigation = useNavigation();
  const { status } = useSubscriptionSummary();
  const isRequired = useValue(subscription.isPaywallRequired$);
  const isFocused = useIsFocused();
  const isSideBySide = useIsShortWindow();
  const fillsHeight = useWindowDimensions().height <= MAX_FILLED_HEIGHT && !isSideBySide;

  useEffect(() => {
    purchases.clearOutcome();
    // The waiting action can open the microphone or the picker, so it needs the user present.
    return () =>
      subscription.handlePaywallClosed(appState.isForeground$.peek() && !lock.isLocked());
  }, [appState, lock, purchases, subscription]);

  // Closing lets the action that led here continue.
  useEffect(() => {
    if (isRequired && isFocused && status === 'subscribed') {
      navigation.goBack();
    }
  }, [isFocused, isRequired, navigation, status]);

  return (
    <Screen backdrop={<Glow centerRatio={0.12} />}>
      <View className="items-start px-4 pt-2">
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </View>
      <ScrollContent className="items-center justify-center">
        <View
          className={`w-full ${isSideBySide ? 'flex-row items-center gap-8' : 'max-w-dialog justify-between px-2'} ${fillsHeight ? 'grow' : ''}`}
        >
          <View className={isSideBySide ? 'flex-1' : ''}>
            <PaywallHeader />
            <Benefits />
          </View>
          <View className={isSideBySide ? 'flex-1' : ''}>
            {status === 'subscribed' ? (
              <View className="gap-1">
                <Button onPress={navigation.goBack} title="Done" />
                <Button
                  onPress={purchases.openManagement}
                  title="Manage subscription"
                  variant="link"
                />
              </View>
            ) : (
              <PurchasePanel />
            )}
            <LegalLinks />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
