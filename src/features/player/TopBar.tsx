import { useValue } from '@legendapp/state/react';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useStores } from '@/hooks/useStores';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { formatSkippedSlides, formatSlideNumber } from './formatPlayerText';
import { Notice } from './Notice';
import { MAX_DOT_COUNT, ProgressDots } from './ProgressDots';
import { RateButton } from './RateButton';
import { Scrim } from './Scrim';
import { useBarPadding } from './useBarPadding';
import { useSkippedSlideCount } from './useSkippedSlideCount';

interface Props {
  playback: PlaybackController;
  isOverPhoto: boolean;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

export function TopBar({ playback, isOverPhoto, onClose, onHeightChange }: Props) {
  const { openShow } = useStores();
  const padding = useBarPadding();
  const title = useValue(() => openShow.getShow()?.title);
  const skippedCount = useSkippedSlideCount(playback);
  // The dots of a longer show carry the slide number themselves.
  const slideNumber = useValue(() => {
    const state = playback.getState();
    return state.slides.length > MAX_DOT_COUNT ? null : formatSlideNumber(state);
  });

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      pointerEvents="box-none"
      style={[padding.top, padding.sides]}
    >
      {isOverPhoto && <Scrim edge="top" />}
      <View className="flex-row items-center gap-2" pointerEvents="box-none">
        <View className="min-w-18 items-start" pointerEvents="box-none">
          <IconButton icon={X} label="Close" onPress={onClose} variant="overPhoto" />
        </View>
        <View className="flex-1" pointerEvents="none">
          <AppText
            className="text-center"
            numberOfLines={1}
            role="heading"
            tone="white"
            weight="semibold"
          >
            {title}
          </AppText>
          {slideNumber && (
            <AppText className="text-center" isTabular size="footnote" tone="white">
              {slideNumber}
            </AppText>
          )}
        </View>
        <View className="min-w-18 items-end" pointerEvents="box-none">
          <RateButton playback={playback} />
        </View>
      </View>
      <View className="gap-2 pt-1.5" pointerEvents="none">
        <ProgressDots playback={playback} />
        {skippedCount > 0 && <Notice icon={ImageOff} text={formatSkippedSlides(skippedCount)} />}
      </View>
    </View>
  );
}
