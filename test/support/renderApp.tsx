import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { App } from '@/App';
import type { AuthenticationResult } from '../../dev/authenticator.fake';
import type { SpeechOptions } from '../recognizer.fake';
import { createTestFakes, type TestOptions } from './createTestFakes';
import { installFakeTimers } from './fakeTimers';
import { createImageLoader } from './imageLoader';

/** React renders only when an `act` scope ends, so time advances in steps of this length. */
const TIME_STEP_MS = 100;
const REPEATED_PRESS_INTERVAL_MS = 500;
/** The longest time that a spoken command may take after its last word. */
const COMMAND_DELAY_MS = 1000;

interface RenderOptions extends TestOptions {
  now?: Date | string;
  windowSize?: { width: number; height: number };
}

type Name = string | RegExp;

/** Launches the real app on seeded fakes and fake timers. Each helper returns once it has settled. */
export async function renderApp({ now, windowSize, ...options }: RenderOptions = {}) {
  installFakeTimers(now);
  const metrics = { width: 390, height: 844, scale: 3, fontScale: 1, ...windowSize };
  Dimensions.set({ window: metrics, screen: metrics });
  const fakes = await createTestFakes(options);
  const images = createImageLoader(fakes.fileSystem);
  const pressTimes = new WeakMap<object, number>();

  async function runStep(action: () => unknown, durationMs = 0) {
    await act(async () => {
      action();
      await jest.advanceTimersByTimeAsync(durationMs);
    });
  }

  /** Runs `action`, then everything that follows from it without waiting for time to pass. */
  async function perform(action: () => unknown = () => {}) {
    await runStep(action);
    // The first step's render runs effects, which start more asynchronous work.
    do {
      await runStep(() => images.load(images.findPending()));
    } while (images.findPending().length > 0);
  }

  async function advanceTime(durationMs: number, stepMs = TIME_STEP_MS) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
      await runStep(() => images.load(images.findPending()), Math.min(stepMs, remainingMs));
    }
    await perform();
  }

  async function fire(element: Parameters<typeof fireEvent>[0], event: string, ...data: unknown[]) {
    fireEvent(element, event, ...data);
    await perform();
  }

  /** Before a repeated press of one element, waits as long as buttons ignore a double tap. */
  async function press(name: Name, role = 'button') {
    const previousTime = pressTimes.get(screen.getByRole(role, { name })) ?? -Infinity;
    if (Date.now() - previousTime <= REPEATED_PRESS_INTERVAL_MS) {
      await advanceTime(previousTime + REPEATED_PRESS_INTERVAL_MS + 1 - Date.now());
    }
    const element = screen.getByRole(role, { name });
    pressTimes.set(element, Date.now());
    fireEvent.press(element);
    await perform();
  }

  async function launch() {
    render(<App services={fakes.startProcess()} />);
    await perform();
  }

  /** Ends the process at once: no cleanup of the app takes effect. */
  function kill() {
    fakes.faults.kill();
    screen.update(<View />);
  }

  await launch();

  return {
    ...fakes,
    fakes,
    images,
    perform,
    flush: () => perform(),
    advanceTime,
    fire,
    press,
    async doublePress(name: Name, role = 'button') {
      const element = screen.getByRole(role, { name });
      fireEvent.press(element);
      fireEvent.press(element);
      await perform();
    },
    longPress: (name: Name, role = 'button') => fire(screen.getByRole(role, { name }), 'longPress'),
    changeText: (label: Name, text: string) =>
      fire(screen.getByLabelText(label), 'changeText', text),
    pressBack: () => perform(fakes.backButton.press),
    /** Answers the open picker. An empty list cancels. */
    pickPhotos: (assetIds: string[]) => perform(() => fakes.photoLibrary.picker.answer(assetIds)),
    /** Answers the open authentication prompt. */
    authenticate: (result: AuthenticationResult = 'approve') =>
      perform(() => fakes.authenticator.prompt.answer(result)),
    /** Speaks `phrase` and advances time until one second after its last word. */
    say: (phrase: string, speechOptions?: SpeechOptions) =>
      advanceTime(fakes.recognizer.say(phrase, speechOptions) + COMMAND_DELAY_MS),
    leaveApp: () => perform(fakes.appStateMonitor.leaveApp),
    returnToApp: () => perform(fakes.appStateMonitor.returnToApp),
    async leaveAndReturn() {
      await perform(fakes.appStateMonitor.leaveApp);
      await perform(fakes.appStateMonitor.returnToApp);
    },
    receivePhoneCall: () => perform(fakes.receivePhoneCall),
    kill,
    async relaunch() {
      kill();
      await launch();
    },
  };
}
