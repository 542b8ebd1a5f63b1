import { screen } from '@testing-library/react-native';
import { getStoredCaptions, getStoredSlides } from '../show-editor/showEditorDriver';
import { chooseFromMenu, openSlideEditor } from './slideEditorDriver';

describe('previous and next', () => {
  test('Next displays and announces the following slide', async () => {
    const app = await openSlideEditor();

    await app.press('Next slide');

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('B');
    expect(app.accessibility.announcements).toEqual(['Slide 2 of 3']);
  });

  test('an only slide has neither', async () => {
    await openSlideEditor({ slides: 1 });

    expect(screen.getByRole('button', { name: 'Previous slide' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next slide' })).toBeDisabled();
  });
});

describe('menu', () => {
  test("Use as cover changes the show's card", async () => {
    const app = await openSlideEditor({ slides: [{ photo: 'beach' }, { photo: 'cliff' }] });
    await app.press('Next slide');

    await chooseFromMenu(app, 'Use as cover');
    await app.press('Done');
    await app.press('Back');

    expect(app.images.getFileNames()).toEqual(['cliff-thumbnail.jpg']);
  });

  test('Duplicate includes the text being typed and moves to the copy', async () => {
    const app = await openSlideEditor();
    await app.changeText('Caption', 'Dawn');

    await chooseFromMenu(app, 'Duplicate');

    expect(getStoredCaptions(app)).toEqual(['Dawn', 'Dawn', 'B', 'C']);
    expect(screen.getByText('2 of 4')).toBeVisible();
  });

  test('Replace photo keeps the caption', async () => {
    const app = await openSlideEditor();

    await chooseFromMenu(app, 'Replace photo');
    await app.pickPhotos(['forest-stream']);

    expect(getStoredSlides(app)[0]).toMatchObject({ photo: 'forest-stream', caption: 'A' });
  });

  test('Play from here starts at this slide', async () => {
    const app = await openSlideEditor({ slides: [{ narrationMs: 3000 }, { narrationMs: 3000 }] });
    await app.press('Next slide');

    await chooseFromMenu(app, 'Play from here');

    expect(app.audioPlayer.playedFileNames).toEqual(['show-1-slide-2.m4a']);
  });

  test('Remove moves on to the next slide', async () => {
    const app = await openSlideEditor();

    await chooseFromMenu(app, 'Remove');

    expect(screen.getByText('1 of 2')).toBeVisible();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('B');
  });

  test('Undo restores a removed slide with the text that was being typed', async () => {
    const app = await openSlideEditor();
    await app.changeText('Caption', 'Dawn');
    await chooseFromMenu(app, 'Remove');
    await app.advanceTime(1000);

    await app.press('Undo');

    expect(getStoredCaptions(app)).toEqual(['Dawn', 'B', 'C']);
  });

  test('removing the only slide returns to the show editor', async () => {
    const app = await openSlideEditor({ slides: 1 });

    await chooseFromMenu(app, 'Remove');

    expect(screen.getByText('Add photos to start')).toBeVisible();
  });
});

describe('unavailable photo', () => {
  test('Keep saved copies displays a missing photo again', async () => {
    const app = await openSlideEditor({ slides: [{ photo: 'beach', photoStatus: 'missing' }] });
    expect(screen.getByText('Photo unavailable')).toBeVisible();

    await app.press('Keep saved copies');

    expect(app.images.getFileNames()).toContain('beach-display.jpg');
  });

  test('a photo without a saved copy can only be replaced or removed', async () => {
    await openSlideEditor({ slides: [{ photoStatus: 'unreadable' }] });

    expect(screen.queryByRole('button', { name: 'Keep saved copies' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Replace photo' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Remove' })).toBeVisible();
  });
});

test('Remove offers Undo although the tag field holds a refused tag', async () => {
  const app = await openSlideEditor();
  await app.changeText('Add a tag', 'our first holiday together in portugal');

  await chooseFromMenu(app, 'Remove');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
