import type { SqlExecutor, StoredFile } from '@/types/storage';

const FILE_LIST = "SELECT value ->> 'directory', value ->> 'fileName' FROM json_each(?)";

export async function insertPendingDeletions(
  sql: SqlExecutor,
  files: readonly StoredFile[],
): Promise<void> {
  await sql.execute(
    `INSERT OR IGNORE INTO PendingFileDeletion (directory, fileName) ${FILE_LIST}`,
    [JSON.stringify(files)],
  );
}

export async function deletePendingDeletions(
  sql: SqlExecutor,
  files: readonly StoredFile[],
): Promise<void> {
  await sql.execute(
    `DELETE FROM PendingFileDeletion WHERE (directory, fileName) IN (${FILE_LIST})`,
    [JSON.stringify(files)],
  );
}

export function selectAllPendingDeletions(sql: SqlExecutor): Promise<StoredFile[]> {
  return sql.execute('SELECT directory, fileName FROM PendingFileDeletion');
}

/** Returns the subset of `files` that is pending deletion. */
export function selectPendingDeletions(
  sql: SqlExecutor,
  files: readonly StoredFile[],
): Promise<StoredFile[]> {
  return sql.execute(
    `SELECT directory, fileName FROM PendingFileDeletion
    WHERE (directory, fileName) IN (${FILE_LIST})`,
    [JSON.stringify(files)],
  );
}
