import { readLibrary } from '../storage/libraryState';
import { createTestStores } from '../support/createTestStores';

const LOCKED_SLIDE_ID = 'show-1-slide-1';
const UNLOCKED_SLIDE_ID = 'show-2-slide-1';

/** A locked and an unlocked show that share a photo, with `showId` open. */
async function openShow(showId, photoStatus = 'ready') {
  const context = await createTestStores({
    shows: [
      {
        title: 'Locked',
        isLocked: true,
        slides: [{ photo: 'shared', photoStatus, tags: ["dr. o'neil"] }, { photo: 'shared' }],
      },
      { title: 'Unlocked', slides: [{ photo: 'shared' }] },
    ],
  });
  context.fakes.authenticator.prompt.queue('approve');
  await context.stores.showAccess.loadShow(showId);
  return context;
}

async function replacePhoto(showId, photoStatus) {
  const { stores, fakes } = await openShow(showId, photoStatus);
  fakes.photoLibrary.picker.queue(['new']);
  await stores.photoImport.replaceSlidePhoto(stores.openShow.getSlide(`${showId}-slide-1`));
  return readLibrary(fakes).map(({ slides }) => slides.map(({ photo }) => photo));
}

describe('copying slides out of a locked show', () => {
  test('into an unlocked show is refused', async () => {
    const { stores, fakes } = await openShow('show-1');

    await stores.copyActions.copySlidesToShow([LOCKED_SLIDE_ID], 'show-2');

    expect(readLibrary(fakes)[1].slides).toHaveLength(1);
  });

  test('into a new show locks that show', async () => {
    const { stores } = await openShow('show-1');

    const show = await stores.copyActions.copySlidesToShow([LOCKED_SLIDE_ID], null);

    expect(show.isLocked).toBe(true);
  });
});

describe('Replace photo', () => {
  test('inside a locked show restores its slides but none of an unlocked show', async () => {
    expect(await replacePhoto('show-1', 'unreadable')).toEqual([['new', 'new'], ['shared']]);
  });

  test('inside an unlocked show restores every slide that has no copy', async () => {
    expect(await replacePhoto('show-2', 'unreadable')).toEqual([['new', 'new'], ['new']]);
  });

  test('leaves the saved copy of a missing photo to the other slides', async () => {
    expect(await replacePhoto('show-2', 'missing')).toEqual([['shared', 'shared'], ['new']]);
  });
});

describe("the spelling of a locked show's tag", () => {
  test('is not adopted in another show', async () => {
    const { stores } = await openShow('show-2');

    await stores.slideActions.addTag([UNLOCKED_SLIDE_ID], 'droneil');

    expect(stores.openShow.getSlide(UNLOCKED_SLIDE_ID).tagNames).toEqual(['droneil']);
  });

  test('is adopted within that show', async () => {
    const { stores } = await openShow('show-1');

    await stores.slideActions.addTag(['show-1-slide-2'], 'droneil');

    expect(stores.openShow.getSlide('show-1-slide-2').tagNames).toEqual(["dr. o'neil"]);
  });

  test('does not become the title of a group', async () => {
    const { stores } = await openShow('show-2');

    const show = await stores.copyActions.groupByTag('droneil');

    expect(show).toMatchObject({ title: 'droneil', slideCount: 1, isLocked: true });
  });
});
