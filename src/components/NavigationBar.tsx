import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';

/** The back button, followed by `children`. */
export function NavigationBar({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center justify-between gap-3 px-4 py-2">
      <IconButton icon={ChevronLeft} iconSize={22} label="Back" onPress={navigation.goBack} />
      {children}
    </View>
  );
}
