import { BackHandler } from 'react-native';
import type { BackButton } from '@/types/device';

export function createBackButton(): BackButton {
  return {
    subscribe(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
    leaveApp: () => BackHandler.exitApp(),
  };
}
