import { openStores } from '@/systems/stores';
import { createTestFakes } from '../support/createTestFakes';
import { installFakeTimers } from '../support/fakeTimers';
import { expectConsistentStorage, readVersion1Rows } from './libraryState';

async function launch(fakes) {
  // A killed launch never settles, so the promise is not awaited.
  openStores(fakes.startProcess()).catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
}

async function countLaunchSteps(options) {
  const fakes = await createTestFakes(options);
  await launch(fakes);
  return fakes.faults.steps.length;
}

beforeEach(() => installFakeTimers());

describe.each(['failAtStep', 'killAtStep'])(
  '%s at each step of the first launch',
  (injectFault) => {
    test('leaves version 1 data intact, and the next launch completes the carry-over', async () => {
      const stepCount = await countLaunchSteps({ scenario: 'legacy' });
      expect(stepCount).toBeGreaterThan(20);

      for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
        const fakes = await createTestFakes({ scenario: 'legacy' });
        const expectedRows = readVersion1Rows(fakes);
        fakes.faults[injectFault](stepNumber);

        await launch(fakes);
        expect(fakes.faults.hasPendingFault()).toBe(false);
        expect(readVersion1Rows(fakes)).toEqual(expectedRows);

        await launch(fakes);
        expect(readVersion1Rows(fakes)).toEqual(expectedRows);
        expect(fakes.database.query("SELECT assetId FROM Photo WHERE status <> 'ready'")).toEqual([
          { assetId: 'wine-and-drum-at-home' },
        ]);
        expectConsistentStorage(fakes);
      }
    });

    test('of a fresh install does not prevent the next launch', async () => {
      const stepCount = await countLaunchSteps({});

      for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
        const fakes = await createTestFakes();
        fakes.faults[injectFault](stepNumber);

        await launch(fakes);
        await launch(fakes);

        expect(fakes.database.query('SELECT trialStartedAt FROM Settings')).toEqual([
          { trialStartedAt: new Date().toISOString() },
        ]);
      }
    });
  },
);
