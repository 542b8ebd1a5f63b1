import { useValue } from '@legendapp/state/react';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { PhotoImage } from '@/components/PhotoImage';
import { useFontScale } from '@/hooks/useFontScale';
import { useStores } from '@/hooks/useStores';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { FLOATING_SHADOW } from '@/theme/effects';
import { getTotalDurationMs } from '@/utils/duration';
import { formatShowLength } from '@/utils/format';
import { formatSkippedSlides } from './formatPlayerText';
import { Notice } from './Notice';
import { PhotoBackdrop } from './PhotoBackdrop';
import { useBarPadding } from './useBarPadding';
import { useSkippedSlideCount } from './useSkippedSlideCount';

const MAX_COVER_SIZE = 240;
const COVER_RATIO = 0.46;

interface Props {
  playback: PlaybackController;
  /** The height of whatever floats over the bottom of the screen. */
  bottomClearance: number;
  onClose: () => void;
}

export function EndScreen({ playback, bottomClearance, onClose }: Props) {
  const { openShow } = useStores();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const padding = useBarPadding();
  const show = useValue(openShow.getShow);
  const skippedCount = useSkippedSlideCount(playback);
  const summary = useValue(() => {
    const slides = playback.getState().slides.flatMap(({ id }) => openShow.getSlide(id) ?? []);
    return slides.length > 0 ? formatShowLength(slides.length, getTotalDurationMs(slides)) : null;
  });
  const coverFileId = summary === null ? null : (show?.coverFileId ?? null);
  const isLandscape = width > height;
  // Larger text takes its room from the cover.
  const coverSize =
    Math.min(Math.min(width, height) * COVER_RATIO, MAX_COVER_SIZE) / Math.max(fontScale, 1);

  return (
    <View className="flex-1" style={{ paddingBottom: bottomClearance }}>
      <PhotoBackdrop fileId={coverFileId} />
      <ScrollView contentContainerStyle={[{ flexGrow: 1 }, padding.top, padding.sides]}>
        <View
          className={`grow items-center justify-center py-3 ${isLandscape ? 'flex-row gap-10' : 'gap-6'}`}
        >
          <View
            className="rounded-sheet bg-control"
            style={[{ width: coverSize, height: coverSize }, FLOATING_SHADOW]}
          >
            <View className="flex-1 items-center justify-center overflow-hidden rounded-sheet">
              {coverFileId ? (
                <PhotoImage fileId={coverFileId} variant="thumbnail" />
              ) : (
                <Icon icon={ImageOff} size={48} tone="muted" />
              )}
            </View>
          </View>
          <View className={`max-w-full shrink gap-3 ${isLandscape ? 'w-96' : 'w-78'}`}>
            <View className="gap-1">
              <AppText
                className="text-center"
                numberOfLines={3}
                role="heading"
                size="heading"
                tone="white"
                weight="semibold"
              >
                {show?.title}
              </AppText>
              <AppText className="text-center" size="callout" tone="white">
                {summary ?? 'No photos available'}
              </AppText>
            </View>
            {skippedCount > 0 && (
              <Notice icon={ImageOff} text={formatSkippedSlides(skippedCount)} />
            )}
            <View className="mt-4 gap-3">
              {summary !== null && (
                <Button icon={RotateCcw} onPress={playback.play} title="Replay" variant="white" />
              )}
              <Button onPress={onClose} title="Close" variant="translucent" />
            </View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
