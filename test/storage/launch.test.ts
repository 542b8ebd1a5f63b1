import { openStores } from '@/systems/stores';
import { createTestFakes } from '../support/createTestFakes';
import { installFakeTimers } from '../support/fakeTimers';

async function createFakes() {
  installFakeTimers();
  return createTestFakes({ scenario: 'sample' });
}

test('launch makes one pass over the slides before the first frame', async () => {
  const fakes = await createFakes();

  await openStores(fakes.startProcess());

  expect(fakes.database.queryLog.filter((sql) => /\b(Slide|Photo)\b/.test(sql))).toHaveLength(1);
});

test('launch waits for neither the store, the asset check nor file cleanup', async () => {
  const fakes = await createFakes();
  fakes.database.query("INSERT INTO PendingFileDeletion VALUES ('photos', 'stray.jpg')");
  const waitForever = () => new Promise(() => {});
  fakes.billing.getEntitlement = waitForever;
  fakes.photoLibrary.getAssetStatuses = waitForever;
  fakes.photoLibrary.deleteTemporaryFiles = waitForever;
  fakes.fileSystem.deleteFile = waitForever;

  const stores = await openStores(fakes.startProcess());
  await jest.advanceTimersByTimeAsync(0);

  await expect(stores.showAccess.loadShow('show-1')).resolves.toBe(true);
});

test('launch keeps a stored file that no row mentions', async () => {
  const fakes = await createFakes();
  const file = { directory: 'narration', fileName: 'unknown.m4a' };
  fakes.fileSystem.setFile(file, { type: 'audio', durationMs: 1000 });

  await openStores(fakes.startProcess());
  await jest.advanceTimersByTimeAsync(0);

  expect(fakes.fileSystem.getFileNames('narration')).toContain('unknown.m4a');
});
