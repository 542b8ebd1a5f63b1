import type { FaultInjector } from './faultInjector';

export function createFakeBackButton(faults: FaultInjector) {
  const listeners = new Set<() => boolean>();
  faults.subscribeToKill(() => listeners.clear());

  return {
    subscribe(listener: () => boolean) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Returns whether a listener consumed the press. */
    press: () => [...listeners].reverse().some((listener) => listener()),
  };
}
