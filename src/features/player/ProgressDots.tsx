import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { clamp } from '@/utils/clamp';
import { CurrentDot } from './CurrentDot';
import { formatSlideNumber } from './formatPlayerText';

/** A longer show gets a sliding window of dots beside its slide number. */
export const MAX_DOT_COUNT = 12;
const WINDOW_DOT_COUNT = 7;

interface Props {
  playback: PlaybackController;
  className?: string;
}

export function ProgressDots({ playback, className = '' }: Props) {
  const state = useValue(playback.getState);
  const { index, slides } = state;
  const isWindowed = slides.length > MAX_DOT_COUNT;
  const dotCount = isWindowed ? WINDOW_DOT_COUNT : slides.length;
  const firstIndex = clamp(index - Math.floor(dotCount / 2), 0, slides.length - dotCount);
  const lastIndex = firstIndex + dotCount - 1;

  function getDotClasses(dotIndex: number): string {
    // A smaller dot at either end of the window means that more slides lie beyond it.
    const isCutOff =
      (dotIndex === firstIndex && firstIndex > 0) ||
      (dotIndex === lastIndex && lastIndex < slides.length - 1);
    return `${isCutOff ? 'h-1 w-1' : 'h-1.5 w-1.5'} ${dotIndex < index ? 'bg-white' : 'bg-white/35'}`;
  }

  return (
    <View
      className={`flex-row flex-wrap items-center justify-center gap-x-2.5 ${className}`}
      pointerEvents="none"
    >
      <View className="h-4 flex-row items-center gap-1.5">
        {slides
          .slice(firstIndex, lastIndex + 1)
          .map(({ id }, offset) =>
            firstIndex + offset === index ? (
              <CurrentDot key={id} playback={playback} slideId={id} />
            ) : (
              <View className={`rounded-full ${getDotClasses(firstIndex + offset)}`} key={id} />
            ),
          )}
      </View>
      {isWindowed && (
        <AppText isTabular size="caption" tone="white" weight="medium">
          {formatSlideNumber(state)}
        </AppText>
      )}
    </View>
  );
}
