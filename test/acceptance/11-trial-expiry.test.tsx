import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('check 11: trial expiry', async () => {
  const app = await renderApp({ scenario: 'expired', billing: 'offline' });
  await app.press('Close');

  await app.press('Play Mountain week');
  expect(screen.getByText('Keep your shows playing')).toBeVisible();

  await app.press('Close');
  expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(6);
});
