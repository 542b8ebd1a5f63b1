import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import { useToastOffset } from '@/hooks/useToastOffset';
import { FLOATING_SHADOW } from '@/theme/effects';
import { NoShows } from './NoShows';
import { ShowCard } from './ShowCard';
import { ShowListHeader } from './ShowListHeader';

const SCREEN_MARGIN = 16;
const GRID_GAP = 12;
const MIN_CARD_SIZE = 170;
const MIN_LARGE_TEXT_CARD_SIZE = 240;
const NEW_SHOW_BUTTON_CLEARANCE = 68;

export function ShowListScreen() {
  const { photoImport, showList } = useStores();
  const { openEditor, showOpenToast } = useShowNavigation();
  const navigation = useNavigation();
  const showIds = useValue(showList.getShowIds);
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const hasShows = showIds.length > 0;
  useToastOffset(hasShows ? NEW_SHOW_BUTTON_CLEARANCE : 0);

  const gridWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const columnCount = hasLargeText
    ? Math.max(1, Math.floor(gridWidth / MIN_LARGE_TEXT_CARD_SIZE))
    : Math.max(2, Math.floor(gridWidth / MIN_CARD_SIZE));
  const cardSize = (gridWidth - GRID_GAP * (columnCount - 1)) / columnCount;

  // The picker can take long to deliver, and the user may have moved on by then.
  async function presentNewShow(showId: string): Promise<void> {
    if (navigation.isFocused()) {
      await openEditor(showId);
    } else {
      showOpenToast(showId, 'Your new show is ready');
    }
  }

  const createShow = (): Promise<void> => photoImport.importIntoNewShow(presentNewShow);

  return (
    <Screen>
      <FlatList
        columnWrapperStyle={columnCount > 1 ? { gap: GRID_GAP } : undefined}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + (hasShows ? NEW_SHOW_BUTTON_CLEARANCE : 0) + 12,
        }}
        data={showIds}
        initialNumToRender={4}
        // FlatList cannot change its column count while mounted.
        key={columnCount}
        keyExtractor={(showId) => showId}
        ListEmptyComponent={<NoShows onCreate={createShow} />}
        ListHeaderComponent={ShowListHeader}
        numColumns={columnCount}
        renderItem={({ item }) => <ShowCard showId={item} size={cardSize} />}
        windowSize={5}
      />
      {hasShows && (
        <View
          className="absolute inset-x-0 items-center"
          pointerEvents="box-none"
          style={{ bottom: Math.max(insets.bottom, 16) }}
        >
          <View className="rounded-full" style={FLOATING_SHADOW}>
            <Button icon={Plus} onPress={createShow} title="New show" />
          </View>
        </View>
      )}
    </Screen>
  );
}
