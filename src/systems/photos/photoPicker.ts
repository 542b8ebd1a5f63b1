import { event } from '@legendapp/state';
import type { NewPhoto } from '@/database/photos';
import type { PermissionStore } from '@/systems/app/permissionStore';
import type { PhotoLibrary, PickedPhoto } from '@/types/photoLibrary';
import type { FileSystem } from '@/types/storage';
import type { PhotoCopier } from './photoCopier';

interface Dependencies {
  fileSystem: FileSystem;
  permissions: PermissionStore;
  photoCopier: PhotoCopier;
  photoLibrary: PhotoLibrary;
}

export type PhotoPicker = ReturnType<typeof createPhotoPicker>;

/** The system picker, and the conversion of its temporary files into private copies. */
export function createPhotoPicker(dependencies: Dependencies) {
  const { fileSystem, permissions, photoCopier, photoLibrary } = dependencies;
  const accessDeniedEvent = event();

  /** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
  function deleteTemporaryFiles(): Promise<void> {
    return photoLibrary.deleteTemporaryFiles().catch(() => undefined);
  }

  const launchCleanup = deleteTemporaryFiles();

  /** Resolves empty if the user cancels or has denied access. */
  async function pickPhotos(selectionLimit: number): Promise<PickedPhoto[]> {
    if ((await permissions.requestPermission('photos')) === 'denied') {
      accessDeniedEvent.fire();
      return [];
    }
    await launchCleanup;
    return photoLibrary.pickPhotos(selectionLimit);
  }

  /** Call inside the copier's `schedule`. */
  async function copyPickedPhoto({ assetId, temporaryPath }: PickedPhoto): Promise<NewPhoto> {
    if (temporaryPath === null) {
      throw new Error('copyPickedPhoto: temporaryPath is null because the item failed to load');
    }
    try {
      const [status] = assetId === null ? [] : await photoLibrary.getAssetStatuses([assetId]);
      return {
        assetId: assetId ?? (await fileSystem.hashFile(temporaryPath)),
        isTracked: status === 'present',
        ...(await photoCopier.writePhoto({ type: 'file', path: temporaryPath })),
      };
    } finally {
      // Frees the space early in a large import; `deleteTemporaryFiles` follows in any case.
      await fileSystem.deleteFile(temporaryPath).catch(() => undefined);
    }
  }

  return {
    pickPhotos,
    copyPickedPhoto,
    deleteTemporaryFiles,
    onAccessDenied: (listener: () => void) => accessDeniedEvent.on(listener),
  };
}
