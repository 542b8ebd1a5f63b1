import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { readVersion1Rows } from './libraryState';

const LEGACY = { scenario: 'legacy' };

function readNarrationFiles({ fileSystem }) {
  return fileSystem
    .getFileNames('narration')
    .map((fileName) => [
      fileName,
      fileSystem.getFile(fileSystem.getPath({ directory: 'narration', fileName })),
    ]);
}

test('version 1 data opens with every row and narration file unchanged', async () => {
  const readData = (fakes) => [readVersion1Rows(fakes), readNarrationFiles(fakes)];
  let expectedData = [];

  const app = await renderApp({
    ...LEGACY,
    configure(fakes) {
      expectedData = readData(fakes);
    },
  });

  expect(screen.getByRole('button', { name: 'Open Summer 2019' })).toBeVisible();
  expect(readData(app)).toEqual(expectedData);
});

test('a version 1 show plays its narration from a stale absolute path', async () => {
  const app = await renderApp(LEGACY);

  await app.press('Play Summer 2019');

  expect(screen.getByText('Setting off')).toBeOnTheScreen();
  expect(app.audioPlayer.playedFileNames).toEqual(['show-1-slide-1.m4a']);
});

test('a version 1 lock still applies', async () => {
  const app = await renderApp(LEGACY);

  await app.press('Open Private');

  expect(app.authenticator.prompt.getRequest()).toBe('Open this show');
});

test('version 1 captions can be searched', async () => {
  const app = await renderApp(LEGACY);

  await app.press('Search');
  await app.changeText('Search titles, captions and tags', 'CAFE AT');

  expect(screen.getByText('Café at the top')).toBeVisible();
});

test("deleting a version 1 show deletes its narration's file", async () => {
  const app = await renderApp(LEGACY);

  await app.longPress('Open Summer 2019');
  await app.press('Delete');
  await app.press('Delete');

  expect(app.fileSystem.getFileNames('narration')).toEqual(['show-2-slide-1.m4a']);
});

test('the photos of visible slides are copied first', async () => {
  const app = await renderApp({
    schemaVersion: 1,
    shows: [
      { title: 'Opened', slides: 3 },
      { title: 'Other', slides: 3 },
    ],
    configure: ({ photoLibrary }) => Object.assign(photoLibrary, { copyDurationMs: 1000 }),
  });

  await app.press('Open Opened');
  await app.advanceTime(4000);

  expect(
    app.database.query("SELECT assetId FROM Photo WHERE status = 'pending'"),
  ).not.toContainEqual({
    assetId: expect.stringMatching(/^show-1-/),
  });
});

test('copies are retried once access is granted', async () => {
  const app = await renderApp({ ...LEGACY, permissions: { photos: 'denied' } });
  expect(screen.getByRole('button', { name: 'Play Summer 2019' })).toBeDisabled();

  await app.leaveApp();
  app.permissions.statuses.photos = 'granted';
  await app.returnToApp();

  expect(screen.getByRole('button', { name: 'Play Summer 2019' })).toBeEnabled();
});

test('picking an asset that the OS withheld restores every slide that uses it', async () => {
  const app = await renderApp({
    schemaVersion: 1,
    shows: [{ title: 'Old', slides: [{ photo: 'hidden' }, { photo: 'hidden' }] }],
    configure: ({ photoLibrary }) => photoLibrary.setAsset('hidden', { isHidden: true }),
  });
  await app.press('Open Old');
  expect(screen.getAllByText('Photo unavailable')).toHaveLength(2);

  await app.press('Add photos');
  await app.pickPhotos(['hidden']);

  expect(screen.queryByText('Photo unavailable')).toBeNull();
});

test("photos and narration survive a move of the app's container", async () => {
  const app = await renderApp();
  await app.press('Create your first show');
  await app.pickPhotos(['beach']);
  await app.press(/^Edit /);
  await app.press('Record');
  await app.advanceTime(2000);
  await app.press('Stop');

  app.fileSystem.moveContainer();
  await app.relaunch();
  await app.press(/^Play /);

  expect(app.audioPlayer.getStatus()).toBe('playing');
});

test('with photo access denied, the editor offers the system settings', async () => {
  const app = await renderApp({ ...LEGACY, permissions: { photos: 'denied' } });
  await app.press('Open Summer 2019');

  await app.press('Open Settings');

  expect(app.permissions.openSettingsCount).toBe(1);
});
