import { batch, observable } from '@legendapp/state';
import pLimit from 'p-limit';
import { deletePendingDeletions, insertPendingDeletions } from '@/database/pendingFileDeletions';
import { countMissingPhotoNotices } from '@/database/photos';
import { selectShowSummaries } from '@/database/shows';
import { selectSlideOrder, selectSlides } from '@/database/slideQueries';
import type { FileStore } from '@/systems/app/fileStore';
import type { DatabaseConnection, SqlExecutor, StoredFile } from '@/types/storage';
import type { OpenShowStore } from './openShowStore';
import type { ShowListStore } from './showListStore';

/** What a transaction changed, and so what must be read back. */
export interface LibraryChange {
  showIds: readonly string[];
  /** Slides that were edited or added. */
  slideIds?: readonly string[];
  /** Whether slides were added, deleted or moved. */
  hasNewOrder?: boolean;
  /** Whether photos were deleted or changed status. */
  hasPhotoChanges?: boolean;
  /** Reserved files that rows now reference. */
  claimedFiles?: readonly StoredFile[];
  /** Files that lost their last reference. */
  releasedFiles?: readonly StoredFile[];
}

export type LibraryWrite = (transaction: SqlExecutor) => Promise<LibraryChange>;
export type Commit = (write: LibraryWrite) => Promise<void>;
export type LibraryWriter = ReturnType<typeof createLibraryWriter>;

/** The only path by which shows, slides and photos change, in the database and then in memory. */
export function createLibraryWriter(
  connection: DatabaseConnection,
  files: FileStore,
  showList: ShowListStore,
  openShow: OpenShowStore,
) {
  const enqueue = pLimit(1);
  const missingPhotoCount$ = observable(0);

  async function selectOpenShowChange(transaction: SqlExecutor, change: LibraryChange) {
    const showId = openShow.getShowId();
    if (showId === null || !change.showIds.includes(showId)) {
      return null;
    }
    return {
      showId,
      slides: change.slideIds ? await selectSlides(transaction, showId, change.slideIds) : [],
      slideOrder: change.hasNewOrder ? await selectSlideOrder(transaction, showId) : null,
    };
  }

  // Reading back inside the transaction means that a failed read cannot leave memory outdated.
  async function commitNow(write: LibraryWrite): Promise<void> {
    const result = await connection.transaction(async (transaction) => {
      const change = await write(transaction);
      if (change.claimedFiles?.length) {
        await deletePendingDeletions(transaction, change.claimedFiles);
      }
      if (change.releasedFiles?.length) {
        await insertPendingDeletions(transaction, change.releasedFiles);
      }
      return {
        change,
        shows: await selectShowSummaries(transaction, change.showIds),
        openShowChange: await selectOpenShowChange(transaction, change),
        missingPhotoCount: change.hasPhotoChanges
          ? await countMissingPhotoNotices(transaction)
          : missingPhotoCount$.peek(),
      };
    });

    batch(() => {
      showList.replaceShows(result.change.showIds, result.shows);
      missingPhotoCount$.set(result.missingPhotoCount);
      if (result.openShowChange?.showId === openShow.getShowId()) {
        openShow.replaceSlides(result.openShowChange.slides, result.openShowChange.slideOrder);
      }
    });
    void files.discardFiles(result.change.releasedFiles ?? []);
  }

  /** Runs `operation` while no other can, for work that reads or copies files before committing. */
  function runExclusive<Result>(
    operation: (sql: SqlExecutor, commit: Commit) => Promise<Result>,
  ): Promise<Result> {
    return enqueue(() => operation(connection, commitNow));
  }

  function commit(write: LibraryWrite): Promise<void> {
    return enqueue(() => commitNow(write));
  }

  return { missingPhotoCount$, runExclusive, commit };
}
