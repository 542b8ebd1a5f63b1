import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useColors } from '@/theme/ThemeProvider';
import type { Offer } from '@/types/billing';

interface Props {
  offer: Offer | null;
  isLoading: boolean;
}

export function PlanCard({ offer, isLoading }: Props) {
  const colors = useColors();
  return (
    <View
      accessible
      className={`min-h-18 flex-row items-center justify-between gap-x-3 rounded-card border-2 bg-surface px-4 py-3.5 ${offer ? 'border-primary' : 'border-divider'}`}
    >
      <View className="shrink">
        <AppText weight="semibold">Stillroom Yearly</AppText>
        <AppText size="footnote" tone="muted">
          {offer?.hasIntroductoryTrial
            ? 'One month free, then billed yearly'
            : 'Billed once a year'}
        </AppText>
      </View>
      {offer && (
        <AppText size="heading" weight="semibold">
          {offer.priceText}
        </AppText>
      )}
      {isLoading && <ActivityIndicator aria-label="Loading the price" color={colors.muted} />}
    </View>
  );
}
