import { screen } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '../../dev/billing.fake';
import { readLibrary } from '../storage/libraryState';
import { renderApp } from '../support/renderApp';

const SHOWS = [{ title: 'Coast', slides: [{ tags: ['beach'] }] }];
const SUBSCRIBED = { trialStartedAt: '2026-01-01T00:00:00.000Z', entitlementActive: true };

const queryPaywall = () => screen.queryByText('Keep your shows playing');

async function renderExpiredApp() {
  const app = await renderApp({ scenario: 'expired', shows: SHOWS });
  await app.press('Close');
  return app;
}

describe('trial', () => {
  test.each([
    ['is still running on the morning of 28 February', new Date(2027, 1, 28, 11), false],
    ['has ended by the afternoon of 28 February', new Date(2027, 1, 28, 13), true],
  ])('started offline at noon on 31 January, it %s', async (_name, now, hasPaywall) => {
    const app = await renderApp({ now: new Date(2027, 0, 31, 12), billing: 'offline' });

    jest.setSystemTime(now);
    await app.relaunch();

    expect(queryPaywall() !== null).toBe(hasPaywall);
  });

  test('its end takes effect while the app is open', async () => {
    const app = await renderApp({ shows: SHOWS });

    jest.setSystemTime(new Date(2027, 2, 1));
    await app.press('New show');

    expect(queryPaywall()).toBeVisible();
  });
});

describe('after the trial', () => {
  test('the paywall does not reappear on return to the app', async () => {
    const app = await renderExpiredApp();

    await app.leaveApp();
    await app.returnToApp();

    expect(queryPaywall()).toBeNull();
  });

  test.each(['Rename', 'Duplicate'])('%s leads to the paywall', async (itemName) => {
    const app = await renderExpiredApp();

    await app.longPress('Open Coast');
    await app.press(itemName);

    expect(queryPaywall()).toBeVisible();
  });

  test('closing the paywall abandons the action', async () => {
    const app = await renderExpiredApp();
    await app.press('Search');
    await app.press('Group beach into a show');

    await app.press('Close');

    expect(readLibrary(app)).toHaveLength(1);
  });

  test('a purchase continues with creating a show', async () => {
    const app = await renderExpiredApp();
    await app.press('New show');

    await app.press('Subscribe');

    expect(app.photoLibrary.picker.openCount).toBe(1);
  });

  test('a purchase continues with renaming', async () => {
    const app = await renderExpiredApp();
    await app.longPress('Open Coast');
    await app.press('Rename');

    await app.press('Subscribe');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Coast');
  });

  test('a show can be locked', async () => {
    const app = await renderExpiredApp();

    await app.longPress('Open Coast');
    await app.press('Lock');

    expect(readLibrary(app)[0].isLocked).toBe(true);
  });

  test('a show can be deleted', async () => {
    const app = await renderExpiredApp();

    await app.longPress('Open Coast');
    await app.press('Delete');
    await app.press('Delete');

    expect(readLibrary(app)).toEqual([]);
  });
});

describe('cached entitlement', () => {
  test('launch does not wait for a slow store', async () => {
    await renderApp({ shows: SHOWS, settings: SUBSCRIBED, billing: 'slow' });

    expect(screen.getByRole('button', { name: 'Open Coast' })).toBeVisible();
  });

  test('an unreachable store does not revoke it', async () => {
    const app = await renderApp({ shows: SHOWS, settings: SUBSCRIBED, billing: 'offline' });

    await app.press('New show');

    expect(app.photoLibrary.picker.openCount).toBe(1);
  });

  test('a refund that the store reports revokes it', async () => {
    const app = await renderApp({ shows: SHOWS, settings: SUBSCRIBED, billing: 'active' });

    await app.perform(() => app.billing.emitChange('expired'));
    await app.press('New show');

    expect(queryPaywall()).toBeVisible();
  });

  test('it refreshes on return to the app', async () => {
    const app = await renderApp({ scenario: 'expired', shows: SHOWS });

    await app.leaveApp();
    app.billing.setState('active');
    await app.returnToApp();

    expect(queryPaywall()).toBeNull();
  });

  test('a slow check from before a purchase does not revoke it', async () => {
    const app = await renderApp({
      scenario: 'expired',
      shows: SHOWS,
      configure({ billing }) {
        const outdatedAnswer = { active: false, expiresAt: null };
        billing.getEntitlement = () =>
          new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS, outdatedAnswer));
      },
    });
    await app.press('Subscribe');

    await app.advanceTime(SLOW_RESPONSE_MS, 1000);
    await app.press('New show');

    expect(queryPaywall()).toBeNull();
  });
});
