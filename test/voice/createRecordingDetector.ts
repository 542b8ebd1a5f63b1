import { createCommandDetector } from '@/systems/voice/commandDetector';
import type { VoiceCommand } from '@/systems/voice/parseTranscript';

/** A detector without narration or a prompt, which records the commands that it finds. */
export function createRecordingDetector() {
  const commands: VoiceCommand[] = [];
  const detector = createCommandDetector({
    getPromptType: () => null,
    isNarrationPlaying: () => false,
    onUtteranceStart: () => undefined,
    onDetection(detection) {
      if (detection.type === 'commands') {
        commands.push(...detection.commands);
      }
    },
  });
  return { ...detector, commands };
}
