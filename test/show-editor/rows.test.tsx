import { screen, within } from '@testing-library/react-native';
import * as slideSummaryModule from '@/features/show-editor/SlideSummary';
import {
  dragRow,
  getRowCaptions,
  getRows,
  getStoredCaptions,
  openShowEditor,
  runRowAction,
} from './showEditorDriver';

describe('content', () => {
  test('a row has the caption, duration, narration length and tags', async () => {
    const tags = ['lake', 'hike', 'summer'];
    await openShowEditor({
      slides: [{ caption: 'Dawn', durationSec: 8, narrationMs: 12_000, tags }],
    });

    for (const text of ['Dawn', '8 s', '0:12', 'lake', 'hike', '+1']) {
      expect(within(getRows()[0]).getByText(text)).toBeVisible();
    }
  });

  test('rows load only thumbnails', async () => {
    const app = await openShowEditor();

    const variants = app.images.getFileNames().map((fileName) => fileName.split('-').pop());

    expect(new Set(variants)).toEqual(new Set(['thumbnail.jpg']));
  });
});

describe('reordering', () => {
  test('a drag begins with a haptic', async () => {
    const app = await openShowEditor();

    await dragRow(app, 0, 1);

    expect(app.haptics.triggeredTypes).toEqual(['impact']);
  });

  test('a row moves back if the write fails', async () => {
    const app = await openShowEditor();
    app.faults.failNextWrite();

    await dragRow(app, 2, 0);

    expect(screen.getByText("Couldn't move that slide")).toBeOnTheScreen();
    expect(getRowCaptions()).toEqual(['A', 'B', 'C']);
  });

  test('a row moves back if the paywall is declined', async () => {
    const app = await openShowEditor({ scenario: 'expired' });

    await dragRow(app, 2, 0);
    await app.press('Close');

    expect(getRowCaptions()).toEqual(['A', 'B', 'C']);
  });

  test('a drag during the Undo offer lands among the visible rows', async () => {
    const app = await openShowEditor();
    await runRowAction(app, 0, 'remove');

    await dragRow(app, 0, 1);

    expect(getStoredCaptions(app)).toEqual(['C', 'B']);
  });

  test('a screen reader moves a row and hears its new position', async () => {
    const app = await openShowEditor();

    await runRowAction(app, 0, 'moveDown');

    expect(getRowCaptions()).toEqual(['B', 'A', 'C']);
    expect(app.accessibility.announcements).toEqual(['Moved to 2 of 3']);
  });

  test('a screen reader hears that the first row cannot move up', async () => {
    const app = await openShowEditor();

    await runRowAction(app, 0, 'moveUp');

    expect(app.accessibility.announcements).toEqual(['Already the first slide']);
  });
});

describe('removal', () => {
  test('Undo returns the row to its position', async () => {
    const app = await openShowEditor();
    await runRowAction(app, 1, 'remove');
    expect(getRowCaptions()).toEqual(['A', 'C']);

    await app.press('Undo');

    expect(getRowCaptions()).toEqual(['A', 'B', 'C']);
  });

  test('the deletion commits when the offer ends, also after the trial', async () => {
    const app = await openShowEditor({ scenario: 'expired' });

    await runRowAction(app, 1, 'remove');
    await app.advanceTime(5000, 1000);

    expect(getStoredCaptions(app)).toEqual(['A', 'C']);
  });
});

describe('rendering', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Returns a function that lists the indexes of the rows rendered since its previous call. */
  function trackRowRenders() {
    const spy = jest.spyOn(slideSummaryModule, 'SlideSummary');
    return () => spy.mock.calls.splice(0).map(([{ index }]) => index);
  }

  test('editing one slide renders one row', async () => {
    const takeRenderedIndexes = trackRowRenders();
    const app = await openShowEditor({ slides: 8 });
    await app.press('Edit slide 3');
    takeRenderedIndexes();

    await app.press('Increase duration');

    expect(takeRenderedIndexes()).toEqual([2]);
  });

  test('selecting one slide renders one row', async () => {
    const takeRenderedIndexes = trackRowRenders();
    const app = await openShowEditor({ slides: 8 });
    await app.press('Select');
    takeRenderedIndexes();

    await app.press('Select slide 3', 'checkbox');

    expect(takeRenderedIndexes()).toEqual([2]);
  });
});
