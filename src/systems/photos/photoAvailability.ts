import pLimit from 'p-limit';
import {
  dismissMissingPhotoNotices,
  type PhotoRow,
  type PhotoState,
  selectAllPhotos,
  selectPhotoUsage,
  sortAssetIdsByPosition,
  untrackMissingPhotos,
  updatePhotoStatuses,
} from '@/database/photos';
import type { ActionRunner } from '@/systems/shows/actionRunner';
import type { LibraryWriter } from '@/systems/shows/libraryWriter';
import type { Permissions } from '@/types/device';
import type { PhotoStatus, Slide } from '@/types/entities';
import type { AssetStatus, PhotoLibrary } from '@/types/photoLibrary';
import type { FileSystem } from '@/types/storage';
import { getPhotoFiles } from '@/utils/photoFiles';
import type { PhotoRestorer } from './photoRestorer';

interface Dependencies {
  actions: ActionRunner;
  fileSystem: FileSystem;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  photoRestorer: PhotoRestorer;
  writer: LibraryWriter;
}

function getPhotoStatus(
  photo: PhotoRow,
  assetStatus: AssetStatus | undefined,
  fileNames: ReadonlySet<string> | null,
): PhotoStatus {
  if (photo.fileId === null) {
    return photo.status;
  }
  const hasCopy = fileNames
    ? getPhotoFiles(photo.fileId).every(({ fileName }) => fileNames.has(fileName))
    : photo.status !== 'unreadable';
  if (!hasCopy) {
    return 'unreadable';
  }
  // Where the OS cannot tell, the copy keeps playing.
  return photo.isTracked && assetStatus === 'missing' ? 'missing' : 'ready';
}

/** Keeps each photo's status in line with the library and with the stored files. */
export function createPhotoAvailability(dependencies: Dependencies) {
  const { actions, fileSystem, permissions, photoLibrary, photoRestorer, writer } = dependencies;
  // A check must not overwrite a choice that the user made after it read the rows.
  const enqueue = pLimit(1);
  // Listing the copies is slow, and only the app changes them, so once per launch is enough.
  let hasCheckedFiles = false;

  function commitStatuses(states: readonly PhotoState[]): Promise<void> {
    return writer.commit(async (transaction) => {
      await updatePhotoStatuses(transaction, states);
      const assetIds = states.map(({ assetId }) => assetId);
      return { ...(await selectPhotoUsage(transaction, assetIds)), hasPhotoChanges: true };
    });
  }

  /** Updates the statuses and returns the photos that need a copy, covers first. */
  async function updateStatuses() {
    // Rows are read before files are listed, so that a photo added in between is not seen as lost.
    const photos = await writer.runExclusive(selectAllPhotos);
    const fileNames = hasCheckedFiles ? null : new Set(await fileSystem.listFileNames('photos'));
    const assetIds = photos
      .filter(({ isTracked, status }) => isTracked || status !== 'ready')
      .map(({ assetId }) => assetId);
    const statuses = await photoLibrary.getAssetStatuses(assetIds);
    const assetStatuses = new Map(assetIds.map((assetId, index) => [assetId, statuses[index]]));

    const changedStates: PhotoState[] = [];
    const copylessPhotos = new Map<string, PhotoState & { isTracked: boolean }>();
    for (const photo of photos) {
      const { assetId, fileId } = photo;
      const assetStatus = assetStatuses.get(assetId);
      const status = getPhotoStatus(photo, assetStatus, fileNames);
      if (status !== photo.status) {
        changedStates.push({ assetId, fileId, status });
      }
      if (status === 'pending' || (status === 'unreadable' && assetStatus === 'present')) {
        copylessPhotos.set(assetId, {
          assetId,
          fileId,
          status,
          isTracked: assetStatus === 'present',
        });
      }
    }
    await commitStatuses(changedStates);
    hasCheckedFiles = true;

    const sortedIds = await writer.runExclusive((sql) =>
      sortAssetIdsByPosition(sql, Array.from(copylessPhotos.keys())),
    );
    return sortedIds.flatMap((assetId) => copylessPhotos.get(assetId) ?? []);
  }

  /** Runs at launch, on return to the foreground and when access changes. */
  async function checkPhotos(): Promise<void> {
    try {
      await photoRestorer.restorePhotos(await enqueue(updateStatuses));
    } catch {
      // The user did not start this work, so it fails silently; the next check repeats it.
    }
  }

  /** Marks a copy that failed to decode. The next check copies it again, or the next launch retries it. */
  async function reportUnreadablePhoto({ photoAssetId, photo }: Slide): Promise<void> {
    if (photo) {
      const state: PhotoState = {
        assetId: photoAssetId,
        fileId: photo.fileId,
        status: 'unreadable',
      };
      await commitStatuses([state]).catch(() => undefined);
    }
  }

  async function keepSavedCopies(): Promise<void> {
    await actions.runFreeAction("Couldn't keep those photos", () =>
      enqueue(() =>
        writer.commit(async (transaction) => {
          const assetIds = await untrackMissingPhotos(transaction);
          return { ...(await selectPhotoUsage(transaction, assetIds)), hasPhotoChanges: true };
        }),
      ),
    );
  }

  async function dismissMissingNotice(): Promise<void> {
    await actions.runFreeAction("Couldn't dismiss that notice", () =>
      writer.commit(async (transaction) => {
        await dismissMissingPhotoNotices(transaction);
        return { showIds: [], hasPhotoChanges: true };
      }),
    );
  }

  async function selectMorePhotos(): Promise<void> {
    await actions.runFreeAction("Couldn't open your photos", () => permissions.selectMorePhotos());
    await checkPhotos();
  }

  return {
    missingPhotoCount$: writer.missingPhotoCount$,
    prioritizePhoto: photoRestorer.prioritizePhoto,
    checkPhotos,
    reportUnreadablePhoto,
    keepSavedCopies,
    dismissMissingNotice,
    selectMorePhotos,
  };
}
