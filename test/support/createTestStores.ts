import { openStores } from '@/systems/stores';
import { createTestFakes, type TestOptions } from './createTestFakes';
import { installFakeTimers } from './fakeTimers';

/** Opens the real stores on seeded fakes and fake timers, without React. */
export async function createTestStores({
  now,
  ...options
}: TestOptions & { now?: Date | string } = {}) {
  installFakeTimers(now);
  const fakes = await createTestFakes(options);

  const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);
  /** Runs everything that does not wait for a timer. */
  const flush = () => advanceTime(0);

  async function launch() {
    const stores = await openStores(fakes.startProcess());
    await flush();
    return stores;
  }

  return {
    stores: await launch(),
    fakes,
    flush,
    advanceTime,
    /** Kills the process and returns new stores on the same data. */
    relaunch: launch,
  };
}
