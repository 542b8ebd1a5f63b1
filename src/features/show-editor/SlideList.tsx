import { useValue } from '@legendapp/state/react';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '@/hooks/useFontScale';
import { useStores } from '@/hooks/useStores';
import { DraggedRow } from './DraggedRow';
import { NoSlides } from './NoSlides';
import { ShowHeader } from './ShowHeader';
import { SlideRow } from './SlideRow';
import type { SlideSelection } from './slideSelection';
import { useSlideDrag } from './useSlideDrag';

const ROW_PADDING = 28;
const ROW_TEXT_HEIGHT = 44;
/** Lets the last row scroll clear of the Undo toast. */
const TOAST_CLEARANCE = 68;
/** Longer than the distance at which a scroll or a swipe begins, so that those win. */
const DRAG_ACTIVATION_DISTANCE = 14;
const AUTOSCROLL_THRESHOLD = 32;
const DROP_SPRING = { damping: 42, mass: 1, stiffness: 520, energyThreshold: 1e-4 };

interface Props {
  selection: SlideSelection;
  isImporting: boolean;
}

export function SlideList({ selection, isImporting }: Props) {
  const { openShow } = useStores();
  const { slideIds, drag, dragValues, cancelDrag, listProps } = useSlideDrag(
    useValue(openShow.getSlideIds),
  );
  const [headerHeight, setHeaderHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const rowHeight = ROW_PADDING + Math.ceil(ROW_TEXT_HEIGHT * Math.max(1, useFontScale()));
  const hasSlides = slideIds.length > 0;
  const getRowOffset = (index: number): number => headerHeight + index * rowHeight;

  const renderRow = useCallback(
    ({ item, drag: beginDrag, isActive }: RenderItemParams<string>) => (
      <SlideRow
        height={rowHeight}
        isDragged={isActive}
        onBeginDrag={beginDrag}
        selection={selection}
        slideId={item}
      />
    ),
    [rowHeight, selection],
  );

  return (
    <View className="flex-1">
      <DraggableFlatList
        {...listProps}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        animationConfig={DROP_SPRING}
        autoscrollSpeed={3 * rowHeight}
        autoscrollThreshold={AUTOSCROLL_THRESHOLD}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: bottom + (hasSlides ? TOAST_CLEARANCE : 0),
        }}
        data={slideIds}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: getRowOffset(index) })}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(slideId) => slideId}
        ListEmptyComponent={isImporting ? null : <NoSlides />}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <ShowHeader />
          </View>
        }
        renderItem={renderRow}
        style={{ flex: 1 }}
        windowSize={5}
      />
      {drag && dragValues && (
        <DraggedRow
          dragValues={dragValues}
          height={rowHeight}
          index={drag.index}
          onCancel={cancelDrag}
          slideId={drag.slideId}
          startOffset={getRowOffset(drag.index)}
        />
      )}
    </View>
  );
}
