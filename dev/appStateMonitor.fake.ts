import type { AppStateEvent } from '@/types/device';
import { createEmitter } from './emitter';
import type { FaultInjector } from './faultInjector';

export type FakeAppStateMonitor = ReturnType<typeof createFakeAppStateMonitor>;

export function createFakeAppStateMonitor(faults: FaultInjector) {
  const events = createEmitter<AppStateEvent>();

  const monitor = {
    isInBackground: false,
    /** Whether the app-switcher cover is up. */
    isContentCovered: false,
    subscribe: events.subscribe,
    getListenerCount: events.getListenerCount,
    revealContent() {
      monitor.isContentCovered = monitor.isInBackground;
    },
    leaveApp() {
      monitor.isInBackground = true;
      monitor.isContentCovered = true;
      events.emit('background');
    },
    returnToApp() {
      monitor.isInBackground = false;
      events.emit('active');
    },
    /** A face prompt or permission dialog ends with `active`, without a preceding `background`. */
    closeSystemDialog() {
      if (!monitor.isInBackground) {
        monitor.isContentCovered = true;
        events.emit('active');
      }
    },
  };
  faults.subscribeToKill(() => {
    events.clear();
    monitor.isInBackground = false;
    monitor.isContentCovered = false;
  });
  return monitor;
}
