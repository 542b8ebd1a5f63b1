import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CaptionLabel } from '@/components/CaptionLabel';
import { MotionView } from '@/components/MotionView';
import { FADE, SPRING } from '@/theme/effects';

const SIDE_MARGIN = 16;
/** With less room than one line needs, the caption waits until the controls hide. */
const MIN_HEIGHT = 40;

interface Props {
  caption: string;
  /** The distance from the bottom of the screen. */
  bottom: number;
  maxHeight: number;
  onTap: () => void;
}

/** A caption that does not fit scrolls. Any other lets touches through to the photo. */
export function SlideCaption({ caption, bottom, maxHeight, onTap }: Props) {
  const { left, right } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > maxHeight;
  if (maxHeight < MIN_HEIGHT) {
    return null;
  }

  return (
    <View
      className="absolute inset-y-0 items-center justify-end"
      pointerEvents="box-none"
      style={{ left: left + SIDE_MARGIN, right: right + SIDE_MARGIN }}
    >
      <MotionView
        animate={{ opacity: 1, y: -bottom }}
        className="max-w-full overflow-hidden rounded-cover"
        initial={{ opacity: 0, y: -bottom }}
        pointerEvents={isScrollable ? 'auto' : 'none'}
        transition={{
          opacity: FADE,
          y: isMotionReduced ? { type: 'timing', duration: 0 } : SPRING,
        }}
      >
        <ScrollView
          bounces={false}
          indicatorStyle="white"
          onContentSizeChange={(_, height) => setContentHeight(height)}
          persistentScrollbar
          scrollEnabled={isScrollable}
          // On a phone, a ScrollView would otherwise grow to its maximum height.
          style={{ maxHeight, flexGrow: 0 }}
        >
          <Pressable accessible={false} onPress={onTap}>
            <CaptionLabel caption={caption} />
          </Pressable>
        </ScrollView>
      </MotionView>
    </View>
  );
}
