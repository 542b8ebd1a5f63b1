import { useValue } from '@legendapp/state/react';
import { memo, useEffect, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStores } from '@/hooks/useStores';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { getSlideDurationMs } from '@/utils/duration';
import { DisplayPhoto } from './DisplayPhoto';
import { PanAndZoom } from './PanAndZoom';
import { PhotoBackdrop } from './PhotoBackdrop';
import { getFittedSize } from './photoLayout';
import { type LayerRole, useCrossfade } from './useCrossfade';
import type { PhotoTransformStyle } from './usePhotoGestures';

interface Props {
  playback: PlaybackController;
  slideId: string;
  layerRole: LayerRole;
  transformStyle: PhotoTransformStyle;
}

/** One slide's photo over its backdrop. It is mounted, and so decoded, before it becomes visible. */
export const SlideLayer = memo(function SlideLayer(props: Props) {
  const { playback, slideId, layerRole, transformStyle } = props;
  const { openShow, photoAvailability, settings } = useStores();
  const frame = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isPanAndZoomEnabled = useValue(settings.values$.panAndZoomEnabled) && !isMotionReduced;
  const slide = useValue(() => openShow.getSlide(slideId));
  const opacityStyle = useCrossfade(playback, layerRole);
  const pendingAssetId = slide?.photoStatus === 'pending' ? slide.photoAssetId : null;

  useEffect(() => {
    if (pendingAssetId !== null) {
      return photoAvailability.prioritizePhoto(pendingAssetId);
    }
  }, [pendingAssetId, photoAvailability]);

  useLayoutEffect(
    () => () => playback.dispatch({ type: 'photoUnmounted', slideId }),
    [playback, slideId],
  );

  if (!slide?.photo) {
    return null;
  }
  const size = getFittedSize(slide.photo, frame);

  return (
    <Animated.View
      // Android would otherwise fade each child separately, and show the backdrop through the photo.
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, opacityStyle]}
    >
      <PhotoBackdrop fileId={slide.photo.fileId} />
      <View className="flex-1 items-center justify-center">
        <Animated.View style={[size, { overflow: 'hidden' }, transformStyle]}>
          <PanAndZoom
            durationMs={getSlideDurationMs(slide)}
            isEnabled={isPanAndZoomEnabled}
            playback={playback}
            size={size}
            slideId={slideId}
          >
            <DisplayPhoto
              fileId={slide.photo.fileId}
              onError={() => {
                playback.skipSlide(slideId);
                void photoAvailability.reportUnreadablePhoto(slide);
              }}
              onLoad={() => playback.dispatch({ type: 'photoDecoded', slideId })}
              size={size}
            />
          </PanAndZoom>
        </Animated.View>
      </View>
    </Animated.View>
  );
});
