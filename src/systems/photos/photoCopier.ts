import pLimit from 'p-limit';
import { type NewPhoto, replacePhoto, selectPhotoUsage } from '@/database/photos';
import type { FileStore } from '@/systems/app/fileStore';
import type { LibraryChange, LibraryWriter } from '@/systems/shows/libraryWriter';
import type { Photo } from '@/types/entities';
import type { PhotoLibrary, PhotoSource } from '@/types/photoLibrary';
import type { FileSystem, SqlExecutor, StoredFile } from '@/types/storage';
import { createId } from '@/utils/createId';
import { getPhotoFile, getPhotoFiles, PHOTO_VARIANTS } from '@/utils/photoFiles';

/** Bounds the memory that decoding takes. */
const COPY_CONCURRENCY = 2;

interface Dependencies {
  files: FileStore;
  fileSystem: FileSystem;
  photoLibrary: PhotoLibrary;
  writer: LibraryWriter;
}

export type PhotoCopier = ReturnType<typeof createPhotoCopier>;

/** Makes the app's private copies of photos. Image data stays in native code. */
export function createPhotoCopier({ files, fileSystem, photoLibrary, writer }: Dependencies) {
  const schedule = pLimit(COPY_CONCURRENCY);

  /** Call inside `schedule`, then pass the result to `commitPhoto` or `discardPhoto`. */
  function writePhoto(source: PhotoSource): Promise<Photo> {
    const fileId = createId();
    const outputs = PHOTO_VARIANTS.map(({ variant, maxSize }) => ({
      path: fileSystem.getPath(getPhotoFile(fileId, variant)),
      maxSize,
    }));
    return files.createFiles(getPhotoFiles(fileId), async () => {
      const { width, height } = await photoLibrary.writeCopies(source, outputs);
      return { fileId, width, height };
    });
  }

  function discardPhoto(photo: Photo): Promise<void> {
    return files.discardFiles(getPhotoFiles(photo.fileId));
  }

  /**
   * Makes `photo` its asset's copy in every slide that uses the asset. `write` runs first in the
   * same transaction and returns the files that it releases. On failure the copy is discarded.
   */
  async function commitPhoto(
    photo: NewPhoto,
    write?: (transaction: SqlExecutor) => Promise<StoredFile[]>,
  ): Promise<void> {
    try {
      await writer.commit(async (transaction): Promise<LibraryChange> => {
        const filesReleasedByWrite = (await write?.(transaction)) ?? [];
        const usage = await selectPhotoUsage(transaction, [photo.assetId]);
        if (usage.slideIds.length === 0) {
          throw new Error(`commitPhoto: no slide uses the asset of fileId ${photo.fileId}`);
        }
        return {
          ...usage,
          hasNewOrder: write !== undefined,
          hasPhotoChanges: true,
          claimedFiles: getPhotoFiles(photo.fileId),
          releasedFiles: [...filesReleasedByWrite, ...(await replacePhoto(transaction, photo))],
        };
      });
    } catch (error) {
      await discardPhoto(photo);
      throw error;
    }
  }

  return { schedule, writePhoto, commitPhoto, discardPhoto };
}
