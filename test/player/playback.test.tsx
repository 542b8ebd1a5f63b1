import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createSlides, getRateText, renderPlayer } from './renderPlayer';

const TWO_MONTHS_MS = 62 * 24 * 60 * 60 * 1000;

describe('playing', () => {
  test('ends on Replay and Close', async () => {
    const app = await renderPlayer(createSlides(2, 1));
    await app.advanceTime(2000);
    expect(screen.getByText('2 slides · 0:02')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('Replay starts at the first slide', async () => {
    const app = await renderPlayer(createSlides(4, 1));
    await app.advanceTime(4000);
    await app.press('Replay');
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  });

  test('Replay after the trial has ended leads to the paywall', async () => {
    const app = await renderPlayer([{ durationSec: 1, narrationMs: 500 }]);
    await app.advanceTime(1000);
    jest.setSystemTime(Date.now() + TWO_MONTHS_MS);
    await app.press('Replay');
    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    expect(app.audioPlayer.getStatus()).toBe('stopped');
  });

  test('resuming after the trial has ended leads to the paywall', async () => {
    const app = await renderPlayer([{ narrationMs: 30_000 }]);
    await app.press('Pause');
    jest.setSystemTime(Date.now() + TWO_MONTHS_MS);
    await app.press('Play');
    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    expect(app.audioPlayer.getStatus()).toBe('paused');
  });

  test('a show that is playing when the trial ends continues', async () => {
    const app = await renderPlayer(createSlides(2));
    jest.setSystemTime(Date.now() + TWO_MONTHS_MS);
    await app.press('Next slide');
    expect(screen.getByText('Caption 2')).toBeOnTheScreen();
  });

  test('a shuffled show includes the slides that an import adds', async () => {
    const app = await renderApp({
      settings: { shuffleEnabled: true },
      shows: [{ title: 'Trip', slides: createSlides(2, 60) }],
    });
    app.photoLibrary.copyDurationMs = 2000;
    await app.press('Open Trip');
    await app.press('Add photos');
    await app.pickPhotos(['forest-stream']);
    await app.press('Play');
    await app.advanceTime(3000, 1000);
    expect(screen.getByRole('img', { name: 'Photo 1 of 3' })).toBeOnTheScreen();
  });

  test('a pause keeps the progress of the slide', async () => {
    const app = await renderPlayer(createSlides(2));
    await app.advanceTime(2000);
    await app.press('Pause');
    await app.advanceTime(6000);
    await app.press('Play');
    await app.advanceTime(2900);
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
    await app.advanceTime(100);
    expect(screen.getByText('Caption 2')).toBeOnTheScreen();
  });

  test('a rate chosen from the indicator survives a relaunch', async () => {
    const app = await renderPlayer(createSlides(2));
    await app.press('Change speed');
    await app.press('0.75×', 'radio');
    await app.relaunch();
    await app.press('Play Trip');
    expect(getRateText()).toBe('0.75×');
  });

  test('the screen stays awake only while the show plays', async () => {
    const app = await renderPlayer(createSlides(2));
    expect(app.keepAwake.isActive).toBe(true);
    await app.press('Pause');
    expect(app.keepAwake.isActive).toBe(false);
  });

  test.each(['receivePhoneCall', 'leaveApp'] as const)('%s pauses the show', async (event) => {
    const app = await renderPlayer(createSlides(2));
    await app[event]();
    await app.advanceTime(6000);
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  });
});

describe('narration', () => {
  const SLIDES = [{ caption: 'Narrated', durationSec: 2, narrationMs: 4000 }, { caption: 'Next' }];

  test('resumes where it was paused', async () => {
    const app = await renderPlayer(SLIDES);
    await app.advanceTime(1000);
    await app.press('Pause');
    await app.advanceTime(2000);
    await app.press('Play');
    expect(app.audioPlayer.getStatus()).toBe('playing');
    expect(app.audioPlayer.getPositionMs()).toBe(1000);
  });

  test('stops when the user moves on', async () => {
    const app = await renderPlayer(SLIDES);
    await app.press('Next slide');
    expect(app.audioPlayer.getStatus()).toBe('stopped');
  });

  test('stops when the player closes', async () => {
    const app = await renderPlayer(SLIDES);
    await app.press('Close');
    expect(app.audioPlayer.getStatus()).toBe('stopped');
    expect(app.audioPlayer.getListenerCount()).toBe(0);
  });

  test('a missing file leaves the slide its own duration', async () => {
    const app = await renderPlayer(SLIDES, {
      configure: ({ fileSystem }) =>
        fileSystem.removeFile({ directory: 'narration', fileName: 'show-1-slide-1.m4a' }),
    });
    await app.advanceTime(2000);
    expect(screen.getByText('Next')).toBeOnTheScreen();
  });

  test('an end that is never reported does not stall the show', async () => {
    const app = await renderPlayer(SLIDES);
    app.audioPlayer.reportsEnd = false;
    await app.advanceTime(5000);
    expect(screen.getByText('Next')).toBeOnTheScreen();
  });

  test('the show stays paused if a call still holds the audio output', async () => {
    const app = await renderPlayer(SLIDES, {
      configure: ({ audioPlayer }) => {
        audioPlayer.resume = () => Promise.reject(new Error('resume: a call is in progress'));
      },
    });
    await app.receivePhoneCall();
    await app.press('Play');
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('the next photo is mounted beforehand, and at most three are', async () => {
    const app = await renderPlayer(createSlides(9, 1));
    await app.advanceTime(4000);
    expect(app.getDisplayFileNames()).toEqual([
      'show-1-photo-4-display.jpg',
      'show-1-photo-5-display.jpg',
      'show-1-photo-6-display.jpg',
    ]);
  });

  test('the previous slide stays during a slow decode', async () => {
    const app = await renderPlayer(createSlides(5));
    app.images.isPaused = true;
    await app.press('Go to slide 4');
    await app.advanceTime(6000);
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading photo')).toBeOnTheScreen();
  });

  test('a photo that takes 10 seconds is skipped', async () => {
    const app = await renderPlayer(createSlides(5));
    app.images.isPaused = true;
    await app.press('Go to slide 4');
    await app.advanceTime(10_000);
    app.images.isPaused = false;
    await app.flush();
    expect(screen.getByText('Caption 5')).toBeOnTheScreen();
  });

  test('a photo that fails to decode is skipped', async () => {
    const app = await renderPlayer(createSlides(4));
    app.fileSystem.removeFile({ directory: 'photos', fileName: 'show-1-photo-3-display.jpg' });
    await app.press('Next slide');
    await app.press('Next slide');
    expect(screen.getByText('Caption 4')).toBeOnTheScreen();
  });

  test('the player says how many slides it skips', async () => {
    await renderPlayer([
      { photoStatus: 'missing' },
      { caption: 'Kept' },
      { photoStatus: 'missing' },
    ]);
    expect(screen.getByText('Kept')).toBeOnTheScreen();
    expect(screen.getByText('2 slides skipped: photos unavailable')).toBeOnTheScreen();
  });

  test('a show whose only photo fails offers no Replay', async () => {
    const app = await renderApp({ shows: [{ title: 'Trip', slides: 1 }] });
    app.fileSystem.removeFile({ directory: 'photos', fileName: 'show-1-photo-1-display.jpg' });
    await app.press('Play Trip');
    expect(screen.getByText('No photos available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Replay' })).not.toBeOnTheScreen();
  });

  test('a slide of the earlier version plays once its copy is made', async () => {
    const app = await renderPlayer(createSlides(2), {
      schemaVersion: 1,
      configure: ({ photoLibrary }) => {
        photoLibrary.copyDurationMs = 2000;
      },
    });
    expect(screen.queryByText('Caption 1')).not.toBeOnTheScreen();
    await app.advanceTime(2500);
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  });
});
