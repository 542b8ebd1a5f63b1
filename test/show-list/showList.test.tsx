import { screen } from '@testing-library/react-native';
import { readLibrary } from '../storage/libraryState';
import { renderApp } from '../support/renderApp';

const COAST = {
  title: 'Coast',
  slides: [
    { photo: 'beach', caption: 'Low tide', durationSec: 2, narrationMs: 6000, tags: ['sea'] },
    { photo: 'cliff', durationSec: 10 },
  ],
};
const ISLAND = { title: 'Island', slides: 1 };

const getCardLabels = () =>
  screen.getAllByRole('button', { name: /^Open / }).map(({ props }) => props.accessibilityLabel);

async function chooseFromMenu(app, title, itemName) {
  await app.longPress(`Open ${title}`);
  await app.press(itemName);
}

async function renameShow(app, title, newTitle) {
  await chooseFromMenu(app, title, 'Rename');
  await app.changeText('Title', newTitle);
  await app.press('Save');
}

describe('cards', () => {
  test('an empty library invites the first show', async () => {
    await renderApp();

    expect(screen.getByText('No shows yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create your first show' })).toBeEnabled();
  });

  test("the total duration counts the longer of each slide's duration and narration", async () => {
    await renderApp({ shows: [COAST] });

    expect(screen.getByText('2 slides · 0:16')).toBeVisible();
  });

  test("the cover is the chosen slide's thumbnail", async () => {
    const app = await renderApp({ shows: [{ ...COAST, coverIndex: 1 }] });

    expect(app.images.getFileNames()).toEqual(['cliff-thumbnail.jpg']);
  });

  test('an unavailable cover gives way to the first available slide', async () => {
    const slides = [{ photoStatus: 'unreadable' }, { photo: 'cliff' }];
    const app = await renderApp({ shows: [{ title: 'Coast', coverIndex: 0, slides }] });

    expect(app.images.getFileNames()).toEqual(['cliff-thumbnail.jpg']);
  });

  test('a show without an available photo cannot be played, and says why', async () => {
    await renderApp({ shows: [{ title: 'Coast', slides: [{ photoStatus: 'unreadable' }] }] });

    expect(screen.getByRole('button', { name: 'Play Coast' })).toBeDisabled();
    expect(screen.getByText('No photos available')).toBeVisible();
  });

  test('the number of launch queries does not depend on the number of shows', async () => {
    const smallApp = await renderApp({ shows: [COAST] });
    screen.unmount();
    const largeApp = await renderApp({ shows: Array(30).fill(COAST) });

    expect(largeApp.database.queryLog).toHaveLength(smallApp.database.queryLog.length);
  });
});

describe('rename', () => {
  test('stores the title as typed', async () => {
    const app = await renderApp({ shows: [COAST] });

    await renameShow(app, 'Coast', `100% "قمر" 🌊'; --`);

    expect(readLibrary(app)[0].title).toBe(`100% "قمر" 🌊'; --`);
  });

  test('stops at 60 code points without splitting one', async () => {
    const app = await renderApp({ shows: [COAST] });

    await renameShow(app, 'Coast', '🌊'.repeat(70));

    expect(screen.getByText('🌊'.repeat(60))).toBeVisible();
  });

  test('keeps the title if the new one is blank', async () => {
    const app = await renderApp({ shows: [COAST] });

    await renameShow(app, 'Coast', '   ');

    expect(getCardLabels()).toEqual(['Open Coast']);
  });

  test('moves the show to the top of the list', async () => {
    const app = await renderApp({ shows: [COAST, ISLAND] });

    await renameShow(app, 'Island', 'Isle');

    expect(getCardLabels()).toEqual(['Open Isle', 'Open Coast']);
  });

  test('a failed save shows an error and keeps the typed title', async () => {
    const app = await renderApp({ shows: [COAST] });
    app.faults.failNextWrite();

    await renameShow(app, 'Coast', 'Shore');

    expect(screen.getByText("Couldn't rename that show")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Shore');
  });
});

describe('duplicate', () => {
  test('copies captions, durations, tags and narration', async () => {
    const app = await renderApp({ shows: [COAST] });

    await chooseFromMenu(app, 'Coast', 'Duplicate');

    const [original, duplicate] = readLibrary(app);
    expect(duplicate).toEqual({ ...original, title: 'Coast copy' });
    expect(app.fileSystem.getFileNames('narration')).toHaveLength(2);
  });

  test('acts once on a double tap', async () => {
    const app = await renderApp({ shows: [COAST] });

    await app.longPress('Open Coast');
    await app.doublePress('Duplicate');

    expect(getCardLabels()).toEqual(['Open Coast copy', 'Open Coast']);
  });

  test('succeeds although a narration file is lost', async () => {
    const app = await renderApp({ shows: [COAST] });
    app.fileSystem.removeFile({ directory: 'narration', fileName: 'show-1-slide-1.m4a' });

    await chooseFromMenu(app, 'Coast', 'Duplicate');

    expect(screen.getByText('2 slides · 0:12')).toBeVisible();
  });
});

describe('delete', () => {
  test('removes the show after confirmation', async () => {
    const app = await renderApp({ shows: [COAST, ISLAND] });

    await chooseFromMenu(app, 'Coast', 'Delete');
    await app.press('Delete');

    expect(getCardLabels()).toEqual(['Open Island']);
  });

  test('Cancel keeps the show', async () => {
    const app = await renderApp({ shows: [COAST] });

    await chooseFromMenu(app, 'Coast', 'Delete');
    await app.press('Cancel');

    expect(getCardLabels()).toEqual(['Open Coast']);
  });

  test('keeps the copy of a photo that another show uses', async () => {
    const shows = [COAST, { title: 'Island', slides: [{ photo: 'cliff' }] }];
    const app = await renderApp({ shows });

    await chooseFromMenu(app, 'Coast', 'Delete');
    await app.press('Delete');

    expect(app.fileSystem.getFileNames('photos')).toEqual([
      'cliff-display.jpg',
      'cliff-lowResolution.jpg',
      'cliff-thumbnail.jpg',
    ]);
  });
});

describe('menu', () => {
  test("Android's back button closes it", async () => {
    const app = await renderApp({ shows: [COAST], platform: 'android' });
    await app.longPress('Open Coast');

    await app.pressBack();

    expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
  });

  test('a screen reader opens it through an action', async () => {
    const app = await renderApp({ shows: [COAST] });
    const card = screen.getByRole('button', { name: 'Open Coast' });

    await app.fire(card, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

    expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  test('it hides the list from screen readers', async () => {
    const app = await renderApp({ shows: [COAST] });

    await app.longPress('Open Coast');

    expect(screen.queryByRole('button', { name: 'New show' })).toBeNull();
  });

  test('its toast is announced', async () => {
    const app = await renderApp({ shows: [COAST] });

    await chooseFromMenu(app, 'Coast', 'Duplicate');

    expect(app.accessibility.announcements).toEqual(['Show duplicated']);
  });
});
