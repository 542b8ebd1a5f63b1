import { screen } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '../../dev/billing.fake';
import { renderApp } from '../support/renderApp';

const EXPIRED_TRIAL = { trialStartedAt: '2026-01-01T00:00:00.000Z' };

const queryPaywall = () => screen.queryByText('Keep your shows playing');

async function subscribeWhile(billingState) {
  const app = await renderApp({ scenario: 'expired' });
  app.billing.setState(billingState);
  await app.press('Subscribe');
  return app;
}

describe('offer', () => {
  test('during the trial it shows the days left', async () => {
    const app = await renderApp();

    await app.press('Settings');
    await app.press('Free trial');

    expect(screen.getByText(/^31 days left of your free month/)).toBeVisible();
  });

  test("after the trial it shows the store's price", async () => {
    await renderApp({ scenario: 'expired' });

    expect(screen.getByText(/^Your free month has ended/)).toBeVisible();
    expect(screen.getByText('$19.99')).toBeVisible();
  });

  test('an introductory offer turns Subscribe into Start trial', async () => {
    await renderApp({ scenario: 'expired', billing: 'trial' });

    expect(screen.getByRole('button', { name: 'Start trial' })).toBeEnabled();
  });

  test('nothing can be bought while the offer loads', async () => {
    await renderApp({ scenario: 'expired', billing: 'slow' });

    expect(screen.getByLabelText('Loading the price')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('an offer that takes 15 s leads to Try again', async () => {
    const app = await renderApp({ scenario: 'expired', billing: 'slow' });

    await app.advanceTime(15_000, 1000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('offline and never confirmed, it asks to connect', async () => {
    await renderApp({ settings: EXPIRED_TRIAL, billing: 'offline' });

    expect(screen.getByText('Connect to check your subscription')).toBeVisible();
  });

  test('Try again finds a subscription once the store is reachable', async () => {
    const app = await renderApp({ settings: EXPIRED_TRIAL, billing: 'offline' });
    app.billing.setState('active');

    await app.press('Try again');

    expect(queryPaywall()).toBeNull();
  });

  test('a purchase during the trial shows the subscribed state', async () => {
    const app = await renderApp();
    await app.press('Settings');
    await app.press('Free trial');

    await app.press('Start trial');

    expect(screen.getByText("You're subscribed")).toBeVisible();
  });
});

describe('purchase', () => {
  test('shows a spinner while the store works', async () => {
    await subscribeWhile('slow');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });

  test('is not sent again while the store works', async () => {
    const app = await subscribeWhile('slow');

    await app.press('Subscribe');

    expect(app.billing.callCounts.startTrialOrSubscribe).toBe(1);
  });

  test('offers Try again after 15 s', async () => {
    const app = await subscribeWhile('slow');

    await app.advanceTime(15_000, 1000);

    expect(screen.getByRole('button', { name: 'Try again' })).not.toBeBusy();
  });

  test('applies although it arrives after the timeout', async () => {
    const app = await subscribeWhile('slow');

    await app.advanceTime(SLOW_RESPONSE_MS, 1000);

    expect(queryPaywall()).toBeNull();
  });

  test.each([
    ['pending', /^Waiting for approval/],
    ['cancelling', /^Purchase cancelled/],
    ['refusing', /^The store didn't accept the purchase/],
    ['offline', "Couldn't reach the store"],
  ])('a %s store gives its own message and no access', async (billingState, message) => {
    await subscribeWhile(billingState);

    expect(screen.getByText(message)).toBeVisible();
    expect(queryPaywall()).toBeVisible();
  });

  test('a pending one applies when the store reports its approval', async () => {
    const app = await subscribeWhile('pending');

    await app.perform(() => app.billing.emitChange('active'));

    expect(queryPaywall()).toBeNull();
  });

  test('applies although it cannot be cached', async () => {
    const app = await renderApp({ scenario: 'expired' });
    app.fakes.setDiskFull(true);

    await app.press('Subscribe');

    expect(queryPaywall()).toBeNull();
  });
});

describe('restore', () => {
  test('says so if there is nothing to restore', async () => {
    const app = await renderApp({ scenario: 'expired' });

    await app.press('Restore');

    expect(screen.getByText('No subscription found to restore')).toBeVisible();
  });

  test('closes the paywall if it finds a subscription', async () => {
    const app = await renderApp({ scenario: 'expired' });
    app.billing.setState('active');

    await app.press('Restore');

    expect(queryPaywall()).toBeNull();
  });
});
