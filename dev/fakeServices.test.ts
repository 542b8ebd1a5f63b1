import { createFakeServices } from './fakeServices';

const NARRATION = { directory: 'narration', fileName: 'a.m4a' } as const;
const COPY = { directory: 'narration', fileName: 'b.m4a' } as const;

async function openConnection() {
  const fakes = await createFakeServices();
  fakes.database.query('CREATE TABLE Item (name TEXT)');
  const services = fakes.startProcess();
  const connection = services.database.open();
  const insertItem = () =>
    connection.transaction((transaction) => transaction.execute("INSERT INTO Item VALUES ('a')"));
  return { fakes, services, connection, insertItem };
}

const flush = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));

test.each([1, 2, 3])('a failure at step %i of a transaction rolls it back', async (stepNumber) => {
  const { fakes, connection, insertItem } = await openConnection();
  fakes.faults.failAtStep(stepNumber);

  await expect(insertItem()).rejects.toThrow('Injected failure');

  expect(await connection.execute('SELECT * FROM Item')).toEqual([]);
});

test('a kill at a commit keeps only the earlier transactions', async () => {
  const { fakes, insertItem } = await openConnection();
  await insertItem();
  fakes.faults.killAtStep(3);

  void insertItem();
  void insertItem();
  await flush();

  const connection = fakes.startProcess().database.open();
  expect(await connection.execute('SELECT * FROM Item')).toEqual([{ name: 'a' }]);
});

test('a kill during a copy leaves a partial file that the old process cannot delete', async () => {
  const { fakes, services } = await openConnection();
  const { fileSystem } = services;
  fakes.fileSystem.setFile(NARRATION, { type: 'audio', durationMs: 1000 });
  fakes.faults.killAtStep(1);

  void fileSystem.copyFile(fileSystem.getPath(NARRATION), fileSystem.getPath(COPY));
  void fileSystem.deleteFile(fileSystem.getPath(COPY));
  await flush();

  expect(fakes.fileSystem.getFile(fileSystem.getPath(COPY))).toEqual({ type: 'partial' });
});

test('a new process starts with the default pragmas', async () => {
  const { fakes, connection } = await openConnection();
  await connection.execute('PRAGMA foreign_keys = ON');

  const rows = await fakes.startProcess().database.open().execute('PRAGMA foreign_keys');

  expect(rows).toEqual([{ foreign_keys: 0 }]);
});

test('a double-quoted string literal fails, as on iOS', async () => {
  const { connection } = await openConnection();

  await expect(connection.execute('SELECT "text"')).rejects.toThrow('no such column');
});

test('the exported file keeps deleted text unless secure_delete is on', async () => {
  const { fakes, connection } = await openConnection();
  await connection.execute("INSERT INTO Item VALUES ('a'), ('deleted caption')");
  await connection.execute("DELETE FROM Item WHERE name <> 'a'");

  expect(Buffer.from(fakes.database.exportBytes()).includes('deleted caption')).toBe(true);
});
