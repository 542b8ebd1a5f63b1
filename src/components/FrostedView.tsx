import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/useStores';

interface Props {
  className?: string;
  children: ReactNode;
}

/** A label over a photo. The tint alone keeps white text legible where no blur is drawn. */
export function FrostedView({ className = '', children }: Props) {
  const { BlurView } = useServices();
  return (
    <View className={`overflow-hidden border border-white/15 ${className}`}>
      <BlurView />
      <View className="absolute inset-0 bg-black/55" />
      {children}
    </View>
  );
}
