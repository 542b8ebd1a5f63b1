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

export function createDatabase(): Database {
  return {
    open() {
      const connection = open({ name: DATABASE_FILE_NAME, location: DIRECTORY_NAMES.database });
      return {
        ...createExecutor(connection),
        transaction: (work) => runTransaction(connection, work),
        close: () => connection.close(),
      };
    },
  };
}
