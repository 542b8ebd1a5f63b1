import { View } from 'react-native';
import type { PlaybackController } from '@/systems/playback/playbackController';
import type { VoiceController } from '@/systems/voice/voiceController';
import { ListeningPill } from './ListeningPill';
import { MicrophoneButton } from './MicrophoneButton';
import { useBarPadding } from './useBarPadding';

interface Props {
  playback: PlaybackController;
  voice: VoiceController;
  hasButton: boolean;
  onHeightChange: (height: number) => void;
}

/** Keeps the open microphone in view while the controls are hidden and on the end screen. */
export function ListeningBar({ playback, voice, hasButton, onHeightChange }: Props) {
  const padding = useBarPadding();
  return (
    <View
      className="flex-row items-center justify-center gap-4 pt-2"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      pointerEvents="box-none"
      style={[padding.bottom, padding.sides]}
    >
      <ListeningPill playback={playback} voice={voice} />
      {hasButton && <MicrophoneButton voice={voice} />}
    </View>
  );
}
