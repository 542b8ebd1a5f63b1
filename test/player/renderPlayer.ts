import { screen } from '@testing-library/react-native';
import type { ShowSeed, SlideSeed } from '../../dev/seed/seedRows';
import { renderApp } from '../support/renderApp';

type Options = Omit<NonNullable<Parameters<typeof renderApp>[0]>, 'shows'> & {
  otherShows?: ShowSeed[];
};

/** Slides captioned "Caption 1", "Caption 2" and so on. */
export function createSlides(slideCount: number, durationSec = 5): SlideSeed[] {
  return Array.from({ length: slideCount }, (_, index) => ({
    caption: `Caption ${index + 1}`,
    durationSec,
  }));
}

/** Launches the app and plays a show titled "Trip" from its card. */
export async function renderPlayer(slides: SlideSeed[], options: Options = {}) {
  const { otherShows = [], ...appOptions } = options;
  const app = await renderApp({ ...appOptions, shows: [{ title: 'Trip', slides }, ...otherShows] });
  if (appOptions.settings?.appLockEnabled) {
    await app.press('Unlock');
    await app.authenticate();
  }
  await app.press('Play Trip');

  /** Jest has no gestures, so this uses the photo's accessibility actions. */
  function runPhotoAction(actionName: string) {
    return app.fire(screen.getByRole('img', { name: /^Photo/ }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }

  return {
    ...app,
    runPhotoAction,
    tapPhoto: () => runPhotoAction('activate'),
    getDisplayFileNames: () =>
      app.images.getFileNames().filter((fileName) => fileName.includes('-display')),
  };
}

/** Plays "Trip" with the microphone on. */
export async function renderListeningPlayer(slides: SlideSeed[], options?: Options) {
  const app = await renderPlayer(slides, options);
  await app.press('Start listening');
  return app;
}

export function getRateText(): string {
  return screen.getByText(/^[\d.]+×$/).props.children;
}
