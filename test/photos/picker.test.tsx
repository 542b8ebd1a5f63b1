import { screen } from '@testing-library/react-native';
import { readLibrary } from '../storage/libraryState';
import { renderApp } from '../support/renderApp';

test('cancelling the picker leaves no show behind', async () => {
  const app = await renderApp();

  await app.press('Create your first show');
  await app.pickPhotos([]);

  expect(screen.getByText('No shows yet')).toBeVisible();
});

test('cancelling while the photos are prepared leaves no show and no file', async () => {
  const app = await renderApp();
  await app.press('Create your first show');
  expect(screen.getByText('Preparing photos…')).toBeVisible();

  await app.press('Cancel');
  await app.pickPhotos(['beach']);

  expect(readLibrary(app)).toEqual([]);
  expect(app.fileSystem.getFileNames('tmp')).toEqual([]);
});

test('a double tap opens the picker once', async () => {
  const app = await renderApp();

  await app.doublePress('Create your first show');

  expect(app.photoLibrary.picker.openCount).toBe(1);
});

test('denied access explains the need and offers the system settings', async () => {
  const app = await renderApp({ permissions: { photos: 'denied' } });

  await app.press('Create your first show');
  await app.press('Open Settings');

  expect(app.permissions.openSettingsCount).toBe(1);
  expect(app.photoLibrary.picker.openCount).toBe(0);
});

test('photos that arrive after the user has moved on do not take over the screen', async () => {
  const app = await renderApp();
  await app.press('Create your first show');
  await app.press('Settings');

  await app.pickPhotos(['beach']);

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeVisible();
  expect(screen.getByText('Your new show is ready')).toBeOnTheScreen();
});
