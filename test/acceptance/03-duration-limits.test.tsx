import { screen } from '@testing-library/react-native';
import { getStoredSlides } from '../show-editor/showEditorDriver';
import { openSlideEditor, slideTo } from '../slide-editor/slideEditorDriver';

test('check 3: duration limits', async () => {
  const app = await openSlideEditor();

  await slideTo(app, 0);
  await app.press('Decrease duration');
  expect(screen.getByText('1 s')).toBeVisible();
  expect(getStoredSlides(app)[0].durationSec).toBe(1);

  await slideTo(app, 61);
  await app.press('Increase duration');
  expect(screen.getByText('60 s')).toBeVisible();
  expect(getStoredSlides(app)[0].durationSec).toBe(60);
});
