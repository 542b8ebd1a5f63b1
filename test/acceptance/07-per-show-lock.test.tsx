import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('check 7: per-show lock', async () => {
  const app = await renderApp({
    shows: [
      { title: 'X', isLocked: true, slides: [{ photo: 'x', caption: 'Inside X' }] },
      { title: 'Y', slides: [{ photo: 'y', caption: 'Inside Y' }] },
    ],
  });

  await app.press('Open Y');
  expect(screen.getByText('Inside Y')).toBeVisible();
  await app.press('Back');

  await app.press('Open X');
  await app.authenticate('deny');
  expect(screen.queryByText('Inside X', { includeHiddenElements: true })).toBeNull();
  expect(app.images.getFileNames()).toEqual(['x-lowResolution.jpg', 'y-thumbnail.jpg']);
});
