import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PhotoImage } from '@/components/PhotoImage';
import { RowText } from '@/components/RowText';
import { Touchable } from '@/components/Touchable';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import type { SlideMatch } from '@/types/entities';

export function SlideResultRow({ match }: { match: SlideMatch }) {
  const { showList } = useStores();
  const { openSlideEditor } = useShowNavigation();
  const title = match.caption.trim() || `Slide ${match.position + 1}`;
  const summary = [showList.getShow(match.showId)?.title, ...match.tagNames].join(' · ');

  return (
    <Touchable
      aria-valuetext={summary}
      className="flex-row items-center gap-3 px-4 py-2"
      label={`Edit ${title}`}
      onPress={() => openSlideEditor(match.showId, match.slideId)}
    >
      <View className="h-13 w-13 items-center justify-center overflow-hidden rounded-thumbnail bg-control">
        {match.fileId ? (
          <PhotoImage fileId={match.fileId} variant="thumbnail" />
        ) : (
          <Icon icon={ImageOff} tone="muted" />
        )}
      </View>
      <RowText summary={summary} title={title} />
    </Touchable>
  );
}
