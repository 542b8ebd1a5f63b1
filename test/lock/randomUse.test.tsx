import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { renderApp } from '../support/renderApp';

const SEED = 20270110;
const PRIVATE_NARRATION_MS = 17_777;
const PRIVATE_TEXT = /private (caption|tag)/;
const PRIVATE_IMAGE = /^private-(display|thumbnail)/;
const SHOWS = [
  {
    title: 'Locked',
    isLocked: true,
    slides: [
      {
        photo: 'private',
        caption: 'private caption',
        tags: ['private tag', 'sea'],
        narrationMs: PRIVATE_NARRATION_MS,
      },
    ],
  },
  { title: 'Unlocked', slides: [{ caption: 'public caption', tags: ['sea'] }] },
];

/** Controls that lead toward locked content, which uniformly random taps would rarely reach. */
const FAVORED_LABEL = /^(Open( Locked| sea)?$|Unlock$|Play|Edit |Search|Include|Group|Back|Close)/;

const actions = fc.array(
  fc.record({
    type: fc.oneof(
      { weight: 8, arbitrary: fc.constant('tapFavored') },
      { weight: 4, arbitrary: fc.constant('tapAny') },
      { weight: 2, arbitrary: fc.constant('leaveAndReturn') },
      { weight: 3, arbitrary: fc.constantFrom('longPress', 'type', 'back', 'wait', 'relaunch') },
    ),
    controlIndex: fc.nat(100),
    result: fc.constantFrom('approve', 'approve', 'approve', 'deny', 'error', 'hang', null),
  }),
  { minLength: 25, maxLength: 25 },
);

const findControls = () =>
  ['button', 'switch'].flatMap((role) => screen.queryAllByRole(role, { disabled: false }));

async function fireAt(app, elements, index, ...event) {
  if (elements.length > 0) {
    await app.fire(elements[index % elements.length], ...event);
  }
}

const ACTIONS = {
  tapAny: (app, index) => fireAt(app, findControls(), index, 'press'),
  tapFavored(app, index) {
    const controls = findControls().filter(({ props }) =>
      FAVORED_LABEL.test(props.accessibilityLabel),
    );
    return fireAt(app, controls, index, 'press');
  },
  longPress: (app, index) =>
    fireAt(app, screen.queryAllByRole('button', { name: /^Open / }), index, 'longPress'),
  type: (app, index) => fireAt(app, screen.queryAllByRole('searchbox'), index, 'changeText', 'pri'),
  async back(app) {
    await app.pressBack();
    await app.returnToApp();
  },
  wait: (app) => app.advanceTime(3000, 1000),
  leaveAndReturn: (app) => app.leaveAndReturn(),
  relaunch: (app) => app.relaunch(),
};

function isTransparent(element) {
  return element !== null && (element.props.style?.opacity === 0 || isTransparent(element.parent));
}

/** Beneath the lock screen, content may be mounted only inside a transparent view. */
function findExposedContent(app) {
  const isLockScreenUp = screen.queryByText(/^(Your shows are|This show is) locked$/) !== null;
  const titles = app.database.query('SELECT title FROM Show').map(({ title }) => title);
  // A group is titled with its tag, and titles are public.
  const privateText = titles.some((title) => PRIVATE_TEXT.test(title))
    ? /private caption/
    : PRIVATE_TEXT;
  const elements = screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      ([props.children, props.value, props.accessibilityLabel, props['aria-label']].some(
        (text) => typeof text === 'string' && privateText.test(text),
      ) ||
        PRIVATE_IMAGE.test(props.source?.uri?.split('/').pop() ?? '')),
  ).filter((element) => !(isLockScreenUp && isTransparent(element)));

  const fileName = app.audioPlayer.playedFileNames.at(-1);
  const audio = app.fileSystem.getFile(
    app.fileSystem.getPath({ directory: 'narration', fileName }),
  );
  const isAudible =
    app.audioPlayer.getStatus() === 'playing' && audio?.durationMs === PRIVATE_NARRATION_MS;
  return [...elements.map(({ type }) => type), ...(isAudible ? ['audio'] : [])];
}

/** Returns whether the answer grants access to locked content. */
async function answerPrompt(app, result) {
  const message = app.authenticator.prompt.getRequest();
  if (message === null || result === null) {
    return false;
  }
  const isShowRelocked =
    message === 'Unlock Stillroom' && screen.queryByRole('button', { name: 'Close' }) !== null;
  // Removing the lock would make the content public.
  const answer = message === 'Unlock this show' ? 'deny' : result;
  await app.authenticate(answer);
  const isAccessRequest = message === 'Open this show' || message === 'Search locked shows';
  return answer === 'approve' && (isAccessRequest || isShowRelocked);
}

test('random use never exposes locked content without authentication', async () => {
  let authenticatedExposureCount = 0;

  async function runActions(appLockEnabled, steps) {
    const app = await renderApp({ shows: SHOWS, settings: { appLockEnabled } });
    app.photoLibrary.picker.queue(...steps.map(() => []));
    let isAuthenticated = false;

    for (const { type, controlIndex, result } of steps) {
      await ACTIONS[type](app, controlIndex);
      const isOnShowList = screen.queryByRole('button', { name: 'Settings' }) !== null;
      if (type === 'leaveAndReturn' || type === 'relaunch' || isOnShowList) {
        isAuthenticated = false;
      }
      expect(isAuthenticated ? [] : findExposedContent(app)).toEqual([]);

      isAuthenticated = (await answerPrompt(app, result)) || isAuthenticated;
      await app.advanceTime(500, 500);
      const exposedContent = findExposedContent(app);
      expect(isAuthenticated ? [] : exposedContent).toEqual([]);
      authenticatedExposureCount += Math.sign(exposedContent.length);
    }
    app.kill();
    screen.unmount();
  }

  await fc.assert(fc.asyncProperty(fc.boolean(), actions, runActions), {
    seed: SEED,
    numRuns: 30,
    endOnFailure: true,
  });

  // Shows that the sequences reach locked content, and that the search detects it.
  expect(authenticatedExposureCount).toBeGreaterThan(50);
}, 600_000);
