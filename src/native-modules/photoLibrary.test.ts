import { Platform } from 'react-native';
import RNFS, { type ReadDirItem } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoLibrary } from './photoLibrary';
import NativePhotoLibrary from './specs/NativePhotoLibrary';

jest.mock('react-native-fs', () => ({
  TemporaryDirectoryPath: '/tmp',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('./specs/NativePhotoLibrary', () => ({
  writeCopiesOfFile: jest.fn(),
  writeCopiesOfAsset: jest.fn(),
}));

const picker = jest.mocked(launchImageLibrary);
const photoLibrary = createPhotoLibrary();
const outputs = [{ path: '/photos/a-display.jpg', maxSize: 2560 }];

beforeEach(() => {
  jest.clearAllMocks();
  picker.mockResolvedValue({ didCancel: true });
});

afterEach(() => jest.restoreAllMocks());

test('asks the picker for unconverted photos', async () => {
  await photoLibrary.pickPhotos(500);

  expect(picker).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 500,
    assetRepresentationMode: 'current',
  });
});

test.each([
  [500, 100],
  [0, 0],
])('passes selectionLimit %i to the Android picker as %i', async (requested, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await photoLibrary.pickPhotos(requested);

  expect(picker).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: expected }));
});

test('resolves empty on cancel', async () => {
  expect(await photoLibrary.pickPhotos(0)).toEqual([]);
});

test('rejects on a picker error', async () => {
  picker.mockResolvedValue({ errorCode: 'others' });

  await expect(photoLibrary.pickPhotos(0)).rejects.toThrow('errorCode others');
});

test('converts a file URI to a path', async () => {
  picker.mockResolvedValue({ assets: [{ id: 'A', uri: 'file:///App%20Data/a.heic' }] });

  expect(await photoLibrary.pickPhotos(0)).toEqual([
    { assetId: 'A', temporaryPath: '/App Data/a.heic' },
  ]);
});

test('keeps items that lack a file or an identifier', async () => {
  picker.mockResolvedValue({ assets: [{ id: 'A' }, { uri: 'file:///tmp/b.jpg' }] });

  expect(await photoLibrary.pickPhotos(0)).toEqual([
    { assetId: 'A', temporaryPath: null },
    { assetId: null, temporaryPath: '/tmp/b.jpg' },
  ]);
});

test("deletes only the picker's temporary files", async () => {
  const names = ['rn_image_picker_lib_temp_1', 'other.tmp'];
  const files = names.map((name) => ({ name, path: `/tmp/${name}` }));
  jest.mocked(RNFS.readDir).mockResolvedValue(files as ReadDirItem[]);

  await photoLibrary.deleteTemporaryFiles();

  expect(jest.mocked(RNFS.unlink).mock.calls).toEqual([['/tmp/rn_image_picker_lib_temp_1']]);
});

test('writes copies of a file', async () => {
  await photoLibrary.writeCopies({ type: 'file', path: '/tmp/a.heic' }, outputs);

  expect(NativePhotoLibrary.writeCopiesOfFile).toHaveBeenCalledWith('/tmp/a.heic', outputs);
});

test('writes copies of an asset', async () => {
  await photoLibrary.writeCopies({ type: 'asset', assetId: 'A' }, outputs);

  expect(NativePhotoLibrary.writeCopiesOfAsset).toHaveBeenCalledWith('A', outputs);
});
