import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DurationPicker } from '@/components/DurationPicker';
import { Sheet } from '@/components/Sheet';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import { MIN_DURATION_SEC } from '@/types/entities';
import { formatCount } from '@/utils/format';

export function DurationSheet({ slideIds }: { slideIds: readonly string[] }) {
  const { openShow, slideActions, toasts } = useStores();
  const overlay = useOverlay();
  const [durationSec, setDurationSec] = useState(
    () =>
      openShow.getSlides().find(({ id }) => id === slideIds[0])?.durationSec ?? MIN_DURATION_SEC,
  );
  const slideCountText = formatCount(slideIds.length, 'slide');

  async function saveDuration(): Promise<void> {
    overlay.dismiss();
    if (await slideActions.setDuration(slideIds, durationSec)) {
      toasts.showToast({ message: `${slideCountText} set to ${durationSec} s` });
    }
  }

  return (
    <Sheet title={`Duration of ${slideCountText}`}>
      <View className="gap-3 px-4 pb-2">
        <DurationPicker durationSec={durationSec} onChange={setDurationSec} />
        <Button onPress={saveDuration} title="Set duration" />
      </View>
    </Sheet>
  );
}
