import { createFakeServices, type FakeServices } from '../../dev/fakeServices';
import type { FakePlatform } from '../../dev/platform';
import { applySeed, type Seed } from '../../dev/seed/scenarios';

export interface TestOptions extends Seed {
  platform?: FakePlatform;
  /** Adjusts the seeded fakes before the first launch. */
  configure?(fakes: FakeServices): void;
}

export async function createTestFakes({ platform, configure, ...seed }: TestOptions = {}) {
  const fakes = await createFakeServices({ platform });
  await applySeed(fakes, seed);
  configure?.(fakes);
  return fakes;
}
