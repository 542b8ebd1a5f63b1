import type { FakeAppStateMonitor } from './appStateMonitor.fake';
import type { FaultInjector } from './faultInjector';

export function createFakeBackButton(faults: FaultInjector, appState: FakeAppStateMonitor) {
  const listeners = new Set<() => boolean>();
  faults.subscribeToKill(() => listeners.clear());

  return {
    subscribe(listener: () => boolean) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    leaveApp: appState.leaveApp,
    /** Returns whether a listener consumed the press. */
    press: () => [...listeners].reverse().some((listener) => listener()),
  };
}
