import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  /** Fills the whole screen, behind the safe area's content. */
  backdrop?: ReactNode;
  children?: ReactNode;
}

/** Clears the top and side insets. Content scrolls beneath the home bar, so it pads the bottom. */
export function Screen({ backdrop, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {backdrop}
      <View className="flex-1" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {children}
      </View>
    </View>
  );
}
