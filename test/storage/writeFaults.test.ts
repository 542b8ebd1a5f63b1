import { observe } from '@legendapp/state';
import { createNarrationRecorder } from '@/systems/narration/narrationRecorder';
import { createTestStores } from '../support/createTestStores';
import { expectConsistentStorage, readLibrary } from './libraryState';

const SHOWS = [
  {
    title: 'Coast',
    coverIndex: 1,
    slides: [
      { photo: 'shared', narrationMs: 4000, tags: ['beach'] },
      { photo: 'cliff', caption: 'The cliff', narrationMs: 6000, tags: ['beach', 'hike'] },
      { photo: 'harbor' },
    ],
  },
  { title: 'Island', slides: [{ photo: 'shared' }, { photo: 'bay', tags: ['beach'] }] },
];
const SLIDE_IDS = ['show-1-slide-1', 'show-1-slide-2'];

function recordNarration(stores, slideId) {
  const recorder = createNarrationRecorder(stores);
  recorder.startRecording(slideId);
  setTimeout(recorder.stopRecording, 2000);
}

/** Each of these either takes effect completely or not at all. */
const OPERATIONS = {
  'import a photo'({ stores, fakes }) {
    fakes.photoLibrary.picker.queue(['new']);
    stores.photoImport.importIntoShow('show-1');
  },
  'import a known photo again'({ stores, fakes }) {
    fakes.photoLibrary.picker.queue(['shared']);
    stores.photoImport.importIntoShow('show-1');
  },
  'replace a photo'({ stores, fakes }) {
    fakes.photoLibrary.picker.queue(['new']);
    stores.photoImport.replaceSlidePhoto(stores.openShow.getSlide('show-1-slide-3'));
  },
  record: ({ stores }) => recordNarration(stores, 'show-1-slide-3'),
  're-record': ({ stores }) => recordNarration(stores, SLIDE_IDS[0]),
  'delete a narration': ({ stores }) => stores.slideActions.setNarration(SLIDE_IDS[0], null),
  'duplicate a show': ({ stores }) => stores.copyActions.duplicateShow('show-1'),
  'duplicate a slide': ({ stores }) => stores.copyActions.duplicateSlide(SLIDE_IDS[0]),
  'group by tag': ({ stores }) => stores.copyActions.groupByTag('beach'),
  'copy slides': ({ stores }) => stores.copyActions.copySlidesToShow(SLIDE_IDS, 'show-2'),
  'set durations': ({ stores }) => stores.slideActions.setDuration(SLIDE_IDS, 9),
  'tag slides': ({ stores }) => stores.slideActions.addTag(SLIDE_IDS, 'summer'),
  'move slides': ({ stores }) => stores.slideActions.moveSlides(SLIDE_IDS, 3),
  'delete a show': ({ stores }) => stores.showActions.deleteShow('show-1'),
  'remove slides': ({ stores }) => stores.removal.removeSlides(SLIDE_IDS),
  'remove two slides and undo the second'({ stores }) {
    stores.removal.removeSlides([SLIDE_IDS[0]]);
    stores.removal.removeSlides([SLIDE_IDS[1]]);
    stores.toasts.runToastAction();
  },
};

/** Runs `operation` on fresh data until the Undo offer has ended. */
async function runOperation(operation, injectFault = () => {}) {
  const context = await createTestStores({ shows: SHOWS });
  const { stores, fakes, advanceTime } = context;
  await stores.showAccess.loadShow('show-1');
  const initialLibrary = readLibrary(fakes);
  const showError = jest.fn();
  const stopObserving = observe(() => stores.toasts.getToast()?.isError && showError());
  fakes.faults.reset();
  injectFault(fakes.faults);

  operation(context);
  await advanceTime(6000);

  stopObserving();
  const hasShownError = showError.mock.calls.length > 0;
  return { ...context, initialLibrary, hasShownError, steps: [...fakes.faults.steps] };
}

/** The whole change is stored once its transaction's COMMIT has run, and none of it before. */
async function* runWithEachFault(operation, faultName) {
  const { fakes, steps, initialLibrary } = await runOperation(operation);
  const finalLibrary = readLibrary(fakes);
  expect(finalLibrary).not.toEqual(initialLibrary);
  const commitIndex = steps.findLastIndex(({ description }) => description === 'COMMIT');

  for (const index of steps.keys()) {
    const result = await runOperation(operation, (faults) => faults[faultName](index + 1));
    expect(result.fakes.faults.hasPendingFault()).toBe(false);
    yield { ...result, finalLibrary, isAfterCommit: index > commitIndex };
  }
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test('a failure at any step gives the full result, or an error and no change', async () => {
    for await (const result of runWithEachFault(operation, 'failAtStep')) {
      const { fakes, hasShownError, initialLibrary, finalLibrary, relaunch } = result;
      expect(readLibrary(fakes)).toEqual(hasShownError ? initialLibrary : finalLibrary);
      await relaunch();
      expectConsistentStorage(fakes);
    }
  });

  test('a kill at any step keeps exactly what was committed', async () => {
    for await (const result of runWithEachFault(operation, 'killAtStep')) {
      const { fakes, isAfterCommit, initialLibrary, finalLibrary, relaunch } = result;
      await relaunch();
      expect(readLibrary(fakes)).toEqual(isAfterCommit ? finalLibrary : initialLibrary);
      expectConsistentStorage(fakes);
    }
  });
});

describe.each(['failAtStep', 'killAtStep'])(
  'import several photos into a new show',
  (faultName) => {
    const PICKED_PHOTOS = ['first', 'shared', 'third'];

    function importIntoNewShow({ stores, fakes }) {
      fakes.photoLibrary.picker.queue(PICKED_PHOTOS);
      stores.photoImport.importIntoNewShow(stores.showAccess.loadShow);
    }

    test(`${faultName} at any step keeps the other shows and the order picked`, async () => {
      for await (const result of runWithEachFault(importIntoNewShow, faultName)) {
        await result.relaunch();
        const [coast, island, newShow] = readLibrary(result.fakes);
        const photos = newShow?.slides.map(({ photo }) => photo) ?? [];

        expect([coast, island]).toEqual(result.initialLibrary);
        expect(photos).toEqual(PICKED_PHOTOS.filter((photo) => photos.includes(photo)));
        expectConsistentStorage(result.fakes);
      }
    });
  },
);
