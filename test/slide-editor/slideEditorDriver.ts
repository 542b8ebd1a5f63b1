import { screen } from '@testing-library/react-native';
import { openShowEditor } from '../show-editor/showEditorDriver';

/** Launches the app and opens the slide editor on the first slide of "Trip". */
export async function openSlideEditor(options = {}) {
  const app = await openShowEditor(options);
  await app.press(/^Edit slide 1\b/);
  return app;
}

export async function chooseFromMenu(app, itemName: string) {
  await app.press('Slide options');
  await app.press(itemName);
  // The sheet fades out.
  await app.advanceTime(200);
}

export const getSlider = () => screen.getByRole('adjustable', { name: 'Duration' });

export async function slideTo(app, durationSec: number) {
  await app.fire(getSlider(), 'slidingStart', durationSec);
  await app.fire(getSlider(), 'valueChange', durationSec);
  await app.fire(getSlider(), 'slidingComplete', durationSec);
}
