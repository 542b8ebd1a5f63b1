import type { Settings, ShowSummary } from '@/types/entities';
import type { Services } from '@/types/services';
import type { DatabaseConnection } from '@/types/storage';
import type { AppStateStore } from './app/appStateStore';
import { createDraftStore } from './app/draftStore';
import { createFileStore } from './app/fileStore';
import { createPermissionStore } from './app/permissionStore';
import { createToastStore } from './app/toastStore';
import { createAuthenticationStore } from './lock/authenticationStore';
import { createLockStore } from './lock/lockStore';
import { createPhotoAvailability } from './photos/photoAvailability';
import { createPhotoCopier } from './photos/photoCopier';
import { createPhotoImportStore } from './photos/photoImportStore';
import { createPhotoPicker } from './photos/photoPicker';
import { createPhotoRestorer } from './photos/photoRestorer';
import { createSearchStore } from './search/searchStore';
import { createSettingsStore } from './settings/settingsStore';
import { createActionRunner } from './shows/actionRunner';
import { createCopyActions } from './shows/copyActions';
import { createLibraryWriter } from './shows/libraryWriter';
import { createOpenShowStore } from './shows/openShowStore';
import { createShowAccess } from './shows/showAccess';
import { createShowActions } from './shows/showActions';
import { createShowListStore } from './shows/showListStore';
import { createSlideActions } from './shows/slideActions';
import { createSlideCopier } from './shows/slideCopier';
import { createSlideRemoval } from './shows/slideRemoval';
import { createPurchaseStore } from './subscription/purchaseStore';
import { createSubscriptionStore } from './subscription/subscriptionStore';

interface LaunchState {
  appState: AppStateStore;
  connection: DatabaseConnection;
  settings: Settings;
  shows: readonly ShowSummary[];
}

export type Stores = ReturnType<typeof createStores>;

/** Creates every store, each after those that it depends on. */
export function createStores(services: Services, launchState: LaunchState) {
  const { billing, fileSystem, photoLibrary } = services;
  const { appState, connection } = launchState;

  const toasts = createToastStore();
  const files = createFileStore(connection, fileSystem);
  const settings = createSettingsStore(connection, launchState.settings, toasts);
  const permissions = createPermissionStore(services.permissions, settings, toasts);
  const subscription = createSubscriptionStore(billing, settings);
  const purchases = createPurchaseStore(billing, subscription, toasts);
  const authentication = createAuthenticationStore(services.authenticator, appState);

  const showList = createShowListStore(launchState.shows);
  const openShow = createOpenShowStore(showList);
  const writer = createLibraryWriter(connection, files, showList, openShow);
  const removal = createSlideRemoval(writer, openShow, toasts);
  const actions = createActionRunner(removal, subscription, toasts);
  const core = { actions, appState, authentication, openShow, settings, showList, toasts, writer };

  const showAccess = createShowAccess({ ...core, removal });
  const copier = createSlideCopier(files, fileSystem);
  const photoCopier = createPhotoCopier({ files, fileSystem, photoLibrary, writer });
  const photoPicker = createPhotoPicker({ fileSystem, permissions, photoCopier, photoLibrary });

  function dispose(): void {
    toasts.dispose();
    subscription.dispose();
    purchases.dispose();
    appState.dispose();
    connection.close();
  }

  return {
    services,
    appState,
    toasts,
    drafts: createDraftStore(),
    files,
    settings,
    permissions,
    subscription,
    purchases,
    authentication,
    lock: createLockStore(core),
    showList,
    openShow,
    showAccess,
    showActions: createShowActions({ ...core, showAccess }),
    slideActions: createSlideActions(actions, writer),
    copyActions: createCopyActions({ ...core, copier, showAccess }),
    removal,
    photoPicker,
    photoImport: createPhotoImportStore({ ...core, photoCopier, photoPicker }),
    photoAvailability: createPhotoAvailability({
      ...core,
      fileSystem,
      permissions: services.permissions,
      photoLibrary,
      photoRestorer: createPhotoRestorer(photoCopier, writer),
    }),
    search: createSearchStore(core),
    dispose,
  };
}
