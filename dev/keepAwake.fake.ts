import type { FaultInjector } from './faultInjector';

/** As on a phone, calls are not counted: one `deactivate` undoes any number of `activate` calls. */
export function createFakeKeepAwake(faults: FaultInjector) {
  const keepAwake = {
    isActive: false,
    activate() {
      keepAwake.isActive = true;
    },
    deactivate() {
      keepAwake.isActive = false;
    },
  };
  faults.subscribeToKill(keepAwake.deactivate);
  return keepAwake;
}
