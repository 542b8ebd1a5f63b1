import { BlurView as LibraryBlurView } from '@react-native-community/blur';
import { Platform, StyleSheet, View } from 'react-native';

export function BlurView() {
  // On Android, the library's view can render transparent or crash.
  if (Platform.OS === 'android') {
    return <View className="absolute inset-0 bg-black/20" pointerEvents="none" />;
  }
  return (
    <LibraryBlurView
      blurAmount={20}
      blurType="ultraThinMaterialDark"
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
