import { screen } from '@testing-library/react-native';
import { readLibrary } from '../storage/libraryState';
import { renderApp } from '../support/renderApp';

const SHOWS = [{ title: 'Coast', slides: 1 }];
const LOCKED_APP = { shows: SHOWS, settings: { appLockEnabled: true } };

const queryShowCard = () => screen.queryByRole('button', { name: 'Open Coast' });
const getAppLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

async function unlock(app, result = 'approve') {
  await app.press('Unlock');
  await app.authenticate(result);
}

async function renderUnlockedApp(options = {}) {
  const app = await renderApp({ ...LOCKED_APP, ...options });
  await unlock(app);
  return app;
}

describe('at launch', () => {
  test('no content is ever rendered before the lock screen', async () => {
    const getUri = jest.fn();
    await renderApp({
      ...LOCKED_APP,
      configure: ({ fileSystem }) => Object.assign(fileSystem, { getUri }),
    });

    expect(screen.getByText('Your shows are locked')).toBeVisible();
    expect(getUri).not.toHaveBeenCalled();
  });

  test('authentication leads to the list', async () => {
    await renderUnlockedApp();

    expect(queryShowCard()).toBeVisible();
  });

  test.each(['deny', 'error'])('the result %s keeps the lock screen', async (result) => {
    const app = await renderApp(LOCKED_APP);

    await unlock(app, result);

    expect(screen.getByText('Not unlocked, try again')).toBeVisible();
    expect(queryShowCard()).toBeNull();
  });

  test('Unlock starts a new attempt after a prompt that never settles', async () => {
    const app = await renderApp(LOCKED_APP);
    await unlock(app, 'hang');

    await unlock(app);

    expect(queryShowCard()).toBeVisible();
  });

  test('the face prompt does not lock the app or prompt again', async () => {
    const app = await renderUnlockedApp();

    await app.advanceTime(2000);

    expect(queryShowCard()).toBeVisible();
    expect(app.authenticator.prompt.openCount).toBe(1);
  });

  test('an approval that arrives as the user leaves does not unlock a later return', async () => {
    const app = await renderApp(LOCKED_APP);
    await app.press('Unlock');
    await app.leaveApp();
    await app.authenticate();

    await app.advanceTime(5000, 1000);
    await app.returnToApp();

    expect(queryShowCard()).toBeNull();
  });

  test('a passcode prompt that covers the app still unlocks it', async () => {
    const app = await renderApp({ ...LOCKED_APP, platform: 'android' });
    await app.press('Unlock');

    await app.leaveApp();
    await app.authenticate();
    await app.returnToApp();

    expect(queryShowCard()).toBeVisible();
  });
});

describe('on return', () => {
  test('the lock screen is rendered before the app-switcher cover is removed', async () => {
    const app = await renderUnlockedApp();
    const revealedCards = [];
    app.appStateMonitor.revealContent = () => revealedCards.push(queryShowCard());

    await app.perform(() => {
      app.appStateMonitor.leaveApp();
      app.appStateMonitor.returnToApp();
    });

    expect(revealedCards).toEqual([null]);
  });

  test('no prompt starts without a tap', async () => {
    const app = await renderUnlockedApp();

    await app.leaveAndReturn();

    expect(app.authenticator.prompt.getRequest()).toBeNull();
  });

  test('unlocking leads back to the last screen', async () => {
    const app = await renderUnlockedApp();
    await app.press('Settings');
    await app.leaveAndReturn();

    await unlock(app);

    expect(getAppLockSwitch()).toBeVisible();
  });

  test('an open sheet stays beneath the lock', async () => {
    const app = await renderUnlockedApp();
    await app.longPress('Open Coast');

    await app.leaveAndReturn();

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  });

  test('an open dialog is invisible beneath the lock', async () => {
    const app = await renderUnlockedApp();
    await app.longPress('Open Coast');
    await app.press('Delete');

    await app.leaveAndReturn();

    expect(screen.getByText("Delete 'Coast'?", { includeHiddenElements: true })).not.toBeVisible();
  });

  test('a toast that appears while locked is neither shown nor announced', async () => {
    const app = await renderUnlockedApp({ platform: 'android' });
    app.photoLibrary.setAsset('corrupt', { defect: 'undecodable' });

    await app.press('New show');
    await app.pickPhotos(['corrupt']);

    expect(screen.queryByText("1 photo couldn't be added")).toBeNull();
    expect(app.accessibility.announcements).toEqual([]);
  });

  test("Android's back button does not reach the content", async () => {
    const app = await renderUnlockedApp({ platform: 'android' });
    await app.longPress('Open Coast');
    await app.leaveAndReturn();

    await app.pressBack();
    await app.returnToApp();
    await unlock(app);

    expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  test("Android's back button leaves the locked app", async () => {
    const app = await renderApp({ ...LOCKED_APP, platform: 'android' });

    await app.pressBack();

    expect(app.appStateMonitor.isInBackground).toBe(true);
  });

  test('an import whose picker sent the app to the background finishes once', async () => {
    const app = await renderUnlockedApp({ platform: 'android' });

    await app.press('New show');
    await app.pickPhotos(['first', 'second']);
    await unlock(app);

    expect(readLibrary(app).map(({ slides }) => slides.length)).toEqual([1, 2]);
  });

  test('with the app lock off, the cover is removed and no lock screen appears', async () => {
    const app = await renderApp({ shows: SHOWS });

    await app.leaveAndReturn();

    expect(queryShowCard()).toBeVisible();
    expect(app.appStateMonitor.isContentCovered).toBe(false);
  });
});

describe('the toggle', () => {
  test('turns the lock on after authentication', async () => {
    const app = await renderApp({ shows: SHOWS });
    await app.press('Settings');

    await app.press('App lock', 'switch');
    await app.authenticate();
    await app.relaunch();

    expect(screen.getByText('Your shows are locked')).toBeVisible();
  });

  test('keeps the lock on if authentication is cancelled', async () => {
    const app = await renderUnlockedApp();
    await app.press('Settings');

    await app.press('App lock', 'switch');
    await app.authenticate('deny');

    expect(getAppLockSwitch()).toBeChecked();
  });
});

describe('without a device passcode', () => {
  const withPasscodeState = (passcodeState) => ({
    configure: ({ authenticator }) => Object.assign(authenticator, { passcodeState }),
  });

  test('the toggle is disabled with an explanation', async () => {
    const app = await renderApp(withPasscodeState('removed'));

    await app.press('Settings');

    expect(getAppLockSwitch()).toBeDisabled();
    expect(screen.getByText('Set a passcode on this device to use locks')).toBeVisible();
  });

  test('the owner is not locked out', async () => {
    const app = await renderApp({ ...LOCKED_APP, ...withPasscodeState('removed') });
    expect(screen.getByText(/^Locks need a passcode/)).toBeVisible();

    await app.press('Continue');

    expect(queryShowCard()).toBeVisible();
  });

  test('the lock applies again once a passcode is set', async () => {
    const app = await renderApp({ ...LOCKED_APP, ...withPasscodeState('removed') });
    await app.press('Continue');

    app.authenticator.passcodeState = 'set';
    await app.leaveAndReturn();

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
  });

  test('Continue does not pass a passcode that was set in the meantime', async () => {
    const app = await renderApp({ ...LOCKED_APP, ...withPasscodeState('removed') });
    app.authenticator.passcodeState = 'set';

    await app.press('Continue');

    expect(queryShowCard()).toBeNull();
  });

  test('an error of the passcode check never offers Continue', async () => {
    await renderApp({ ...LOCKED_APP, ...withPasscodeState('error') });

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});
