import { expectConsistentStorage, readLibrary } from '../storage/libraryState';
import { createTestStores } from '../support/createTestStores';

const COPY_DURATION_MS = 100;

async function startImport(assetIds, options = {}) {
  const context = await createTestStores({ shows: [{ title: 'Coast' }], ...options });
  context.fakes.photoLibrary.copyDurationMs = COPY_DURATION_MS;
  context.fakes.photoLibrary.picker.queue(assetIds);
  context.stores.photoImport.importIntoShow('show-1');
  await context.flush();
  return context;
}

async function importPhotos(assetIds, options = {}) {
  const context = await startImport(assetIds, options);
  await context.advanceTime(COPY_DURATION_MS * assetIds.length);
  return context;
}

const getPhotos = (fakes) => readLibrary(fakes)[0].slides.map(({ photo }) => photo);

test('slides keep the order picked when a later copy finishes first', async () => {
  const { fakes } = await importPhotos(['slow', 'fast'], {
    configure({ photoLibrary }) {
      const { writeCopies } = photoLibrary;
      const durationsMs = [150, 0];
      photoLibrary.writeCopies = (...parameters) => {
        photoLibrary.copyDurationMs = durationsMs.shift();
        return writeCopies(...parameters);
      };
    },
  });

  expect(getPhotos(fakes)).toEqual(['slow', 'fast']);
});

test('at most two photos are copied at a time', async () => {
  const { fakes } = await importPhotos(['a', 'b', 'c', 'd', 'e']);

  expect(fakes.photoLibrary.maxConcurrentCopyCount).toBe(2);
});

test('new slides get the default duration from Settings', async () => {
  const { fakes } = await importPhotos(['a'], { settings: { defaultDurationSec: 12 } });

  expect(readLibrary(fakes)[0].slides[0].durationSec).toBe(12);
});

test('photos that fail do not fail the rest', async () => {
  const { stores, fakes } = await importPhotos(['a', 'offline', 'corrupt', 'b'], {
    configure({ photoLibrary }) {
      photoLibrary.setAsset('offline', { defect: 'loadFailure' });
      photoLibrary.setAsset('corrupt', { defect: 'undecodable' });
    },
  });

  expect(getPhotos(fakes)).toEqual(['a', 'b']);
  expect(stores.toasts.getToast().message).toBe("2 photos couldn't be added");
  expectConsistentStorage(fakes);
});

test('two picks of one photo without an identifier share a copy', async () => {
  const { fakes } = await importPhotos(['a', 'a'], {
    configure: ({ photoLibrary }) => photoLibrary.setAsset('a', { defect: 'noIdentifier' }),
  });

  expect(getPhotos(fakes)).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/), getPhotos(fakes)[0]]);
  expect(fakes.fileSystem.getFileNames('photos')).toHaveLength(3);
});

test('cancelling keeps the slides added so far and no other file', async () => {
  const { stores, fakes, advanceTime } = await startImport(['a', 'b', 'c', 'd', 'e']);
  await advanceTime(COPY_DURATION_MS);

  stores.photoImport.cancelImport();
  await advanceTime(1000);

  expect(getPhotos(fakes)).toEqual(['a', 'b']);
  expectConsistentStorage(fakes);
});

test('deleting the show during its import leaves no file', async () => {
  const { stores, fakes, advanceTime } = await startImport(['a', 'b', 'c', 'd']);
  await advanceTime(COPY_DURATION_MS);

  await stores.showActions.deleteShow('show-1');
  await advanceTime(1000);

  expect(['photos', 'tmp'].flatMap(fakes.fileSystem.getFileNames)).toEqual([]);
});

test('a disk that fills up gives a message and leaves no partial file', async () => {
  const { stores, fakes, advanceTime } = await startImport(['a', 'b']);

  fakes.setDiskFull(true);
  await advanceTime(1000);

  expect(stores.toasts.getToast().message).toBe("2 photos couldn't be added");
  expect(['photos', 'tmp'].flatMap(fakes.fileSystem.getFileNames)).toEqual([]);
});

test('an import that would pass 5,000 slides is refused before it starts', async () => {
  const { stores } = await importPhotos(['a', 'b'], { shows: [{ title: 'Full', slides: 4999 }] });

  expect(stores.toasts.getToast().message).toBe('A show can hold up to 5,000 slides');
  expect(stores.showList.getShow('show-1').slideCount).toBe(4999);
});

test('an import that outlasts the trial finishes', async () => {
  const { fakes, advanceTime } = await startImport(['a', 'b', 'c']);

  jest.setSystemTime(new Date(2027, 5, 1));
  await advanceTime(1000);

  expect(getPhotos(fakes)).toEqual(['a', 'b', 'c']);
});
