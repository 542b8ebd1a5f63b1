import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ImportProgress } from '@/components/ImportProgress';
import { Screen } from '@/components/Screen';
import { useBackButton } from '@/hooks/useBackButton';
import { useStores } from '@/hooks/useStores';
import { SelectionToolbar } from './SelectionToolbar';
import { ShowEditorBar } from './ShowEditorBar';
import { SlideList } from './SlideList';
import { createSlideSelection } from './slideSelection';

export function ShowEditorScreen() {
  const { openShow, photoImport } = useStores();
  const [selection] = useState(() => createSlideSelection(openShow));
  const isSelecting = useValue(selection.isActive$);
  const isImporting = useValue(() => photoImport.state$.showId.get() === openShow.getShowId());
  const isFocused = useIsFocused();
  useBackButton(isSelecting && isFocused, selection.endSelection);

  return (
    <Screen>
      <ShowEditorBar selection={selection} />
      {isImporting && (
        <View className="w-full max-w-content self-center px-4">
          <ImportProgress className="mb-2" />
        </View>
      )}
      <SlideList isImporting={isImporting} selection={selection} />
      {isSelecting && <SelectionToolbar selection={selection} />}
    </Screen>
  );
}
