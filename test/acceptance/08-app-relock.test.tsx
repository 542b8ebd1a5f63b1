import { screen } from '@testing-library/react-native';
import { createSlides, renderPlayer } from '../player/renderPlayer';

test('check 8: app relock', async () => {
  const app = await renderPlayer(createSlides(3), { settings: { appLockEnabled: true } });
  await app.advanceTime(4000);

  await app.leaveApp();
  await app.returnToApp();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryByText('Caption 1')).not.toBeOnTheScreen();

  await app.press('Unlock');
  await app.authenticate();
  await app.advanceTime(6000);
  expect(screen.getByText('Caption 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
