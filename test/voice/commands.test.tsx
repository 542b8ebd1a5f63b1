import { screen } from '@testing-library/react-native';
import { createSlides, getRateText, renderListeningPlayer } from '../player/renderPlayer';

const TWO_MONTHS_MS = 62 * 24 * 60 * 60 * 1000;

describe('movement', () => {
  test('a command runs, ticks and appears in the pill', async () => {
    const app = await renderListeningPlayer(createSlides(3, 60));
    await app.say('next slide please');
    expect(screen.getByText('Caption 2')).toBeOnTheScreen();
    expect(screen.getByText('“next slide”')).toBeOnTheScreen();
    expect(app.haptics.triggeredTypes).toEqual(['tick']);
  });

  test('"go" resumes after "stop"', async () => {
    const app = await renderListeningPlayer(createSlides(3, 2));
    await app.say('stop');
    await app.advanceTime(3000);
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
    await app.say('go');
    await app.advanceTime(1500);
    expect(screen.getByText('Caption 2')).toBeOnTheScreen();
  });

  test('"slower" lowers the rate', async () => {
    const app = await renderListeningPlayer(createSlides(2, 60));
    await app.say('go slower');
    expect(getRateText()).toBe('0.75×');
  });

  test.each([
    ['go', 'Caption 1'],
    ['back', 'Caption 2'],
  ])('"%s" at the end screen leads to %s', async (phrase, caption) => {
    const app = await renderListeningPlayer(createSlides(2, 60));
    await app.say('next next');
    expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
    await app.say(phrase);
    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  test('"back" at the end screen leads to the paywall after the trial', async () => {
    const app = await renderListeningPlayer([{ narrationMs: 30_000 }]);
    await app.say('next');
    jest.setSystemTime(Date.now() + TWO_MONTHS_MS);
    await app.say('back');
    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    expect(app.audioPlayer.getStatus()).toBe('stopped');
  });

  test('an ordinary sentence changes nothing', async () => {
    const app = await renderListeningPlayer(createSlides(3, 60));
    await app.say('we came home the next day');
    expect(screen.getByText("Didn't catch that")).toBeOnTheScreen();
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  });
});

describe('during narration', () => {
  const SLIDES = [{ narrationMs: 30_000 }, { narrationMs: 30_000 }];

  test('"Didn\'t catch that" is suppressed', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.say('this was our first morning');
    expect(screen.queryByText("Didn't catch that")).not.toBeOnTheScreen();
  });

  test('an utterance that ends in "stop" pauses', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.say('stop', { narration: 'this was our first morning' });
    expect(app.audioPlayer.getStatus()).toBe('paused');
  });

  test('the narration stays ducked across a slide change', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.say('next');
    expect(app.audioPlayer.playedFileNames).toHaveLength(2);
    expect(app.audioPlayer.volume).toBeLessThan(1);
  });
});

describe('tag', () => {
  /** Groups by `tagName` and plays the result, to reveal which slide has that tag. */
  async function playGroup(
    app: Awaited<ReturnType<typeof renderListeningPlayer>>,
    tagName: string,
  ) {
    await app.say(`stop group ${tagName}`);
    await app.press('Close');
    await app.press(`Play ${tagName}`);
  }

  test('goes to the slide that was on screen when the utterance began', async () => {
    const app = await renderListeningPlayer([
      { caption: 'Brief', durationSec: 1 },
      { caption: 'Long', durationSec: 60 },
    ]);
    await app.say('tag sandy beach');
    expect(screen.getByText('Long')).toBeOnTheScreen();
    expect(screen.getByText("Tagged 'sandy beach'")).toBeOnTheScreen();
    await playGroup(app, 'sandy beach');
    expect(screen.getByText('Brief')).toBeOnTheScreen();
  });

  test('alone, it holds the slide and asks for the name', async () => {
    const app = await renderListeningPlayer(createSlides(2, 2));
    await app.say('tag');
    await app.advanceTime(3000);
    expect(screen.getByText('Say a tag name')).toBeOnTheScreen();
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
    await app.say('beach');
    expect(screen.getByText("Tagged 'beach'")).toBeOnTheScreen();
  });

  test('the show continues when the prompt times out', async () => {
    const app = await renderListeningPlayer(createSlides(2, 2));
    await app.say('tag');
    await app.advanceTime(7200);
    expect(screen.queryByText('Say a tag name')).not.toBeOnTheScreen();
    expect(screen.getByText('Caption 2')).toBeOnTheScreen();
  });

  test('a name that begins just before the timeout still counts', async () => {
    const app = await renderListeningPlayer(createSlides(2, 60));
    await app.say('tag');
    await app.advanceTime(5700);
    await app.say('sandy beach');
    expect(screen.getByText("Tagged 'sandy beach'")).toBeOnTheScreen();
  });

  test('the prompt times out under continuous speech', async () => {
    const app = await renderListeningPlayer(createSlides(2, 60));
    await app.say('tag');
    app.recognizer.say('and so on '.repeat(20));
    await app.advanceTime(9000, 1000);
    expect(screen.queryByText('Say a tag name')).not.toBeOnTheScreen();
  });

  test('the prompt returns to the slide that gets the tag', async () => {
    const app = await renderListeningPlayer(createSlides(2, 2));
    await app.advanceTime(1400);
    await app.say('tag');
    expect(screen.getByText('Say a tag name')).toBeOnTheScreen();
    expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  });

  test('"cancel" closes the prompt without a tag', async () => {
    const app = await renderListeningPlayer(createSlides(2, 60));
    await app.say('tag');
    await app.say('cancel');
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
    expect(screen.queryByText(/^Tagged/)).not.toBeOnTheScreen();
  });

  test('a name over 30 characters is refused', async () => {
    const app = await renderListeningPlayer(createSlides(2, 60));
    await app.say('tag extraordinarily uncharacteristic weather');
    expect(screen.getByText('A tag can have up to 30 characters')).toBeOnTheScreen();
  });
});

describe('group', () => {
  const SLIDES = [{ tags: ['café'], durationSec: 60, narrationMs: 20_000 }];

  test('alone, it asks for the tag, which matches without its accent', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.say('group');
    expect(screen.getByText('Say a tag to group')).toBeOnTheScreen();
    await app.say('cafe.');
    expect(screen.getByText("New show 'café' with 1 slide")).toBeOnTheScreen();
  });

  test('says when no slide has the tag', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.say('group beach');
    expect(screen.getByText("No slides tagged 'beach'")).toBeOnTheScreen();
  });

  test('Open leaves the player silent and the microphone off', async () => {
    const app = await renderListeningPlayer(SLIDES);
    await app.say('group cafe');
    await app.press('Open');
    expect(app.audioPlayer.getStatus()).toBe('stopped');
    expect(app.recognizer.isListening()).toBe(false);
  });
});
