import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useOverlay } from '@/hooks/useOverlay';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { formatRate } from './formatPlayerText';
import { RateSheet } from './RateSheet';

interface Props {
  playback: PlaybackController;
  isCompact?: boolean;
}

export function RateButton({ playback, isCompact = false }: Props) {
  const overlay = useOverlay();
  const rateText = useValue(() => formatRate(playback.getState().rate));
  return (
    <Touchable
      aria-valuetext={rateText}
      className="min-h-11 min-w-11 items-end justify-center"
      label="Change speed"
      onPress={() => overlay.present(<RateSheet playback={playback} />)}
    >
      <View
        className={`items-center justify-center rounded-full border border-white/15 bg-neutral-900/70 ${isCompact ? 'px-2.5 py-0.5' : 'min-h-11 min-w-11 px-3'}`}
      >
        <AppText size={isCompact ? 'footnote' : 'callout'} tone="white" weight="semibold">
          {rateText}
        </AppText>
      </View>
    </Touchable>
  );
}
