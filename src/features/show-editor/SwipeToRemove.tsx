import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 120;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SEC = 0.05;
const SETTLE_TIMING = { duration: 160 };

interface Props {
  isEnabled: boolean;
  onRemove: () => void;
  /** The row disables its press while `isSwiping`, so that releasing a swipe does not open it. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Swiping left slides `children` away and calls `onRemove`. Swiping right is left to navigation. */
export function SwipeToRemove({ isEnabled, onRemove, children }: Props) {
  const { width } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      offset.value = Math.min(0, translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isRemoved =
        isCompleted && translationX + velocityX * PROJECTION_SEC < -REMOVAL_DISTANCE;
      offset.value = withTiming(isRemoved ? -width : 0, SETTLE_TIMING, (isFinished) => {
        if (isRemoved) {
          scheduleOnRN(onRemove);
        } else if (isFinished) {
          scheduleOnRN(setIsSwiping, false);
        }
      });
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View className="overflow-hidden" collapsable={false}>
        {isSwiping && (
          <View
            aria-hidden
            className="absolute inset-0 flex-row items-center justify-end gap-2 bg-destructive pr-5"
          >
            <Icon icon={Trash2} tone="white" />
            <AppText size="callout" tone="white" weight="semibold">
              Remove
            </AppText>
          </View>
        )}
        <Animated.View style={offsetStyle}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}
