import { View } from 'react-native';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { ProgressDots } from './ProgressDots';
import { RateButton } from './RateButton';
import { useBarPadding } from './useBarPadding';

interface Props {
  playback: PlaybackController;
  isOverPhoto: boolean;
}

/** The progress and the rate, which remain while the controls are hidden. */
export function StatusLine({ playback, isOverPhoto }: Props) {
  const padding = useBarPadding();
  return (
    <View
      className="flex-row items-center"
      pointerEvents="box-none"
      style={[padding.top, padding.sides]}
    >
      <View className="w-11" pointerEvents="none" />
      <View className="shrink grow items-center" pointerEvents="none">
        <ProgressDots
          className={`rounded-card px-2.5 py-1 ${isOverPhoto ? 'bg-neutral-900/70' : 'bg-transparent'}`}
          playback={playback}
        />
      </View>
      <RateButton isCompact playback={playback} />
    </View>
  );
}
