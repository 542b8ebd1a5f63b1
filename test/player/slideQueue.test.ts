import { createSlideQueue } from '@/systems/playback/slideQueue';
import { createTestStores } from '../support/createTestStores';

async function createQueue() {
  const { stores } = await createTestStores({
    shows: [{ title: 'Trip', slides: [{}, { photoStatus: 'missing' }, {}, {}] }],
  });
  await stores.showAccess.loadShow('show-1');
  return createSlideQueue(stores.openShow);
}

test.each([
  ['show-1-slide-4', 'show-1-slide-4'],
  ['show-1-slide-2', 'show-1-slide-3'],
  [undefined, 'show-1-slide-1'],
])('playing from %s starts at %s', async (startSlideId, expectedSlideId) => {
  const queue = await createQueue();
  expect(queue.getSlides()[queue.findStartIndex(startSlideId)]?.id).toBe(expectedSlideId);
});

test('a shuffled order begins with the start slide', async () => {
  const queue = await createQueue();
  queue.resetOrder(true, 'show-1-slide-4');
  expect(queue.getSlides()[0]?.id).toBe('show-1-slide-4');
});
