import { type NitroSQLiteConnection, open, type Transaction } from 'react-native-nitro-sqlite';
import type { Database, SqlExecutor, SqlValue } from '@/types/storage';
import { DATABASE_FILE_NAME, DIRECTORY_NAMES } from './storageNames';

function createExecutor(target: NitroSQLiteConnection | Transaction): SqlExecutor {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const { results } = await target.executeAsync(sql, [...parameters]);
      return results as Row[];
    },
  };
}

async function runTransaction<Result>(
  connection: NitroSQLiteConnection,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  // The library rolls back and then throws its own error class; callers need the error of `work`.
  let workError: unknown;
  try {
    return await connection.transaction(async (transaction) => {
      try {
        return await work(createExecutor(transaction));
      } catch (error) {
        workError = error;
        throw error;
      }
    });
  } catch (libraryError) {
    throw workError ?? libraryError;
  }
}

function openConnection(): NitroSQLiteConnection {
  const connection = open({ name: DATABASE_FILE_NAME, location: DIRECTORY_NAMES.database });
  try {
    // Before Android 13, SQLite finds no temporary directory, so a large statement would fail.
    connection.execute('PRAGMA temp_store = MEMORY');
    // A file from an earlier version may be in WAL mode, whose log retains deleted text.
    connection.execute('PRAGMA journal_mode = DELETE');
  } catch (error) {
    connection.close();
    throw error;
  }
  return connection;
}

export function createDatabase(): Database {
  // Android can remount the app during a write. The library can neither close a busy connection
  // nor open a second one, so its connection lasts as long as the process.
  let libraryConnection: NitroSQLiteConnection | null = null;

  return {
    open() {
      libraryConnection ??= openConnection();
      let connection: NitroSQLiteConnection | null = libraryConnection;

      function requireConnection(): NitroSQLiteConnection {
        if (!connection) {
          throw new Error('requireConnection: the connection is closed');
        }
        return connection;
      }

      return {
        execute: async (sql, parameters) =>
          createExecutor(requireConnection()).execute(sql, parameters),
        transaction: async (work) => runTransaction(requireConnection(), work),
        close() {
          connection = null;
        },
      };
    },
  };
}
