import { useValue } from '@legendapp/state/react';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import type { VoiceController } from '@/systems/voice/voiceController';

/** Without on-device recognition it leaves an empty slot, which keeps its row centered. */
export function MicrophoneButton({ voice }: { voice: VoiceController }) {
  const isAvailable = useValue(voice.isAvailable$);
  const isListening = useValue(voice.isListening);
  return (
    <View className="h-11 w-11">
      {isListening && <View className="absolute -inset-1.5 rounded-full bg-link opacity-30" />}
      {isAvailable && (
        <IconButton
          icon={Mic}
          label={isListening ? 'Stop listening' : 'Start listening'}
          onPress={isListening ? voice.stopListening : voice.startListening}
          variant={isListening ? 'primary' : 'overPhoto'}
        />
      )}
    </View>
  );
}
