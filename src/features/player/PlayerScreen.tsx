import { useValue } from '@legendapp/state/react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { getTransportStatus } from '@/systems/playback/playerState';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { RouteParameters } from '@/types/routes';
import { BottomBar } from './BottomBar';
import { EndScreen } from './EndScreen';
import { FadeView } from './FadeView';
import { ListeningBar } from './ListeningBar';
import { PhotoStage } from './PhotoStage';
import { SlideCaption } from './SlideCaption';
import { StatusLine } from './StatusLine';
import { TopBar } from './TopBar';
import { useAnnouncements } from './useAnnouncements';
import { useControlsVisibility } from './useControlsVisibility';
import { usePlayerControllers } from './usePlayerControllers';
import { usePlayerLayout } from './usePlayerLayout';
import { useScreenReader } from './useScreenReader';
import { useSystemBars } from './useSystemBars';

type Props = NativeStackScreenProps<RouteParameters, 'Player'>;

export function PlayerScreen({ navigation, route }: Props) {
  const { openShow } = useStores();
  const { playback, voice } = usePlayerControllers(route.params.startSlideId);
  const isListening = useValue(voice.isListening);
  const status = useValue(() => getTransportStatus(playback.getState()));
  const startCount = useValue(() => playback.getState().startCount);
  const slide = useValue(() => openShow.getSlide(playback.getState().visibleSlideId ?? ''));
  const controls = useControlsVisibility(status === 'paused', useScreenReader());
  // A zoom belongs to one appearance of one slide, so the next slide starts unzoomed.
  const [zoomedStartCount, setZoomedStartCount] = useState<number | null>(null);

  const hasEnded = status === 'ended';
  const isZoomed = zoomedStartCount === startCount && !hasEnded;
  const areControlsVisible = controls.isVisible && !hasEnded;
  const layout = usePlayerLayout({ photo: slide?.photo ?? null, areControlsVisible, isListening });
  useAnnouncements(playback, voice);
  useSystemBars(areControlsVisible || hasEnded);

  function close(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ThemeProvider scheme="dark">
      <View
        className="flex-1 overflow-hidden bg-background"
        onAccessibilityEscape={close}
        // Any touch postpones the hiding of the controls, without claiming that touch.
        onStartShouldSetResponderCapture={() => {
          controls.restartHideTimer();
          return false;
        }}
        onTouchMove={controls.restartHideTimer}
      >
        <PhotoStage
          isCovered={hasEnded}
          isZoomed={isZoomed}
          onClose={close}
          onTap={controls.toggle}
          onZoomChange={(isNowZoomed) => setZoomedStartCount(isNowZoomed ? startCount : null)}
          photoSize={layout.photoSize}
          playback={playback}
        />
        <FadeView className="absolute inset-x-0 top-0" isVisible={!controls.isVisible && !hasEnded}>
          <StatusLine isOverPhoto={layout.isTopOverPhoto || isZoomed} playback={playback} />
        </FadeView>
        <FadeView className="absolute inset-x-0 top-0" isVisible={areControlsVisible}>
          <TopBar
            isOverPhoto={layout.isTopOverPhoto || isZoomed}
            onClose={close}
            onHeightChange={layout.setTopBarHeight}
            playback={playback}
          />
        </FadeView>
        <FadeView className="absolute inset-x-0 bottom-0" isVisible={areControlsVisible}>
          <BottomBar
            isOverPhoto={layout.isBottomOverPhoto || isZoomed}
            onHeightChange={layout.setBottomBarHeight}
            playback={playback}
            voice={voice}
          />
        </FadeView>
        {slide && slide.caption.trim() !== '' && !isZoomed && !hasEnded && (
          <SlideCaption
            bottom={layout.captionBottom}
            caption={slide.caption}
            key={slide.id}
            maxHeight={layout.captionMaxHeight}
            onTap={controls.toggle}
          />
        )}
        <FadeView className="absolute inset-0" isVisible={hasEnded}>
          <EndScreen bottomClearance={layout.bottomClearance} onClose={close} playback={playback} />
        </FadeView>
        <FadeView
          className="absolute inset-x-0 bottom-0"
          isVisible={isListening && !areControlsVisible}
        >
          <ListeningBar
            hasButton={hasEnded}
            onHeightChange={layout.setListeningBarHeight}
            playback={playback}
            voice={voice}
          />
        </FadeView>
      </View>
    </ThemeProvider>
  );
}
