import { observe } from '@legendapp/state';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { getCurrentSlide, getTransportStatus } from '@/systems/playback/playerState';

// Under Reduce Motion the default would jump to the end, and misreport the progress.
const LINEAR_TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/**
 * The progress of one slide from 0 to 1, animated on the UI thread without React renders. It stands
 * still while `slideId` is null or another slide is the current one.
 */
export function useSlideProgress(
  playback: PlaybackController,
  slideId: string | null,
): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (slideId === null) {
      return;
    }
    const stopObserving = observe(() => {
      const state = playback.getState();
      cancelAnimation(progress);
      if (getCurrentSlide(state)?.id === slideId && getTransportStatus(state) !== 'ended') {
        const { fraction, remainingMs } = playback.getProgress();
        progress.set(fraction);
        if (remainingMs !== null) {
          progress.set(withTiming(1, { ...LINEAR_TIMING, duration: remainingMs }));
        }
      }
    });
    return () => {
      stopObserving();
      cancelAnimation(progress);
    };
  }, [playback, progress, slideId]);

  return progress;
}
