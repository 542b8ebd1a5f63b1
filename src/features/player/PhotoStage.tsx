import { useValue } from '@legendapp/state/react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { getMountedSlideIds } from '@/systems/playback/playerState';
import type { Size } from '@/types/photoLibrary';
import { formatSlideNumber } from './formatPlayerText';
import { LoadingIndicator } from './LoadingIndicator';
import { PlaybackHold } from './PlaybackHold';
import { SlideLayer } from './SlideLayer';
import type { LayerRole } from './useCrossfade';
import { usePhotoGestures } from './usePhotoGestures';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'next', label: 'Next slide' },
  { name: 'back', label: 'Previous slide' },
  { name: 'close', label: 'Close' },
];

interface Props {
  playback: PlaybackController;
  photoSize: Size;
  /** True while the end screen lies over the stage. */
  isCovered: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  onClose: () => void;
}

/** The full-screen photos and the gestures on them. */
export function PhotoStage({ playback, isCovered, onClose, ...gestureOptions }: Props) {
  const { width, height } = useWindowDimensions();
  const state = useValue(playback.getState);
  const { gesture, transformStyle } = usePhotoGestures({
    ...gestureOptions,
    frame: { width, height },
    onSwipe: (type) => playback.dispatch({ type }),
    onSwipeDown: onClose,
  });

  function getLayerRole(slideId: string): LayerRole {
    if (slideId === state.visibleSlideId) {
      return 'visible';
    }
    return slideId === state.previousVisibleSlideId ? 'previous' : 'upcoming';
  }

  function runAccessibilityAction(name: string): void {
    if (name === 'next' || name === 'back') {
      playback.dispatch({ type: name });
    } else if (name === 'close') {
      onClose();
    } else {
      gestureOptions.onTap();
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        accessible
        aria-hidden={isCovered}
        aria-label={`Photo ${formatSlideNumber(state)}`}
        className="absolute inset-0 overflow-hidden"
        collapsable={false}
        onAccessibilityAction={({ nativeEvent }) => runAccessibilityAction(nativeEvent.actionName)}
        role="img"
      >
        <View className="flex-1" collapsable={false} pointerEvents="none">
          {getMountedSlideIds(state).map((slideId) => (
            <SlideLayer
              key={slideId}
              layerRole={getLayerRole(slideId)}
              playback={playback}
              slideId={slideId}
              transformStyle={transformStyle}
            />
          ))}
        </View>
        <LoadingIndicator playback={playback} />
        {gestureOptions.isZoomed && <PlaybackHold playback={playback} />}
      </View>
    </GestureDetector>
  );
}
