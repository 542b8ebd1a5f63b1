/** Noon on 10 January, in the local time zone. */
export const DEFAULT_NOW = new Date(2027, 0, 10, 12);

/** Promises keep running on their own, and `process.hrtime` still measures real time. */
export function installFakeTimers(now: Date | string = DEFAULT_NOW) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask', 'hrtime'] });
}
