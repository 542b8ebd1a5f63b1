import RNFS, { type ReadDirItem } from 'react-native-fs';
import { createFileSystem } from './fileSystem';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data',
  exists: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const library = jest.mocked(RNFS);
const fileSystem = createFileSystem();

beforeEach(() => jest.resetAllMocks());

test('excludes every data directory from backups', async () => {
  await fileSystem.prepareDirectories();

  const options = { NSURLIsExcludedFromBackupKey: true };
  expect(library.mkdir.mock.calls).toEqual([
    ['/App Data/database', options],
    ['/App Data/narration', options],
    ['/App Data/photos', options],
  ]);
});

test('resolves a stored file in the current container', () => {
  const path = fileSystem.getPath({ directory: 'narration', fileName: 'a.m4a' });

  expect(path).toBe('/App Data/narration/a.m4a');
});

test('percent-encodes the URI of a stored file', () => {
  const uri = fileSystem.getUri({ directory: 'photos', fileName: 'a.jpg' });

  expect(uri).toBe('file:///App%20Data/photos/a.jpg');
});

test('lists the requested directory', async () => {
  await fileSystem.listFileNames('photos');

  expect(library.readdir).toHaveBeenCalledWith('/App Data/photos');
});

test('treats deleting an absent file as success', async () => {
  library.unlink.mockRejectedValue(new Error('File does not exist'));
  library.exists.mockResolvedValue(false);

  await expect(fileSystem.deleteFile('/a.jpg')).resolves.toBeUndefined();
});

test('rejects if a file survives its deletion', async () => {
  library.unlink.mockRejectedValue(new Error('Permission denied'));
  library.exists.mockResolvedValue(true);

  await expect(fileSystem.deleteFile('/a.jpg')).rejects.toThrow('Permission denied');
});

test('hashes with SHA-256', async () => {
  await fileSystem.hashFile('/a.jpg');

  expect(library.hash).toHaveBeenCalledWith('/a.jpg', 'sha256');
});

test('sums the file sizes of all three directories', async () => {
  library.readDir.mockResolvedValue([{ size: 100 }, { size: 11 }] as ReadDirItem[]);

  expect(await fileSystem.getUsedBytes()).toBe(333);
});
