import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ImportProgress } from '@/components/ImportProgress';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useBackButton } from '@/hooks/useBackButton';
import { useStores } from '@/hooks/useStores';
import { SelectionBar } from './SelectionBar';
import { SelectionToolbar } from './SelectionToolbar';
import { SlideList } from './SlideList';
import { createSlideSelection } from './slideSelection';

export function ShowEditorScreen() {
  const { openShow, photoImport } = useStores();
  const [selection] = useState(() => createSlideSelection(openShow));
  const isSelecting = useValue(selection.isActive$);
  const hasSlides = useValue(() => openShow.getSlideIds().length > 0);
  const isImporting = useValue(() => photoImport.state$.showId.get() === openShow.getShowId());
  const isFocused = useIsFocused();
  useBackButton(isSelecting && isFocused, selection.endSelection);

  return (
    <Screen>
      {isSelecting ? (
        <SelectionBar selection={selection} />
      ) : (
        <NavigationBar>
          {hasSlides && (
            <Button
              onPress={selection.beginSelection}
              size="small"
              title="Select"
              variant="surface"
            />
          )}
        </NavigationBar>
      )}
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
