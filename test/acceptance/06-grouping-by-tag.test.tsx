import { screen } from '@testing-library/react-native';
import { renderListeningPlayer } from '../player/renderPlayer';

const createBeachSlides = (photos: string[]) => photos.map((photo) => ({ photo, tags: ['beach'] }));

test('check 6: grouping by tag', async () => {
  const app = await renderListeningPlayer(createBeachSlides(['shared', 'dune']), {
    otherShows: [{ title: 'Coast', slides: createBeachSlides(['pier', 'shared', 'waves']) }],
  });

  await app.say('group beach');
  expect(screen.getByText("New show 'beach' with 4 slides")).toBeOnTheScreen();

  await app.press('Close');
  expect(screen.getByRole('button', { name: 'Open beach' })).toHaveTextContent(/4 slides/);
});
