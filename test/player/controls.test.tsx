import { screen } from '@testing-library/react-native';
import { createSlides, renderPlayer } from './renderPlayer';

const queryNextButton = () => screen.queryByRole('button', { name: 'Next slide' });

describe('controls', () => {
  test('hide after 3 seconds', async () => {
    const app = await renderPlayer(createSlides(2));
    await app.advanceTime(2900);
    expect(queryNextButton()).toBeOnTheScreen();
    await app.advanceTime(100);
    expect(queryNextButton()).not.toBeOnTheScreen();
  });

  test('return on a tap', async () => {
    const app = await renderPlayer(createSlides(2));
    await app.advanceTime(3500);
    await app.tapPhoto();
    expect(queryNextButton()).toBeOnTheScreen();
  });

  test('stay while the show is paused', async () => {
    const app = await renderPlayer(createSlides(2));
    await app.press('Pause');
    await app.advanceTime(4000);
    expect(queryNextButton()).toBeOnTheScreen();
  });

  test('stay while a screen reader is on', async () => {
    const app = await renderPlayer(createSlides(2), {
      configure: ({ accessibility }) => accessibility.setScreenReaderEnabled(true),
    });
    await app.advanceTime(4000);
    expect(queryNextButton()).toBeOnTheScreen();
  });

  test('a long show keeps its slide number beside the dots when they hide', async () => {
    const app = await renderPlayer(createSlides(13));
    await app.advanceTime(3500);
    expect(screen.getByText('1 of 13')).toBeOnTheScreen();
  });

  test('a thumbnail jumps to its slide and becomes the selected one', async () => {
    const app = await renderPlayer(createSlides(5));
    await app.press('Go to slide 4');
    expect(screen.getByText('Caption 4')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go to slide 4' })).toBeSelected();
  });
});

describe('options', () => {
  test.each(['Loop', 'Shuffle', 'Pan and zoom'])('%s is off, then remembered', async (name) => {
    const app = await renderPlayer(createSlides(2));
    await app.press('Options');
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    await app.press(name, 'switch');
    await app.relaunch();
    await app.press('Play Trip');
    await app.press('Options');
    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  test('Loop follows the last slide with the first', async () => {
    const app = await renderPlayer(createSlides(2, 1));
    await app.press('Options');
    await app.press('Loop', 'switch');
    await app.pressBack();
    await app.advanceTime(2500);
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  });

  test('Shuffle plays every slide once, in another order', async () => {
    const slides = createSlides(14, 1);
    const app = await renderPlayer(slides, { settings: { shuffleEnabled: true } });
    const playedCaptions: string[] = [];
    for (const _ of slides) {
      playedCaptions.push(screen.getByText(/^Caption/).props.children);
      await app.runPhotoAction('next');
    }
    const storedCaptions = slides.map(({ caption }) => caption);
    expect(playedCaptions).not.toEqual(storedCaptions);
    expect(new Set(playedCaptions)).toEqual(new Set(storedCaptions));
  });

  test('turning Shuffle on keeps the current slide', async () => {
    const app = await renderPlayer(createSlides(9));
    await app.press('Go to slide 5');
    await app.press('Options');
    await app.press('Shuffle', 'switch');
    await app.pressBack();
    expect(screen.getByText('Caption 5')).toBeOnTheScreen();
    expect(screen.getByText('1 of 9')).toBeOnTheScreen();
  });

  test('an open sheet holds the slide', async () => {
    const app = await renderPlayer(createSlides(2, 1));
    await app.press('Options');
    await app.advanceTime(3000);
    await app.pressBack();
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  });

  test('a slide can be tagged and grouped by touch', async () => {
    const app = await renderPlayer(createSlides(2));
    await app.press('Pause');
    await app.press('Options');
    await app.press('Tag this slide');
    await app.changeText('Tag name', 'Beach');
    await app.press('Add tag');
    expect(screen.getByText("Tagged 'beach'")).toBeOnTheScreen();

    await app.press('Options');
    await app.press('Group by tag');
    await app.press('beach');
    expect(screen.getByText("New show 'beach' with 1 slide")).toBeOnTheScreen();
  });
});

describe('screen reader', () => {
  test('hears each slide and the end of the show', async () => {
    const app = await renderPlayer([
      { caption: 'At the lake', durationSec: 1 },
      { durationSec: 1 },
    ]);
    await app.advanceTime(2000);
    expect(app.accessibility.announcements).toEqual([
      'Slide 1 of 2. At the lake',
      'Slide 2 of 2',
      'End of show',
    ]);
  });

  test('can close the player from the photo', async () => {
    const app = await renderPlayer(createSlides(2));
    await app.runPhotoAction('close');
    expect(screen.getByRole('button', { name: 'Play Trip' })).toBeOnTheScreen();
  });

  test('hears nothing of a photo that finishes decoding behind the lock', async () => {
    const slides = [{}, {}, {}, { caption: 'Private', narrationMs: 3000 }];
    const app = await renderPlayer(slides, { settings: { appLockEnabled: true } });
    app.images.isPaused = true;
    await app.press('Go to slide 4');

    await app.leaveApp();
    await app.returnToApp();
    app.images.isPaused = false;
    await app.flush();

    expect(app.accessibility.announcements.join()).not.toContain('Private');
    expect(app.audioPlayer.playedFileNames).toEqual([]);
  });
});
