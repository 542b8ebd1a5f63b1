import { View } from 'react-native';
import type { ShowSummary } from '@/types/entities';
import { formatShowLength } from '@/utils/format';
import { RowText } from './RowText';
import { ShowCover } from './ShowCover';

export function ShowRow({ show }: { show: ShowSummary }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <ShowCover show={show} size={52} />
      <RowText
        summary={formatShowLength(show.slideCount, show.totalDurationMs)}
        title={show.title}
        weight="semibold"
      />
    </View>
  );
}
