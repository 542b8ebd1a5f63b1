import { useValue } from '@legendapp/state/react';
import { ActivityIndicator, View } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { useColors } from '@/theme/ThemeProvider';
import { formatNumber } from '@/utils/format';
import { AppText } from './AppText';
import { Button } from './Button';

/** The progress line of the running import. Renders nothing while there is none. */
export function ImportProgress({ className = '' }: { className?: string }) {
  const { photoImport } = useStores();
  const colors = useColors();
  const { isRunning, isCancelled, totalCount, finishedCount } = useValue(photoImport.state$);
  if (!isRunning || isCancelled) {
    return null;
  }

  const currentNumber = Math.min(finishedCount + 1, totalCount);
  const message =
    totalCount === 0
      ? 'Preparing photos…'
      : `Adding ${formatNumber(currentNumber)} of ${formatNumber(totalCount)}`;
  return (
    <View className={`overflow-hidden rounded-card bg-surface ${className}`}>
      <View className="min-h-13 flex-row items-center gap-3 px-4">
        <ActivityIndicator color={colors.muted} />
        <AppText className="flex-1" isTabular size="callout">
          {message}
        </AppText>
        <Button onPress={photoImport.cancelImport} size="inline" title="Cancel" variant="link" />
      </View>
      <View
        className="absolute bottom-0 h-0.5 bg-link"
        style={{ width: `${(100 * finishedCount) / Math.max(totalCount, 1)}%` }}
      />
    </View>
  );
}
