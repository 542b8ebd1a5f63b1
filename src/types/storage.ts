export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional parameters and returns its rows. */
  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface DatabaseConnection extends SqlExecutor {
  /**
   * Commits if `work` resolves and rolls back if it rejects. Statements and transactions share one
   * queue, so `work` must use `transaction`: awaiting the connection inside it deadlocks.
   */
  transaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Work that is already queued finishes, ahead of the next connection's. Later calls reject. */
  close(): void;
}

export interface Database {
  /** Opens the database file, creating it if absent. The previous connection must be closed. */
  open(): DatabaseConnection;
}

export type StorageDirectory = 'photos' | 'narration';

export interface StoredFile {
  directory: StorageDirectory;
  fileName: string;
}

export interface FileSystem {
  /** Creates the app's directories and excludes them and the database from backups. */
  prepareDirectories(): Promise<void>;
  /** The absolute path in the current app container, which changes between updates. */
  getPath(file: StoredFile): string;
  /** The URI that an `Image` loads. */
  getUri(file: StoredFile): string;
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  hasFile(path: string): Promise<boolean>;
  /** `destinationPath` must not exist. A failed copy can leave a partial file. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves if the file is already absent. */
  deleteFile(path: string): Promise<void>;
  /** The SHA-256 of the file's content, in hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** The combined size of the database, photos and narration. */
  getUsedBytes(): Promise<number>;
}
