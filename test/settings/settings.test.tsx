import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { renderApp } from '../support/renderApp';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await app.press('Settings');
  return app;
}

test('states that all data stays on the device', async () => {
  await openSettings({ shows: [{ title: 'Coast' }] });

  expect(screen.getByText('All data stays on this device')).toBeVisible();
});

test('shows the version and the storage used', async () => {
  await openSettings({ shows: [{ title: 'Coast', slides: 3 }] });

  expect(screen.getByText(`Stillroom ${version} · 3 MB used`)).toBeVisible();
});

test('the default slide duration survives a relaunch', async () => {
  const app = await openSettings();

  await app.press('Increase duration');
  await app.relaunch();
  await app.press('Settings');

  expect(screen.getByText('6 s')).toBeVisible();
});

test('the default slide duration stops at 60 s', async () => {
  await openSettings({ settings: { defaultDurationSec: 60 } });

  expect(screen.getByRole('button', { name: 'Increase duration' })).toBeDisabled();
});

test('a failed save shows an error and keeps the value', async () => {
  const app = await openSettings();
  app.faults.failNextWrite();

  await app.press('Increase duration');

  expect(screen.getByText("Couldn't save that setting")).toBeOnTheScreen();
  expect(screen.getByText('5 s')).toBeVisible();
});

test('Voice commands lists what one can say', async () => {
  const app = await openSettings();

  await app.press('Voice commands');

  expect(screen.getByText('“faster”')).toBeOnTheScreen();
});

test('Privacy opens a page in the app', async () => {
  const app = await openSettings();

  await app.press('Privacy');

  expect(screen.getByText(/^We collect nothing/)).toBeVisible();
});

test("Terms opens the store's terms", async () => {
  const app = await openSettings();

  await app.press('Terms');

  expect(app.billing.callCounts.openTerms).toBe(1);
});

test("a subscriber can open the store's subscription page", async () => {
  const app = await openSettings({ billing: 'active' });

  await app.press('Manage subscription');

  expect(app.billing.callCounts.openSubscriptionManagement).toBe(1);
});

test('Restore purchases finds an existing subscription', async () => {
  const app = await openSettings();
  app.billing.setState('active');

  await app.press('Restore purchases');

  expect(screen.getByText('Stillroom Yearly')).toBeVisible();
});

test('Restore purchases offers to try again if the store is unreachable', async () => {
  const app = await openSettings({ billing: 'offline' });

  await app.press('Restore purchases');
  await app.press('Try again');

  expect(app.billing.callCounts.restore).toBe(2);
});
