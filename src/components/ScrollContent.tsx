import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  className?: string;
  children: ReactNode;
}

/** A scrolling column of readable width that fills a `Screen` and clears the home bar. */
export function ScrollContent({ className = '', children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      <View
        className={`w-full max-w-content grow self-center px-4 ${className}`}
        style={{ paddingBottom: bottom + 16 }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
