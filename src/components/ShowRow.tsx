import { View } from 'react-native';
import type { ShowSummary } from '@/types/entities';
import { formatShowLength } from '@/utils/format';
import { AppText } from './AppText';
import { ShowCover } from './ShowCover';

export function ShowRow({ show }: { show: ShowSummary }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <ShowCover show={show} size={52} />
      <View className="flex-1">
        <AppText numberOfLines={2} weight="semibold">
          {show.title}
        </AppText>
        <AppText size="footnote" tone="muted">
          {formatShowLength(show.slideCount, show.totalDurationMs)}
        </AppText>
      </View>
    </View>
  );
}
