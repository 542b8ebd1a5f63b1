import { event, observable } from '@legendapp/state';
import type { AppStateMonitor } from '@/types/device';

export type AppStateStore = ReturnType<typeof createAppStateStore>;

export function createAppStateStore(monitor: AppStateMonitor) {
  const isForeground$ = observable(true);
  const backgroundEvent = event();
  const foregroundEvent = event();

  const dispose = monitor.subscribe((appStateEvent) => {
    if (appStateEvent === 'background') {
      isForeground$.set(false);
      backgroundEvent.fire();
    } else if (!isForeground$.peek()) {
      isForeground$.set(true);
      foregroundEvent.fire();
    }
  });

  return {
    isForeground$,
    onBackground: (listener: () => void) => backgroundEvent.on(listener),
    onForeground: (listener: () => void) => foregroundEvent.on(listener),
    dispose,
  };
}
