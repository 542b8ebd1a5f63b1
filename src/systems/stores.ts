import { prepareDatabase } from '@/database/migrations';
import { selectAllPendingDeletions } from '@/database/pendingFileDeletions';
import { selectSettings } from '@/database/settings';
import { selectAllShowSummaries } from '@/database/shows';
import type { Services } from '@/types/services';
import { createAppStateStore } from './app/appStateStore';
import { createStores, type Stores } from './createStores';

export { NewerSchemaError } from '@/database/migrations';
export type { Stores };

function refreshDeviceState(stores: Stores): void {
  void stores.authentication.refreshPasscodeStatus();
  void stores.permissions.refreshStatuses();
  void stores.subscription.refreshEntitlement();
  void stores.photoAvailability.checkPhotos();
}

/** Opens the database and reads what the first frame needs. The other launch work is not awaited. */
export async function openStores(services: Services): Promise<Stores> {
  await services.fileSystem.prepareDirectories();
  const connection = services.database.open();
  const appState = createAppStateStore(services.appStateMonitor);
  try {
    await prepareDatabase(connection);
    // Read before the first write, which can reserve files that must not be deleted.
    const pendingFiles = await selectAllPendingDeletions(connection);
    const settings = await selectSettings(connection);
    const shows = await selectAllShowSummaries(connection);
    const stores = createStores(services, { appState, connection, settings, shows });

    // Dismissing the Undo toast commits the removal before the process can be killed.
    appState.onBackground(stores.toasts.dismissToast);
    appState.onForeground(() => refreshDeviceState(stores));
    // After the trial, the paywall appears once at launch.
    void stores.subscription.requireEntitlement();
    // A timer lets the first frame go ahead of this work.
    setTimeout(() => {
      void stores.subscription.startTrialOnce();
      void stores.files.discardFiles(pendingFiles);
      refreshDeviceState(stores);
    });
    return stores;
  } catch (error) {
    appState.dispose();
    connection.close();
    throw error;
  }
}
