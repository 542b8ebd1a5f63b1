import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FrostedView } from '@/components/FrostedView';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { getAwaitedSlideId } from '@/systems/playback/playerState';

/** An ordinary decode ends sooner, and must not flash a spinner. */
const APPEARANCE_DELAY_MS = 500;

export function LoadingIndicator({ playback }: { playback: PlaybackController }) {
  const isWaiting = useValue(() => getAwaitedSlideId(playback.getState()) !== null);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsVisible(false);
      };
    }
  }, [isWaiting]);

  return (
    isVisible && (
      <View className="absolute inset-0 items-center justify-center" pointerEvents="none">
        <FrostedView className="rounded-full p-4">
          <ActivityIndicator aria-label="Loading photo" color="white" />
        </FrostedView>
      </View>
    )
  );
}
