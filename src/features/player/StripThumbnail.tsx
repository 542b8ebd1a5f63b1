import { useValue } from '@legendapp/state/react';
import { memo } from 'react';
import { View } from 'react-native';
import { SlidePhoto } from '@/components/SlidePhoto';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/hooks/useStores';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { formatNumber } from '@/utils/format';

export const THUMBNAIL_PITCH = 48;
/** Makes room for the larger, current thumbnail without changing the list's layout. */
const NEIGHBOR_SHIFT = 6;

interface Props {
  playback: PlaybackController;
  slideId: string;
  index: number;
}

export const StripThumbnail = memo(function StripThumbnail({ playback, slideId, index }: Props) {
  const { openShow } = useStores();
  const slide = useValue(() => openShow.getSlide(slideId));
  const side = useValue(() => Math.sign(index - playback.getState().index));
  const isCurrent = side === 0;
  return (
    <View style={{ width: THUMBNAIL_PITCH, transform: [{ translateX: side * NEIGHBOR_SHIFT }] }}>
      <Touchable
        aria-selected={isCurrent}
        className="h-14 items-center justify-center"
        label={`Go to slide ${formatNumber(index + 1)}`}
        onPress={() => playback.dispatch({ type: 'goTo', index })}
      >
        <View
          className={`overflow-hidden rounded-thumbnail bg-control ${isCurrent ? 'h-14 w-14 border-2 border-link' : 'h-11 w-11 opacity-75'}`}
        >
          {slide && <SlidePhoto slide={slide} variant="thumbnail" />}
        </View>
      </Touchable>
    </View>
  );
});
