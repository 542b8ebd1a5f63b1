import { screen } from '@testing-library/react-native';
import { readLibrary } from '../storage/libraryState';
import { getRowCaptions, openShowEditor } from './showEditorDriver';

const getStoredTitle = (app) => readLibrary(app)[0].title;
const getPlayButton = () => screen.getByRole('button', { name: 'Play' });
const MISSING_SLIDES = [{ caption: 'A' }, { caption: 'B', photoStatus: 'missing' }];

async function typeTitle(app, text) {
  await app.press('Rename Trip');
  await app.changeText('Title', text);
}

describe('title', () => {
  test('a pause saves the title and leaves the typed text as it is', async () => {
    const app = await openShowEditor();

    await typeTitle(app, 'Road ');
    await app.advanceTime(1000);

    expect(getStoredTitle(app)).toBe('Road');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(/^Road $/, { normalizer: String });
  });

  test('an emptied title reverts, even after a part of it was saved', async () => {
    const app = await openShowEditor();
    await typeTitle(app, 'Tr');
    await app.advanceTime(1000);

    await app.changeText('Title', ' ');
    await app.fire(screen.getByLabelText('Title'), 'blur');

    expect(screen.getByRole('heading', { name: 'Trip' })).toBeVisible();
    expect(getStoredTitle(app)).toBe('Trip');
  });

  test('a title stops at 60 code points', async () => {
    const app = await openShowEditor();

    await typeTitle(app, '🌄'.repeat(61));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🌄'.repeat(60));
  });

  test('leaving a locked show saves the title without another prompt', async () => {
    const app = await openShowEditor({ isLocked: true });

    await typeTitle(app, 'Ours');
    await app.press('Back');

    expect(getStoredTitle(app)).toBe('Ours');
    expect(app.authenticator.prompt.openCount).toBe(1);
  });

  test('after the trial, tapping the title leads to the paywall instead of a field', async () => {
    const app = await openShowEditor({ scenario: 'expired' });

    await app.press('Rename Trip');
    expect(screen.getByText('Keep your shows playing')).toBeVisible();

    await app.press('Close');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});

describe('summary and Play', () => {
  test('the summary counts slides, time and narrations', async () => {
    await openShowEditor({ slides: [{ durationSec: 2, narrationMs: 6000 }, { durationSec: 10 }] });

    expect(screen.getByText('2 slides · 0:16 · 1 narrated')).toBeVisible();
  });

  test('an empty show asks for photos', async () => {
    await openShowEditor({ slides: [] });

    expect(screen.getByText('Add photos to start')).toBeVisible();
    expect(getPlayButton()).toBeDisabled();
  });

  test('without an available photo, Play is disabled and says why', async () => {
    await openShowEditor({ slides: [{ photoStatus: 'unreadable' }] });

    expect(getPlayButton()).toBeDisabled();
    expect(screen.getByText('Nothing to play: none of these photos is available')).toBeVisible();
  });

  test('a photo that is still being copied counts as playable', async () => {
    await openShowEditor({
      schemaVersion: 1,
      configure: ({ photoLibrary }) => {
        photoLibrary.copyDurationMs = 60_000;
      },
    });

    expect(getPlayButton()).toBeEnabled();
  });
});

describe('photos', () => {
  async function startSlowImport(app) {
    app.photoLibrary.copyDurationMs = 5000;
    await app.press('Add photos');
    await app.pickPhotos(['forest-stream', 'summit-sunset']);
  }

  test('added photos follow the existing slides, under a progress line', async () => {
    const app = await openShowEditor();

    await startSlowImport(app);
    expect(screen.getByText('Adding 1 of 2')).toBeVisible();

    await app.advanceTime(5000, 1000);
    expect(getRowCaptions()).toEqual(['A', 'B', 'C', undefined, undefined]);
  });

  test("another show's import has no progress line here", async () => {
    const app = await openShowEditor({ otherShows: [{ title: 'Home', slides: 1 }] });
    await startSlowImport(app);

    await app.press('Back');
    await app.press('Open Home');

    expect(screen.queryByText('Adding 1 of 2')).toBeNull();
  });

  test('limited access offers to select more photos', async () => {
    const app = await openShowEditor({ permissions: { photos: 'limited' } });

    await app.press('Select more photos');

    expect(app.permissions.selectMorePhotosCount).toBe(1);
  });

  test('Keep saved copies brings back a missing photo', async () => {
    const app = await openShowEditor({ slides: MISSING_SLIDES });
    expect(screen.getByText('Photo unavailable')).toBeVisible();

    await app.press('Keep saved copies');

    expect(screen.queryByText('Photo unavailable')).toBeNull();
  });

  test('Remove slides removes only those with a missing photo', async () => {
    const app = await openShowEditor({ slides: MISSING_SLIDES });

    await app.press('Remove slides');

    expect(getRowCaptions()).toEqual(['A']);
  });
});

describe('lock switch', () => {
  test('locking needs neither authentication nor a subscription', async () => {
    const app = await openShowEditor({ scenario: 'expired' });

    await app.press('Lock this show', 'switch');

    expect(readLibrary(app)[0].isLocked).toBe(true);
  });

  test('a cancelled authentication leaves the show locked', async () => {
    const app = await openShowEditor({ isLocked: true });

    await app.press('Lock this show', 'switch');
    await app.authenticate('deny');

    expect(screen.getByRole('switch', { name: 'Lock this show' })).toBeChecked();
  });

  test('without a passcode the switch is disabled', async () => {
    await openShowEditor({
      configure: ({ authenticator }) => {
        authenticator.passcodeState = 'removed';
      },
    });

    expect(screen.getByRole('switch', { name: 'Lock this show' })).toBeDisabled();
  });
});

test('a title that failed to save does not replace a later rename', async () => {
  const app = await openShowEditor();
  await app.press('Rename Trip');
  await app.changeText('Title', 'Old draft');
  app.faults.failNextWrite();
  await app.press('Back');

  await app.longPress('Open Trip');
  await app.press('Rename');
  await app.changeText('Title', 'Final');
  await app.press('Save');
  await app.press('Open Final');

  expect(screen.getByRole('button', { name: 'Rename Final' })).toBeVisible();
});
