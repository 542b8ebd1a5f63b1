import { View } from 'react-native';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

const COMMANDS = [
  { phrase: 'next', effect: 'Go to the next slide' },
  { phrase: 'back', effect: 'Go back one slide' },
  { phrase: 'stop', effect: 'Pause the show' },
  { phrase: 'go', effect: 'Carry on playing' },
  { phrase: 'faster', effect: 'Speed up, to 2× at most' },
  { phrase: 'slower', effect: 'Slow down, to 0.5× at least' },
  { phrase: 'normal', effect: 'Return to 1×' },
  { phrase: 'tag beach', effect: 'Tag this slide with any name' },
  { phrase: 'group beach', effect: 'Make a show of every slide with that tag' },
];

export function VoiceCommandsSheet() {
  return (
    <Sheet title="What you can say">
      <AppText className="px-4 pb-3" size="callout" tone="muted">
        Tap the microphone while a show plays, then say one of these in English. Your voice is
        recognized on this device and is never stored.
      </AppText>
      {COMMANDS.map(({ phrase, effect }) => (
        <View
          accessible
          className="min-h-12 flex-row items-center gap-3 border-divider border-t px-4 py-2"
          key={phrase}
        >
          <AppText className="w-2/5" tone="link" weight="semibold">
            {`“${phrase}”`}
          </AppText>
          <AppText className="flex-1" size="callout">
            {effect}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}
