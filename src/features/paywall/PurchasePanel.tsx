import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useStores } from '@/hooks/useStores';
import { isFailure, OUTCOME_MESSAGES } from '@/systems/subscription/purchaseOutcome';
import { PlanCard } from './PlanCard';

export function PurchasePanel() {
  const { purchases, services, settings, subscription } = useStores();
  const { offer, hasOfferFailed, activeRequest, lastRequest, outcome } = useValue(purchases.state$);
  const isUnconfirmed = useValue(
    () => !subscription.isEntitled() && settings.values$.lastEntitlementCheck.get() === null,
  );

  useEffect(() => {
    void purchases.loadOffer();
  }, [purchases]);

  const isOfferUnavailable = !offer && hasOfferFailed;
  const offerMessage = isUnconfirmed
    ? 'Connect to check your subscription'
    : OUTCOME_MESSAGES.unreachable;
  const message = outcome ? OUTCOME_MESSAGES[outcome] : isOfferUnavailable && offerMessage;

  useEffect(() => {
    if (message) {
      services.accessibility.announce(message);
    }
  }, [message, services]);

  function reconnect(): void {
    purchases.clearOutcome();
    void purchases.loadOffer();
    void subscription.refreshEntitlement();
  }

  const retryRequest = outcome === 'timedOut' || outcome === 'unreachable' ? lastRequest : null;
  const purchaseTitle = offer?.hasIntroductoryTrial ? 'Start trial' : 'Subscribe';

  return (
    <View className="gap-3 pb-1">
      {message && (
        <AppText
          className="text-center"
          size="callout"
          tone={outcome && isFailure(outcome) ? 'danger' : 'foreground'}
        >
          {message}
        </AppText>
      )}
      <PlanCard isLoading={!offer && !hasOfferFailed} offer={offer} />
      <View className="gap-1">
        {isOfferUnavailable ? (
          <Button onPress={reconnect} title="Try again" />
        ) : (
          <Button
            disabled={!offer || activeRequest === 'restore'}
            isBusy={activeRequest === 'purchase'}
            onPress={purchases.purchase}
            title={retryRequest === 'purchase' ? 'Try again' : purchaseTitle}
          />
        )}
        <Button
          disabled={activeRequest === 'purchase'}
          isBusy={activeRequest === 'restore'}
          onPress={purchases.restore}
          size="small"
          title={retryRequest === 'restore' && offer ? 'Try again' : 'Restore'}
          variant="link"
        />
      </View>
    </View>
  );
}
