import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const SHOWS = [{ title: 'Coast', slides: [{ photo: 'beach' }, { photo: 'cliff' }] }];
const NOTICE = '1 photo is no longer in your library';

async function deleteAssetWhileAway(app, assetId) {
  await app.leaveApp();
  app.photoLibrary.deleteAsset(assetId);
  await app.returnToApp();
}

test('an asset that was deleted from the library is reported on return', async () => {
  const app = await renderApp({ shows: SHOWS });

  await deleteAssetWhileAway(app, 'beach');

  expect(screen.getByText(NOTICE)).toBeVisible();
  expect(app.images.getFileNames()).toEqual(['cliff-thumbnail.jpg']);
});

test('Keep saved copies makes the photo available for good', async () => {
  const app = await renderApp({ shows: SHOWS });
  await deleteAssetWhileAway(app, 'beach');

  await app.press('Keep saved copies');
  await app.relaunch();

  expect(screen.queryByText(NOTICE)).toBeNull();
  expect(app.images.getFileNames()).toEqual(['beach-thumbnail.jpg']);
});

test('a dismissed notice stays dismissed after a relaunch', async () => {
  const app = await renderApp({ shows: SHOWS });
  await deleteAssetWhileAway(app, 'beach');

  await app.press('Dismiss');
  await app.relaunch();

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('a dismissed notice returns when another photo leaves the library', async () => {
  const app = await renderApp({ shows: SHOWS });
  await deleteAssetWhileAway(app, 'beach');
  await app.press('Dismiss');

  await deleteAssetWhileAway(app, 'cliff');

  expect(screen.getByText('2 photos are no longer in your library')).toBeVisible();
});

test('an asset that returns to the library is available again', async () => {
  const app = await renderApp({ shows: SHOWS });
  await deleteAssetWhileAway(app, 'beach');

  app.photoLibrary.setAsset('beach');
  await app.relaunch();

  expect(app.images.getFileNames()).toEqual(['beach-thumbnail.jpg']);
});

test('under limited access the copy stays available', async () => {
  const app = await renderApp({ shows: SHOWS, permissions: { photos: 'limited' } });

  await deleteAssetWhileAway(app, 'beach');

  expect(app.images.getFileNames()).toEqual(['beach-thumbnail.jpg']);
});

test('a pick from the Hidden album is never reported as missing', async () => {
  const app = await renderApp();
  app.photoLibrary.setAsset('private', { isHidden: true });
  await app.press('Create your first show');
  await app.pickPhotos(['private']);

  await app.relaunch();

  expect(screen.getByRole('button', { name: /^Play / })).toBeEnabled();
});

test('a lost copy is made again from the library', async () => {
  const app = await renderApp({ shows: SHOWS });
  app.fileSystem.removeFile({ directory: 'photos', fileName: 'beach-display.jpg' });

  await app.relaunch();

  const [coverFileName] = app.images.getFileNames();
  const coverPath = app.fileSystem.getPath({ directory: 'photos', fileName: coverFileName });
  expect(coverFileName).not.toBe('beach-thumbnail.jpg');
  expect(app.fileSystem.getFile(coverPath)).toMatchObject({ assetId: 'beach' });
});
