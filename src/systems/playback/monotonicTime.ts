// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

/** Unlike `Date.now`, it does not jump when the system clock is set. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}
