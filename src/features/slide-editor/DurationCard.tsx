import { useState } from 'react';
import { View } from 'react-native';
import { DurationPicker } from '@/components/DurationPicker';
import { useStores } from '@/hooks/useStores';
import type { Slide } from '@/types/entities';

export function DurationCard({ slide }: { slide: Slide }) {
  const { slideActions } = useStores();
  // Displayed ahead of the write, so that the slider and quick taps never wait for the database.
  const [pendingSec, setPendingSec] = useState<number | null>(null);

  async function changeDuration(durationSec: number, isFinal: boolean): Promise<void> {
    setPendingSec(durationSec);
    if (isFinal) {
      await slideActions.setDuration([slide.id], durationSec);
      setPendingSec((latestSec) => (latestSec === durationSec ? null : latestSec));
    }
  }

  return (
    <View className="rounded-card bg-surface px-4 pt-2">
      <DurationPicker durationSec={pendingSec ?? slide.durationSec} onChange={changeDuration} />
    </View>
  );
}
