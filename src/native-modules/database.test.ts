import { open } from 'react-native-nitro-sqlite';
import { createDatabase } from './database';

const mockTransaction = { executeAsync: jest.fn() };
const mockConnection = {
  execute: jest.fn(),
  executeAsync: jest.fn(),
  transaction: jest.fn(),
  close: jest.fn(),
};

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn(() => mockConnection) }));

beforeEach(() => {
  jest.clearAllMocks();
  // Like the library, this replaces the callback's error with its own.
  mockConnection.transaction.mockImplementation((callback) =>
    callback(mockTransaction).catch(() => Promise.reject(new Error('NitroSQLiteError'))),
  );
});

test('opens the file that installed versions already use', () => {
  createDatabase().open();

  expect(open).toHaveBeenCalledWith({ name: 'slideshows.sqlite', location: 'database' });
});

test.each(['temp_store = MEMORY', 'journal_mode = DELETE'])('opens with %s', (pragma) => {
  createDatabase().open();

  expect(mockConnection.execute).toHaveBeenCalledWith(`PRAGMA ${pragma}`);
});

test('closes an unreadable file, so that it can be opened again', () => {
  mockConnection.execute.mockImplementationOnce(() => {
    throw new Error('file is not a database');
  });

  expect(() => createDatabase().open()).toThrow('file is not a database');
  expect(mockConnection.close).toHaveBeenCalledTimes(1);
});

test('binds the parameters and returns the rows', async () => {
  mockConnection.executeAsync.mockResolvedValue({ results: [{ total: 3 }] });

  const rows = await createDatabase().open().execute('SELECT ? + ? AS total', [1, 2]);

  expect(mockConnection.executeAsync).toHaveBeenCalledWith('SELECT ? + ? AS total', [1, 2]);
  expect(rows).toEqual([{ total: 3 }]);
});

test("runs a transaction's statements on the transaction, not the connection", async () => {
  mockTransaction.executeAsync.mockResolvedValue({ results: [{ id: 'a' }] });
  const connection = createDatabase().open();

  const rows = await connection.transaction((transaction) => transaction.execute('SELECT id'));

  expect(rows).toEqual([{ id: 'a' }]);
  expect(mockConnection.executeAsync).not.toHaveBeenCalled();
});

test('rejects a transaction with the error that its work threw', async () => {
  const error = new RangeError('toIndex is out of range');
  const connection = createDatabase().open();

  await expect(connection.transaction(() => Promise.reject(error))).rejects.toBe(error);
});

test('rejects a transaction whose commit fails', async () => {
  mockConnection.transaction.mockRejectedValue(new Error('disk is full'));
  const connection = createDatabase().open();

  await expect(connection.transaction(async () => 1)).rejects.toThrow('disk is full');
});

test('a closed connection rejects further statements', async () => {
  const connection = createDatabase().open();

  connection.close();

  await expect(connection.execute('SELECT 1')).rejects.toThrow('the connection is closed');
});

test("opening again reuses the library's connection", () => {
  const database = createDatabase();
  database.open().close();

  database.open();

  expect(open).toHaveBeenCalledTimes(1);
});
