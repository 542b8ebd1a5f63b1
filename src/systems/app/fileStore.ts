import pLimit from 'p-limit';
import {
  deletePendingDeletions,
  insertPendingDeletions,
  selectPendingDeletions,
} from '@/database/pendingFileDeletions';
import type { FileSystem, SqlExecutor, StoredFile } from '@/types/storage';

const DELETE_CONCURRENCY = 8;

export type FileStore = ReturnType<typeof createFileStore>;

/**
 * Keeps files and rows consistent through a crash at any point. A file is pending deletion from
 * before it exists until a transaction references it, and again once its last reference is gone.
 */
export function createFileStore(sql: SqlExecutor, fileSystem: FileSystem) {
  const limit = pLimit(DELETE_CONCURRENCY);

  /** Call before creating `files`; then claim them in a commit or discard them. */
  function reserveFiles(files: readonly StoredFile[]): Promise<void> {
    return insertPendingDeletions(sql, files);
  }

  /** Deletes those of `files` that are pending deletion, so never a file that a row references. */
  async function discardFiles(files: readonly StoredFile[]): Promise<void> {
    if (files.length === 0) {
      return;
    }
    try {
      const pendingFiles = await selectPendingDeletions(sql, files);
      const results = await Promise.allSettled(
        pendingFiles.map((file) => limit(() => fileSystem.deleteFile(fileSystem.getPath(file)))),
      );
      const deletedFiles = pendingFiles.filter(
        (_, index) => results[index]?.status === 'fulfilled',
      );
      await deletePendingDeletions(sql, deletedFiles);
    } catch {
      // The rows remain pending, so the next launch retries.
    }
  }

  /** Reserves `files`, runs `work`, and discards them if it rejects. */
  async function createFiles<Result>(
    files: readonly StoredFile[],
    work: () => Promise<Result>,
  ): Promise<Result> {
    await reserveFiles(files);
    try {
      return await work();
    } catch (error) {
      await discardFiles(files);
      throw error;
    }
  }

  return { reserveFiles, discardFiles, createFiles };
}
