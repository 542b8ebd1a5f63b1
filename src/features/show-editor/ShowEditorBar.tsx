import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useStores } from '@/hooks/useStores';
import type { SlideSelection } from './slideSelection';

export function ShowEditorBar({ selection }: { selection: SlideSelection }) {
  const { openShow } = useStores();
  const navigation = useNavigation();
  const isSelecting = useValue(selection.isActive$);
  const hasSlides = useValue(() => openShow.getSlideIds().length > 0);
  const isEverySlideSelected = useValue(() => openShow.getSlideIds().every(selection.isSelected));

  return (
    <View className="flex-row items-center justify-between gap-3 px-4 py-2">
      {isSelecting ? (
        <Button
          className="shrink"
          onPress={() => selection.selectSlides(isEverySlideSelected ? [] : openShow.getSlideIds())}
          size="small"
          title={isEverySlideSelected ? 'Deselect all' : 'Select all'}
          variant="surface"
        />
      ) : (
        <IconButton icon={ChevronLeft} iconSize={22} label="Back" onPress={navigation.goBack} />
      )}
      {/* One button in both modes, so that a double tap cannot enter Select mode and leave it. */}
      {(hasSlides || isSelecting) && (
        <Button
          onPress={isSelecting ? selection.endSelection : selection.beginSelection}
          size="small"
          title={isSelecting ? 'Done' : 'Select'}
          variant={isSelecting ? 'primary' : 'surface'}
        />
      )}
    </View>
  );
}
