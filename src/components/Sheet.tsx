import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '@/hooks/useOverlay';
import { AppText } from './AppText';
import { OverlayPanel } from './OverlayPanel';

const DISMISS_DISTANCE = 24;

interface Props {
  title?: string;
  /** Replaces the title. */
  header?: ReactNode;
  /** False if `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet, to pass to `useOverlay().present`. Swiping its header down dismisses it. */
export function Sheet({ title, header, isScrollable = true, children }: Props) {
  const overlay = useOverlay();
  const { bottom } = useSafeAreaInsets();
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DISMISS_DISTANCE)
    .onStart(overlay.dismiss);

  return (
    <OverlayPanel
      className="w-full max-w-content rounded-t-sheet"
      justifyContent="flex-end"
      travelDistance={160}
    >
      <GestureDetector gesture={swipeDown}>
        <View className="pb-2" collapsable={false}>
          <View className="my-2 h-1 w-9 self-center rounded-full bg-neutral-500/50" />
          {header}
          {title && (
            <AppText className="px-4 py-1" role="heading" size="heading" weight="semibold">
              {title}
            </AppText>
          )}
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <View style={{ height: bottom + 8 }} />
    </OverlayPanel>
  );
}
