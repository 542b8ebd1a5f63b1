import { useWindowDimensions, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { useSubscriptionSummary } from '@/hooks/useSubscriptionSummary';

/** In a shorter window, the icon would push the purchase button off the screen. */
const MIN_HEIGHT_WITH_ICON = 700;

export function PaywallHeader() {
  const { status, detail } = useSubscriptionSummary();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_WITH_ICON;
  const messages = {
    subscribed: detail,
    trial: `${detail} of your free month.\nSubscribe whenever you're ready.`,
    expired: 'Your free month has ended.\nEverything you made is still here.',
  };

  return (
    <View className="items-center gap-1.5">
      {hasIcon && (
        <View className="mb-2.5">
          <AppIcon size={72} />
        </View>
      )}
      <AppText className="text-center" role="heading" size="heading" weight="semibold">
        {status === 'subscribed' ? "You're subscribed" : 'Keep your shows playing'}
      </AppText>
      <AppText className="text-center" size="callout" tone="muted">
        {messages[status]}
      </AppText>
    </View>
  );
}
