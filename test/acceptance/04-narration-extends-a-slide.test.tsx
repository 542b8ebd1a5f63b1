import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../player/renderPlayer';

test('check 4: narration extends a slide', async () => {
  const app = await renderPlayer([
    { caption: 'Narrated', durationSec: 2, narrationMs: 6000 },
    { caption: 'Afterwards' },
  ]);

  await app.advanceTime(5900);
  expect(screen.getByText('Narrated')).toBeOnTheScreen();

  await app.advanceTime(200);
  expect(screen.getByText('Afterwards')).toBeOnTheScreen();
});
