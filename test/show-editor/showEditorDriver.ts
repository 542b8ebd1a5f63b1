import { screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { readLibrary } from '../storage/libraryState';
import { renderApp } from '../support/renderApp';

export const LETTER_SLIDES = [{ caption: 'A' }, { caption: 'B' }, { caption: 'C' }];

/** Launches the app and opens the editor of the first show, "Trip". */
export async function openShowEditor({
  slides = LETTER_SLIDES,
  isLocked = false,
  otherShows = [],
  ...options
} = {}) {
  const app = await renderApp({
    shows: [{ title: 'Trip', isLocked, slides }, ...otherShows],
    ...options,
  });
  if (options.scenario === 'expired') {
    await app.press('Close');
  }
  await app.press('Open Trip');
  if (isLocked) {
    await app.authenticate();
  }
  return app;
}

export const getRows = () => screen.queryAllByLabelText(/^(Edit|Select) slide \d/);

export const getRowCaptions = () =>
  getRows().map(({ props }) => props.accessibilityLabel.split(', ')[1]);

export const getStoredSlides = (app, showIndex = 0) => readLibrary(app)[showIndex].slides;

export const getStoredCaptions = (app, showIndex = 0) =>
  getStoredSlides(app, showIndex).map(({ caption }) => caption);

/** Jest has no layout, so this grabs the handle and reports the drop that the list would compute. */
export async function dragRow(app, from: number, to: number) {
  await app.fire(
    screen.getByRole('button', { name: `Reorder slide ${from + 1}` }),
    'responderGrant',
  );
  await app.fire(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from, to });
}

export function runRowAction(app, index: number, actionName: string) {
  return app.fire(getRows()[index], 'accessibilityAction', { nativeEvent: { actionName } });
}
