import { useEffect } from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { PlaybackController } from '@/systems/playback/playbackController';

const AUTOMATIC_FADE_MS = 400;
const MANUAL_FADE_MS = 150;
// Reduce Motion keeps fades.
const reduceMotion = ReduceMotion.Never;

export type LayerRole = 'visible' | 'previous' | 'upcoming';

/** The visible layer fades in over the previous one, which stays opaque until it is covered. */
export function useCrossfade(playback: PlaybackController, role: LayerRole) {
  const opacity = useSharedValue(0);

  useEffect(() => {
    const isAutomatic = playback.getState().startCause === 'timer';
    const duration = isAutomatic ? AUTOMATIC_FADE_MS : MANUAL_FADE_MS;
    if (role === 'visible') {
      opacity.set(withTiming(1, { duration, reduceMotion }));
    } else if (role === 'previous') {
      opacity.set(1);
      // Once transparent, it can fade in again if the user goes back.
      const hide = withTiming(0, { duration: 0, reduceMotion });
      opacity.set(withDelay(duration * 2, hide, reduceMotion));
    } else {
      opacity.set(0);
    }
  }, [opacity, playback, role]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
