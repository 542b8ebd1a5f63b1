import { useValue } from '@legendapp/state/react';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useWindowDimensions, View } from 'react-native';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { VOICE_UNAVAILABLE_MESSAGE, type VoiceController } from '@/systems/voice/voiceController';
import { ListeningPill } from './ListeningPill';
import { Notice } from './Notice';
import { Scrim } from './Scrim';
import { ThumbnailStrip } from './ThumbnailStrip';
import { TRANSPORT_WIDTH, TransportControls } from './TransportControls';
import { useBarPadding } from './useBarPadding';

/** Below this window height, the strip moves beside the buttons to leave room for the photo. */
const MIN_STACKED_HEIGHT = 500;
const ROW_GAP = 16;

interface Props {
  playback: PlaybackController;
  voice: VoiceController;
  isOverPhoto: boolean;
  onHeightChange: (height: number) => void;
}

export function BottomBar({ playback, voice, isOverPhoto, onHeightChange }: Props) {
  const { width, height } = useWindowDimensions();
  const { bottom, sides } = useBarPadding();
  const isListening = useValue(voice.isListening);
  const isVoiceAvailable = useValue(voice.isAvailable$);
  const isSingleRow = width > height && height < MIN_STACKED_HEIGHT;
  const contentWidth = width - sides.paddingLeft - sides.paddingRight;
  const stripWidth = isSingleRow ? contentWidth - TRANSPORT_WIDTH - ROW_GAP : width;

  return (
    <View
      className="gap-2"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      pointerEvents="box-none"
      style={[bottom, sides]}
    >
      {isOverPhoto && <Scrim edge="bottom" />}
      {!isVoiceAvailable && <Notice icon={MicOff} text={VOICE_UNAVAILABLE_MESSAGE} />}
      <View
        className={`items-center ${isSingleRow ? 'flex-row justify-between' : 'gap-2.5'}`}
        pointerEvents="box-none"
      >
        {isListening ? (
          <View
            className="min-h-14 justify-center"
            pointerEvents="box-none"
            style={{ width: Math.min(stripWidth, contentWidth) }}
          >
            <ListeningPill playback={playback} voice={voice} />
          </View>
        ) : (
          <ThumbnailStrip playback={playback} width={stripWidth} />
        )}
        <TransportControls playback={playback} voice={voice} />
      </View>
    </View>
  );
}
