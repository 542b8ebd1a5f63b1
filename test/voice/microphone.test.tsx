import { screen } from '@testing-library/react-native';
import { createSlides, renderListeningPlayer, renderPlayer } from '../player/renderPlayer';

const SLIDES = createSlides(3, 60);
const UNAVAILABLE_NOTE = 'Voice control not available on this device';
const TWO_MONTHS_MS = 62 * 24 * 60 * 60 * 1000;

describe('turning on', () => {
  test('the player does not listen until asked', async () => {
    const app = await renderPlayer(SLIDES);
    expect(app.recognizer.startCount).toBe(0);
  });

  test('asks for both permissions first', async () => {
    const app = await renderListeningPlayer(SLIDES, {
      permissions: { microphone: 'undetermined', speech: 'undetermined' },
    });
    expect(app.permissions.requestedNames).toEqual(['microphone', 'speech']);
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test.each(['microphone', 'speech'])('a denied %s permission links to Settings', async (name) => {
    const app = await renderListeningPlayer(SLIDES, { permissions: { [name]: 'denied' } });
    await app.press('Open Settings');
    expect(app.permissions.openSettingsCount).toBe(1);
    expect(app.recognizer.startCount).toBe(0);
  });

  test('leaving the app during the permission request keeps the microphone off', async () => {
    const app = await renderListeningPlayer(SLIDES, {
      configure: ({ appStateMonitor, permissions }) => {
        permissions.request = async () => {
          appStateMonitor.leaveApp();
          return 'granted';
        };
      },
    });
    expect(app.recognizer.startCount).toBe(0);
  });

  test('the hints leave out the tags of locked shows', async () => {
    const app = await renderListeningPlayer([{ tags: ['beach'] }], {
      otherShows: [{ title: 'Private', isLocked: true, slides: [{ tags: ['secret'] }] }],
    });
    expect(app.recognizer.hints).toEqual(expect.arrayContaining(['faster', 'beach']));
    expect(app.recognizer.hints).not.toContain('secret');
  });
});

describe('staying on', () => {
  test('listening outlasts a long silence', async () => {
    const app = await renderListeningPlayer(SLIDES, { platform: 'android' });
    await app.advanceTime(42_000, 1000);
    await app.say('next');
    expect(screen.getByText('Caption 2')).toBeOnTheScreen();
  });

  test('listening recovers from a transient error', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.perform(() => app.recognizer.emitError('transient'));
    await app.advanceTime(500);
    await app.say('next');
    expect(screen.getByText('Caption 2')).toBeOnTheScreen();
  });

  test('a recognizer that reports silence at once is not restarted in a busy loop', async () => {
    const app = await renderPlayer(SLIDES);
    app.recognizer.startError = 'silence';
    await app.press('Start listening');
    await app.advanceTime(1000);
    expect(app.recognizer.startCount).toBeLessThanOrEqual(5);
  });

  test('the screen stays awake while a paused show listens', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.say('stop');
    expect(app.keepAwake.isActive).toBe(true);
  });

  test('the pill lists what one can say', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.press('List voice commands');
    expect(screen.getByRole('heading', { name: 'What you can say' })).toBeOnTheScreen();
  });
});

describe('turning off', () => {
  test.each(['Stop listening', 'Close'])('%s releases it and restores the volume', async (name) => {
    const app = await renderListeningPlayer(SLIDES);
    await app.press(name);
    expect(app.recognizer.isListening()).toBe(false);
    expect(app.audioPlayer.volume).toBe(1);
  });

  test.each(['leaveApp', 'receivePhoneCall'] as const)('%s releases it', async (event) => {
    const app = await renderListeningPlayer(SLIDES);
    await app[event]();
    expect(app.recognizer.isListening()).toBe(false);
  });

  test('the paywall releases it and pauses the narration', async () => {
    const app = await renderListeningPlayer([{ narrationMs: 30_000 }]);
    jest.setSystemTime(Date.now() + TWO_MONTHS_MS);
    await app.say('tag beach');
    expect(app.recognizer.isListening()).toBe(false);
    expect(app.audioPlayer.getStatus()).toBe('paused');
  });

  test('a command that was still being heard does not run', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.advanceTime(1000);
    await app.perform(() => app.recognizer.emitTranscript('Next'));
    await app.press('Stop listening');
    await app.advanceTime(1000);
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  });
});

describe('unavailable', () => {
  test('without on-device recognition, a note replaces the button', async () => {
    await renderPlayer(SLIDES, {
      configure: ({ recognizer }) => {
        recognizer.supportsOnDevice = false;
      },
    });
    expect(screen.getByText(UNAVAILABLE_NOTE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start listening' })).not.toBeOnTheScreen();
  });

  test('an empty partial result does not count as a recovery', async () => {
    const app = await renderListeningPlayer(SLIDES, { platform: 'android' });
    for (let count = 0; count < 5; count += 1) {
      await app.perform(() => app.recognizer.emitTranscript(''));
      await app.perform(() => app.recognizer.emitError('transient'));
      await app.advanceTime(2000, 1000);
    }
    expect(app.recognizer.isListening()).toBe(false);
  });

  test.each([
    ['microphone', 'Voice control needs access to the microphone'],
    ['speech', 'Voice control needs access to speech recognition'],
  ] as const)('the toast names a revoked %s permission', async (name, expectedMessage) => {
    const app = await renderListeningPlayer(SLIDES);
    app.permissions.statuses[name] = 'denied';
    await app.perform(() => app.recognizer.emitError('permission'));
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a recognizer that keeps failing is given up, and the user is told', async () => {
    const app = await renderPlayer(SLIDES);
    app.recognizer.startError = 'transient';
    await app.press('Start listening');
    await app.advanceTime(5000);
    expect(app.recognizer.startCount).toBe(5);
    expect(screen.getByText('Voice control stopped working')).toBeOnTheScreen();
    await app.tapPhoto();
    expect(screen.getByText(UNAVAILABLE_NOTE)).toBeOnTheScreen();
  });
});
