import type { DatabaseConnection, SqlExecutor } from '@/types/storage';
import { createVersion1 } from './schemaVersion1';
import { migrateToVersion2 } from './schemaVersion2';

/** The migration at index `n` takes the schema from version `n` to `n + 1`. */
const MIGRATIONS: readonly ((transaction: SqlExecutor) => Promise<void>)[] = [
  createVersion1,
  migrateToVersion2,
];

export class NewerSchemaError extends Error {}

/** Configures a newly opened connection and migrates it, in one transaction per version. */
export async function prepareDatabase(connection: DatabaseConnection): Promise<void> {
  // Both pragmas default to off. `foreign_keys` cannot change inside a transaction.
  await connection.execute('PRAGMA foreign_keys = ON');
  await connection.execute('PRAGMA secure_delete = ON');

  const [row] = await connection.execute<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `prepareDatabase: user_version ${storedVersion} is newer than ${MIGRATIONS.length}`,
    );
  }

  for (const [index, migrate] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await connection.transaction(async (transaction) => {
        await migrate(transaction);
        await transaction.execute(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}
