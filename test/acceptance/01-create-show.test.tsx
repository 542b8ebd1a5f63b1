import { screen, within } from '@testing-library/react-native';
import { getRows } from '../show-editor/showEditorDriver';
import { renderApp } from '../support/renderApp';

test('check 1: create a first show', async () => {
  const app = await renderApp();
  const initialLibrary = JSON.stringify([...app.photoLibrary.assets]);

  await app.press('Create your first show');
  await app.pickPhotos(['forest-stream', 'summit-sunset', 'rome-colosseum']);

  expect(getRows()).toHaveLength(3);
  for (const row of getRows()) {
    expect(within(row).getByText('5 s')).toBeVisible();
  }
  expect(screen.getByText('3 slides · 0:15')).toBeVisible();
  expect(JSON.stringify([...app.photoLibrary.assets])).toBe(initialLibrary);
});
