import { useValue } from '@legendapp/state/react';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/Icon';
import { useStores } from '@/hooks/useStores';
import { FLOATING_SHADOW } from '@/theme/effects';
import { SlideSummary } from './SlideSummary';
import type { DragValues } from './useSlideDrag';

const OVERLAY_STYLE = { position: 'absolute', top: 0, left: 0, right: 0 } as const;

interface Props {
  slideId: string;
  index: number;
  height: number;
  /** The row's offset in the list's content when the drag began. */
  startOffset: number;
  dragValues: DragValues;
  onCancel: () => void;
}

/** The lifted row, drawn above the list: a long auto-scroll unmounts the list's own row. */
export function DraggedRow({ slideId, index, height, startOffset, dragValues, onCancel }: Props) {
  const { openShow } = useStores();
  const slide = useValue(() => openShow.getSlide(slideId));
  const { activeIndexAnim, hoverAnim, scrollOffset } = dragValues;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: startOffset + hoverAnim.value - scrollOffset.value }],
  }));

  // When its rows change, as during an import, the list cancels a drag without calling `onDragEnd`.
  useAnimatedReaction(
    () => activeIndexAnim.value < 0,
    (isCancelled) => {
      if (isCancelled) {
        scheduleOnRN(onCancel);
      }
    },
  );

  return (
    <Animated.View aria-hidden pointerEvents="none" style={[OVERLAY_STYLE, positionStyle]}>
      <View className="w-full max-w-content self-center px-2">
        <View
          className="flex-row items-center rounded-card bg-surface pl-2"
          style={[FLOATING_SHADOW, { height }]}
        >
          {slide && <SlideSummary index={index} slide={slide} />}
          <View className="w-10 items-center">
            <Icon icon={GripHorizontal} />
          </View>
        </View>
      </View>
    </Animated.View>
  );
}
