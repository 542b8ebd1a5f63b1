import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { NarrationController } from '@/systems/narration/narrationController';
import { MAX_RECORDING_MS } from '@/systems/narration/narrationRecorder';
import { formatDuration } from '@/utils/format';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 32;

/** The only component that renders on each progress event. */
export function RecordingMeter({ controller }: { controller: NarrationController }) {
  const levels = useValue(controller.levels$);
  const elapsedSec = useValue(() => Math.floor(controller.elapsedMs$.get() / 1000));

  return (
    <View className="min-h-11 flex-row items-center gap-4">
      <View aria-hidden className="flex-1 flex-row items-center justify-between overflow-hidden">
        {levels.map((level, index) => (
          <View
            className="w-0.5 rounded-full bg-danger"
            // The bars are fixed and the levels move.
            key={index}
            style={{ height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }}
          />
        ))}
      </View>
      <AppText isTabular role="timer" size="footnote" tone="muted">
        {`${formatDuration(elapsedSec * 1000)} / ${formatDuration(MAX_RECORDING_MS)}`}
      </AppText>
    </View>
  );
}
