import { useValue } from '@legendapp/state/react';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useOverlay } from '@/hooks/useOverlay';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { getTransportStatus } from '@/systems/playback/playerState';
import type { VoiceController } from '@/systems/voice/voiceController';
import { MicrophoneButton } from './MicrophoneButton';
import { PlayerMenu } from './PlayerMenu';

export const TRANSPORT_WIDTH = 328;

interface Props {
  playback: PlaybackController;
  voice: VoiceController;
}

export function TransportControls({ playback, voice }: Props) {
  const overlay = useOverlay();
  const isPaused = useValue(() => getTransportStatus(playback.getState()) === 'paused');

  function presentMenu(): void {
    overlay.present(
      <PlayerMenu isVoiceAvailable={voice.isAvailable$.peek()} playback={playback} />,
    );
  }

  return (
    <View
      className="max-w-full flex-row items-center justify-between"
      pointerEvents="box-none"
      style={{ width: TRANSPORT_WIDTH }}
    >
      <IconButton icon={Ellipsis} label="Options" onPress={presentMenu} variant="overPhoto" />
      <IconButton
        icon={SkipBack}
        isIconFilled
        isRepeatable
        label="Previous slide"
        onPress={() => playback.dispatch({ type: 'back' })}
        size={52}
        variant="overPhoto"
      />
      <IconButton
        icon={isPaused ? Play : Pause}
        iconSize={24}
        isIconFilled
        label={isPaused ? 'Play' : 'Pause'}
        onPress={isPaused ? playback.play : playback.pause}
        size={64}
        variant="white"
      />
      <IconButton
        icon={SkipForward}
        isIconFilled
        isRepeatable
        label="Next slide"
        onPress={() => playback.dispatch({ type: 'next' })}
        size={52}
        variant="overPhoto"
      />
      <MicrophoneButton voice={voice} />
    </View>
  );
}
