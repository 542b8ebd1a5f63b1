import { createEmitter } from './emitter';
import type { FaultInjector } from './faultInjector';

export function createFakeAccessibility(faults: FaultInjector) {
  const screenReaderChanges = createEmitter<boolean>();
  const announcements: string[] = [];
  let isScreenReaderEnabled = false;
  faults.subscribeToKill(screenReaderChanges.clear);

  const accessibility = {
    fontScale: 1,
    announcements,
    isScreenReaderEnabled: async () => isScreenReaderEnabled,
    subscribeToScreenReader: screenReaderChanges.subscribe,
    announce: (message: string) => void announcements.push(message),
    getFontScale: (): number => accessibility.fontScale,
    setScreenReaderEnabled(isEnabled: boolean) {
      isScreenReaderEnabled = isEnabled;
      screenReaderChanges.emit(isEnabled);
    },
  };
  return accessibility;
}
