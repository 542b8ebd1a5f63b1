import fc from 'fast-check';
import { createTestStores } from '../support/createTestStores';
import { expectConsistentStorage, readLibrary } from './libraryState';

const SEED = 20270110;
const PHOTOS = ['a', 'b', 'c', 'd'];
const TAGS = ['beach', 'hike'];
const SHOWS = [
  {
    title: 'Edited',
    slides: [
      { photo: 'a', narrationMs: 4000, tags: ['beach'] },
      { photo: 'b', caption: 'Second' },
      { photo: 'c', narrationMs: 9000, tags: ['beach', 'hike'] },
      { photo: 'a' },
    ],
  },
];

const cloneSlide = (slide) => ({ ...slide, tags: [...slide.tags] });

/** Each edit updates the model, an array of shows, and starts the same change in the stores. */
const EDITS = {
  setCaption({ stores, slide, slideId, number }) {
    slide.caption = `100% '${number}'`;
    return stores.slideActions.setCaption(slideId, slide.caption);
  },
  setDuration({ stores, slide, slideId, number }) {
    slide.durationSec = Math.min(Math.max(number, 1), 60);
    return stores.slideActions.setDuration([slideId], number);
  },
  addTag({ stores, slide, slideId, number }) {
    const name = TAGS[number % TAGS.length];
    slide.tags = [...new Set([...slide.tags, name])].sort();
    return stores.slideActions.addTag([slideId], ` #${name.toUpperCase()}`);
  },
  removeTag({ stores, slide, slideId, number }) {
    const name = TAGS[number % TAGS.length];
    slide.tags = slide.tags.filter((tag) => tag !== name);
    return stores.slideActions.removeTag(slideId, name);
  },
  deleteNarration({ stores, slide, slideId }) {
    slide.narrationMs = null;
    return stores.slideActions.setNarration(slideId, null);
  },
  setCover: ({ stores, slideId }) => stores.slideActions.setCover(slideId),
  moveSlide({ stores, slides, slide, slideId, number }) {
    const toIndex = number % slides.length;
    slides.splice(slides.indexOf(slide), 1);
    slides.splice(toIndex, 0, slide);
    return stores.slideActions.moveSlides([slideId], toIndex);
  },
  removeSlide({ stores, slides, slide, slideId }) {
    slides.splice(slides.indexOf(slide), 1);
    stores.removal.removeSlides([slideId]);
  },
  removeAndUndo({ stores, slideId }) {
    stores.removal.removeSlides([slideId]);
    stores.toasts.runToastAction();
  },
  duplicateSlide({ stores, slides, slide, slideId }) {
    slides.splice(slides.indexOf(slide) + 1, 0, cloneSlide(slide));
    return stores.copyActions.duplicateSlide(slideId);
  },
  copyToNewShow({ stores, model, slide, slideId }) {
    model.push({ title: expect.any(String), isLocked: false, slides: [cloneSlide(slide)] });
    return stores.copyActions.copySlidesToShow([slideId], null);
  },
  duplicateShow({ stores, model, slides }) {
    model.push({ title: 'Edited copy', isLocked: false, slides: slides.map(cloneSlide) });
    return stores.copyActions.duplicateShow('show-1');
  },
};

/** These need the result of earlier edits, so they never overlap another edit. */
const SEQUENTIAL_EDITS = {
  importPhoto({ stores, fakes, slides, number }) {
    const photo = PHOTOS[number % PHOTOS.length];
    slides.push({ photo, caption: '', durationSec: 5, narrationMs: null, tags: [] });
    fakes.photoLibrary.picker.queue([photo]);
    return stores.photoImport.importIntoShow('show-1');
  },
  deleteLastShow({ stores, fakes, model }) {
    if (model.length > 1) {
      model.pop();
      const [{ id }] = fakes.database.query('SELECT id FROM Show ORDER BY rowid DESC LIMIT 1');
      return stores.showActions.deleteShow(id);
    }
  },
};

const generateEdit = (edits) =>
  fc.record({
    name: fc.constantFrom(...Object.keys(edits)),
    slideIndex: fc.nat(20),
    number: fc.nat(70),
    /** How far the earlier edits of the batch get before this one starts. */
    microtaskCount: fc.integer({ min: 2, max: 60 }),
  });

/** The edits of one batch overlap in time. */
const batches = fc.array(
  fc.oneof(
    fc.array(generateEdit(EDITS), { minLength: 1, maxLength: 5 }),
    fc.tuple(generateEdit(SEQUENTIAL_EDITS)),
  ),
  { minLength: 4, maxLength: 12 },
);

async function runBatches(editBatches) {
  const context = await createTestStores({ shows: SHOWS });
  const { stores, fakes, flush } = context;
  await stores.showAccess.loadShow('show-1');
  const model = readLibrary(fakes);
  const { slides } = model[0];

  for (const batch of editBatches) {
    const slideIds = new Map(
      slides.map((slide, index) => [slide, stores.openShow.getSlideIds()[index]]),
    );
    for (const { name, slideIndex, number, microtaskCount } of batch) {
      const slide = slides[slideIndex % slides.length];
      const slideId = slideIds.get(slide);
      if (slideId || name in SEQUENTIAL_EDITS) {
        const edit = EDITS[name] ?? SEQUENTIAL_EDITS[name];
        edit({ stores, fakes, model, slides, slide, slideId, number });
      }
      for (let count = 0; count < microtaskCount; count += 1) {
        await Promise.resolve();
      }
    }
    await flush();
  }
  stores.removal.commitPendingRemoval();
  await flush();
  return { ...context, model };
}

function checkProperty(assertion) {
  return fc.assert(
    fc.asyncProperty(batches, async (editBatches) => assertion(await runBatches(editBatches))),
    { seed: SEED, numRuns: 80 },
  );
}

test('random overlapping edits store what the model predicts', () =>
  checkProperty(({ fakes, model }) => {
    expect(readLibrary(fakes)).toEqual(model);
  }));

test('random overlapping edits keep rows and files consistent', () =>
  checkProperty(({ fakes }) => expectConsistentStorage(fakes)));

test('after random overlapping edits, memory equals what a relaunch reads', () =>
  checkProperty(async ({ stores, relaunch }) => {
    const sortById = (shows) => shows.sort((first, second) => first.id.localeCompare(second.id));
    const relaunchedStores = await relaunch();
    await relaunchedStores.showAccess.loadShow('show-1');

    expect(stores.openShow.getSlides()).toEqual(relaunchedStores.openShow.getSlides());
    expect(sortById(stores.showList.getShows())).toEqual(
      sortById(relaunchedStores.showList.getShows()),
    );
  }));
