import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PlaybackController } from '@/systems/playback/playbackController';
import type { Size } from '@/types/photoLibrary';
import { useSlideProgress } from './useSlideProgress';

const ZOOM_PER_SECOND = 0.02;
const MAX_ZOOM = 0.14;
/** How far toward a corner the zoom aims, where 0.5 is the corner itself. */
const PAN_RATIO = 0.35;

interface Props {
  playback: PlaybackController;
  slideId: string;
  durationMs: number;
  size: Size;
  isEnabled: boolean;
  children: ReactNode;
}

/** Moves slowly from the whole photo toward one of its corners, in step with the slide's progress. */
export function PanAndZoom({ playback, slideId, durationMs, size, isEnabled, children }: Props) {
  const progress = useSlideProgress(playback, isEnabled ? slideId : null);
  const finalZoom = isEnabled ? Math.min((durationMs / 1000) * ZOOM_PER_SECOND, MAX_ZOOM) : 0;
  // The identifier picks the corner, so that it varies between slides but not between renders.
  const cornerIndex = slideId.charCodeAt(slideId.length - 1) % 4;
  const panX = size.width * PAN_RATIO * (cornerIndex % 2 === 0 ? 1 : -1);
  const panY = size.height * PAN_RATIO * (cornerIndex < 2 ? 1 : -1);

  const style = useAnimatedStyle(() => {
    const zoom = finalZoom * progress.get();
    return {
      transform: [{ translateX: panX * zoom }, { translateY: panY * zoom }, { scale: 1 + zoom }],
    };
  });

  return <Animated.View style={[size, style]}>{children}</Animated.View>;
}
