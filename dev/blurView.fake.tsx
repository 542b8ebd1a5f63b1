import { StyleSheet, View, type ViewStyle } from 'react-native';

// Only a browser applies `backdropFilter`. Under Jest this draws no blur, as on some Android phones.
const BLUR_STYLE = { backdropFilter: 'blur(20px)', pointerEvents: 'none' } as ViewStyle;

export function FakeBlurView() {
  return <View testID="blur-view" style={[StyleSheet.absoluteFill, BLUR_STYLE]} />;
}
