import { useValue } from '@legendapp/state/react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Glow } from '@/components/Glow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useStores } from '@/hooks/useStores';
import { useSubscriptionSummary } from '@/hooks/useSubscriptionSummary';
import { Benefits } from './Benefits';
import { LegalLinks } from './LegalLinks';
import { PurchasePanel } from './PurchasePanel';

export function PaywallScreen() {
  const { appState, lock, purchases, subscription } = useStores();
  const navigation = useNavigation();
  const { status, detail } = useSubscriptionSummary();
  const isRequired = useValue(subscription.isPaywallRequired$);
  const isFocused = useIsFocused();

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

  const messages = {
    subscribed: detail,
    trial: `${detail} of your free month.\nSubscribe whenever you're ready.`,
    expired: 'Your free month has ended.\nEverything you made is still here.',
  };

  return (
    <Screen backdrop={<Glow centerRatio={0.12} />}>
      <View className="flex-1">
        <ScrollContent className="items-center pt-12">
          <View className="w-full max-w-dialog grow px-2">
            <View className="items-center">
              <AppIcon size={72} />
              <AppText className="mt-4 text-center" role="heading" size="heading" weight="semibold">
                {status === 'subscribed' ? "You're subscribed" : 'Keep your shows playing'}
              </AppText>
              <AppText className="mt-1.5 text-center" size="callout" tone="muted">
                {messages[status]}
              </AppText>
            </View>
            <Benefits />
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
        </ScrollContent>
        <View className="absolute top-2 left-4">
          <IconButton icon={X} label="Close" onPress={navigation.goBack} />
        </View>
      </View>
    </Screen>
  );
}
