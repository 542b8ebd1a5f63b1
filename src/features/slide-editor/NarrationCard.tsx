import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useStores } from '@/hooks/useStores';
import type { NarrationController } from '@/systems/narration/narrationController';
import type { Slide } from '@/types/entities';
import { getSlideDurationMs } from '@/utils/duration';
import { formatDuration } from '@/utils/format';
import { NarrationButtons } from './NarrationButtons';
import { NarrationPlayback } from './NarrationPlayback';
import { RecordingMeter } from './RecordingMeter';

interface Props {
  slide: Slide;
  controller: NarrationController;
}

export function NarrationCard({ slide, controller }: Props) {
  const { permissions } = useStores();
  const status = useValue(controller.recordingStatus$);
  const isDenied = useValue(() => permissions.getStatus('microphone') === 'denied');
  const isRecording = status === 'recording' || status === 'saving';
  const narration = isRecording ? null : slide.narration;

  return (
    <View className="gap-1 rounded-card bg-surface px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText>Narration</AppText>
        {status === 'recording' && (
          <View className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-full bg-danger" />
            <AppText size="footnote" tone="danger" weight="semibold">
              Recording
            </AppText>
          </View>
        )}
        {narration && (
          <AppText className="shrink" size="footnote" tone="muted">
            {`This slide stays up for ${formatDuration(getSlideDurationMs(slide))}`}
          </AppText>
        )}
      </View>
      {isRecording && <RecordingMeter controller={controller} />}
      {narration && <NarrationPlayback controller={controller} narration={narration} />}
      {!isRecording && !narration && !isDenied && (
        <View className="min-h-11 justify-center">
          <AppText size="footnote" tone="muted">
            Tell the story of this photo, for up to 5 minutes. The slide waits until you finish.
          </AppText>
        </View>
      )}
      {isDenied && (
        <View className="items-start pt-1">
          <AppText size="footnote" tone="muted">
            To record, allow Stillroom to use the microphone.
          </AppText>
          <Button
            onPress={permissions.openSettings}
            size="inline"
            title="Open Settings"
            variant="link"
          />
        </View>
      )}
      <NarrationButtons
        controller={controller}
        isDenied={isDenied}
        isRecording={isRecording}
        isBusy={status === 'starting' || status === 'saving'}
        slide={slide}
      />
    </View>
  );
}
