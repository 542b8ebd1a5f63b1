import { screen } from '@testing-library/react-native';
import {
  getRowCaptions,
  getStoredCaptions,
  getStoredSlides,
  openShowEditor,
} from './showEditorDriver';

const OTHER_SHOWS = [
  { title: 'Home', slides: [{ caption: 'Z' }] },
  { title: 'Private', isLocked: true, slides: 1 },
];

async function selectSlides(slideNumbers, options = {}) {
  const app = await openShowEditor(options);
  await app.press('Select');
  for (const slideNumber of slideNumbers) {
    await app.press(new RegExp(`^Select slide ${slideNumber},`), 'checkbox');
  }
  return app;
}

test('the actions are disabled until a slide is selected', async () => {
  await selectSlides([]);

  expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
});

test('the second tap of a double tap on Select does not leave Select mode', async () => {
  const app = await selectSlides([]);

  await app.fire(screen.getByRole('button', { name: 'Done' }), 'press');

  expect(screen.getByRole('button', { name: 'Select all' })).toBeVisible();
});

test('a second tap deselects a slide', async () => {
  await selectSlides([1, 2, 1]);

  expect(screen.getByText('1 slide selected')).toBeVisible();
});

test("Android's back button leaves Select mode and stays in the editor", async () => {
  const app = await selectSlides([1]);

  await app.pressBack();

  expect(screen.getByRole('button', { name: 'Edit slide 1, A' })).toBeVisible();
});

test('a duration applies to the selected slides only', async () => {
  const app = await selectSlides([1, 3]);

  await app.press('Duration');
  await app.press('Increase duration');
  await app.press('Set duration');

  expect(getStoredSlides(app).map(({ durationSec }) => durationSec)).toEqual([6, 5, 6]);
});

test('tagging all of 300 slides is one transaction', async () => {
  const app = await selectSlides([], { slides: 300 });
  await app.press('Select all');
  await app.press('Tag');
  await app.changeText('Tag name', 'Beach');
  app.database.queryLog.length = 0;

  await app.press('Add tag');

  expect(app.database.queryLog.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
  expect(getStoredSlides(app).filter(({ tags }) => tags[0] === 'beach')).toHaveLength(300);
});

test.each([
  ['Move to start', [3, 2], ['B', 'C', 'A']],
  ['Move to end', [2, 1], ['C', 'A', 'B']],
])('%s keeps the moved slides in their order', async (itemName, slideNumbers, expectedCaptions) => {
  const app = await selectSlides(slideNumbers);

  await app.press('Move');
  await app.press(itemName);

  expect(getStoredCaptions(app)).toEqual(expectedCaptions);
});

test('copies go to the end of the chosen show', async () => {
  const app = await selectSlides([1, 3], { otherShows: OTHER_SHOWS });

  await app.press('Copy');
  await app.press('Copy to Home');

  expect(getStoredCaptions(app, 1)).toEqual(['Z', 'A', 'C']);
});

test('Open leads to the new show that received the copies', async () => {
  const app = await selectSlides([2]);
  await app.press('Copy');
  await app.press('New show');

  await app.press('Open');

  expect(getRowCaptions()).toEqual(['B']);
});

test('a locked show offers only locked targets', async () => {
  const app = await selectSlides([1], { isLocked: true, otherShows: OTHER_SHOWS });

  await app.press('Copy');

  expect(screen.getByRole('button', { name: 'Copy to Private' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy to Home' })).toBeNull();
});

test('pasted tag names are split at their commas', async () => {
  const app = await selectSlides([1]);
  await app.press('Tag');

  await app.changeText('Tag name', 'beach, sunset');

  expect(getStoredSlides(app)[0].tags).toEqual(['beach', 'sunset']);
});

test('one Undo restores every removed slide', async () => {
  const app = await selectSlides([1, 3]);
  await app.press('Remove');
  expect(getRowCaptions()).toEqual(['B']);

  await app.press('Undo');

  expect(getRowCaptions()).toEqual(['A', 'B', 'C']);
});
