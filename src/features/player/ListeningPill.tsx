import { useValue } from '@legendapp/state/react';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FrostedView } from '@/components/FrostedView';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { VoiceCommandsSheet } from '@/components/VoiceCommandsSheet';
import { useOverlay } from '@/hooks/useOverlay';
import type { PlaybackController } from '@/systems/playback/playbackController';
import type { VoiceController } from '@/systems/voice/voiceController';
import { PlaybackHold } from './PlaybackHold';

const PROMPT_TITLES = { tag: 'Say a tag name', group: 'Say a tag to group' };

interface Props {
  playback: PlaybackController;
  voice: VoiceController;
}

/** Shows that the microphone is on and what it last heard. Tapping it lists the commands. */
export function ListeningPill({ playback, voice }: Props) {
  const overlay = useOverlay();
  const { promptType, lastCommandText, isUnrecognized } = useValue(voice.feedback$);
  const title = promptType ? PROMPT_TITLES[promptType] : 'Listening…';
  const commandText = lastCommandText && `“${lastCommandText}”`;
  const hint = promptType ? 'or “cancel”' : commandText;
  const detail = isUnrecognized ? "Didn't catch that" : hint;

  function presentCommands(): void {
    overlay.present(
      <PlaybackHold playback={playback}>
        <VoiceCommandsSheet />
      </PlaybackHold>,
    );
  }

  return (
    <Touchable
      aria-valuetext={`${title} ${detail ?? ''}`}
      className="max-w-full shrink self-center"
      label="List voice commands"
      onPress={presentCommands}
    >
      <FrostedView className="rounded-sheet">
        <View
          className={`min-h-11 flex-row items-center gap-2 px-4 py-1.5 ${promptType ? 'bg-primary' : 'bg-transparent'}`}
        >
          <Icon
            icon={promptType ? Tag : AudioLines}
            size={18}
            tone={promptType ? 'white' : 'link'}
          />
          <View className="shrink flex-row flex-wrap items-center gap-x-2">
            <AppText className="shrink" size="callout" tone="white" weight="semibold">
              {title}
            </AppText>
            {detail && (
              <AppText className="shrink" numberOfLines={2} size="callout" tone="white">
                {detail}
              </AppText>
            )}
          </View>
        </View>
      </FrostedView>
    </Touchable>
  );
}
