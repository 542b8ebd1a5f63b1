import { observable } from '@legendapp/state';
import { deleteUnusedPhotos, type NewPhoto, selectSlidesSharingPhoto } from '@/database/photos';
import { insertShow, touchShowsOfSlides } from '@/database/shows';
import { appendSlide, updateSlidePhotos } from '@/database/slideWrites';
import type { ToastStore } from '@/systems/app/toastStore';
import type { SettingsStore } from '@/systems/settings/settingsStore';
import type { ActionRunner } from '@/systems/shows/actionRunner';
import type { LibraryWriter } from '@/systems/shows/libraryWriter';
import type { ShowListStore } from '@/systems/shows/showListStore';
import { assertSlideCount, getDefaultTitle } from '@/systems/shows/showRules';
import type { Slide } from '@/types/entities';
import type { PickedPhoto } from '@/types/photoLibrary';
import { createId } from '@/utils/createId';
import { formatCount } from '@/utils/format';
import { UserFacingError } from '@/utils/UserFacingError';
import type { PhotoCopier } from './photoCopier';
import type { PhotoPicker } from './photoPicker';

const NO_SELECTION_LIMIT = 0;

interface Dependencies {
  actions: ActionRunner;
  photoCopier: PhotoCopier;
  photoPicker: PhotoPicker;
  settings: SettingsStore;
  showList: ShowListStore;
  toasts: ToastStore;
  writer: LibraryWriter;
}

interface ImportState {
  isRunning: boolean;
  isCancelled: boolean;
  /** Null while a new show's photos are being picked, and while replacing a photo. */
  showId: string | null;
  /** 0 until the picker has delivered the photos. */
  totalCount: number;
  finishedCount: number;
}

const IDLE_STATE: ImportState = {
  isRunning: false,
  isCancelled: false,
  showId: null,
  totalCount: 0,
  finishedCount: 0,
};

/** Turns picked photos into slides. One import runs at a time, independently of any screen. */
export function createPhotoImportStore(dependencies: Dependencies) {
  const { actions, photoCopier, photoPicker, settings, showList, toasts, writer } = dependencies;
  const state$ = observable({ ...IDLE_STATE });

  /** Opens the picker and passes a non-empty selection to `work`. */
  async function runImport(
    showId: string | null,
    selectionLimit: number,
    work: (picks: PickedPhoto[]) => Promise<void>,
  ): Promise<void> {
    await actions.runPaidAction("Couldn't add those photos", async () => {
      if (state$.isRunning.peek()) {
        throw new UserFacingError('Still adding photos. Try again in a moment.');
      }
      state$.assign({ isRunning: true, showId });
      try {
        const picks = await photoPicker.pickPhotos(selectionLimit);
        if (picks.length > 0 && !state$.isCancelled.peek()) {
          await work(picks);
        }
      } finally {
        await photoPicker.deleteTemporaryFiles();
        state$.assign(IDLE_STATE);
      }
    });
  }

  function commitSlide(showId: string, photo: NewPhoto): Promise<void> {
    return photoCopier.commitPhoto(photo, async (transaction) => {
      assertSlideCount((showList.getShow(showId)?.slideCount ?? 0) + 1);
      const id = createId();
      const durationSec = settings.values$.defaultDurationSec.peek();
      await appendSlide(transaction, { id, showId, photoAssetId: photo.assetId, durationSec });
      await touchShowsOfSlides(transaction, [id]);
      return [];
    });
  }

  /** Copies run concurrently, and slides are committed one by one in the order picked. */
  async function appendPhotos(showId: string, picks: readonly PickedPhoto[]): Promise<void> {
    state$.assign({ showId, totalCount: picks.length });
    const isStopped = (): boolean => state$.isCancelled.peek() || !showList.getShow(showId);
    const copies = picks.map((pick) =>
      photoCopier
        .schedule(() => (isStopped() ? null : photoPicker.copyPickedPhoto(pick)))
        .catch(() => null),
    );

    let failureCount = 0;
    for (const copy of copies) {
      const photo = await copy;
      if (isStopped()) {
        await (photo && photoCopier.discardPhoto(photo));
        continue;
      }
      const isAdded =
        photo &&
        (await commitSlide(showId, photo).then(
          () => true,
          () => false,
        ));
      failureCount += isAdded ? 0 : 1;
      state$.finishedCount.set((count) => count + 1);
    }
    if (failureCount > 0) {
      toasts.showError(`${formatCount(failureCount, 'photo')} couldn't be added`);
    }
  }

  /** The show is created only after photos are picked, and `onCreated` runs before they are added. */
  function importIntoNewShow(onCreated: (showId: string) => Promise<unknown>): Promise<void> {
    return runImport(null, NO_SELECTION_LIMIT, async (picks) => {
      assertSlideCount(picks.length);
      const id = createId();
      await writer.commit(async (transaction) => {
        const title = getDefaultTitle();
        const show = { id, title, isLocked: false, coverSlideId: null, sourceTag: null };
        await insertShow(transaction, show);
        return { showIds: [id] };
      });
      state$.showId.set(id);
      await onCreated(id);
      await appendPhotos(id, picks);
    });
  }

  function importIntoShow(showId: string): Promise<void> {
    return runImport(showId, NO_SELECTION_LIMIT, (picks) => {
      assertSlideCount((showList.getShow(showId)?.slideCount ?? 0) + picks.length);
      return appendPhotos(showId, picks);
    });
  }

  /** Replacing a photo that has no copy also restores the other slides that use it. */
  function replaceSlidePhoto(slide: Slide): Promise<void> {
    return runImport(null, 1, async (picks) => {
      for (const pick of picks) {
        const photo = await photoCopier.schedule(() => photoPicker.copyPickedPhoto(pick));
        await photoCopier.commitPhoto(photo, async (transaction) => {
          const hasCopy = slide.photoStatus === 'ready' || slide.photoStatus === 'missing';
          const slideIds = hasCopy
            ? [slide.id]
            : await selectSlidesSharingPhoto(transaction, slide.id);
          await updateSlidePhotos(transaction, slideIds, photo.assetId);
          await touchShowsOfSlides(transaction, slideIds);
          return deleteUnusedPhotos(transaction, [slide.photoAssetId]);
        });
      }
    });
  }

  /** The slides that were already added stay. */
  function cancelImport(): void {
    state$.isCancelled.set(state$.isRunning.peek());
  }

  return { state$, importIntoNewShow, importIntoShow, replaceSlidePhoto, cancelImport };
}
