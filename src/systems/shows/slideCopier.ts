import { insertShow, type NewShow, touchShowsOfSlides } from '@/database/shows';
import {
  type CopySource,
  insertSlideCopies,
  insertSlideTagCopies,
  type SlideCopy,
} from '@/database/slideCopies';
import { selectSlideOrder } from '@/database/slideQueries';
import { updateSlideOrder } from '@/database/slideWrites';
import type { FileStore } from '@/systems/app/fileStore';
import type { FileSystem, StoredFile } from '@/types/storage';
import { moveItems } from '@/utils/arrays';
import { createId } from '@/utils/createId';
import { createNarrationFile, getNarrationFile } from '@/utils/narrationFiles';
import type { Commit } from './libraryWriter';

interface CopyRequest {
  sources: readonly CopySource[];
  showId: string;
  /** Creates the target show. Its `coverSlideId` names a source, whose copy becomes the cover. */
  newShow?: Omit<NewShow, 'id'>;
  /** By default the copies go to the end. */
  afterSlideId?: string;
  includesTags: boolean;
}

interface FileCopy {
  sourcePath: string;
  file: StoredFile;
}

export type SlideCopier = ReturnType<typeof createSlideCopier>;

/** Copies slides with their narration files: all of them, or none and no stray file. */
export function createSlideCopier(files: FileStore, fileSystem: FileSystem) {
  /** Maps source slide identifiers to file copies. A lost file must not block copying forever. */
  async function planFileCopies(sources: readonly CopySource[]): Promise<Map<string, FileCopy>> {
    const fileCopies = new Map<string, FileCopy>();
    for (const { slideId, narrationPath } of sources) {
      const sourcePath = narrationPath && fileSystem.getPath(getNarrationFile(narrationPath));
      if (sourcePath && (await fileSystem.hasFile(sourcePath))) {
        fileCopies.set(slideId, { sourcePath, file: createNarrationFile(sourcePath) });
      }
    }
    return fileCopies;
  }

  /** Must run inside `runExclusive`, with `request.sources` read there. Returns the new slides. */
  async function copySlides(commit: Commit, request: CopyRequest): Promise<string[]> {
    const { sources, showId, newShow, afterSlideId, includesTags } = request;
    const fileCopies = await planFileCopies(sources);
    const copies = sources.map(({ slideId }): SlideCopy => {
      const narrationFileName = fileCopies.get(slideId)?.file.fileName ?? null;
      const narrationId = narrationFileName === null ? null : createId();
      return { sourceId: slideId, id: createId(), narrationId, narrationFileName };
    });
    const slideIds = copies.map(({ id }) => id);
    const claimedFiles = Array.from(fileCopies.values(), ({ file }) => file);

    await files.createFiles(claimedFiles, async () => {
      for (const { sourcePath, file } of fileCopies.values()) {
        await fileSystem.copyFile(sourcePath, fileSystem.getPath(file));
      }
      await commit(async (transaction) => {
        if (newShow) {
          const cover = copies.find(({ sourceId }) => sourceId === newShow.coverSlideId);
          await insertShow(transaction, {
            ...newShow,
            id: showId,
            coverSlideId: cover?.id ?? null,
          });
        }
        await insertSlideCopies(transaction, showId, copies);
        await touchShowsOfSlides(transaction, slideIds.slice(0, 1));
        if (includesTags) {
          await insertSlideTagCopies(transaction, copies);
        }
        if (afterSlideId) {
          const slideOrder = await selectSlideOrder(transaction, showId);
          const toIndex = slideOrder.indexOf(afterSlideId) + 1;
          await updateSlideOrder(transaction, showId, moveItems(slideOrder, slideIds, toIndex));
        }
        return { showIds: [showId], slideIds, claimedFiles, hasNewOrder: true };
      });
    });
    return slideIds;
  }

  return { copySlides };
}
