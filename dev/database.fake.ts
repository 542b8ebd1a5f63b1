import type { SqlJsStatic } from 'sql.js';
import type { DatabaseConnection, SqlExecutor, SqlValue } from '@/types/storage';
import { type FaultInjector, waitForever } from './faultInjector';

const WRITE_STATEMENT = /\b(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|COMMIT)\b|user_version\s*=/i;
const QUOTED_TEXT = /'[^']*'|"([^"]*)"/g;

export type FakeDatabase = ReturnType<typeof createFakeDatabase>;

/** On iOS, double quotes never fall back to a string literal. Backticks behave that way anywhere. */
function requireQuotedIdentifiers(sql: string): string {
  return sql.replace(QUOTED_TEXT, (text, name) => (name === undefined ? text : `\`${name}\``));
}

/** Real SQLite under the rules of react-native-nitro-sqlite. The data outlives each connection. */
export function createFakeDatabase(sqlJs: SqlJsStatic, faults: FaultInjector) {
  let file = new sqlJs.Database();
  let openConnection: DatabaseConnection | null = null;
  let isInTransaction = false;
  let queue: Promise<unknown> = Promise.resolve();
  const queryLog: string[] = [];

  /** As on a phone, only the first statement of `sql` runs. */
  function query<Row = Record<string, SqlValue>>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ) {
    const undefinedIndex = parameters.findIndex((parameter) => typeof parameter === 'undefined');
    if (undefinedIndex >= 0) {
      throw new Error(`execute: parameters[${undefinedIndex}] is undefined in: ${sql}`);
    }
    const statement = file.prepare(requireQuotedIdentifiers(sql));
    try {
      statement.bind([...parameters]);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function rollBack() {
    if (isInTransaction) {
      isInTransaction = false;
      query('ROLLBACK');
    }
  }

  /** sql.js cannot reopen its file, so this resets the state that belongs to a process. */
  function resetProcessState() {
    openConnection = null;
    queue = Promise.resolve();
    rollBack();
    query('PRAGMA foreign_keys = OFF');
    query('PRAGMA secure_delete = OFF');
  }

  function open(): DatabaseConnection {
    if (openConnection) {
      throw new Error('open: the database is already open');
    }
    const isProcessAlive = faults.trackProcess();
    // As the adapter does.
    query('PRAGMA temp_store = MEMORY');

    function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
      if (!isProcessAlive()) {
        return waitForever();
      }
      if (openConnection !== connection) {
        return Promise.reject(new Error('enqueue: the connection is closed'));
      }
      const result = queue.then(work);
      queue = result.catch(() => {});
      return result;
    }

    async function execute<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
      if (!isProcessAlive()) {
        return waitForever();
      }
      queryLog.push(sql);
      const isWrite = WRITE_STATEMENT.test(sql);
      if (isWrite && database.isDiskFull) {
        throw new Error('database or disk is full');
      }
      return faults.runStep({ target: 'database', isWrite, description: sql }, () => {
        const rows = query<Row>(sql, parameters);
        isInTransaction = sql === 'BEGIN' || (isInTransaction && sql !== 'COMMIT');
        return rows;
      });
    }

    async function runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>) {
      let isFinalized = false;
      await execute('BEGIN');
      try {
        const result = await work({
          execute: (sql, parameters) =>
            isFinalized
              ? Promise.reject(new Error(`execute: the transaction is finalized: ${sql}`))
              : execute(sql, parameters),
        });
        await execute('COMMIT');
        return result;
      } catch (error) {
        if (isProcessAlive()) {
          rollBack();
        }
        throw error;
      } finally {
        isFinalized = true;
      }
    }

    const connection: DatabaseConnection = {
      execute: (sql, parameters) => enqueue(() => execute(sql, parameters)),
      transaction: (work) => enqueue(() => runTransaction(work)),
      close() {
        if (openConnection === connection) {
          openConnection = null;
        }
      },
    };
    openConnection = connection;
    return connection;
  }

  /** Replaces the file's content. No connection may be in use. */
  function importBytes(bytes: Uint8Array) {
    resetProcessState();
    file.close();
    file = new sqlJs.Database(bytes.slice());
  }

  const database = {
    open,
    isDiskFull: false,
    /** Every statement that a connection received, including `BEGIN` and `COMMIT`. */
    queryLog,
    /** Runs a statement for a test, outside the queue, the log and the fault injector. */
    query,
    isOpen: () => openConnection !== null,
    getSizeBytes: () =>
      query<{ sizeBytes: number }>(
        'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
      )[0]?.sizeBytes ?? 0,
    exportBytes: () => file.export(),
    importBytes,
    corrupt: () => importBytes(new Uint8Array(4096).fill(0x5a)),
  };
  faults.subscribeToKill(resetProcessState);
  return database;
}
