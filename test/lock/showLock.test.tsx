import { fireEvent, screen } from '@testing-library/react-native';
import { readLibrary } from '../storage/libraryState';
import { renderApp } from '../support/renderApp';

const CAPTION = 'The evening you said yes';
const SHOWS = [
  {
    title: 'Just us',
    isLocked: true,
    slides: [{ caption: CAPTION, tags: ['anniversary', 'sea'] }],
  },
  { title: 'Coast', slides: [{ caption: 'Low tide' }, { tags: ['sea'] }] },
];

const queryCaption = () => screen.queryByText(CAPTION);
const queryMountedCaption = () => screen.queryByText(CAPTION, { includeHiddenElements: true });

async function openLockedShow(options = {}) {
  const app = await renderApp({ shows: SHOWS, ...options });
  await app.press('Open Just us');
  await app.authenticate();
  return app;
}

describe('opening', () => {
  test('succeeds after authentication', async () => {
    await openLockedShow();

    expect(queryCaption()).toBeVisible();
  });

  test('needs fresh authentication each time', async () => {
    const app = await openLockedShow();
    await app.press('Back');

    await app.press('Open Just us');

    expect(queryMountedCaption()).toBeNull();
    expect(app.authenticator.prompt.openCount).toBe(2);
  });

  test('covers its player and the way back to its editor', async () => {
    const app = await openLockedShow();

    await app.press('Play');
    await app.press('Close');

    expect(queryCaption()).toBeVisible();
    expect(app.authenticator.prompt.openCount).toBe(1);
  });

  test('is abandoned if the user leaves the app before the slides are read', async () => {
    const app = await renderApp({ shows: SHOWS });
    const { runStep } = app.faults;
    jest.spyOn(app.faults, 'runStep').mockImplementationOnce((...parameters) => {
      app.appStateMonitor.leaveApp();
      app.appStateMonitor.returnToApp();
      return runStep(...parameters);
    });

    await app.press('Open Just us');
    await app.authenticate();

    expect(queryMountedCaption()).toBeNull();
  });

  test('its card has no play button', async () => {
    await renderApp({ shows: SHOWS });

    expect(screen.getAllByRole('button', { name: /^Play / })).toEqual([
      screen.getByRole('button', { name: 'Play Coast' }),
    ]);
  });
});

describe('leaving the app', () => {
  test('relocks the open show although the app lock is off', async () => {
    const app = await openLockedShow();

    await app.leaveAndReturn();

    expect(screen.getByText('This show is locked')).toBeVisible();
    expect(queryMountedCaption()).not.toBeVisible();
  });

  test('relocks a show that was locked from its editor', async () => {
    const app = await renderApp({ shows: SHOWS });
    await app.press('Open Coast');
    await app.press('Lock this show', 'switch');

    await app.leaveAndReturn();

    expect(screen.getByText('This show is locked')).toBeVisible();
  });

  test('Close leads to the list without authentication', async () => {
    const app = await openLockedShow();
    await app.leaveAndReturn();

    await app.press('Close');

    expect(screen.getByRole('button', { name: 'Open Coast' })).toBeVisible();
    expect(queryMountedCaption()).toBeNull();
  });

  test('one authentication clears the app lock and the show lock', async () => {
    const app = await renderApp({ shows: SHOWS, settings: { appLockEnabled: true } });
    app.authenticator.prompt.queue('approve', 'approve', 'approve');
    await app.press('Unlock');
    await app.press('Open Just us');
    await app.leaveAndReturn();

    await app.press('Unlock');

    expect(queryCaption()).toBeVisible();
  });

  test('Close does not pass the app lock', async () => {
    const app = await renderApp({ shows: SHOWS, settings: { appLockEnabled: true } });
    app.authenticator.prompt.queue('approve', 'approve');
    await app.press('Unlock');
    await app.press('Open Just us');
    await app.leaveAndReturn();

    await app.press('Close');

    expect(screen.queryByRole('button', { name: 'Open Coast' })).toBeNull();
  });

  test('relocks a show whose lock was committed in the background', async () => {
    const app = await renderApp({ shows: SHOWS });
    await app.press('Open Coast');

    fireEvent.press(screen.getByRole('switch', { name: 'Lock this show' }));
    await app.leaveAndReturn();

    expect(screen.getByText('This show is locked')).toBeVisible();
  });

  test('for the prompt that removes the lock leaves no lock screen', async () => {
    const app = await openLockedShow({ platform: 'android' });
    await app.press('Lock this show', 'switch');

    await app.leaveApp();
    await app.authenticate();
    await app.returnToApp();

    expect(queryCaption()).toBeVisible();
  });

  test('a kill inside a locked show relaunches into the list', async () => {
    const app = await openLockedShow();

    await app.relaunch();

    expect(screen.getByRole('button', { name: 'Open Just us' })).toBeVisible();
    expect(queryMountedCaption()).toBeNull();
  });
});

describe('the menu', () => {
  const MENU_ACTIONS = {
    async Rename(app) {
      await app.changeText('Title', 'Renamed');
      await app.press('Save');
    },
    Duplicate: () => {},
    Unlock: () => {},
    Delete: (app) => app.press('Delete'),
  };

  async function runMenuAction(itemName, result) {
    const app = await renderApp({ shows: SHOWS });
    const initialLibrary = readLibrary(app);
    await app.longPress('Open Just us');
    await app.press(itemName);
    await MENU_ACTIONS[itemName](app);
    await app.authenticate(result);
    return { initialLibrary, library: readLibrary(app) };
  }

  test.each(Object.keys(MENU_ACTIONS))(
    '%s changes nothing without authentication',
    async (name) => {
      const { initialLibrary, library } = await runMenuAction(name, 'deny');

      expect(library).toEqual(initialLibrary);
    },
  );

  test('Unlock removes the lock', async () => {
    const { library } = await runMenuAction('Unlock', 'approve');

    expect(library[0].isLocked).toBe(false);
  });

  test('a duplicate of a locked show is locked', async () => {
    const { library } = await runMenuAction('Duplicate', 'approve');

    expect(library[2]).toMatchObject({ title: 'Just us copy', isLocked: true });
  });

  test('Lock needs no authentication and keeps the order of the list', async () => {
    const app = await renderApp({ shows: SHOWS });

    await app.longPress('Open Coast');
    await app.press('Lock');
    await app.advanceTime(500);

    expect(app.images.getFileNames()).toEqual([
      'show-1-photo-1-lowResolution.jpg',
      'show-2-photo-1-lowResolution.jpg',
    ]);
  });
});

describe('tags', () => {
  test("a locked show's tag is not suggested in another show", async () => {
    const app = await renderApp({ shows: SHOWS });
    await app.press('Open Coast');
    await app.press(/^Edit .*Low tide/);

    await app.fire(screen.getByLabelText('Add a tag'), 'focus');

    expect(screen.getAllByRole('button', { name: /^Add tag / })).toEqual([
      screen.getByRole('button', { name: 'Add tag sea' }),
    ]);
  });

  test('Open authenticates for a group that came out locked', async () => {
    const app = await renderApp({ shows: SHOWS });
    await app.press('Search');
    await app.press('Group sea into a show');

    await app.press('Open');
    await app.authenticate('deny');

    expect(queryMountedCaption()).toBeNull();
  });
});

describe('without a device passcode', () => {
  const renderWithoutPasscode = () =>
    renderApp({
      shows: SHOWS,
      configure: ({ authenticator }) => Object.assign(authenticator, { passcodeState: 'removed' }),
    });

  test('Lock is disabled with an explanation', async () => {
    const app = await renderWithoutPasscode();

    await app.longPress('Open Coast');

    expect(screen.getByRole('button', { name: 'Lock' })).toBeDisabled();
    expect(screen.getByText('Set a passcode on this device to use locks')).toBeOnTheScreen();
  });

  test('a locked show opens after the explanation, and keeps its lock', async () => {
    const app = await renderWithoutPasscode();
    await app.press('Open Just us');
    expect(screen.getByText(/^Locks need a passcode/)).toBeVisible();

    await app.press('Continue');

    expect(queryCaption()).toBeVisible();
    expect(readLibrary(app)[0].isLocked).toBe(true);
  });
});
