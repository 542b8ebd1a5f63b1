import { AccessibilityInfo, PixelRatio } from 'react-native';
import type { Accessibility } from '@/types/device';

export function createAccessibility(): Accessibility {
  return {
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    subscribeToScreenReader(listener) {
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
    announce: (message) => AccessibilityInfo.announceForAccessibility(message),
    getFontScale: () => PixelRatio.getFontScale(),
  };
}
