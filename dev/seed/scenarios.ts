import type { Settings } from '@/types/entities';
import type { BillingState } from '../billing.fake';
import type { FakeServices } from '../fakeServices';
import type { PermissionStatuses } from '../permissions.fake';
import { generateShows } from './generateShows';
import { LEGACY_SHOWS, SAMPLE_SHOWS } from './sampleShows';
import { seedCurrentVersion } from './seedCurrentVersion';
import type { ShowSeed } from './seedRows';
import { seedVersion1 } from './seedVersion1';

/** The state of the phone before launch. Without `shows` and `settings` it is a fresh install. */
export interface Seed {
  /** The starting point, which the other properties override. */
  scenario?: ScenarioName;
  shows?: ShowSeed[];
  settings?: Partial<Settings>;
  schemaVersion?: 1;
  permissions?: Partial<PermissionStatuses>;
  billing?: BillingState;
}

export const SCENARIO_NAMES = ['sample', 'empty', 'large', 'expired', 'legacy'] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

/** The start of a one-month trial that ends in `dayCount` days. A negative count has expired. */
export function getTrialStart(dayCount: number): string {
  const date = new Date();
  date.setDate(date.getDate() + dayCount);
  date.setMonth(date.getMonth() - 1);
  return date.toISOString();
}

const SCENARIOS: Record<ScenarioName, () => Seed> = {
  sample: () => ({ shows: SAMPLE_SHOWS, settings: { trialStartedAt: getTrialStart(23) } }),
  empty: () => ({}),
  large: () => ({ shows: generateShows({ showCount: 40, slideCount: 300 }) }),
  expired: () => ({
    shows: SAMPLE_SHOWS,
    settings: {
      trialStartedAt: getTrialStart(-10),
      lastEntitlementCheck: new Date().toISOString(),
    },
    billing: 'expired',
  }),
  legacy: () => ({
    schemaVersion: 1,
    shows: LEGACY_SHOWS,
    settings: { defaultDurationSec: 7, playbackRate: 1.5, trialStartedAt: getTrialStart(23) },
  }),
};

export async function applySeed(fakes: FakeServices, seed: Seed): Promise<void> {
  const scenario = SCENARIOS[seed.scenario ?? 'empty']();
  const { shows, schemaVersion, permissions, billing } = { ...scenario, ...seed };
  if (shows || seed.settings) {
    const seedDatabase = schemaVersion === 1 ? seedVersion1 : seedCurrentVersion;
    await seedDatabase(fakes, shows ?? [], { ...scenario.settings, ...seed.settings });
  }
  Object.assign(fakes.permissions.statuses, permissions);
  fakes.billing.setState(billing ?? 'trial');
  fakes.faults.reset();
  fakes.database.queryLog.length = 0;
}
