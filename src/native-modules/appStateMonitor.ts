import type { AppStateMonitor } from '@/types/device';
import NativePrivacyScreen from './specs/NativePrivacyScreen';

export function createAppStateMonitor(): AppStateMonitor {
  return {
    subscribe(listener) {
      const background = NativePrivacyScreen.onBackground(() => listener('background'));
      const active = NativePrivacyScreen.onActive(() => listener('active'));
      // Not earlier: without a listener, nothing would remove the cover.
      NativePrivacyScreen.startObserving();
      return () => {
        background.remove();
        active.remove();
      };
    },
    revealContent: () => NativePrivacyScreen.revealContent(),
  };
}
