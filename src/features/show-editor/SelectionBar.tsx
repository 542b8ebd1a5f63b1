import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useStores } from '@/hooks/useStores';
import type { SlideSelection } from './slideSelection';

/** Replaces the navigation bar in Select mode. */
export function SelectionBar({ selection }: { selection: SlideSelection }) {
  const { openShow } = useStores();
  const isEverySlideSelected = useValue(() => openShow.getSlideIds().every(selection.isSelected));

  return (
    <View className="flex-row items-center justify-between gap-3 px-4 py-2">
      <Button
        className="shrink"
        onPress={() => selection.selectSlides(isEverySlideSelected ? [] : openShow.getSlideIds())}
        size="small"
        title={isEverySlideSelected ? 'Deselect all' : 'Select all'}
        variant="surface"
      />
      <Button onPress={selection.endSelection} size="small" title="Done" />
    </View>
  );
}
